// Reads one item of a chat list: a name, a pair or several names, each with optional annotations.
import { parseAnnotation, splitAnnotations } from './annotations';
import { isChatText, isSentence, type ListLine } from './listLines';
import {
  getPastedNameError,
  hasLetter,
  reorderName,
  splitPartners,
  startsWithNameSuffix,
} from './pastedValues';
import {
  createReading,
  markPair,
  MAX_ROSTER_ROWS,
  mergeReadings,
  quoteText,
  refuseLongRoster,
} from './rosterReading';
import type { PastedPlayer, RosterReading } from './rosterReading';

/** A semicolon, a comma that is not decimal, "v" or the next item's number, outside brackets. */
const ITEM_SEPARATOR = /(?:;|(?<!\d),|,(?!\d)| vs?\.? | \d{1,3}[.)] (?=\p{Lu}))(?![^()]{0,80}\))/u;

/** An email program's `"Reid, Ann"`, or a CSV file's `"John Smith, Jr."`. */
const QUOTED_NAME = /"([^",]{1,60}(?:, [^",]{1,60}){1,2})"/g;
const ITEM_LABEL = /^(team|pair|court|box|group) \w{1,2} ?[:–-] ?/i;
const FINAL_PUNCTUATION = /(?<=\p{Ll}{3})[.!]{1,3}$/u;
const WITHDRAWAL_MARKS = /^~(?=.+~$)|(?<=.)~$|[❌✖🚫]\ufe0f?/gu;

/** "John" or "John, Jr.". */
const SINGLE_WORD_NAME = /^[^ /&]+(, \S+)?$/;
const NAME_PARTICLES = /^(al|bin|d[aeiou]|de[lnr]|della|dos|el|l[ae]|ter|v[ao]n|y)$/;
const MAX_LOWERCASE_WORDS = 4;

export function readListItem(listLine: ListLine): RosterReading {
  const { line, text } = listLine;
  const parts = text
    .replace(ITEM_LABEL, '')
    .replace(QUOTED_NAME, (_match, name: string) => reorderName(name))
    .replace(FINAL_PUNCTUATION, '')
    .split(ITEM_SEPARATOR, MAX_ROSTER_ROWS + 1);
  if (parts.length > MAX_ROSTER_ROWS) return refuseLongRoster(line);

  const items = attachAnnotations(parts.map((part) => part.trim()).filter(Boolean));
  const error = getItemError(listLine, items);
  if (error) return createReading(line, [], [error]);
  return mergeReadings(
    items.map((item, index) => markPair(readPartners(item, line), `${line}.${index}`)),
  );
}

/** Returns the message for a line that is conversation or a title, or whose `items` are ambiguous. */
function getItemError({ text, hasMarker }: ListLine, items: string[]): string | undefined {
  const leadingName = splitAnnotations(items[0] ?? '').name;
  if (isSentence(leadingName) || countLowercaseWords(leadingName) > MAX_LOWERCASE_WORDS) {
    return `${quoteText(text)} does not look like a name, so it was left out.`;
  }
  if (!hasMarker && isChatText(leadingName)) {
    return `${quoteText(text)} looks like a title, so it was left out. If it is a player, put a dash before it.`;
  }
  if (items.length === 2 && items.every((item) => SINGLE_WORD_NAME.test(item))) {
    return `${quoteText(text)} could be one player or two, so it was left out. Write the first name first, or one player a line.`;
  }
  return undefined;
}

/** Joins each part that is not a name, such as "Jr.", "F" or "arriving late", to the name before it. */
function attachAnnotations(parts: string[]): string[] {
  const isCapitalized = /^\p{Lu}/u.test(parts[0] ?? '');
  const items: string[] = [];
  for (const part of parts.map((text) => text.replace(/^(and|&) /, ''))) {
    if (items.length > 0 && startsWithNameSuffix(part)) {
      items.push(`${items.pop()}, ${part}`);
      continue;
    }
    const isRemark = isCapitalized && /^\p{Ll}\P{Lu}*$/u.test(part);
    const isAnnotation = isRemark || !hasLetter(part) || isSentence(part) || parseAnnotation(part);
    items.push(isAnnotation && items.length > 0 ? `${items.pop()} - ${part}` : part);
  }
  // In "Ann, Bea and Cat", the conjunction ends the list and does not make a pair.
  const isEnumeration =
    items.length > 1 && items.slice(0, -1).every((item) => splitPartners(item).length === 1);
  return isEnumeration ? items.flatMap(splitPartners) : items;
}

function readPartners(item: string, line: number): RosterReading {
  const unmarkedItem = item.replace(WITHDRAWAL_MARKS, '');
  const sharedFields = unmarkedItem === item ? {} : { exclusionReason: 'Crossed out in the list' };
  // A remark after a dash may contain "and" or a slash, so it is not split.
  const [names = '', ...remarks] = unmarkedItem.split(/ [-–—] /);
  const parts = splitPartners(names);
  return mergeReadings(
    parts.map((part, index) =>
      readPlayer(
        index === parts.length - 1 ? [part, ...remarks].join(' - ') : part,
        line,
        sharedFields,
      ),
    ),
  );
}

function readPlayer(
  text: string,
  line: number,
  sharedFields: Partial<PastedPlayer>,
): RosterReading {
  const { name, annotations } = splitAnnotations(text);
  const error = name
    ? getPastedNameError(name)
    : `${quoteText(text)} has no name, so it was left out.`;
  if (error) return createReading(line, [], [error]);

  const player: PastedPlayer = { name, ...sharedFields };
  const unreadAnnotations: string[] = [];
  for (const annotation of annotations) {
    const fields = parseAnnotation(annotation);
    if (fields) Object.assign(player, fields);
    else unreadAnnotations.push(annotation);
  }
  const message = `${quoteText(unreadAnnotations.join(', '))} was left off the name ${quoteText(name)}.`;
  return createReading(line, [player], unreadAnnotations.length > 0 ? [message] : []);
}

function countLowercaseWords(text: string): number {
  return text
    .split(' ')
    .filter((word) => /^\p{Ll}/u.test(word) && word !== 'and' && !NAME_PARTICLES.test(word)).length;
}
