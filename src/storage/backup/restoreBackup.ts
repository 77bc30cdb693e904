import type { Club } from '../club';
import type { Backup } from './readBackup';
import { TABLE_NAMES } from './rowSchemas';
import { createSnapshot, deleteSnapshot } from './snapshots';

/**
 * In one transaction, snapshots the club's data and replaces it with `backup`. If `backup` was read
 * from a snapshot, `sourceSnapshotId` names that snapshot, which is deleted.
 */
export function restoreBackup(
  club: Club,
  backup: Backup,
  sourceSnapshotId?: number,
): Promise<void> {
  return club.roster.writeAndReload(async (connection) => {
    await createSnapshot(connection, club.createContext().now);
    if (sourceSnapshotId !== undefined) await deleteSnapshot(connection, sourceSnapshotId);

    // Foreign keys cascade the first deletion to every table that an event has rows in.
    await connection.runStatement('DELETE FROM events');
    await connection.runStatement('DELETE FROM players');
    for (const tableName of TABLE_NAMES) {
      const { columns, rows } = backup.tables[tableName];
      const columnList = columns.map((column) => `"${column}"`).join();
      const expressions = columns.map((_column, index) => `value ->> ${index}`).join();
      await connection.runStatement(
        `INSERT INTO ${tableName} (${columnList}) SELECT ${expressions} FROM json_each(?)`,
        [JSON.stringify(rows)],
      );
    }
  });
}
