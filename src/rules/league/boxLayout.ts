// How many boxes a league has, where they are and how they are first filled.
import { range, sortBy, sum, uniq } from 'es-toolkit';

import { formatCount, getAt } from '../common';
import type { Box, BoxPosition, LeagueConfig, LeagueStructure } from '../model';

export const MIN_BOX_SIZE = 4;
export const MAX_BOX_SIZE = 8;

const BOX_NAME_PREFIX = 'Box ';

type BoxLayout = Pick<LeagueConfig, 'structure' | 'boxSize'>;

export interface FilledPosition extends BoxPosition {
  entryIds: string[];
}

export function isValidBoxSize(size: number): boolean {
  return size >= MIN_BOX_SIZE && size <= MAX_BOX_SIZE;
}

export function toPosition({ level, slot }: BoxPosition): BoxPosition {
  return { level, slot };
}

export function isSamePosition(first: BoxPosition, second: Partial<BoxPosition>): boolean {
  return first.level === second.level && first.slot === second.slot;
}

export function getParentPosition({ level, slot }: BoxPosition): BoxPosition {
  return { level: level - 1, slot: Math.floor(slot / 2) };
}

/** The sizes that splitting gives: as even as possible, larger first. */
export function getBoxSizes(entryCount: number, boxSize: number): number[] {
  const boxCount = Math.min(Math.ceil(entryCount / boxSize), Math.floor(entryCount / MIN_BOX_SIZE));
  return range(boxCount).map((index) => Math.ceil((entryCount - index) / boxCount));
}

/** "7 boxes of 5 or 6" */
export function describeBoxSizes(sizes: number[]): string {
  const distinctSizes = uniq(sizes).sort((first, second) => first - second);
  return `${formatCount(sizes.length, 'box', 'boxes')} of ${distinctSizes.join(' or ')}`;
}

/**
 * The positions of `boxCount` boxes, by level and then slot. In a pyramid's last level each parent
 * gets one child before any gets two, so adding a box never changes another box's position.
 */
export function listBoxPositions(structure: LeagueStructure, boxCount: number): BoxPosition[] {
  const positions: BoxPosition[] = [];
  for (let level = 1; positions.length < boxCount; level++) {
    const slots = range(structure === 'pyramid' ? 2 ** (level - 1) : 1);
    const filledPositions = sortBy(
      slots.map((slot) => ({ level, slot })),
      [({ slot }) => slot % 2],
    ).slice(0, boxCount - positions.length);
    positions.push(...sortBy(filledPositions, ['slot']));
  }
  return positions;
}

/** Groups `boxes`, which are sorted by level, into one array per level. */
function groupByLevel<Item extends BoxPosition>(boxes: Item[]): Item[][] {
  return range(1, (boxes.at(-1)?.level ?? 0) + 1).map((level) =>
    boxes.filter((box) => box.level === level),
  );
}

/** Fills one bucket per element of `sizes` from `items` in snake order, skipping full buckets. */
export function fillSnake<Item>(items: Item[], sizes: number[]): Item[][] {
  const buckets = sizes.map((): Item[] => []);
  const bucketIndexes = range(Math.max(0, ...sizes)).flatMap((pass) => {
    const openIndexes = range(sizes.length).filter((index) => getAt(sizes, index) > pass);
    return pass % 2 === 0 ? openIndexes : openIndexes.reverse();
  });
  bucketIndexes.forEach((bucketIndex, itemIndex) => {
    getAt(buckets, bucketIndex).push(getAt(items, itemIndex));
  });
  return buckets;
}

/** Splits `entryIds`, strongest first, so that the boxes of a level are equally strong. */
export function splitIntoBoxes(entryIds: string[], layout: BoxLayout): FilledPosition[] {
  const sizes = getBoxSizes(entryIds.length, layout.boxSize);
  const remainingIds = [...entryIds];
  return groupByLevel(listBoxPositions(layout.structure, sizes.length)).flatMap((positions) => {
    const levelSizes = sizes.splice(0, positions.length);
    const groups = fillSnake(remainingIds.splice(0, sum(levelSizes)), levelSizes);
    return positions.map((position, index) => ({ ...position, entryIds: getAt(groups, index) }));
  });
}

/** Gives each of `positions` its id and name. Boxes that share a level are lettered from the left. */
export function createBoxes(periodId: string, positions: FilledPosition[]): Box[] {
  return groupByLevel(positions).flatMap((levelPositions) =>
    levelPositions.map(({ level, slot, entryIds }, index) => {
      const letter =
        levelPositions.length > 1 ? String.fromCharCode('A'.charCodeAt(0) + index) : '';
      const id = `${periodId}-L${level}-${slot}`;
      return { id, periodId, level, slot, name: `${BOX_NAME_PREFIX}${level}${letter}`, entryIds };
    }),
  );
}

/** "2A" for Box 2A. */
export function getShortBoxName(box: Box): string {
  return box.name.slice(BOX_NAME_PREFIX.length);
}

/** The smallest of `boxes` at the level of `lastPosition`, or at the bottom if there is no such level. */
export function getArrivalBox<Item extends FilledPosition>(
  boxes: Item[],
  lastPosition?: BoxPosition,
): Item {
  const levels = groupByLevel(boxes);
  const level = Math.min(lastPosition?.level ?? Infinity, levels.length);
  return getAt(sortBy(getAt(levels, level - 1), [(box) => box.entryIds.length]), 0);
}

/** The largest `moveCount` with which nobody goes both ways and no box winner goes down. */
export function getMaxMoveCount(entryCount: number, { structure, boxSize }: BoxLayout): number {
  const sizes = getBoxSizes(entryCount, boxSize);
  const smallestSize = Math.min(...sizes);
  if (structure === 'boxes') return Math.floor(smallestSize / 2);
  const hasMiddleLevel = listBoxPositions(structure, sizes.length).some(({ level }) => level > 2);
  return Math.floor(hasMiddleLevel ? smallestSize / 3 : (smallestSize - 1) / 2);
}
