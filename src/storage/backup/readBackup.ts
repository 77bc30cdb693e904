import { camelCase, isEqual, snakeCase, zipObject } from 'es-toolkit';
import { z } from 'zod';

import { createRefusal, type Refusal, type Timestamp } from '../../rules';
import type { SqlValue } from '../database';
import { parseJson, timestamp } from './columnSchemas';
import { findInconsistency } from './consistency/findInconsistency';
import { ROW_SCHEMAS, TABLE_NAMES, type BackupRecords, type TableName } from './rowSchemas';
import { TABLE_LABELS } from './tableLabels';
import { BACKUP_FORMAT, BACKUP_VERSION } from './writeBackup';

const MAX_BACKUP_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1_000_000;

/** The length of the start of a file in which a truncated backup still names its format. */
const SIGNATURE_LENGTH = 100;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ createdAt: timestamp, tables: z.record(z.string(), z.unknown()) });
const tableSchema = z.object({
  columns: z.array(z.string()),
  // `ROW_SCHEMAS` validates the values.
  rows: z.array(z.custom<SqlValue[]>(Array.isArray)),
});

type BackupTable = z.output<typeof tableSchema>;

/** A backup whose every row and reference is valid. */
export interface Backup {
  ok: true;
  createdAt: Timestamp;
  tables: Record<TableName, BackupTable>;
}

/** Lets a caller refuse a file by its size, before reading it. */
export function validateBackupSize(byteCount: number): Refusal | undefined {
  if (byteCount <= MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return undefined;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return createRefusal(
    'too_large',
    `This file is ${megabytes} MB, and a backup can be ${MAX_BACKUP_MEGABYTES} MB at most.`,
  );
}

/** Parses and validates the whole text of a backup file. Never throws. */
export function readBackup(text: string): Backup | Refusal {
  // trim() also removes a byte-order mark.
  const source = text.trim();
  if (source === '')
    return createRefusal('empty', 'This file is empty. Download or copy it again.');

  const document = parseJson(source);
  if (document === undefined && source.slice(0, SIGNATURE_LENGTH).includes(`"${BACKUP_FORMAT}"`)) {
    return createRefusal(
      'truncated',
      'This backup is cut off or corrupted. Download or copy it again.',
    );
  }
  const header = headerSchema.safeParse(document).data;
  if (!header) {
    return createRefusal(
      'foreign',
      'This file is not a Drawsheet backup. Look for a name that starts with “Drawsheet-backup”.',
    );
  }
  if (header.version > BACKUP_VERSION) {
    return createRefusal(
      'newer_version',
      'This backup was made by a newer version of Drawsheet. Update the app, then try again.',
    );
  }
  return readBody(document);
}

function readBody(document: unknown): Backup | Refusal {
  const body = bodySchema.safeParse(document).data;
  if (!body) return refuseInvalidBackup('its date or its contents are missing');

  const tables: Partial<Backup['tables']> = {};
  const records: Partial<Record<TableName, unknown[]>> = {};
  for (const tableName of TABLE_NAMES) {
    const table = tableSchema.safeParse(body.tables[tableName]).data;
    if (!table || !hasExpectedColumns(tableName, table)) {
      return refuseInvalidBackup(`its ${TABLE_LABELS[tableName]} are missing or incomplete`);
    }
    const decoded = decodeRows(tableName, table);
    if (!Array.isArray(decoded)) return decoded;
    tables[tableName] = table;
    records[tableName] = decoded;
  }

  const inconsistency = findInconsistency(records as BackupRecords);
  if (inconsistency) return refuseInvalidBackup(inconsistency);
  return { ok: true, createdAt: body.createdAt, tables: tables as Backup['tables'] };
}

/** This check also makes the file's column names safe to interpolate into SQL. */
function hasExpectedColumns(tableName: TableName, { columns, rows }: BackupTable): boolean {
  const expectedColumns = Object.keys(ROW_SCHEMAS[tableName].shape).map(snakeCase);
  return (
    isEqual([...columns].sort(), expectedColumns.sort()) &&
    rows.every((row) => row.length === columns.length)
  );
}

function decodeRows(tableName: TableName, { columns, rows }: BackupTable): unknown[] | Refusal {
  const fields = columns.map(camelCase);
  const records: unknown[] = [];
  for (const [index, row] of rows.entries()) {
    const record = ROW_SCHEMAS[tableName].safeParse(zipObject(fields, row)).data;
    if (!record)
      return refuseInvalidBackup(
        `number ${index + 1} of its ${TABLE_LABELS[tableName]} has an impossible value`,
      );
    records.push(record);
  }
  return records;
}

function refuseInvalidBackup(cause: string): Refusal {
  return createRefusal('invalid', `This backup is damaged: ${cause}. Try another backup.`);
}
