// Finds a table's header row and delimiter, and maps its labels to player fields.
import { isEqual, isNotNil, orderBy } from 'es-toolkit';

import { toSearchKey } from '../common';
import type { Gender } from '../model';
import { hasEmailOrUrl } from './pastedValues';
import { MAX_PREAMBLE_ROWS, quoteText } from './rosterReading';
import {
  countFilledCells,
  DELIMITERS,
  getCell,
  isMajority,
  splitRows,
  type TableRow,
} from './splitRows';

export type ColumnField =
  'name' | 'firstName' | 'surname' | 'partner' | 'gender' | 'level' | 'rating';

/** The column index of each field that the table has. */
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

/** A column of names whose label is a gender, such as "Ladies". */
export interface GenderColumn {
  index: number;
  gender: Gender;
}

export interface Header {
  row: TableRow;
  delimiter: string;
  columns: ColumnIndexes;
  genderColumns?: GenderColumn[];
}

// A pattern matches a whole label, so "Emergency contact name" and "Membership level" match none.
const LABEL_PATTERNS: [ColumnField, RegExp][] = [
  [
    'name',
    /^((full|display)?names?|players?|members?|participant|entrant|attendee|player(1|one|a)(name)?)$/,
  ],
  ['firstName', /^(first|name(first|given)|(first|fore|given|christian)names?)$/],
  ['surname', /^(last|name(last|family)|(sur|last|family|second)names?)$/],
  ['partner', /^(player(2|two|b)|doublespartners?)(name)?$/],
  ['gender', /^(gender|sex|mfx?|malefemale)$/],
  ['level', /^(skill|playing|ability)?level(110)?$/],
  [
    'rating',
    /^((club|current|singles|doubles)?rating|(utr|dupr|ntrp|elo|playtomic)(rating|level)?)$/,
  ],
];

const MAX_LABEL_LENGTH = 100;
const OTHER_PERSON = /emergency|\bkin\b|parent|guardian/i;
const OWNER_PREFIX = /^(players?|members?|participants?|attendees?|(whati?s)?your)(?=.{3})/;
const INVERTED_SCALE = /\b(wtn|itn|world tennis number|lta rating)\b/i;

export function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = splitRows(text, delimiter, MAX_PREAMBLE_ROWS);
    return rows
      .map((row): Header => ({ row, delimiter, columns: mapColumns(row.cells) }))
      .filter((candidate) => isHeader(candidate, rows));
  });
  const criteria = [countFields, ({ row }: Header) => countFilledCells(row)];
  return orderBy(candidates, criteria, ['desc', 'desc'])[0];
}

/** The labels of the columns that are not read. */
export function listIgnoredLabels({ row, columns, genderColumns = [] }: Header): string[] {
  const usedIndexes = [...Object.values(columns), ...genderColumns.map(({ index }) => index)];
  return row.cells.filter((label, index) => label !== '' && !usedIndexes.includes(index));
}

/** Explains each ignored column that the organiser would expect to be read. */
export function listHeaderProblems(header: Header): string[] {
  return listIgnoredLabels(header)
    .map((label) => {
      if (INVERTED_SCALE.test(label)) {
        return `${quoteText(label)} was not read, because lower is stronger on that scale and higher is stronger here.`;
      }
      const field = getLabelField(label);
      const usedLabel = getCell(header.row, field && header.columns[field]);
      return usedLabel
        ? `There is more than one column like ${quoteText(usedLabel)}. Only the first was read.`
        : undefined;
    })
    .filter(isNotNil);
}

function getLabelField(label: string): ColumnField | undefined {
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  if (INVERTED_SCALE.test(label) || OTHER_PERSON.test(label)) return undefined;
  const key = toSearchKey(label).replace(/\([^()]*\)|[^a-z\d]/g, '');
  const keys = [key, key.replace(OWNER_PREFIX, '')];
  return LABEL_PATTERNS.find(([, pattern]) => keys.some((text) => pattern.test(text)))?.[0];
}

function mapColumns(labels: string[]): ColumnIndexes {
  const columns: ColumnIndexes = {};
  labels.map(getLabelField).forEach((field, index) => {
    if (field) columns[field] ??= index;
  });
  const { name, firstName, surname, ...otherColumns } = columns;
  if (name === undefined || firstName === undefined) return columns;
  // "Name" beside a first name and no surname is either the surname or the whole name.
  if (surname === undefined) return { ...otherColumns, firstName, surname: name };
  return name < Math.min(firstName, surname)
    ? { ...otherColumns, name }
    : { ...otherColumns, firstName, surname };
}

function countFields({ columns }: Header): number {
  return Object.keys(columns).length;
}

function isHeader(candidate: Header, rows: TableRow[]): boolean {
  const { row, columns } = candidate;
  const nameIndex = columns.name ?? columns.firstName ?? columns.surname;
  const fieldCount = countFields(candidate);
  if (fieldCount === 0 || row.hasQuoteError || row.cells.some(hasEmailOrUrl)) return false;
  if (fieldCount > 1) return true;

  const label = getCell(row, nameIndex);
  if (countFilledCells(row) === 1) return /^[^\t;,|]*name$/i.test(label);
  // One label alone may be a word of a sentence, or a value such as "Member" in a data row.
  const isDataValue = rows.some(
    (other) =>
      label !== '' && getCell(other, nameIndex) === label && !isEqual(other.cells, row.cells),
  );
  const rowsBelow = rows.filter(({ line }) => line > row.line);
  return !isDataValue && !isMajority(rowsBelow, ({ cells }) => cells.length === 1);
}
