// Parses a player's numeric fields from text, as typed in a form or pasted from a spreadsheet.
import { normalizeName } from '../common';

export const MAX_LEVEL = 10;
export const MAX_RATING = 9999;

/** A value, which is absent for blank text, or the message for the field. */
export type ParsedField =
  { value?: number; error?: undefined } | { value?: undefined; error: string };

/** Accepts a decimal point or a decimal comma. Returns NaN for anything but a plain number. */
function parseDecimal(text: string): number | undefined {
  const cleanText = normalizeName(text).normalize('NFKC').replace(',', '.');
  if (cleanText === '') return undefined;
  return /^(\d+(\.\d*)?|\.\d+)$/.test(cleanText) ? Number(cleanText) : NaN;
}

export function parseLevel(text: string): ParsedField {
  const value = parseDecimal(text);
  if (value === undefined || (Number.isInteger(value) && value >= 1 && value <= MAX_LEVEL))
    return { value };
  return { error: `A level is a whole number from 1 to ${MAX_LEVEL}.` };
}

export function parseRating(text: string): ParsedField {
  const value = parseDecimal(text);
  if (value === undefined || value <= MAX_RATING) return { value };
  return { error: `A rating is a number from 0 to ${MAX_RATING}, such as 4.25.` };
}
