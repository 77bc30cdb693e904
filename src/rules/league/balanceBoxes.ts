// The second half of a changeover: the further moves that bring each box within its size limits.
import { sortBy, unionWith } from 'es-toolkit';

import { getAt } from '../common';
import type { BoxPosition } from '../model';
import { getParentPosition, isSamePosition } from './boxLayout';
import { listPlacementsAt, type BalanceCause, type Placement } from './placements';
import { selectMover } from './selectMover';

export interface SizeLimits extends BoxPosition {
  minSize: number;
  maxSize: number;
}

interface BalanceState {
  /** From the top down. */
  boxes: SizeLimits[];
  /** In starting order. Moves mutate the elements. */
  placements: Placement[];
}

/** The boxes that entries pass between, one entry per step, from a donor to a recipient. */
type Route = SizeLimits[];

/**
 * Returns `placements` with each box of `newBoxes` within its limits, where pinned entries allow.
 * A box of `oldPositions` that is not in `newBoxes` is emptied.
 */
export function balanceBoxes(
  placements: Placement[],
  oldPositions: BoxPosition[],
  newBoxes: SizeLimits[],
): Placement[] {
  const removedBoxes = oldPositions.map((position) => ({ ...position, minSize: 0, maxSize: 0 }));
  const state: BalanceState = {
    boxes: sortBy(unionWith(newBoxes, removedBoxes, isSamePosition), ['level', 'slot']),
    placements: placements.map((placement) => ({ ...placement })),
  };
  for (const box of state.boxes) {
    const isAdded = !oldPositions.some((position) => isSamePosition(position, box));
    for (let size = getSize(state, box); size > box.maxSize; size--) {
      const cause = box.maxSize === 0 ? 'box_removed' : 'overflow';
      moveAlongRoute(state, findOutwardRoute(state, box), cause);
    }
    for (let size = getSize(state, box); size < box.minSize; size++) {
      moveAlongRoute(state, findInwardRoute(state, box), isAdded ? 'box_added' : 'vacancy');
    }
  }
  return state.placements;
}

function getSize(state: BalanceState, box: BoxPosition): number {
  return listPlacementsAt(state.placements, box).length;
}

/** Each step goes to a parent, to a child or across a level. */
function getRoute(state: BalanceState, from: SizeLimits, to: SizeLimits): Route {
  if (from === to) return [from];
  if (from.level === to.level) return [from, to];
  const parentPosition = getParentPosition(from.level > to.level ? from : to);
  const parentIndex = state.boxes.findIndex((box) => isSamePosition(box, parentPosition));
  const parent = getAt(state.boxes, parentIndex);
  return from.level > to.level
    ? [from, ...getRoute(state, parent, to)]
    : [...getRoute(state, from, parent), to];
}

/** The route from an oversized `donor` to the nearest box with room. Empty if there is none. */
function findOutwardRoute(state: BalanceState, donor: SizeLimits): Route {
  const options = state.boxes
    .map((box) => ({ box, size: getSize(state, box) }))
    .filter(({ box, size }) => size < box.maxSize)
    .map(({ box, size }) => {
      const route = getRoute(state, donor, box);
      return {
        route,
        stepCount: route.length - 1,
        hasEnough: size >= box.minSize,
        changesLevel: box.level !== donor.level,
        size,
      };
    });
  return sortBy(options, ['stepCount', 'hasEnough', 'changesLevel', 'size'])[0]?.route ?? [];
}

/**
 * The route to an undersized `recipient` from the nearest box that can spare an entry. A vacancy is
 * filled from above only if no other box can fill it. Empty if there is no such box.
 */
function findInwardRoute(state: BalanceState, recipient: SizeLimits): Route {
  const options = state.boxes
    .map((box) => ({ box, size: getSize(state, box) }))
    .filter(({ box, size }) => size > box.minSize)
    .map(({ box, size }) => {
      const route = getRoute(state, box, recipient);
      const mover = selectMover(
        listPlacementsAt(state.placements, getAt(route, route.length - 2)),
        recipient,
      );
      const isWithinLimits = size <= box.maxSize;
      return {
        route,
        isBlocked: mover === undefined,
        isFromAbove: box.level < recipient.level,
        stepCount: route.length - 1,
        isWithinLimits,
        // A spare entry is best moved across its level. Otherwise a vacancy is a promotion.
        levelOrder: isWithinLimits ? -box.level : box.level,
        rank: mover?.finish?.rank ?? Infinity,
        pointsOrder: -(mover?.finish?.row.points ?? 0),
      };
    });
  const [bestOption] = sortBy(options, [
    'isBlocked',
    'isFromAbove',
    'stepCount',
    'isWithinLimits',
    'levelOrder',
    'rank',
    'pointsOrder',
  ]);
  return bestOption?.route ?? [];
}

function moveAlongRoute(state: BalanceState, route: Route, cause: BalanceCause): void {
  for (let index = 1; index < route.length; index++) {
    const target = getAt(route, index);
    const mover = selectMover(listPlacementsAt(state.placements, getAt(route, index - 1)), target);
    if (!mover) return;
    mover.position = target;
    mover.cause = isSamePosition(target, mover.initialPosition) ? undefined : cause;
  }
}
