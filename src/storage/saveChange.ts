import { findChangedResultId, type Change, type ClubEvent, type Timestamp } from '../rules';
import { appendLogEntry, type LoggedAction } from './actionLog';
import type { Database } from './database';
import { diffEvents } from './eventRepository';
import { applyPatch } from './patch';

/**
 * Writes the rows that differ between `previous` and `change.event`, and the action-log entry, in
 * one transaction. Returns the logged action, or undefined if no row differs.
 */
export async function saveChange(
  database: Database,
  previous: ClubEvent | undefined,
  { event, action }: Change<ClubEvent>,
  now: Timestamp,
): Promise<LoggedAction | undefined> {
  const patch = diffEvents(previous, event);
  if (patch.length === 0) return undefined;

  const resultMatchId = previous && findChangedResultId(previous, event);
  const isReversible = previous && !action.irreversible && !resultMatchId;
  const payload: LoggedAction = {
    description: action.description,
    resultMatchId,
    reversePatch: isReversible ? diffEvents(event, previous) : undefined,
  };
  await database.write(async (connection) => {
    await applyPatch(connection, patch);
    await appendLogEntry(connection, { eventId: event.id, type: action.type, payload, at: now });
  });
  return payload;
}
