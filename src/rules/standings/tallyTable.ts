import type { MatchFormat, PointsScheme, Result, Side } from '../model';
import { tallyScore, type ScoreTally } from '../scoring';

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

export interface TalliedTable {
  /** In the order of `entryIds`. */
  rows: TableRow[];
  wins: { winnerId: string; loserId: string }[];
}

/** Totals `results`. A result against an entry outside `entryIds` counts for the listed side. */
export function tallyTable(
  entryIds: string[],
  results: Result[],
  format: MatchFormat,
  points: PointsScheme,
): TalliedTable {
  const rows = entryIds.map(createRow);
  const rowsById = new Map(rows.map((row) => [row.entryId, row]));
  const wins: TalliedTable['wins'] = [];

  for (const result of results) {
    if (result.status !== 'done' && !result.winner) continue;
    const tally = tallyScore(format, result);
    const rowA = rowsById.get(result.a);
    const rowB = rowsById.get(result.b);
    const isWalkover = result.status === 'walkover';
    if (rowA) addResult(rowA, tally.a, tally.b, isWalkover, points);
    if (rowB) addResult(rowB, tally.b, tally.a, isWalkover, points);
    if (tally.a.sets > tally.b.sets) wins.push({ winnerId: result.a, loserId: result.b });
    if (tally.b.sets > tally.a.sets) wins.push({ winnerId: result.b, loserId: result.a });
  }
  return { rows, wins };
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
  own: ScoreTally[Side],
  opponent: ScoreTally[Side],
  isWalkover: boolean,
  points: PointsScheme,
): void {
  row.played += 1;
  row.setsWon += own.sets;
  row.setsLost += opponent.sets;
  row.gamesWon += own.games;
  row.gamesLost += opponent.games;
  row.points += own.sets * points.perSet + own.games * points.perGame;
  if (own.sets > opponent.sets) {
    row.won += 1;
    row.points += points.win;
  } else if (own.sets === opponent.sets) {
    row.drawn += 1;
    row.points += points.draw;
  } else {
    row.lost += 1;
    if (isWalkover) row.walkoverLosses += 1;
    row.points += isWalkover ? points.walkoverLoss : points.loss;
  }
}
