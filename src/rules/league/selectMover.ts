import { minBy } from 'es-toolkit';

import type { BoxPosition } from '../model';
import { isSamePosition } from './boxLayout';
import type { Placement } from './placements';

/** Chooses which of a box's `members`, in starting order, balancing moves to the box at `target`. */
export function selectMover(members: Placement[], target: BoxPosition): Placement | undefined {
  const candidates = members.filter((member) => canMove(member, target));
  const displaced = candidates.find((member) => isSamePosition(member.initialPosition, target));
  if (displaced) return displaced;

  const isUpward = members.some(({ position }) => target.level < position.level);
  if (isUpward) return candidates.find((member) => getLevelChange(member) <= 0) ?? candidates[0];
  return minBy(candidates.reverse(), getRelegationCost);
}

/** A pinned entry never moves, and a box winner never goes below the level that it won. */
function canMove({ isPinned, finish }: Placement, target: BoxPosition): boolean {
  return !isPinned && !(finish?.rank === 1 && target.level > finish.table.box.level);
}

/** Positive for an entry that has been relegated, and negative for one that has been promoted. */
function getLevelChange({ finish, position }: Placement): number {
  return finish ? position.level - finish.table.box.level : 0;
}

/** An entry that has not moved goes first, then a promotion is cancelled, then one drops again. */
function getRelegationCost(placement: Placement): number {
  const levelChange = getLevelChange(placement);
  if (levelChange === 0) return 0;
  return levelChange < 0 ? 1 : 2;
}
