// Separates a name in a chat list from what people write beside it.
import { normalizeName } from '../common';
import { isNtrpRating, parseGender, parsePastedRating } from './pastedValues';
import { parseLevel } from './playerFields';
import { quoteText, type PastedPlayer } from './rosterReading';

const CONFIRMATION_MARKS = /[✅✔✓☑👍][\ufe0f\p{Emoji_Modifier}]?/gu;
const FINAL_QUESTION_MARKS = /(?<=[^?] ?)\?{1,3}$/;
const BRACKETED_ANNOTATION = /[([]([^()[\]]*)[)\]](?= |$)/g;

/** WhatsApp prefixes a mention with "@", and the name of an unsaved contact with "~". */
const MENTION_PREFIX = /^[@~ ]+/;

/** A name ends where the first of these matches. */
const ANNOTATION_STARTS = [
  / [-–—]|[-–—:] /, // "Ann - late"
  /\+ ?\d/, // "Ann +1"
  / \S{1,64}@\w/, // "Ann ann@example.com"
  / (level|rating|from|until|till|after|at) \d/i, // "Ann from 7pm"
  / (£|\d(?!\d{0,3}$))/, // "Ann 6.30", but not "Dave 2"
  / (paid|maybe|tbc)$/i,
];

const EXCLUSION_ANNOTATION = /^(\?|maybe|tbc|reserve|sub|out|injured|cancelled)$/i;
const LEVEL_ANNOTATION = /^level:? ?(.+)/i;
const RATING_ANNOTATION = /^(?:rating|utr|dupr|ntrp):? ?(.+)/i;

export function splitAnnotations(text: string): { name: string; annotations: string[] } {
  const unmarkedText = normalizeName(text.replace(CONFIRMATION_MARKS, ' '));
  const cleanText = unmarkedText.replace(FINAL_QUESTION_MARKS, ' (?)');
  const bracketedTexts = Array.from(cleanText.matchAll(BRACKETED_ANNOTATION), (match) => match[1]);
  const remainder = normalizeName(cleanText.replace(BRACKETED_ANNOTATION, ' '));

  const nameLength = Math.min(
    ...ANNOTATION_STARTS.map((pattern) => pattern.exec(remainder)?.index ?? remainder.length),
  );
  const name = normalizeName(remainder.slice(0, nameLength).replace(MENTION_PREFIX, ''));
  const annotations = [...bracketedTexts, remainder.slice(nameLength)]
    .flatMap((annotation = '') => annotation.split(/, | [-–—] /))
    .map((annotation) => annotation.replace(/^[ :–—-]+/, ''))
    .filter(Boolean);
  return { name, annotations };
}

/** Reads "F", "level 6", "rating 4.25", "3.5C" or "maybe". A bare number could be a time or a fee. */
export function parseAnnotation(text: string): Partial<PastedPlayer> | undefined {
  const gender = parseGender(text);
  if (gender) return { gender };
  if (EXCLUSION_ANNOTATION.test(text)) {
    return { exclusionReason: `Marked ${quoteText(text)} in the list` };
  }
  const level = parseLevel(LEVEL_ANNOTATION.exec(text)?.[1] ?? '').value;
  if (level !== undefined) return { level };
  const ratingText = isNtrpRating(text) ? text : RATING_ANNOTATION.exec(text)?.[1];
  const rating = parsePastedRating(ratingText ?? '').value;
  return rating === undefined ? undefined : { rating };
}
