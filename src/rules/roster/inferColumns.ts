// Maps the columns of a table that has no header row, from their values.
import { range } from 'es-toolkit';

import { formatList } from '../common';
import type { ColumnField, ColumnIndexes } from './findHeader';
import {
  hasEmailOrUrl,
  hasLetter,
  isPlaceholder,
  parseGender,
  parsePastedRating,
} from './pastedValues';
import { parseLevel } from './playerFields';
import { getCell, isMajority, MAX_COLUMN_COUNT, type TableRow } from './splitRows';

/** The top of the UTR scale. A larger unlabelled number is more likely an age or a fee. */
const MAX_UNLABELLED_RATING = 16.5;

const FIELD_LABELS: Record<ColumnField, string> = {
  name: 'name',
  firstName: 'first name',
  surname: 'surname',
  partner: 'partner',
  gender: 'gender',
  level: 'level',
  rating: 'rating',
};

/** With `isSurnameFirst`, a name that spans two columns is read as in "Reid, Ann". */
export function inferColumns(rows: TableRow[], isSurnameFirst: boolean): ColumnIndexes | undefined {
  const columnValues = range(MAX_COLUMN_COUNT).map((index) =>
    rows.map((row) => getCell(row, index)).filter((cell) => cell !== '' && !isPlaceholder(cell)),
  );
  const isNameColumn = (values: string[] = []): boolean =>
    values.length * 2 > rows.length && isMajority(values, isNameValue);
  const nameIndex = columnValues.findIndex(isNameColumn);
  if (nameIndex === -1) return undefined;

  function findColumn(predicate: (values: string[], index: number) => boolean): number | undefined {
    const foundIndex = columnValues.findIndex(
      (values, index) => values.length > 0 && predicate(values, index),
    );
    return foundIndex === -1 ? undefined : foundIndex;
  }
  const gender = findColumn((values) => isMajority(values, parseGender));
  // A number to the left of the name is a row number or a membership number.
  const level = findColumn(
    (values, index) => index > nameIndex && values.every((cell) => !parseLevel(cell).error),
  );
  const rating = findColumn(
    (values, index) => index > nameIndex && index !== level && values.every(isRatingValue),
  );

  const isSplitName = [columnValues[nameIndex], columnValues[nameIndex + 1]].every(
    (values = []) => isNameColumn(values) && !isMajority(values, (cell) => cell.includes(' ')),
  );
  if (!isSplitName) return { name: nameIndex, gender, level, rating };
  return isSurnameFirst
    ? { surname: nameIndex, firstName: nameIndex + 1, gender, level, rating }
    : { firstName: nameIndex, surname: nameIndex + 1, gender, level, rating };
}

/** States what `inferColumns` assumed. Undefined if `rows` hold nothing but names and genders. */
export function describeInference(rows: TableRow[], columns: ColumnIndexes): string | undefined {
  const isUnambiguous = rows.every(({ cells }) =>
    cells.every((cell, index) => cell === '' || index === columns.name || index === columns.gender),
  );
  if (isUnambiguous) return undefined;
  const assumptions = Object.entries(columns)
    .filter(([, index]) => index !== undefined)
    .map(([field, index]) => `column ${index + 1} as the ${FIELD_LABELS[field as ColumnField]}`);
  return `With no headings, Drawsheet read only ${formatList(assumptions)}. To change that, add a top row such as Name, Gender, Level, Rating.`;
}

function isNameValue(cell: string): boolean {
  const isReferenceCode = /^\S*\d/.test(cell);
  return (
    hasLetter(cell) &&
    !isReferenceCode &&
    !hasEmailOrUrl(cell) &&
    !parseGender(cell) &&
    !/^(mrs?|ms|miss|mx|dr)\.?$/i.test(cell)
  );
}

function isRatingValue(cell: string): boolean {
  const { value } = parsePastedRating(cell);
  return value !== undefined && value <= MAX_UNLABELLED_RATING;
}
