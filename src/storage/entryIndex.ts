import { indexById, type Entry, type EventBase } from '../rules';
import type { SqlConnection } from './database';
import { selectRecords } from './table';
import { playersTable } from './tables/core';

/** Loads the players of `entries`, and indexes both by id. */
export async function loadEntryIndex(
  connection: SqlConnection,
  entries: Entry[],
): Promise<Pick<EventBase, 'entries' | 'players'>> {
  const players = await selectRecords(
    connection,
    playersTable,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.flatMap((entry) => entry.playerIds))],
  );
  return { entries: indexById(entries), players: indexById(players) };
}
