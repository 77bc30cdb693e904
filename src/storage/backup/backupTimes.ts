import type { Timestamp } from '../../rules';
import type { Club } from '../club';
import type { SqlConnection } from '../database';
import { upsertRows } from '../patch';
import { defineTable, selectRecords } from '../table';

type BackupAction = 'backedUp' | 'suggestionDismissed';

/** When each action last happened. An action that has never happened is absent. */
export type BackupTimes = Partial<Record<BackupAction, Timestamp>>;

const timesTable = defineTable<{ action: BackupAction; at: Timestamp }>(
  'backup_times',
  ['action'],
  {
    action: 'scalar',
    at: 'timestamp',
  },
);

export async function loadBackupTimes(connection: SqlConnection): Promise<BackupTimes> {
  const records = await selectRecords(connection, timesTable);
  return Object.fromEntries(records.map(({ action, at }) => [action, at]));
}

export function saveBackupTime(club: Club, action: BackupAction, at: Timestamp): Promise<void> {
  return club.events.writeAndReload((connection) =>
    upsertRows(connection, timesTable, [timesTable.encodeRecord({ action, at })]),
  );
}
