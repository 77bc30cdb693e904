// Chooses how many boxes the next period has, and who is in each.
import { clamp, sortBy, uniq } from 'es-toolkit';

import { getAt } from '../common';
import type { BoxPosition, League } from '../model';
import { balanceBoxes, type SizeLimits } from './balanceBoxes';
import {
  getBoxSizes,
  isValidBoxSize,
  listBoxPositions,
  MAX_BOX_SIZE,
  MIN_BOX_SIZE,
  toPosition,
} from './boxLayout';
import type { BoxTable } from './boxTable';
import type { Exchange } from './exchanges';
import {
  createPlacements,
  findChosenPosition,
  listPlacementsAt,
  type Placement,
} from './placements';

interface ArrangementInput {
  league: League;
  tables: BoxTable[];
  exchanges: Exchange[];
  /** How many entries play in the next period. */
  entryCount: number;
}

interface Arrangement {
  positions: BoxPosition[];
  placements: Placement[];
}

/** Balances the boxes, then applies the organiser's own moves, which displace nobody else. */
export function arrangeBoxes(input: ArrangementInput): Arrangement {
  const { league, entryCount } = input;
  const { positions, placements } =
    league.reviewOptions.evenOut && entryCount >= MIN_BOX_SIZE
      ? arrangeEvenly(input)
      : arrangeWithFewestMoves(input);
  return {
    positions,
    placements: placements.map((placement) => {
      const position = findChosenPosition(league.reviewEdits[placement.entryId], positions);
      return position ? { ...placement, position, isPinned: true } : placement;
    }),
  };
}

function arrangeWithinLimits(
  { league, tables, exchanges }: ArrangementInput,
  limits: SizeLimits[],
): Arrangement {
  const placements = createPlacements(league, tables, exchanges, limits);
  const oldPositions = tables.map(({ box }) => toPosition(box));
  return { positions: limits, placements: balanceBoxes(placements, oldPositions, limits) };
}

function arrangeEvenly(input: ArrangementInput): Arrangement {
  const { structure, boxSize } = input.league.config;
  const sizes = getBoxSizes(input.entryCount, boxSize);
  const limits = listBoxPositions(structure, sizes.length).map((position, index) => {
    const size = getAt(sizes, index);
    return { ...position, minSize: size, maxSize: size };
  });
  const { positions, placements } = arrangeWithinLimits(input, limits);
  return {
    positions,
    placements: placements.map((placement) => ({
      ...placement,
      cause: placement.cause && 'even_out',
    })),
  };
}

/** Keeps the number of boxes, unless the entries do not fit or another number takes fewer moves. */
function arrangeWithFewestMoves(input: ArrangementInput): Arrangement {
  const { league, tables, entryCount } = input;
  const minBoxCount = Math.max(1, Math.ceil(entryCount / MAX_BOX_SIZE));
  const maxBoxCount = Math.max(1, Math.floor(entryCount / MIN_BOX_SIZE));
  const nearestBoxCount = clamp(tables.length, minBoxCount, maxBoxCount);
  const boxCounts = uniq(
    [0, -1, 1].map((change) => clamp(nearestBoxCount + change, minBoxCount, maxBoxCount)),
  );
  const options = boxCounts.map((boxCount) => {
    const limits = listBoxPositions(league.config.structure, boxCount).map((position) => ({
      ...position,
      minSize: MIN_BOX_SIZE,
      maxSize: MAX_BOX_SIZE,
    }));
    const arrangement = arrangeWithinLimits(input, limits);
    const { placements } = arrangement;
    return {
      arrangement,
      ignoresChoice: Object.values(league.reviewEdits).some(
        (edit) => edit.level !== undefined && !findChosenPosition(edit, limits),
      ),
      hasInvalidSize: limits.some(
        (box) => !isValidBoxSize(listPlacementsAt(placements, box).length),
      ),
      moveCount: placements.filter(({ finish, cause }) => finish && cause).length,
    };
  });
  return getAt(sortBy(options, ['ignoresChoice', 'hasInvalidSize', 'moveCount']), 0).arrangement;
}
