// Maps between records and rows. Column names are the record's field names in snake case.
import { snakeCase } from 'es-toolkit';

import type { SqlConnection, SqlRow, SqlValue } from './database';

type ColumnType = 'scalar' | 'boolean' | 'json' | 'timestamp';

interface Codec {
  encode(value: unknown): SqlValue;
  decode(value: string | number): unknown;
}

const CODECS: Record<ColumnType, Codec> = {
  scalar: { encode: (value) => value as SqlValue, decode: (value) => value },
  boolean: { encode: Number, decode: Boolean },
  json: { encode: (value) => JSON.stringify(value), decode: (value) => JSON.parse(String(value)) },
  timestamp: {
    encode: (value) => new Date(value as number).toISOString(),
    decode: (value) => Date.parse(String(value)),
  },
};

export interface Table<Item> {
  name: string;
  /** The primary key's columns. */
  keyColumns: string[];
  encodeRecord(record: Item): SqlRow;
  decodeRow(row: SqlRow): Item;
}

/** Defines a table for `Item`. An absent field is stored as NULL. */
export function defineTable<Item>(
  name: string,
  keyColumns: string[],
  columnTypes: Record<keyof Item & string, ColumnType>,
): Table<Item> {
  const columns = Object.entries<ColumnType>(columnTypes).map(([field, type]) => ({
    field: field as keyof Item,
    column: snakeCase(field),
    codec: CODECS[type],
  }));
  return {
    name,
    keyColumns,
    encodeRecord(record) {
      const row: SqlRow = {};
      for (const { field, column, codec } of columns) {
        row[column] = record[field] === undefined ? null : codec.encode(record[field]);
      }
      return row;
    },
    decodeRow(row) {
      const record: Partial<Record<keyof Item, unknown>> = {};
      for (const { field, column, codec } of columns) {
        const value = row[column] ?? null;
        if (value !== null) record[field] = codec.decode(value);
      }
      return record as Item;
    },
  };
}

/** Selects the records that match `clause`, which is the SQL after the table name. */
export async function selectRecords<Item>(
  connection: SqlConnection,
  table: Table<Item>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const rows = await connection.queryRows(`SELECT * FROM ${table.name} ${clause}`, parameters);
  return rows.map(table.decodeRow);
}
