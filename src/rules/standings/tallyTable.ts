import type { MatchFormat, PointsScheme, Result } from '../model';
import { tallyScore } from '../scoring';

export const DEFAULT_POINTS: PointsScheme = {
  win: 3,
  draw: 2,
  loss: 1,
  walkoverLoss: 0,
  perSet: 0,
  perGame: 0,
};

export type Tiebreaker = 'head_to_head' | 'sets' | 'games' | 'starting_order';

export interface TableRow {
  entryId: string;
  points: number;
  /** `won` + `drawn` + `lost`. A match that neither side turned up for adds nothing. */
  played: number;
  won: number;
  drawn: number;
  lost: number;
  /** The part of `lost` that was given as walkovers. */
  walkoverLosses: number;
  setsWon: number;
  setsLost: number;
  gamesWon: number;
  gamesLost: number;
  /** What separated this row from those level with it on points. */
  tiebreaker?: Tiebreaker;
}

/**
 * Totals `results` into rows in the order of `entryIds`. A result against an entry outside
 * `entryIds` counts for the listed side.
 */
export function tallyTable(
  entryIds: string[],
  results: Result[],
  format: MatchFormat,
  points: PointsScheme,
): TableRow[] {
  const rowsById = new Map<string, TableRow>();
  for (const entryId of entryIds) rowsById.set(entryId, createRow(entryId));

  for (const result of results) {
    const isWalkover = result.status === 'walkover';
    if (isWalkover && !result.winner) continue;
    const { setsA, setsB, gamesA, gamesB } = tallyScore(format, result);
    const rowA = rowsById.get(result.a);
    const rowB = rowsById.get(result.b);
    if (rowA) addResult(rowA, setsA, setsB, gamesA, gamesB, isWalkover);
    if (rowB) addResult(rowB, setsB, setsA, gamesB, gamesA, isWalkover);
  }

  const rows = [...rowsById.values()];
  for (const row of rows) {
    row.played = row.won + row.drawn + row.lost;
    row.points = countPoints(row, points);
  }
  return rows;
}

function createRow(entryId: string): TableRow {
  return {
    entryId,
    points: 0,
    played: 0,
    won: 0,
    drawn: 0,
    lost: 0,
    walkoverLosses: 0,
    setsWon: 0,
    setsLost: 0,
    gamesWon: 0,
    gamesLost: 0,
  };
}

function addResult(
  row: TableRow,
  setsWon: number,
  setsLost: number,
  gamesWon: number,
  gamesLost: number,
  isWalkover: boolean,
): void {
  row.setsWon += setsWon;
  row.setsLost += setsLost;
  row.gamesWon += gamesWon;
  row.gamesLost += gamesLost;
  if (setsWon > setsLost) {
    row.won += 1;
  } else if (setsWon === setsLost) {
    row.drawn += 1;
  } else {
    row.lost += 1;
    if (isWalkover) row.walkoverLosses += 1;
  }
}

function countPoints(row: TableRow, points: PointsScheme): number {
  return (
    row.won * points.win +
    row.drawn * points.draw +
    (row.lost - row.walkoverLosses) * points.loss +
    row.walkoverLosses * points.walkoverLoss +
    row.setsWon * points.perSet +
    row.gamesWon * points.perGame
  );
}
