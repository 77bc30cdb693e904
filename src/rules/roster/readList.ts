// Reads a list from a chat message: numbered, bulleted or one name a line.
import { takeWhile } from 'es-toolkit';

import { isChatText, parseSectionHeading, splitListLines, type ListLine } from './listLines';
import { readListItem } from './readListItem';
import {
  createReading,
  MAX_PREAMBLE_ROWS,
  MAX_ROSTER_ROWS,
  mergeReadings,
  quoteText,
  refuseLongRoster,
} from './rosterReading';
import type { PastedPlayer, RosterReading } from './rosterReading';

/** With more possible names than this above the first marker, those lines are read as players. */
const MAX_UNCERTAIN_TITLES = 2;

/** Every row may be a pair. */
const MAX_PLAYER_COUNT = MAX_ROSTER_ROWS * 2;

/** Neither the first nor the last word starts with a lower-case letter or a currency sign. */
const CAPITALIZED_NAME = /^(?![\p{Ll}\p{Sc}])(?!.* [\p{Ll}\p{Sc}]\S*$)/u;

const TITLE_PUNCTUATION = /[:!]$/;
const DATE_OR_TIME = /\b20\d\d\b|\d[:/]\d|\d(st|nd|rd|th)\b/;

export function readList(text: string): RosterReading {
  const lines = splitListLines(text, MAX_PREAMBLE_ROWS + MAX_ROSTER_ROWS + 1);
  const preambleLength = getPreambleLength(lines);
  const excessLine = lines[preambleLength + MAX_ROSTER_ROWS];
  if (excessLine) return refuseLongRoster(excessLine.line);

  const readItem = hasMarkers(lines) ? readMarkedListItem : readListItem;
  const readings: RosterReading[] = [];
  let sectionFields: Partial<PastedPlayer> = {};
  let playerCount = 0;
  for (const [index, listLine] of lines.entries()) {
    // A heading may have names after its colon: "Reserves: Ann Reid, Bea Shah".
    const [label = '', ...rest] = listLine.text.split(':');
    const headingFields = parseSectionHeading(label);
    const item = headingFields ? { ...listLine, text: rest.join(':').trim() } : listLine;
    const isTitle =
      !headingFields && (index < preambleLength || (!item.hasMarker && item.text.endsWith(':')));
    const { players, problems } = isTitle ? readTitle(item) : readItem(item);

    // Any other heading ends a gender's section. Reserves stay reserves until a known heading.
    const endsGenderSection = sectionFields.gender && !item.hasMarker && players.length === 0;
    sectionFields = headingFields ?? (endsGenderSection ? {} : sectionFields);
    readings.push({
      players: players.map((player) => ({ ...sectionFields, ...player })),
      problems,
    });

    playerCount += players.length;
    if (playerCount > MAX_PLAYER_COUNT) return refuseLongRoster(item.line);
  }
  return mergeReadings(readings);
}

/** The number of title lines above the first item of a numbered or bulleted list. */
function getPreambleLength(lines: ListLine[]): number {
  const preamble = takeWhile(lines, (line) => !line.hasMarker);
  if (!hasMarkers(lines) || preamble.length > MAX_PREAMBLE_ROWS) return 0;

  const isPlainList =
    preamble.filter(({ text }) => !isCertainTitle(text)).length > MAX_UNCERTAIN_TITLES ||
    preamble.some(({ text }) => parseSectionHeading(text)?.exclusionReason);
  return isPlainList ? 0 : preamble.length;
}

function hasMarkers(lines: ListLine[]): boolean {
  return lines.filter((line) => line.hasMarker).length > 1;
}

/** In a marked list, a line without a marker is either a late addition or a closing remark. */
function readMarkedListItem(item: ListLine): RosterReading {
  const reading = readListItem(item);
  if (item.hasMarker || reading.players.every(({ name }) => CAPITALIZED_NAME.test(name)))
    return reading;
  const message = `${quoteText(item.text)} looks like a remark, so it was left out. If it is a player, put a dash before it.`;
  return createReading(item.line, [], [message]);
}

function isCertainTitle(text: string): boolean {
  return isChatText(text) || TITLE_PUNCTUATION.test(text) || DATE_OR_TIME.test(text);
}

/** Skips a title, and reports it only if it could be a name. */
function readTitle({ line, text }: ListLine): RosterReading {
  const message = `${quoteText(text)} is above the list, so it was taken as a title.`;
  return createReading(line, [], isCertainTitle(text) ? [] : [message]);
}
