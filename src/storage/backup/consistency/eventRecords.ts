import { isNil } from 'es-toolkit';

import type { BackupRecords } from '../rowSchemas';

/** The rows that one event has in each table. */
export type EventRecords = Omit<BackupRecords, 'players' | 'events'>;

export type EventTableName = keyof EventRecords;

export function hasDuplicates(values: unknown[]): boolean {
  return new Set(values).size < values.length;
}

/** Whether each of `referencedIds` that is not null or undefined is the id of one of `records`. */
export function hasAllIds(
  records: { id: string }[],
  referencedIds: (string | null | undefined)[],
): boolean {
  const ids = new Set(records.map((record) => record.id));
  return referencedIds.every((id) => isNil(id) || ids.has(id));
}

/** Whether `referencedIds` holds the id of each of `records` exactly once, and no other. */
export function isPermutationOfIds(records: { id: string }[], referencedIds: string[]): boolean {
  return (
    referencedIds.length === records.length &&
    !hasDuplicates(referencedIds) &&
    hasAllIds(records, referencedIds)
  );
}

/** Whether `numbers`, in any order, count up from `start` without a gap or a repeat. */
export function isSequence(numbers: number[], start: number): boolean {
  return (
    !hasDuplicates(numbers) &&
    numbers.every((value) => value >= start && value < start + numbers.length)
  );
}
