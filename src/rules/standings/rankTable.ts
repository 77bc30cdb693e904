import { getAt } from '../common';
import type { MatchFormat, PointsScheme, Result } from '../model';
import {
  DEFAULT_POINTS,
  tallyTable,
  type TableRow,
  type TalliedTable,
  type Tiebreaker,
} from './tallyTable';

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
  const { rows, wins } = tallyTable(entryIds, results, format, points);
  const comparePoints: CompareRows = (first, second) => second.points - first.points;
  return sortRows(rows, undefined, comparePoints, (tiedRows) => rankByHeadToHead(tiedRows, wins));
}

function rankByHeadToHead(rows: TableRow[], wins: TalliedTable['wins']): TableRow[] {
  const winCounts = new Map(rows.map((row) => [row.entryId, 0]));
  const getWinCount = (entryId: string): number => winCounts.get(entryId) ?? 0;
  for (const { winnerId, loserId } of wins) {
    if (winCounts.has(winnerId) && winCounts.has(loserId)) {
      winCounts.set(winnerId, getWinCount(winnerId) + 1);
    }
  }
  const compareWins: CompareRows = (first, second) =>
    getWinCount(second.entryId) - getWinCount(first.entryId);
  return sortRows(rows, 'head_to_head', compareWins, (tiedRows) =>
    tiedRows.length < rows.length ? rankByHeadToHead(tiedRows, wins) : rankBySets(tiedRows),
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
  const runs: TableRow[][] = [];
  for (const row of rows.sort(compareRows)) {
    row.tiebreaker = tiebreaker;
    const lastRun = runs.at(-1);
    if (lastRun && compareRows(getAt(lastRun, 0), row) === 0) lastRun.push(row);
    else runs.push([row]);
  }
  return runs.flatMap((run) => (run.length > 1 ? breakTie(run) : run));
}
