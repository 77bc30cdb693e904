import { getAt, getById } from '../common';
import { appendBracket, type MatchNode, type Source } from './wiring';

/** Where the losers of each of a direction's rounds go. The losers of a final go nowhere. */
const LOSER_DIRECTIONS: Record<string, string[]> = {
  East: ['West', 'North', 'North-east'],
  West: ['South', 'South-west'],
  North: ['North-west'],
  South: ['South-east'],
};

export function appendCompass(nodes: MatchNode[], eastLines: Source[]): void {
  const queue = [{ name: 'East', lines: eastLines, winnerPosition: 1 }];
  // The loop also visits the directions that it appends.
  for (const { name, lines, winnerPosition } of queue) {
    const rounds = appendBracket(
      nodes,
      { id: name.toLowerCase(), name, kind: 'direction', winnerPosition },
      lines,
    );
    rounds.slice(0, -1).forEach((round, roundIndex) => {
      queue.push({
        name: getAt(getById(LOSER_DIRECTIONS, name), roundIndex),
        lines: round.map((node) => ({ kind: 'loser', node })),
        winnerPosition: winnerPosition + round.length,
      });
    });
  }
}
