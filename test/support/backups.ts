import { omit } from 'es-toolkit';

import { loadSampleClub } from '../../dev/sample/loadSampleClub';
import { readBackup } from '../../src/storage/backup/readBackup';
import { restoreBackup } from '../../src/storage/backup/restoreBackup';
import { writeBackup } from '../../src/storage/backup/writeBackup';
import { dumpDatabase, openTestClub, storeEvent } from './memoryDatabase';

export async function openSampleClub() {
  const testClub = await openTestClub();
  await loadSampleClub(testClub.club);
  return testClub;
}

export function createBackupText(club) {
  return club.database.read((connection) => writeBackup(connection, club.createContext().now));
}

/** The backup of a club that holds only `events` and their players. */
export async function createBackupOfEvents(events) {
  const { club } = await openTestClub();
  for (const event of events) await storeEvent(club, event);
  return createBackupText(club);
}

export async function restoreBackupText(club, text, sourceSnapshotId?) {
  const backup = readBackup(text);
  if (!backup.ok)
    throw new Error(`readBackup refused with code "${backup.code}": ${backup.message}`);
  await restoreBackup(club, backup, sourceSnapshotId);
}

/** Every row of every table, except the tables that belong to one installation. */
export async function dumpClubData(connection) {
  const dump: Record<string, object[]> = await dumpDatabase(connection);
  return omit(dump, ['action_log', 'backup_times', 'snapshots']);
}
