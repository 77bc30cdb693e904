import { compareNames, getAt, getById } from '../common';
import {
  getChampionTitle,
  getMatchTitle,
  getRoundHeading,
  getSlotEntryId,
  isUnfinished,
  listBrackets,
  listGroupTables,
  listSlotEntryIds,
  resolveDraw,
} from '../draws';
import type { Bracket, DrawMatch } from '../draws';
import { getEntryName } from '../events';
import type { Tournament } from '../model';

export interface Champion {
  title: string;
  entryId: string;
}

export interface Standing {
  entryId: string;
  /** The final position, shared by those who went out in the same round. Absent until known. */
  position?: number;
  /** How far the entry got: "Lost in the quarter-finals · Consolation winner". */
  description: string;
}

/** The winners so far of each bracket or, without finals, of each group. */
export function listChampions(tournament: Tournament): Champion[] {
  if (tournament.config.format === 'rr_groups') {
    return listGroupTables(tournament).flatMap(({ stage, rows: [leader], isComplete }) =>
      isComplete && leader ? [{ title: getChampionTitle(stage), entryId: leader.entryId }] : [],
    );
  }
  return listBrackets(tournament).flatMap(({ stage, championId }) =>
    championId ? [{ title: getChampionTitle(stage), entryId: championId }] : [],
  );
}

/** How far each entry in a bracket has got. Those still playing come first, then the rest by position. */
export function listStandings(tournament: Tournament): Standing[] {
  const brackets = listBrackets(tournament);
  const rows = [...getLastMatches(tournament)].map(([entryId, matches]) => {
    const shownMatches = tournament.config.format === 'compass' ? matches.slice(-1) : matches;
    const descriptions = shownMatches.map((match) => describeProgress(entryId, match, brackets));
    if (getById(tournament.entries, entryId).withdrawn) descriptions.push('Withdrew');

    const rankedMatches = matches.filter(({ node }) => node.stage.kind !== 'consolation');
    const rankedMatch = getAt(rankedMatches, rankedMatches.length - 1);
    const isPlaying = isUnfinished(rankedMatch);
    const position = getPosition(entryId, rankedMatch);
    const description = descriptions.filter(Boolean).join(' · ');
    return {
      standing: { entryId, position: isPlaying ? undefined : position, description },
      isPlaying,
      position,
      consolationPosition: getPosition(entryId, getAt(matches, matches.length - 1)),
      name: getEntryName(tournament, entryId),
    };
  });
  rows.sort(
    (first, second) =>
      Number(second.isPlaying) - Number(first.isPlaying) ||
      first.position - second.position ||
      first.consolationPosition - second.consolationPosition ||
      compareNames(first.name, second.name),
  );
  return rows.map(({ standing }) => standing);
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

/** The position in its bracket of an entry that gets no further than `match`. */
function getPosition(entryId: string, { node, winner }: DrawMatch): number {
  const { winnerPosition = 1 } = node.stage;
  return getSlotEntryId(winner) === entryId
    ? winnerPosition
    : winnerPosition + node.roundMatchCount;
}

function describeProgress(
  entryId: string,
  match: DrawMatch,
  brackets: Bracket[],
): string | undefined {
  const { node } = match;
  const prefix = node.stage.kind === 'main' ? '' : `${node.stage.name} `;
  const roundText = `${node.stage.kind === 'consolation' ? prefix.toLowerCase() : prefix}${getRoundHeading(node).toLowerCase()}`;
  if (isUnfinished(match)) return `In the ${roundText}`;
  if (brackets.some(({ final, championId }) => final === match && championId === entryId)) {
    return getChampionTitle(node.stage);
  }
  if (match.status === 'bye') return undefined;
  if (node.nextNode) return `Lost in the ${roundText}`;
  if (!match.score?.winner) return `${getMatchTitle(node)} not played`;
  return prefix ? `${prefix}runner-up` : 'Runner-up';
}
