// Reads a table's ratings, which may have decimal commas or thousands separators.
import { parsePastedRating } from './pastedValues';
import { parseRating, type ParsedField } from './playerFields';

/** "1,850" or "1.850": an Elo rating of 1850, or a DUPR rating of 1.85. */
const AMBIGUOUS_NUMBER = /^[12][.,]\d{3}$/;

/** The separator in "1 850", "1,850.5" or "1.850,5", which can only group thousands. */
const THOUSANDS_SEPARATOR = /(?<=^\d)(?: (?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/;

/** Decimal scales such as UTR and DUPR are below this, and points scales such as Elo are above. */
const POINTS_SCALE_THRESHOLD = 100;

/** Returns a parser that resolves an ambiguous cell by the scale of the other `columnCells`. */
export function createRatingParser(columnCells: string[]): (cell: string) => ParsedField {
  const referenceRating = columnCells
    .filter((cell) => !AMBIGUOUS_NUMBER.test(cell))
    .map((cell) => parseGroupedRating(cell).value)
    .find(Boolean);

  return (cell) => {
    if (!AMBIGUOUS_NUMBER.test(cell)) return parseGroupedRating(cell);
    const digits = cell.replace(/[.,]/, '');
    if (referenceRating === undefined && cell.includes(',')) {
      return { error: `Write it as ${digits} or ${cell.replace(',', '.')}.` };
    }
    return parseRating((referenceRating ?? 0) >= POINTS_SCALE_THRESHOLD ? digits : cell);
  };
}

function parseGroupedRating(cell: string): ParsedField {
  return parsePastedRating(cell.replace(THOUSANDS_SEPARATOR, ''));
}
