import { sumBy } from 'es-toolkit';
import { parse } from 'papaparse';

import { normalizeName } from '../common';

export const DELIMITERS = ['\t', ';', ',', '|'];

/** The number of leading columns that are inspected to infer a table's layout. */
export const MAX_COLUMN_COUNT = 50;

export interface TableRow {
  /** The line on which the row starts, counted from 1. */
  line: number;
  /** The line on which the row ends. A quoted cell may contain line breaks. */
  endLine: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** Parses the first `maxRowCount` non-empty rows of `text`, whose line breaks must be LF. */
export function splitRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let line = 1;
  // Papa Parse recognises an opening quote only as the first character of a cell.
  parse<string[]>(text.replaceAll(`${delimiter} "`, `${delimiter}"`), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which defeats the early abort.
    fastMode: false,
    step({ data, errors }, parser) {
      const endLine = line + sumBy(data, (cell) => cell.split('\n').length - 1);
      const cells = data.map(normalizeName);
      if (cells.some(Boolean))
        rows.push({ line, endLine, cells, hasQuoteError: errors.length > 0 });
      line = endLine + 1;
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

export function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

/** The cell at `columnIndex`, or an empty string if the row or the table has no such column. */
export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function isMajority<Item>(items: Item[], predicate: (item: Item) => unknown): boolean {
  return items.filter(predicate).length * 2 > items.length;
}
