// Explains each move of a changeover in words that can be passed on to the player.
import { enGB } from 'date-fns/locale/en-GB';

import { formatCount } from '../common';
import type { Box, League, MoveKind, ReviewEdit } from '../model';
import { describeTiebreaker } from '../standings';
import { MAX_BOX_SIZE } from './boxLayout';
import { countQualifyingMatches } from './exchanges';
import { getMoveDirection, type ProposedMove } from './moves';
import { findEntryBox } from './periods';
import type { BalanceCause, Finish, Placement } from './placements';

const CAUSE_PHRASES: Record<BalanceCause, string> = {
  vacancy: 'to fill a vacancy',
  overflow: `so that no box has more than ${MAX_BOX_SIZE}`,
  box_added: 'to make up a new bottom box',
  box_removed: 'as a bottom box has closed',
  even_out: 'to even out the boxes',
};

/** "2nd in Box 3" */
export function describeRank(rank: number, box: Pick<Box, 'name'>): string {
  return `${enGB.localize.ordinalNumber(rank)} in ${box.name}`;
}

/** The move that puts `placement` in `box`. Undefined for an entry that stays as expected. */
export function explainPlacement(
  league: League,
  placement: Placement,
  box: Box,
): ProposedMove | undefined {
  const { entryId, finish, isPinned, cause } = placement;
  const move = { entryId, toBoxId: box.id };
  const adjustment = isPinned ? 'by the organiser' : cause && CAUSE_PHRASES[cause];
  if (!finish) {
    if (!league.absences[entryId]) return { ...move, kind: 'joined', reason: 'Joins the league' };
    const reason = `Back from sitting out${adjustment ? `, placed ${adjustment}` : ''}`;
    return { ...move, kind: 'returned', reason };
  }

  const kind = getMoveDirection(finish.table.box, box);
  const detail = adjustment
    ? `${kind === 'stayed' ? 'kept there' : 'moved'} ${adjustment}`
    : explainException(league, finish, kind);
  if (kind === 'stayed' && !detail) return undefined;
  return {
    ...move,
    kind,
    reason: [describeFinish(league, finish), detail].filter(Boolean).join(', '),
  };
}

export function explainDeparture(league: League, edit: ReviewEdit): ProposedMove {
  const box = findEntryBox(league, edit.id);
  return {
    entryId: edit.id,
    kind: edit.kind === 'leave' ? 'left' : 'sat_out',
    reason: box ? `Was in ${box.name}` : 'Was sitting out',
  };
}

function describeFinish(league: League, { table, row, rank }: Finish): string {
  if (league.status === 'draft') return `In ${table.box.name} on strength`;
  const detail =
    row.played === 0 ? 'with no matches played' : describeTiebreaker(row, league.sport);
  return ['Finished', describeRank(rank, table.box), detail?.toLowerCase()]
    .filter(Boolean)
    .join(' ');
}

/** Says why an entry's move is not the one that its rank usually earns, if it is not. */
function explainException(
  { config, status }: League,
  { table, row, rank }: Finish,
  kind: MoveKind,
): string | undefined {
  if (status === 'draft' || table.box.level === 1) return undefined;
  const hasPromotionRank = rank <= config.moveCount;
  if (kind === 'up') {
    return hasPromotionRank ? undefined : 'in place of someone who played too few matches';
  }
  if (!hasPromotionRank) return undefined;
  return countQualifyingMatches(row) < config.minMatchCount
    ? `short of the ${formatCount(config.minMatchCount, 'match', 'matches')} needed to go up`
    : 'but the box above had too few to exchange';
}
