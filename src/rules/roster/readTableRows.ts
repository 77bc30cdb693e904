import { isNotNil, isUndefined, omitBy } from 'es-toolkit';

import { normalizeName } from '../common';
import { createRatingParser } from './createRatingParser';
import type { ColumnIndexes } from './findHeader';
import { stripListMarker } from './listLines';
import {
  getPastedNameError,
  isPlaceholder,
  parseGender,
  reorderName,
  splitPartners,
} from './pastedValues';
import { parseLevel, type ParsedField } from './playerFields';
import {
  createReading,
  markPair,
  MAX_ROSTER_ROWS,
  mergeReadings,
  quoteText,
  refuseLongRoster,
} from './rosterReading';
import type { PastedPlayer, RosterReading } from './rosterReading';
import { getCell, type TableRow } from './splitRows';

const FOOTER_LABEL =
  /^(((grand |sub)?totals?|count(?! [a-z])|average|page \d|exported|generated|printed)\b|\d+ (members|players|rows|records)\b|(notes?|source):)/i;

interface TableLayout {
  columns: ColumnIndexes;
  columnCount: number;
  parseRatingCell: (cell: string) => ParsedField;
}

/** Reads a table's data rows. A row with a value past `columnCount` is misaligned, and is refused. */
export function readTableRows(
  rows: TableRow[],
  columns: ColumnIndexes,
  columnCount = Infinity,
): RosterReading {
  const excessRow = rows[MAX_ROSTER_ROWS];
  if (excessRow) return refuseLongRoster(excessRow.line);

  const parseRatingCell = createRatingParser(rows.map((row) => getCell(row, columns.rating)));
  return mergeReadings(rows.map((row) => readRow(row, { columns, columnCount, parseRatingCell })));
}

function readRow(row: TableRow, layout: TableLayout): RosterReading {
  const names = readNames(row, layout.columns);
  const error = getRowError(row, layout, names);
  if (error) return createReading(row.line, [], [error]);

  const { details, messages } = readDetails(row, layout);
  if (names.length === 1) {
    return createReading(
      row.line,
      names.map((name) => ({ name, ...details })),
      messages,
    );
  }
  if (Object.keys(details).length > 0) {
    messages.push('This row has more than one player, so only their names were read.');
  }
  const players = names.map((name) => ({ name }));
  return markPair(createReading(row.line, players, messages), String(row.line));
}

function getRowError(
  row: TableRow,
  { columnCount }: TableLayout,
  names: string[],
): string | undefined {
  if (row.hasQuoteError) {
    const lines =
      row.endLine > row.line ? `lines ${row.line} to ${row.endLine} were` : 'this line was';
    return `A quotation mark is out of place, so ${lines} left out. Remove it.`;
  }
  if (row.cells.slice(columnCount).some(Boolean)) {
    return 'This row has more cells than there are headings, so it was left out. Look for a stray comma.';
  }
  const firstCell = row.cells.find(Boolean) ?? '';
  if (FOOTER_LABEL.test(firstCell))
    return `${quoteText(firstCell)} is not a player, so it was left out.`;
  if (names.length === 0) return 'This row has no name, so it was left out.';
  return names.map(getPastedNameError).find(isNotNil);
}

function readNames(row: TableRow, columns: ColumnIndexes): string[] {
  const [name = '', surname = '', partner = ''] = [
    columns.name ?? columns.firstName,
    columns.surname,
    columns.partner,
  ].map((index) => getCell(row, index));
  const names = splitPartners(stripListMarker(name)).map((part) => joinName(part, surname));
  if (names.length === 0 && !isPlaceholder(surname)) names.push(joinName(name, surname));
  return [...names, ...splitPartners(partner)].map(reorderName).map(normalizeName);
}

/** Joins the two parts, unless one of them is already the whole name. */
function joinName(firstName: string, surname: string): string {
  if (firstName.endsWith(` ${surname}`)) return firstName;
  if (surname.startsWith(`${firstName} `)) return surname;
  return `${firstName} ${surname}`.trim();
}

function readDetails(
  row: TableRow,
  { columns, parseRatingCell }: TableLayout,
): { details: Partial<PastedPlayer>; messages: string[] } {
  const [genderText = '', levelText = '', ratingText = ''] = [
    columns.gender,
    columns.level,
    columns.rating,
  ]
    .map((index) => getCell(row, index))
    .map((cell) => (isPlaceholder(cell) ? '' : cell));
  const gender = parseGender(genderText);
  const level = parseLevel(levelText);
  const rating = parseRatingCell(ratingText);

  const messages: string[] = [];
  if (genderText && !gender)
    messages.push(`The gender ${quoteText(genderText)} was not read. Use M, F or X.`);
  if (level.error) messages.push(`The level ${quoteText(levelText)} was not read. ${level.error}`);
  if (rating.error)
    messages.push(`The rating ${quoteText(ratingText)} was not read. ${rating.error}`);
  return {
    details: omitBy({ gender, level: level.value, rating: rating.value }, isUndefined),
    messages,
  };
}
