// Schemas that validate a stored column value and decode it to the record's field.
import { z } from 'zod';

const MAX_TEXT_LENGTH = 1000;

// Records are indexed by id in plain objects, where an id such as "constructor" is already a key.
export const matchId = z
  .string()
  .regex(/^[\w:-]{1,200}$/)
  .refine((value) => !(value in Object.prototype));

/** A colon separates the parts of a league match's id, so no other id may contain one. */
export const id = matchId.refine((value) => !value.includes(':'));

export const text = z.string().max(MAX_TEXT_LENGTH);
export const flag = z.literal([0, 1]).transform(Boolean);
export const isoDate = z.iso.date();
export const clockTime = z.iso.time({ precision: -1 });
export const timestamp = z.iso.datetime().transform(Date.parse);

export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.int().min(min).max(max);
}

/** Accepts the keys of `table`, which ties the schema to a table of labels or rules. */
export function createKeySchema<Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> {
  return z.literal(Object.keys(table) as Key[]);
}

/** Decodes NULL to undefined. */
export function allowNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.nullable().transform((value) => value ?? undefined);
}

export function decodeJson<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.string().transform(parseJson).pipe(schema);
}

/** Returns undefined, which JSON cannot express, if `source` is not valid JSON. */
export function parseJson(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch {
    return undefined;
  }
}
