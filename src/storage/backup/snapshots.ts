// A snapshot is a backup, kept in the database, of the data that a restore replaced.
import { getAt, type Timestamp } from '../../rules';
import type { SqlConnection } from '../database';
import { defineTable } from '../table';
import { writeBackup } from './writeBackup';

export interface ClubCounts {
  playerCount: number;
  eventCount: number;
}

export interface Snapshot extends ClubCounts {
  id: number;
  createdAt: Timestamp;
}

const snapshotsTable = defineTable<Snapshot>('snapshots', ['id'], {
  id: 'scalar',
  createdAt: 'timestamp',
  playerCount: 'scalar',
  eventCount: 'scalar',
});

export async function loadClubCounts(connection: SqlConnection): Promise<ClubCounts> {
  const rows = await connection.queryRows<ClubCounts>(
    `SELECT (SELECT count(*) FROM players) AS playerCount,
            (SELECT count(*) FROM events) AS eventCount`,
  );
  return getAt(rows, 0);
}

/** Does nothing if the club is empty. */
export async function createSnapshot(connection: SqlConnection, now: Timestamp): Promise<void> {
  const { playerCount, eventCount } = await loadClubCounts(connection);
  if (playerCount + eventCount === 0) return;
  await connection.runStatement(
    'INSERT INTO snapshots (created_at, player_count, event_count, backup_json) VALUES (?, ?, ?, ?)',
    [new Date(now).toISOString(), playerCount, eventCount, await writeBackup(connection, now)],
  );
}

/** Lists the snapshots without their contents, latest first. */
export async function listSnapshots(connection: SqlConnection): Promise<Snapshot[]> {
  const rows = await connection.queryRows(
    'SELECT id, created_at, player_count, event_count FROM snapshots ORDER BY id DESC',
  );
  return rows.map(snapshotsTable.decodeRow);
}

export async function loadSnapshotJson(
  connection: SqlConnection,
  snapshotId: number,
): Promise<string> {
  const rows = await connection.queryRows<{ backup_json: string }>(
    'SELECT backup_json FROM snapshots WHERE id = ?',
    [snapshotId],
  );
  return getAt(rows, 0).backup_json;
}

export function deleteSnapshot(connection: SqlConnection, snapshotId: number): Promise<void> {
  return connection.runStatement('DELETE FROM snapshots WHERE id = ?', [snapshotId]);
}
