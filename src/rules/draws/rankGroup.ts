import { partition } from 'es-toolkit';

import { getAt, getById } from '../common';
import type { Result, Tournament } from '../model';
import { rankTable, type TableRow } from '../standings';
import { isUnfinished, type DrawMatch } from './drawMatch';
import { getGroupStage } from './wireGroups';
import type { Stage } from './wiring';

export interface GroupTable {
  stage: Stage;
  matches: DrawMatch[];
  /** The entries that can qualify, best first. */
  rows: TableRow[];
  /** The entries that withdrew before the group was complete. They rank last. */
  withdrawnRows: TableRow[];
  isComplete: boolean;
}

export function rankGroup(
  tournament: Tournament,
  drawMatches: DrawMatch[],
  groupIndex: number,
): GroupTable {
  const stage = getGroupStage(groupIndex);
  const matches = drawMatches.filter((match) => match.node.stage.id === stage.id);
  const results = matches.flatMap(({ a, b, score }): Result[] =>
    score && a.kind === 'entry' && b.kind === 'entry'
      ? [
          {
            a: a.entryId,
            b: b.entryId,
            status: score.status,
            winner: score.winner,
            sets: score.sets,
          },
        ]
      : [],
  );
  const [withdrawnIds, activeIds] = partition(
    getAt(tournament.draw.groups, groupIndex),
    (entryId) => {
      const entry = getById(tournament.entries, entryId);
      return entry.withdrawn && !entry.withdrawnAfterGroup;
    },
  );
  const { matchFormat } = tournament.config;
  return {
    stage,
    matches,
    rows: rankTable(activeIds, results, matchFormat),
    withdrawnRows: rankTable(withdrawnIds, results, matchFormat),
    isComplete: !matches.some(isUnfinished),
  };
}
