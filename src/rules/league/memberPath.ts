import type { Box, League, MoveKind, Period } from '../model';
import type { TableRow } from '../standings';
import { getBoxTable } from './boxTable';
import { describeMove, listPeriodMoves } from './moves';
import { listPeriodBoxes } from './periods';

/** One period of a member's path through the boxes. */
export interface PathStep {
  period: Period;
  /** Absent if the member was in no box at the end of the period. */
  standing?: { box: Box; rank: number; row: TableRow };
  moves: { id: string; kind: MoveKind; description: string; reason: string }[];
}

/**
 * The periods of `league` in which a member played or moved, oldest first. A member who left and
 * joined again has several `entryIds`.
 */
export function listPathSteps(league: League, entryIds: string[]): PathStep[] {
  const steps = league.periods.map((period): PathStep => {
    const box = listPeriodBoxes(league, period).find((candidate) =>
      entryIds.some((entryId) => candidate.entryIds.includes(entryId)),
    );
    const rows = box ? getBoxTable(league, box).rows : [];
    const row = rows.find(({ entryId }) => entryIds.includes(entryId));
    return {
      period,
      standing: box && row && { box, row, rank: rows.indexOf(row) + 1 },
      moves: listPeriodMoves(league, period)
        .filter((move) => entryIds.includes(move.entryId))
        .map((move) => ({ ...move, description: describeMove(league, move) })),
    };
  });
  return steps.filter((step) => step.standing !== undefined || step.moves.length > 0);
}
