import { appendBracket, type MatchNode, type Source } from './wiring';

/** Where the losers of each of a direction's rounds go. The losers of a final go nowhere. */
const LOSER_DIRECTIONS: Record<string, string[]> = {
  East: ['West', 'North', 'North-east'],
  West: ['South', 'South-west'],
  North: ['North-west'],
  South: ['South-east'],
};

/** Appends the bracket `name` and, recursively, the brackets that its losers feed. */
export function appendCompass(
  nodes: MatchNode[],
  lines: Source[],
  name = 'East',
  winnerPosition = 1,
): void {
  const rounds = appendBracket(
    nodes,
    { id: name.toLowerCase(), name, kind: 'direction', winnerPosition },
    lines,
  );
  rounds.slice(0, -1).forEach((round, roundIndex) => {
    const losers = round.map((node): Source => ({ kind: 'loser', node }));
    appendCompass(
      nodes,
      losers,
      LOSER_DIRECTIONS[name]?.[roundIndex],
      winnerPosition + round.length,
    );
  });
}
