// Reads cells copied from a spreadsheet or a CSV file.
import { isEqual } from 'es-toolkit';

import { getAt } from '../common';
import { listHeaderProblems, listIgnoredLabels, type Header } from './findHeader';
import { readGenderColumns } from './genderColumns';
import { describeInference, inferColumns } from './inferColumns';
import { isChatText } from './listLines';
import { parseGender, parsePastedRating, startsWithNameSuffix } from './pastedValues';
import { parseLevel } from './playerFields';
import { readTableRows } from './readTableRows';
import {
  createReading,
  MAX_PREAMBLE_ROWS,
  MAX_ROSTER_ROWS,
  mergeReadings,
  quoteText,
  refuseLongRoster,
  type RosterReading,
} from './rosterReading';
import {
  countFilledCells,
  DELIMITERS,
  getCell,
  isMajority,
  splitRows,
  type TableRow,
} from './splitRows';

/** Enough rows to detect that a table exceeds `MAX_ROSTER_ROWS`. */
const MAX_PARSED_ROWS = MAX_PREAMBLE_ROWS + MAX_ROSTER_ROWS + 1;

/** The number of rows from which the columns of a table without a header are inferred. */
const SAMPLE_ROW_COUNT = 100;

export function readTableWithHeader(text: string, header: Header): RosterReading {
  const { row: headerRow, delimiter, columns, genderColumns } = header;
  if (!genderColumns && (columns.name ?? columns.firstName ?? columns.surname) === undefined) {
    return createReading(
      headerRow.line,
      [],
      [
        'No column is headed Name, or First name and Surname. Change the heading above the players’ names.',
      ],
    );
  }
  const rows = splitRows(text, delimiter, MAX_PARSED_ROWS);
  const excessRow = rows[MAX_PARSED_ROWS - 1];
  if (excessRow) return refuseLongRoster(excessRow.line);

  // A title is narrower than the header. A row that is as wide may be data that was sorted above it.
  const minDataWidth = Math.max(2, countFilledCells(headerRow));
  const misplacedRows = rows.filter(
    (row) =>
      row.line < headerRow.line &&
      (countFilledCells(row) >= minDataWidth || parseGender(getCell(row, columns.gender))),
  );
  const dataRows = rows.filter(
    (row) => row.line > headerRow.line && !isEqual(row.cells, headerRow.cells),
  );
  const reading = mergeReadings([
    ...misplacedRows.map(({ line }) =>
      createReading(line, [], ['This row is above the headings, so it was left out.']),
    ),
    createReading(headerRow.line, [], listHeaderProblems(header)),
    readDataRows(dataRows, header),
  ]);
  const ignoredColumns = listIgnoredLabels(header);
  return ignoredColumns.length > 0 ? { ...reading, ignoredColumns } : reading;
}

function readDataRows(rows: TableRow[], header: Header): RosterReading {
  const { row: headerRow, columns, genderColumns } = header;
  const columnCount = headerRow.cells.length;
  if (genderColumns) return readGenderColumns(rows, genderColumns, columnCount);

  const hasDecimalLevels = rows.some((row) => isDecimalRating(getCell(row, columns.level)));
  if (columns.rating !== undefined || !hasDecimalLevels)
    return readTableRows(rows, columns, columnCount);

  const label = quoteText(getCell(headerRow, columns.level));
  const message = `The ${label} column has decimals, so it was read as ratings.`;
  return mergeReadings([
    createReading(headerRow.line, [], [message]),
    readTableRows(rows, { ...columns, level: undefined, rating: columns.level }, columnCount),
  ]);
}

/** Whether `cell` is a decimal that is valid as a rating but not as a level: "3.5", but not "4.0". */
function isDecimalRating(cell: string): boolean {
  return (
    /[.,]/.test(cell) && parseLevel(cell).error !== undefined && !parsePastedRating(cell).error
  );
}

/** Returns undefined unless a delimiter splits `text` into columns, one of which holds names. */
export function readTableWithoutHeader(text: string): RosterReading | undefined {
  const delimiter = DELIMITERS.find((candidate) => isTabular(text, candidate));
  if (!delimiter) return undefined;

  const rows = splitRows(text, delimiter, MAX_PARSED_ROWS);
  const sampleRows = rows.filter((row) => countFilledCells(row) > 1).slice(0, SAMPLE_ROW_COUNT);
  // A CSV file has no space after its commas, and a typed "Reid, Ann" has one.
  const columns = inferColumns(sampleRows, delimiter === ',' && !/,\S/.test(text));
  if (!columns) return undefined;

  const firstLine = getAt(sampleRows, 0).line;
  const isTitle = (row: TableRow, index: number): boolean =>
    index < MAX_PREAMBLE_ROWS && row.line < firstLine && isChatText(row.cells.join(' '));
  const reading = readTableRows(
    rows.filter((row, index) => !isTitle(row, index)),
    columns,
  );
  const assumption = reading.players.length > 0 && describeInference(sampleRows, columns);
  return assumption
    ? mergeReadings([createReading(firstLine, [], [assumption]), reading])
    : reading;
}

function isTabular(text: string, delimiter: string): boolean {
  // Punctuation after a greeting, a title or a label such as "Ladies:" does not separate columns.
  const rows = splitRows(text, delimiter, MAX_PREAMBLE_ROWS).filter(
    ({ cells: [firstCell = ''] }) =>
      delimiter === '\t' || !(isChatText(firstCell) || firstCell.includes(': ')),
  );
  // One row of nothing but names is a list on one line: "Ann, Bea, Cat".
  if (delimiter !== '\t' && rows.length === 1 && !getAt(rows, 0).cells.some(isDetailCell))
    return false;
  return isMajority(rows, hasMultipleColumns) && rows.some((row) => countFilledCells(row) > 1);
}

/** The suffix in "John Smith, Jr." does not count as a column. */
function hasMultipleColumns({ cells }: TableRow): boolean {
  return cells.slice(1).some((cell) => !startsWithNameSuffix(cell));
}

/** Whether the whole of `cell` is a gender, a phone number, a date or an email address. */
function isDetailCell(cell: string): boolean {
  return parseGender(cell) !== undefined || /^([\d +/-]{8,}|[^ @]+@\S+)$/.test(cell);
}
