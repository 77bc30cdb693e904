import { compareNames, getAt, getById } from '../common';
import {
  getChampionTitle,
  getMatchTitle,
  getRoundHeading,
  getSlotEntryId,
  isUnfinished,
  listBrackets,
  listSlotEntryIds,
  resolveDraw,
  type DrawMatch,
} from '../draws';
import { getEntryName } from '../events';
import type { Tournament } from '../model';

export interface Standing {
  entryId: string;
  /** The final position, shared by those who went out in the same round. Absent until known. */
  position?: number;
  /** How far the entry got: "Lost in the quarter-finals · Consolation winner". */
  description: string;
}

/** How far each entry in a bracket has got. Those still in come first, then the rest by position. */
export function listStandings(tournament: Tournament): Standing[] {
  const rows = [...getLastMatches(tournament)].map(([entryId, matches]) => {
    const rankedMatches = matches.filter(({ node }) => node.stage.kind !== 'consolation');
    const rankedMatch = getAt(rankedMatches, rankedMatches.length - 1);
    return {
      entryId,
      name: getEntryName(tournament, entryId),
      description: describeEntry(tournament, entryId, matches),
      isStillIn: isUnfinished(rankedMatch),
      rank: getRank(entryId, rankedMatch),
      consolationRank: getRank(entryId, getAt(matches, matches.length - 1)),
    };
  });
  rows.sort(
    (first, second) =>
      Number(second.isStillIn) - Number(first.isStillIn) ||
      first.rank - second.rank ||
      first.consolationRank - second.consolationRank ||
      compareNames(first.name, second.name),
  );

  // In a compass, an entry that is still in can finish below one that has finished.
  const isProvisional = tournament.config.format === 'compass' && rows.some((row) => row.isStillIn);
  return rows.map(({ entryId, description, isStillIn, rank }) => {
    const position = rows.findIndex((row) => !row.isStillIn && row.rank === rank) + 1;
    return { entryId, description, position: isStillIn || isProvisional ? undefined : position };
  });
}

/** By entry id, the entry's furthest match in each bracket that it has reached, in bracket order. */
function getLastMatches(tournament: Tournament): Map<string, DrawMatch[]> {
  const lastMatches = new Map<string, DrawMatch[]>();
  for (const match of resolveDraw(tournament)) {
    if (match.node.stage.kind === 'group') continue;
    for (const entryId of [match.a, match.b].flatMap(listSlotEntryIds)) {
      const earlierMatches = (lastMatches.get(entryId) ?? []).filter(
        ({ node }) => node.stage !== match.node.stage,
      );
      lastMatches.set(entryId, [...earlierMatches, match]);
    }
  }
  return lastMatches;
}

/** The sort key, lower being better, of an entry that gets no further than `match`. */
function getRank(entryId: string, { node, winner, score }: DrawMatch): number {
  const { kind, winnerPosition = 1 } = node.stage;
  if (getSlotEntryId(winner) === entryId) return winnerPosition;
  // A compass entry that stops before a final has left the event, and ranks last.
  if (kind === 'direction' && score && node.nextNode) return Number.MAX_SAFE_INTEGER;
  // Two entries that did not turn up rank just below the round's other losers.
  return winnerPosition + node.roundMatchCount + (score && !score.winner ? 0.5 : 0);
}

function describeEntry(tournament: Tournament, entryId: string, matches: DrawMatch[]): string {
  const shownMatches = tournament.config.format === 'compass' ? matches.slice(-1) : matches;
  const descriptions = shownMatches.map((match) => describeProgress(tournament, entryId, match));
  if (getById(tournament.entries, entryId).withdrawn) descriptions.push('Withdrew');
  return descriptions.filter(Boolean).join(' · ');
}

function describeProgress(
  tournament: Tournament,
  entryId: string,
  match: DrawMatch,
): string | undefined {
  const { node, score } = match;
  const { kind, name } = node.stage;
  const prefix = kind === 'main' ? '' : `${name} `;
  const roundText =
    (kind === 'consolation' ? prefix.toLowerCase() : prefix) + getRoundHeading(node).toLowerCase();
  const isChampion = listBrackets(tournament).some(
    ({ stage, championId }) => stage === node.stage && championId === entryId,
  );

  if (isChampion) return getChampionTitle(node.stage);
  if (isUnfinished(match))
    return `${tournament.finishedAt === undefined ? 'In' : 'Reached'} the ${roundText}`;
  if (!score || getSlotEntryId(match.winner) === entryId)
    return kind === 'consolation' ? undefined : `Reached the ${roundText}`;
  if (!score.winner) return `${getMatchTitle(node)} not played`;
  if (node.nextNode) return `Lost in the ${roundText}`;
  return prefix ? `${prefix}runner-up` : 'Runner-up';
}
