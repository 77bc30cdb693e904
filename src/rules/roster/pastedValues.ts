// Reads the names and genders that both chat lists and tables contain.
import { getNameError, toSearchKey } from '../common';
import type { Gender } from '../model';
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
