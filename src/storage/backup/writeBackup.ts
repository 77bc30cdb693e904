import { getAt, type Timestamp } from '../../rules';
import type { SqlConnection } from '../database';
import { MIGRATIONS } from '../migrations';

export const BACKUP_FORMAT = 'drawsheet-backup';

/** A backup holds database rows, so its version is the schema version. */
export const BACKUP_VERSION = MIGRATIONS.length;

/** The tables that belong to one installation, which a backup omits. */
const LOCAL_TABLES = ['action_log', 'backup_times', 'snapshots'];

/** Serialises every table except `LOCAL_TABLES` to the text of a backup file. */
export async function writeBackup(connection: SqlConnection, now: Timestamp): Promise<string> {
  const tables = await connection.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
  );
  const members: string[] = [];
  for (const { name } of tables.filter((table) => !LOCAL_TABLES.includes(table.name))) {
    members.push(`"${name}":${await serializeTable(connection, name)}`);
  }
  const createdAt = new Date(now).toISOString();
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${createdAt}"`;
  return `{${header},"tables":{\n${members.join(',\n')}\n}}\n`;
}

/** SQLite builds the JSON, so a table crosses to JavaScript as one string. */
async function serializeTable(connection: SqlConnection, tableName: string): Promise<string> {
  // table_info omits generated columns.
  const columns = await connection.queryRows<{ name: string }>(
    'SELECT name FROM pragma_table_info(?)',
    [tableName],
  );
  const columnList = columns.map(({ name }) => `"${name}"`).join();
  const result = await connection.queryRows<{ json: string }>(
    `SELECT json_group_array(json_array(${columnList})) AS json
     FROM (SELECT * FROM ${tableName} ORDER BY rowid)`,
  );
  return `{"columns":[${columnList}],"rows":${getAt(result, 0).json}}`;
}
