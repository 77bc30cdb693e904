// A patch is the set of row changes that turns one stored state into another.
import { isEqual, pick } from 'es-toolkit';

import { getAt } from '../rules';
import type { SqlConnection, SqlRow } from './database';
import type { Table } from './table';

/** The records that an event holds in one table. A table with one row per event needs no `id`. */
export interface RecordSet<Item extends object = object> {
  table: Table<Item>;
  records: (Item & { id?: string })[];
}

export interface TablePatch {
  tableName: string;
  keyColumns: string[];
  upsertedRows: SqlRow[];
  deletedKeys: SqlRow[];
}

/** Compares two versions of the event `eventId`. Both list the same tables in the same order. */
export function createPatch(eventId: string, from: RecordSet[], to: RecordSet[]): TablePatch[] {
  return to
    .map((target, index) => createTablePatch(eventId, from[index]?.records ?? [], target))
    .filter((patch) => patch.upsertedRows.length + patch.deletedKeys.length > 0);
}

function createTablePatch(
  eventId: string,
  oldRecords: RecordSet['records'],
  { table, records }: RecordSet,
): TablePatch {
  const eventKey: SqlRow = table.keyColumns.includes('event_id') ? { event_id: eventId } : {};
  const encodeRow = (record: object): SqlRow => ({ ...eventKey, ...table.encodeRecord(record) });
  const unmatchedRecords = new Map(oldRecords.map((record) => [record.id, record]));
  const upsertedRows: SqlRow[] = [];
  for (const record of records) {
    const oldRecord = unmatchedRecords.get(record.id);
    unmatchedRecords.delete(record.id);
    if (record === oldRecord) continue;
    const row = encodeRow(record);
    if (!oldRecord || !isEqual(row, encodeRow(oldRecord))) upsertedRows.push(row);
  }
  const deletedKeys = [...unmatchedRecords.values()].map((record) =>
    pick(encodeRow(record), table.keyColumns),
  );
  return { tableName: table.name, keyColumns: table.keyColumns, upsertedRows, deletedKeys };
}

export async function applyPatch(connection: SqlConnection, patch: TablePatch[]): Promise<void> {
  for (const { tableName, keyColumns, upsertedRows, deletedKeys } of patch) {
    if (deletedKeys.length > 0) {
      const { columnList, selectSql, parameter } = bindRows(deletedKeys);
      const sql = `DELETE FROM ${tableName} WHERE (${columnList}) IN (${selectSql})`;
      await connection.runStatement(sql, [parameter]);
    }
    await upsertRows(connection, { name: tableName, keyColumns }, upsertedRows);
  }
}

/** Inserts or updates any number of rows with one statement. */
export async function upsertRows(
  connection: SqlConnection,
  table: Pick<Table<unknown>, 'name' | 'keyColumns'>,
  rows: SqlRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, columnList, selectSql, parameter } = bindRows(rows);
  const assignments = columns
    .filter((column) => !table.keyColumns.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  await connection.runStatement(
    `INSERT INTO ${table.name} (${columnList}) ${selectSql} WHERE true
     ON CONFLICT (${table.keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
    [parameter],
  );
}

interface BoundRows {
  columns: string[];
  columnList: string;
  selectSql: string;
  parameter: string;
}

/** Packs `rows` into one JSON parameter, with the SELECT statement that unpacks it. */
function bindRows(rows: SqlRow[]): BoundRows {
  const columns = Object.keys(getAt(rows, 0));
  const expressions = columns.map((_column, index) => `value ->> ${index}`);
  return {
    columns,
    columnList: columns.map((column) => `"${column}"`).join(),
    selectSql: `SELECT ${expressions.join()} FROM json_each(?)`,
    parameter: JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  };
}
