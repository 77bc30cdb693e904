// The record of who moved, where to and why.
import { omit } from 'es-toolkit';

import { updateEntry } from '../events';
import type { BoxMove, BoxPosition, League, MoveKind, Period } from '../model';
import { isSamePosition, toPosition } from './boxLayout';
import { findEntryBox } from './periods';

export type ProposedMove = Omit<BoxMove, 'id' | 'periodId' | 'order'>;

export const MOVE_LABELS: Record<MoveKind, string> = {
  up: 'Up',
  down: 'Down',
  across: 'Across',
  stayed: 'Stays',
  joined: 'New',
  returned: 'Back',
  sat_out: 'Sitting out',
  left: 'Left',
};

export function getMoveDirection(from: BoxPosition, to: BoxPosition): MoveKind {
  if (isSamePosition(from, to)) return 'stayed';
  if (from.level === to.level) return 'across';
  return to.level < from.level ? 'up' : 'down';
}

/** "Up to Box 1", "New in Box 4" or "Sitting out" */
export function describeMove({ boxes }: Pick<League, 'boxes'>, move: ProposedMove): string {
  const box = boxes.find(({ id }) => id === move.toBoxId);
  if (!box) return MOVE_LABELS[move.kind];
  const preposition = ['up', 'down', 'across'].includes(move.kind) ? 'to' : 'in';
  return `${MOVE_LABELS[move.kind]} ${preposition} ${box.name}`;
}

export function listPeriodMoves(league: League, period: Pick<Period, 'id'>): BoxMove[] {
  return league.moves.filter((move) => move.periodId === period.id);
}

/** Says where a former member of a box in `period` went: "Up to Box 1" or "Left". */
export function describeLastMove(league: League, period: Period, entryId: string): string {
  const move = listPeriodMoves(league, period)
    .filter((candidate) => candidate.entryId === entryId)
    .at(-1);
  if (!move) throw new RangeError(`entry "${entryId}" has no move in period "${period.id}"`);
  return describeMove(league, move);
}

/**
 * Records `moves` in the period `periodId`, and updates who is sitting out or has left. Call it
 * before changing the boxes, because an absence stores the entry's last box.
 */
export function recordMoves(league: League, periodId: string, moves: ProposedMove[]): League {
  const firstOrder = listPeriodMoves(league, { id: periodId }).length;
  const records = moves.map((move, index): BoxMove => {
    const order = firstOrder + index;
    return { ...move, id: `${periodId}-M${order}`, periodId, order };
  });
  return { ...moves.reduce(updateMembership, league), moves: [...league.moves, ...records] };
}

function updateMembership(league: League, { entryId, kind }: ProposedMove): League {
  switch (kind) {
    case 'sat_out': {
      const box = findEntryBox(league, entryId);
      if (!box) throw new RangeError(`entry "${entryId}" is in no box`);
      const absence = { id: entryId, ...toPosition(box) };
      return { ...league, absences: { ...league.absences, [entryId]: absence } };
    }
    case 'joined':
    case 'returned':
    case 'left':
      return {
        ...updateEntry(league, entryId, { withdrawn: kind === 'left' }),
        absences: omit(league.absences, [entryId]),
      };
    default:
      return league;
  }
}
