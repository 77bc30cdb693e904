import { findHeader } from './findHeader';
import { findGenderHeader } from './genderColumns';
import { splitListLines, stripSenders } from './listLines';
import { readList } from './readList';
import { readTableWithHeader, readTableWithoutHeader } from './readTable';
import { restoreTabs } from './restoreTabs';
import {
  MAX_PREAMBLE_ROWS,
  MAX_ROSTER_ROWS,
  refuseLongRoster,
  type RosterReading,
} from './rosterReading';
import { isMajority } from './splitRows';

/** Allows 1,000 characters a row, which is wider than a full membership export. */
const MAX_TEXT_LENGTH = MAX_ROSTER_ROWS * 1000;

/** Allows for empty rows and for addresses that span several lines. */
const MAX_LINE_COUNT = MAX_ROSTER_ROWS * 10;

/** Allows a full list of names on one line. */
const MAX_LINE_LENGTH = MAX_ROSTER_ROWS * 20;

const LINE_BREAK = /\r\n?|[\n\v\u0085\u2028\u2029]/;

/**
 * Reads players from a pasted chat list, spreadsheet range or CSV file. Whatever is left out or
 * assumed is reported in `problems`, except titles, headings and empty rows. Never throws.
 */
export function readRoster(text: string): RosterReading {
  if (text.length > MAX_TEXT_LENGTH) return refuseLongRoster(1);

  const lines = text.replace(/^\ufeff/, '').split(LINE_BREAK, MAX_LINE_COUNT + 1);
  const excessIndex = lines.findIndex(
    (line, index) => index === MAX_LINE_COUNT || line.length > MAX_LINE_LENGTH,
  );
  if (excessIndex !== -1) return refuseLongRoster(excessIndex + 1);

  const cleanText = stripSenders(restoreTabs(lines).join('\n'));
  const header = findHeader(cleanText) ?? findGenderHeader(cleanText);
  if (header) return readTableWithHeader(cleanText, header);
  if (isMarkedList(cleanText)) return readList(cleanText);
  return readTableWithoutHeader(cleanText) ?? readList(cleanText);
}

/** Whether `text` is numbered or bulleted. A tab after a letter marks numbered spreadsheet rows. */
function isMarkedList(text: string): boolean {
  const lines = splitListLines(text, MAX_PREAMBLE_ROWS);
  return isMajority(lines, (line) => line.hasMarker) && !/\p{L}\t\S/u.test(text);
}
