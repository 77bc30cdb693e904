import { indexById } from '../../rules';
import type {
  Court,
  DayEvent,
  DayTimes,
  Entry,
  EventBase,
  EventSummary,
  Match,
  Player,
} from '../../rules';
import type { SqlConnection } from '../database';
import { defineTable, selectRecords, type Table } from '../table';

/** A league has no times of day. */
export type EventRecord = EventSummary & Partial<DayTimes>;

/** The part of an event that is loaded in the same way for every kind. */
export type EventCore = EventRecord & Pick<EventBase, 'entries' | 'players'>;

export const playersTable = defineTable<Player>('players', ['id'], {
  id: 'scalar',
  name: 'scalar',
  gender: 'scalar',
  level: 'scalar',
  rating: 'scalar',
  archived: 'boolean',
  createdAt: 'timestamp',
});

export const eventsTable = defineTable<EventRecord>('events', ['id'], {
  id: 'scalar',
  kind: 'scalar',
  sport: 'scalar',
  name: 'scalar',
  date: 'scalar',
  status: 'scalar',
  createdAt: 'timestamp',
  finishedAt: 'timestamp',
  startTime: 'scalar',
  finishTime: 'scalar',
  avgMatchMin: 'scalar',
});

export const courtsTable = defineTable<Court>('courts', ['event_id', 'id'], {
  id: 'scalar',
  name: 'scalar',
  order: 'scalar',
  available: 'boolean',
});

export const entriesTable = defineTable<Entry>('entries', ['event_id', 'id'], {
  id: 'scalar',
  playerIds: 'json',
  seed: 'scalar',
  wildcard: 'boolean',
  checkedIn: 'boolean',
  withdrawn: 'boolean',
  withdrawnAfterGroup: 'boolean',
  withdrawalMatchId: 'scalar',
  arriveAt: 'timestamp',
  leaveAt: 'timestamp',
});

export const matchesTable = defineTable<Match>('matches', ['event_id', 'id'], {
  id: 'scalar',
  round: 'scalar',
  entryAIds: 'json',
  entryBIds: 'json',
  status: 'scalar',
  sets: 'json',
  winner: 'scalar',
  automatic: 'boolean',
  courtId: 'scalar',
  scheduledAt: 'timestamp',
  startedAt: 'timestamp',
  finishedAt: 'timestamp',
  boxId: 'scalar',
  updatedAt: 'timestamp',
});

export function selectEventRecords<Item>(
  connection: SqlConnection,
  table: Table<Item>,
  eventId: string,
  orderBy = 'rowid',
): Promise<Item[]> {
  return selectRecords(connection, table, `WHERE event_id = ? ORDER BY ${orderBy}`, [eventId]);
}

/** Selects from a table that has exactly one row per event. */
export async function selectEventRecord<Item>(
  connection: SqlConnection,
  table: Table<Item>,
  eventId: string,
): Promise<Item> {
  const [record] = await selectEventRecords(connection, table, eventId);
  if (!record) throw new Error(`table ${table.name} has no row for event "${eventId}"`);
  return record;
}

export async function loadDayEvent(connection: SqlConnection, core: EventCore): Promise<DayEvent> {
  return {
    ...(core as EventCore & DayTimes),
    courts: await selectEventRecords(connection, courtsTable, core.id, '"order"'),
    matches: indexById(await selectEventRecords(connection, matchesTable, core.id)),
  };
}
