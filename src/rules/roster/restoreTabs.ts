import { MAX_PREAMBLE_ROWS } from './rosterReading';
import { isMajority } from './splitRows';

/** The gender and numbers that end "Ann Reid F 6 7.5". After one name, the "F" is an initial. */
const TRAILING_CELLS =
  /(?<=\p{L} \S{1,60}\p{L}) {1,40}([mf]|male|female)( {1,40}\d[\d.,]{0,8}( ?[a-z])?){0,2}$/iu;

/** Chat apps and PDFs turn a table's tabs into spaces. Restores them if most `lines` are such rows. */
export function restoreTabs(lines: string[]): string[] {
  const filledLines = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, MAX_PREAMBLE_ROWS);
  if (!isMajority(filledLines, (line) => TRAILING_CELLS.test(line))) return lines;
  return lines.map((line) =>
    line
      .trim()
      .replace(TRAILING_CELLS, (cells) => cells.replace(/^ +| +(?=\d)/g, '\t'))
      .replace(/(?<=\S) {1,40}(?=(gender|sex|level|rating)\b)/gi, '\t'),
  );
}
