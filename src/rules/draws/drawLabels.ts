import { getAt, memoizeByIdentity } from '../common';
import { getEntryName, getEntryPlayers } from '../events';
import type { Tournament } from '../model';
import type { Slot } from './drawMatch';
import { resolveDraw } from './resolveDraw';
import { getGroupStage } from './wireGroups';
import type { MatchNode, Stage } from './wiring';

const ROUND_NAMES_BY_MATCH_COUNT: Record<number, string> = {
  1: 'Final',
  2: 'Semi-final',
  4: 'Quarter-final',
};

/** "Semi-final" or "Round of 16" */
function getRoundName({ roundMatchCount }: MatchNode): string {
  return ROUND_NAMES_BY_MATCH_COUNT[roundMatchCount] ?? `Round of ${roundMatchCount * 2}`;
}

/** "Semi-finals" or "Round of 16" */
export function getRoundHeading(node: MatchNode): string {
  const name = getRoundName(node);
  return name.endsWith('-final') ? `${name}s` : name;
}

/** "Semi-final", "Consolation final" or "Group A" */
export function getMatchTitle(node: MatchNode): string {
  if (node.stage.kind === 'group') return node.stage.name;
  if (node.stage.kind === 'main') return getRoundName(node);
  return `${node.stage.name} ${getRoundName(node).toLowerCase()}`;
}

/** "Winner", "Consolation winner" or "Group A winner" */
export function getChampionTitle({ kind, name, winnerPosition }: Stage): string {
  return kind === 'main' || winnerPosition === 1 ? 'Winner' : `${name} winner`;
}

/** "The final decides places 5 and 6", for a compass direction. */
export function describePositions({ winnerPosition }: Stage): string | undefined {
  return winnerPosition
    ? `The final decides places ${winnerPosition} and ${winnerPosition + 1}`
    : undefined;
}

/** The entry's name, "Bye", or where the side will come from: "Loser of Reid v Shah". */
export function describeSlot(tournament: Tournament, slot: Slot): string {
  switch (slot.kind) {
    case 'entry':
      return getEntryName(tournament, slot.entryId);
    case 'bye':
      return 'Bye';
    case 'groupRank':
      return `${getGroupStage(slot.groupIndex).name} ${slot.rankIndex === 0 ? 'winner' : 'runner-up'}`;
    case 'winner':
      return `Winner of ${describeFeeder(tournament, slot.node)}`;
    case 'loser':
      return slot.onlyEntryId
        ? `${getShortName(tournament, slot.onlyEntryId)}, if beaten in their first match`
        : `Loser of ${describeFeeder(tournament, slot.node)}`;
  }
}

function describeFeeder(tournament: Tournament, node: MatchNode): string {
  const { a, b } = getAt(resolveDraw(tournament), node.index);
  if (a.kind === 'entry' && b.kind === 'entry') {
    return `${getShortName(tournament, a.entryId)} v ${getShortName(tournament, b.entryId)}`;
  }
  const separator = node.roundMatchCount in ROUND_NAMES_BY_MATCH_COUNT ? ' ' : ', match ';
  return getMatchTitle(node) + separator + (node.indexInRound + 1);
}

/** The entry's surnames. A player who shares a surname with another in the event is named in full. */
function getShortName(tournament: Tournament, entryId: string): string {
  const surnameCounts = countSurnames(tournament.players);
  return getEntryPlayers(tournament, entryId)
    .map(({ name }) => (surnameCounts.get(getSurname(name)) === 1 ? getSurname(name) : name))
    .join('/');
}

function getSurname(name: string): string {
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  // An initial, a number or an emoji does not identify anyone.
  return lastWord.length > 2 ? lastWord : name;
}

const countSurnames = memoizeByIdentity((players: Tournament['players']) => {
  const counts = new Map<string, number>();
  for (const { name } of Object.values(players)) {
    counts.set(getSurname(name), (counts.get(getSurname(name)) ?? 0) + 1);
  }
  return counts;
});
