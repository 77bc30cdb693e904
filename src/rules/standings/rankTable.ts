import type { MatchFormat, PointsScheme, Result } from '../model';
import { tallyScore } from '../scoring';
import { DEFAULT_POINTS, tallyTable, type TableRow, type Tiebreaker } from './tallyTable';

/** Negative if `first` ranks higher. */
type CompareRows = (first: TableRow, second: TableRow) => number;

/**
 * Ranks a round-robin, best first: by points, wins among the tied entries, sets percentage, games
 * percentage, then the order of `entryIds`.
 */
export function rankTable(
  entryIds: string[],
  results: Result[],
  format: MatchFormat,
  points: PointsScheme = DEFAULT_POINTS,
): TableRow[] {
  const rows = tallyTable(entryIds, results, format, points);
  const comparePoints: CompareRows = (first, second) => second.points - first.points;
  return sortRows(rows, undefined, comparePoints, (tiedRows) =>
    rankByHeadToHead(tiedRows, results, format),
  );
}

function rankByHeadToHead(rows: TableRow[], results: Result[], format: MatchFormat): TableRow[] {
  const winCounts = new Map(rows.map((row) => [row.entryId, 0]));
  const getWinCount = (entryId: string): number => winCounts.get(entryId) ?? 0;
  const mutualResults = results.filter(({ a, b }) => winCounts.has(a) && winCounts.has(b));
  for (const result of mutualResults) {
    const { setsA, setsB } = tallyScore(format, result);
    const winnerId = setsA > setsB ? result.a : result.b;
    if (setsA !== setsB) winCounts.set(winnerId, getWinCount(winnerId) + 1);
  }
  const compareWins: CompareRows = (first, second) =>
    getWinCount(second.entryId) - getWinCount(first.entryId);
  return sortRows(rows, 'head_to_head', compareWins, (tiedRows) =>
    tiedRows.length < rows.length
      ? rankByHeadToHead(tiedRows, mutualResults, format)
      : rankBySets(tiedRows),
  );
}

function rankBySets(rows: TableRow[]): TableRow[] {
  const compareSets: CompareRows = (first, second) =>
    compareFractions(second.setsWon, second.setsLost, first.setsWon, first.setsLost);
  return sortRows(rows, 'sets', compareSets, rankByGames);
}

function rankByGames(rows: TableRow[]): TableRow[] {
  const compareGames: CompareRows = (first, second) =>
    compareFractions(second.gamesWon, second.gamesLost, first.gamesWon, first.gamesLost);
  return sortRows(rows, 'games', compareGames, keepStartingOrder);
}

/** Every sort is stable, so rows that are still tied are in their starting order. */
function keepStartingOrder(rows: TableRow[]): TableRow[] {
  for (const row of rows) row.tiebreaker = 'starting_order';
  return rows;
}

/** Compares won ÷ (won + lost) exactly, by cross-multiplication. 0 of 0 counts as zero. */
function compareFractions(won: number, lost: number, otherWon: number, otherLost: number): number {
  return won * (otherWon + otherLost || 1) - otherWon * (won + lost || 1);
}

/** Sorts `rows` in place, labels them with `tiebreaker`, and passes each tied run to `breakTie`. */
function sortRows(
  rows: TableRow[],
  tiebreaker: Tiebreaker | undefined,
  compareRows: CompareRows,
  breakTie: (tiedRows: TableRow[]) => TableRow[],
): TableRow[] {
  const rankedRows: TableRow[] = [];
  let run: TableRow[] = [];
  rows.sort(compareRows).forEach((row, index) => {
    row.tiebreaker = tiebreaker;
    run.push(row);
    const nextRow = rows[index + 1];
    if (nextRow && compareRows(row, nextRow) === 0) return;
    rankedRows.push(...(run.length > 1 ? breakTie(run) : run));
    run = [];
  });
  return rankedRows;
}
