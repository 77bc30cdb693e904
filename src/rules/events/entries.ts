import { omit } from 'es-toolkit';

import { compareNames, getById, indexById } from '../common';
import type { Entry, EventBase, Player } from '../model';

export const PARTNER_SEPARATOR = ' / ';

type EntryIndex = Pick<EventBase, 'entries' | 'players'>;

export interface EntryInput {
  players: Player[];
  seed?: number;
  wildcard?: boolean;
}

export function createEntry(id: string, { players, seed, wildcard = false }: EntryInput): Entry {
  const playerIds = players.map((player) => player.id);
  return { id, playerIds, seed, wildcard, checkedIn: true, withdrawn: false };
}

export function insertEntry<State extends EntryIndex>(
  event: State,
  entryId: string,
  players: Player[],
): State {
  return {
    ...event,
    entries: { ...event.entries, [entryId]: createEntry(entryId, { players }) },
    players: { ...event.players, ...indexById(players) },
  };
}

export function updateEntry<State extends EntryIndex>(
  event: State,
  entryId: string,
  fields: Partial<Entry>,
): State {
  const entry = { ...getById(event.entries, entryId), ...fields };
  return { ...event, entries: { ...event.entries, [entryId]: entry } };
}

export function deleteEntry<State extends EntryIndex>(event: State, entryId: string): State {
  return {
    ...event,
    entries: omit(event.entries, [entryId]),
    players: omit(event.players, getById(event.entries, entryId).playerIds),
  };
}

export function getEntryPlayers(event: EntryIndex, entryId: string): Player[] {
  return getById(event.entries, entryId).playerIds.map((id) => getById(event.players, id));
}

/** "Ann Reid", or "Ann Reid / Bea Shah" for a pair. */
export function formatPlayerNames(players: Player[]): string {
  return players.map((player) => player.name).join(PARTNER_SEPARATOR);
}

export function getEntryName(event: EntryIndex, entryId: string): string {
  return formatPlayerNames(getEntryPlayers(event, entryId));
}

/** Names one side of a match, which is one entry or, in a social, two. */
export function getSideName(event: EntryIndex, entryIds: string[]): string {
  return formatPlayerNames(entryIds.flatMap((entryId) => getEntryPlayers(event, entryId)));
}

/** The event's entries with their names, sorted by name. */
export function listNamedEntries(event: EntryIndex): (Entry & { name: string })[] {
  return Object.values(event.entries)
    .map((entry) => ({ ...entry, name: getEntryName(event, entry.id) }))
    .sort((first, second) => compareNames(first.name, second.name));
}
