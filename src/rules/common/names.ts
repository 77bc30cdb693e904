import { deburr } from 'es-toolkit';

const MAX_NAME_LENGTH = 60;

// Control characters, zero-width spaces and bidirectional marks. The zero-width joiner and
// non-joiner are kept, because emoji sequences and Persian spelling need them.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Whitespace, and the Braille and Hangul blanks that chat apps use as spaces.
const SPACES = /[\s\u2800\u3164]+/g;

// A joiner at the edge of a word joins nothing. An unpaired surrogate cannot be stored as UTF-8.
const STRAY_JOINERS = /(?<=^|\s)[\u200c\u200d]+|(?<![\u200c\u200d])[\u200c\u200d]+(?=\s|$)/g;
const UNPAIRED_SURROGATES =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

// normalize() is quadratic in a run of combining marks, so runs are cut to Unicode's stream-safe 30.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;

export const compareNames = new Intl.Collator('en-GB', { numeric: true }).compare;

/** Removes the invisible characters and extra whitespace that typing and pasting leave in `text`. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNPAIRED_SURROGATES, '')
    .replace(STRAY_JOINERS, '')
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .replace(SPACES, ' ')
    .trim()
    .normalize();
}

/** Validates a normalised name of a player, event or court. Returns the message for the field. */
export function getNameError(name: string): string | undefined {
  const length = Array.from(name).length;
  if (length === 0) return 'Enter a name.';
  if (length <= MAX_NAME_LENGTH) return undefined;
  return `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${length}.`;
}

/** Reduces `text` to a form that ignores case, accents, apostrophes and hyphens. */
export function toSearchKey(text: string): string {
  return deburr(normalizeName(text.replace(/[-‐‑–]/g, ' ')).normalize('NFKC'))
    .replace(/['‘’ʼ´`.]/g, '')
    .toLowerCase();
}

/** Returns a search function over `items`. An item matches if its name has every word of the query. */
export function createNameSearch<Item extends { name: string }>(
  items: Item[],
): (query: string) => Item[] {
  let searchKeys: string[] | undefined;
  return (query) => {
    const words = toSearchKey(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    const keys = (searchKeys ??= items.map((item) => toSearchKey(item.name)));
    return items.filter((_item, index) => words.every((word) => keys[index]?.includes(word)));
  };
}
