// Reads a table with one column of names per gender, such as "Men" beside "Ladies".
import { sortBy, uniqBy } from 'es-toolkit';

import type { GenderColumn, Header } from './findHeader';
import { parseSectionHeading } from './listLines';
import { hasLetter, isPlaceholder, parseGender } from './pastedValues';
import { readTableRows } from './readTableRows';
import { MAX_PREAMBLE_ROWS, mergeReadings, type RosterReading } from './rosterReading';
import {
  countFilledCells,
  DELIMITERS,
  getCell,
  isMajority,
  MAX_COLUMN_COUNT,
  splitRows,
  type TableRow,
} from './splitRows';

export function findGenderHeader(text: string): Header | undefined {
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(text, delimiter, MAX_PREAMBLE_ROWS);
    for (const [rowIndex, row] of rows.entries()) {
      const candidate = { row, delimiter, columns: {}, genderColumns: listGenderColumns(row) };
      if (isGenderHeader(candidate, rows.slice(rowIndex + 1))) return candidate;
    }
  }
  return undefined;
}

/** Reads each of `genderColumns` as a separate list, so the players in one row are not a pair. */
export function readGenderColumns(
  rows: TableRow[],
  genderColumns: GenderColumn[],
  columnCount: number,
): RosterReading {
  const { players, problems } = mergeReadings(
    genderColumns.map(({ index, gender }) => {
      const filledRows = rows.filter((row) => !isPlaceholder(getCell(row, index)));
      const reading = readTableRows(filledRows, { name: index }, columnCount);
      // A row may hold one pair per column, so `pairId` includes the column index.
      const columnPlayers = reading.players.map((player) => ({
        ...player,
        gender,
        ...(player.pairId && { pairId: `${player.pairId}.${index}` }),
      }));
      return { ...reading, players: columnPlayers };
    }),
  );
  // A malformed row is reported by every column.
  const uniqueProblems = uniqBy(problems, ({ line, message }) => `${line}:${message}`);
  return { players, problems: sortBy(uniqueProblems, ['line']) };
}

function listGenderColumns({ cells }: TableRow): GenderColumn[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((label, index) => {
    const gender = parseGender(label) ?? parseSectionHeading(label)?.gender;
    return gender ? [{ index, gender }] : [];
  });
}

function isGenderHeader(
  { row, delimiter, genderColumns }: Required<Header>,
  rowsBelow: TableRow[],
): boolean {
  if (uniqBy(genderColumns, ({ gender }) => gender).length < 2) return false;
  // "Ladies, gents" above a list of one name per line is a greeting.
  if (delimiter !== '\t' && isMajority(rowsBelow, ({ cells }) => cells.length === 1)) return false;
  if (genderColumns.length === countFilledCells(row)) return true;
  // A row with other cells may be data, such as a name, a gender and the shirt size "M".
  return rowsBelow.some((dataRow) => hasNameInEachColumn(dataRow, genderColumns));
}

function hasNameInEachColumn(row: TableRow, genderColumns: GenderColumn[]): boolean {
  return genderColumns
    .map(({ index }) => getCell(row, index))
    .every((cell) => hasLetter(cell) && !isPlaceholder(cell) && !parseGender(cell));
}
