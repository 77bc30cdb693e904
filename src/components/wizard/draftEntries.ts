import { chunk, isNotNil } from 'es-toolkit';

import {
  canPartner,
  createRandom,
  formatCount,
  formatList,
  formatPlayerNames,
  indexById,
  isEligible,
  pairPlayers,
  type Player,
} from '../../rules';
import type { EventDraft } from './eventDraft';
import type { StepError } from './wizardFlow';

export interface DraftEntry {
  /** Identifies the entry by its players. */
  key: string;
  name: string;
  players: Player[];
  isManualPair: boolean;
}

export interface DraftEntries {
  entries: DraftEntry[];
  unpairedPlayers: Player[];
}

export function listSelectablePlayers(
  { category }: Pick<EventDraft, 'category'>,
  roster: Player[],
): Player[] {
  return roster.filter((player) => !player.archived && isEligible(category, player));
}

/** The picked players in the order picked, without any since deleted, archived or made ineligible. */
export function listPickedPlayers(draft: EventDraft, roster: Player[]): Player[] {
  const selectablePlayers = indexById(listSelectablePlayers(draft, roster));
  return draft.playerIds.map((playerId) => selectablePlayers[playerId]).filter(isNotNil);
}

function toDraftEntry(players: Player[], isManualPair = false): DraftEntry {
  const key = players
    .map((player) => player.id)
    .sort()
    .join();
  return { key, name: formatPlayerNames(players), players, isManualPair };
}

export function getDraftEntries(draft: EventDraft, roster: Player[]): DraftEntries {
  const players = listPickedPlayers(draft, roster);
  if (draft.discipline === 'singles') {
    return { entries: players.map((player) => toDraftEntry([player])), unpairedPlayers: [] };
  }

  const isValidPair = ([first, second]: Player[]): boolean =>
    first !== undefined && second !== undefined && canPartner(draft.category, first, second);
  const listUnpaired = (pairs: Player[][]): Player[] =>
    players.filter((player) => !pairs.some((pair) => pair.includes(player)));

  const manualPairs = draft.manualPairs
    .map((playerIds) => players.filter(({ id }) => playerIds.includes(id)))
    .filter(isValidPair);
  const remainingPlayers = listUnpaired(manualPairs);
  const automaticPairs =
    draft.pairing === 'order'
      ? chunk(remainingPlayers, 2).filter(isValidPair)
      : pairPlayers(remainingPlayers, draft.category, createRandom(draft.randomSeed)).pairs;
  return {
    entries: [
      ...manualPairs.map((pair) => toDraftEntry(pair, true)),
      ...automaticPairs.map((pair) => toDraftEntry(pair)),
    ],
    unpairedPlayers: listUnpaired([...manualPairs, ...automaticPairs]),
  };
}

/** "13 players" or "24 pairs" */
export function formatEntryCount(draft: EventDraft, entryCount: number): string {
  return formatCount(entryCount, draft.discipline === 'doubles' ? 'pair' : 'player');
}

/** The error for doubles players who have no partner. */
export function getPairingError(draft: EventDraft, roster: Player[]): StepError | undefined {
  const { unpairedPlayers } = getDraftEntries(draft, roster);
  if (unpairedPlayers.length === 0) return undefined;
  const names = formatList(unpairedPlayers.map((player) => player.name));
  const playerIds = draft.playerIds.filter(
    (id) => !unpairedPlayers.some((player) => player.id === id),
  );
  return {
    message: `${names} ${unpairedPlayers.length === 1 ? 'has' : 'have'} no partner.`,
    fixes: [{ label: 'Leave them out', changes: { playerIds } }],
  };
}
