import { AUTOMATIC_ACTION, type Timestamp } from '../rules';
import type { SqlConnection } from './database';
import { applyPatch, upsertRows, type TablePatch } from './patch';
import { defineTable, selectRecords } from './table';

export interface LoggedAction {
  description: string;
  /** The patch that reverses the action. Absent if the action cannot be undone. */
  reversePatch?: TablePatch[];
  /** The match whose result the action recorded or changed. */
  resultMatchId?: string;
}

export interface ActionLogEntry {
  /** Assigned by SQLite in ascending order. */
  id?: number;
  eventId: string;
  type: string;
  payload: LoggedAction;
  at: Timestamp;
}

const actionLogTable = defineTable<ActionLogEntry>('action_log', ['id'], {
  id: 'scalar',
  eventId: 'scalar',
  type: 'scalar',
  payload: 'json',
  at: 'timestamp',
});

/** Matches an event's last action by the organiser, and the automatic entries after it. */
const SINCE_LAST_ACTION = `WHERE event_id = ?1 AND id >= (
  SELECT max(id) FROM action_log WHERE event_id = ?1 AND type <> '${AUTOMATIC_ACTION.type}'
)`;

export async function appendLogEntry(
  connection: SqlConnection,
  entry: ActionLogEntry,
): Promise<void> {
  if (!entry.payload.reversePatch) {
    // Undo never skips an action, so the entries before an irreversible one are unreachable.
    await connection.runStatement('DELETE FROM action_log WHERE event_id = ?', [entry.eventId]);
  }
  await upsertRows(connection, actionLogTable, [actionLogTable.encodeRecord(entry)]);
}

export async function loadLastAction(
  connection: SqlConnection,
  eventId: string,
): Promise<LoggedAction | undefined> {
  const clause = `${SINCE_LAST_ACTION} ORDER BY id LIMIT 1`;
  const [entry] = await selectRecords(connection, actionLogTable, clause, [eventId]);
  return entry?.payload;
}

/** Reverses the organiser's last action and its automatic effects, and deletes their entries. */
export async function reverseLastAction(connection: SqlConnection, eventId: string): Promise<void> {
  const clause = `${SINCE_LAST_ACTION} ORDER BY id DESC`;
  for (const { id, payload } of await selectRecords(connection, actionLogTable, clause, [
    eventId,
  ])) {
    if (!payload.reversePatch) throw new Error(`action log entry ${id} has no reversePatch`);
    await applyPatch(connection, payload.reversePatch);
  }
  await connection.runStatement(`DELETE FROM action_log ${SINCE_LAST_ACTION}`, [eventId]);
}
