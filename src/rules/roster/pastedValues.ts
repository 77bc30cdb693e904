// Reads the names, genders and ratings that both chat lists and tables contain.
import { partition } from 'es-toolkit';

import { getNameError, toSearchKey } from '../common';
import type { Gender } from '../model';
import { parseRating, type ParsedField } from './playerFields';
import { quoteText } from './rosterReading';

const GENDER_PATTERNS: [Gender, RegExp][] = [
  ['m', /^(m|male|man|mens?|gents?|gentlem[ae]n|boys?)$/],
  ['f', /^(f|w|female|woman|womens?|lady|ladies|girls?)$/],
  ['x', /^(x|other|nb|non ?binary)$/],
];

const PLACEHOLDER =
  /^([?_—… ]*|#?n\/?a|nr|none|null|tb[acd]|unknown|unrated|unspecified|not (known|specified|stated)|prefer not to say|partner|guest|free|spare|space|available|vacant)$/;

/** "&", "and", "+" or "/" outside brackets. The slash of an HTML tag and "&amp;" do not match. */
const PAIR_SEPARATOR = /(?:&(?!#?\w{1,8};)| and |\+(?! ?\d)|(?<!<)\/(?!>))(?![^()]{0,80}\))/i;

/** "Jr.", "Snr" or "III", unless it starts a name, as in "Srini" or "JR Smith". */
const NAME_SUFFIX = /^([JSjs]n?r|[JS]N?R|III?|iii?|IV)(?!\p{L}|\.? ?\p{Lu}\S)/u;

/** An NTRP rating and its type code, such as C for computer-rated: "3.5C" or "4.0 S". */
const NTRP_RATING = /^([1-7][.,][05]) ?[ABCDEMST]$/i;

export function isNtrpRating(text: string): boolean {
  return NTRP_RATING.test(text);
}

/** Parses a rating, and discards its NTRP type code if it has one. */
export function parsePastedRating(text: string): ParsedField {
  return parseRating(text.replace(NTRP_RATING, '$1'));
}

/** Whether `text`, which follows a comma, continues the name before that comma. */
export function startsWithNameSuffix(text: string): boolean {
  return NAME_SUFFIX.test(text);
}

/** Converts "Smith, John" to "John Smith", and "Smith, John, Jr." to "John Smith, Jr.". */
export function reorderName(name: string): string {
  const [suffixes, parts] = partition(name.split(/ ?, ?/), startsWithNameSuffix);
  if (parts.length !== 2) return name;
  const [surname, firstName] = parts;
  return [`${firstName} ${surname}`, ...suffixes].join(', ');
}

export function parseGender(text: string): Gender | undefined {
  const key = toSearchKey(text);
  return GENDER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Whether `text` is blank or stands for a missing value: "-", "n/a", "TBC". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(toSearchKey(text));
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function hasEmailOrUrl(text: string): boolean {
  return /\w@\w|https?:|www\./i.test(text);
}

/** Splits "Ann & Bea" into its names, and drops placeholders such as the "TBC" of "Ann / TBC". */
export function splitPartners(text: string): string[] {
  if (isPlaceholder(text)) return [];
  const parts = text.split(PAIR_SEPARATOR);
  if (parts.length === 1 || hasEmailOrUrl(text)) return [text];
  return parts.map((part) => part.trim()).filter((part) => !isPlaceholder(part));
}

/** Returns the message for a normalised `name` that cannot be stored. */
export function getPastedNameError(name: string): string | undefined {
  if (!hasLetter(name) || hasEmailOrUrl(name) || /^#[A-Z/0]+[!?]$/.test(name)) {
    return `${quoteText(name)} is not a name, so it was left out.`;
  }
  // U+FFFD, or UTF-8 that was decoded as Latin-1.
  if (/\ufffd|Ã[¡-¿]|â€/.test(name)) {
    return `${quoteText(name)} was left out, as some letters were garbled in copying. Retype them.`;
  }
  const error = getNameError(name);
  return error && `${quoteText(name)} was left out. ${error}`;
}
