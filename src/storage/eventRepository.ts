import type { ClubEvent, EventSummary } from '../rules';
import type { SqlConnection } from './database';
import { loadEntryIndex } from './entryIndex';
import { loadLeague } from './leagueRepository';
import { createPatch, type RecordSet, type TablePatch } from './patch';
import { selectRecords } from './table';
import { entriesTable, eventsTable, matchesTable, selectEventRecords } from './tables/core';
import { listLeagueRecords } from './tables/league';
import { listSocialRecords, loadSocial } from './tables/social';
import { listTournamentRecords, loadTournament } from './tables/tournament';

/** Lists the first `limit` events: live, then drafts, then the rest, each with the latest first. */
export function listEvents(connection: SqlConnection, limit: number): Promise<EventSummary[]> {
  return selectRecords(
    connection,
    eventsTable,
    "ORDER BY status = 'live' DESC, status = 'draft' DESC, date DESC, created_at DESC LIMIT ?",
    [limit],
  );
}

export async function loadEvent(
  connection: SqlConnection,
  eventId: string,
): Promise<ClubEvent | undefined> {
  const [record] = await selectRecords(connection, eventsTable, 'WHERE id = ?', [eventId]);
  if (!record) return undefined;
  if (record.kind === 'league') return loadLeague(connection, record);

  const entries = await selectEventRecords(connection, entriesTable, eventId);
  const core = { ...record, ...(await loadEntryIndex(connection, entries)) };
  return record.kind === 'tournament'
    ? loadTournament(connection, core)
    : loadSocial(connection, core);
}

/** Lists everything that `event` stores, with the `events` table first. */
function listEventRecords(event: ClubEvent): RecordSet[] {
  return [
    { table: eventsTable, records: [event] },
    { table: entriesTable, records: Object.values(event.entries) },
    ...listKindRecords(event),
    { table: matchesTable, records: Object.values(event.matches) },
  ];
}

function listKindRecords(event: ClubEvent): RecordSet[] {
  switch (event.kind) {
    case 'tournament':
      return listTournamentRecords(event);
    case 'social':
      return listSocialRecords(event);
    case 'league':
      return listLeagueRecords(event);
  }
}

/** The row changes from `from` to `to`. `from` is undefined for a new event. */
export function diffEvents(from: ClubEvent | undefined, to: ClubEvent): TablePatch[] {
  return createPatch(to.id, from ? listEventRecords(from) : [], listEventRecords(to));
}

/** Foreign keys cascade the deletion to all of the event's rows. */
export function deleteEventRows(connection: SqlConnection, eventId: string): Promise<void> {
  return connection.runStatement('DELETE FROM events WHERE id = ?', [eventId]);
}
