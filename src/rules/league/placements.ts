// The first half of a changeover: where each entry goes before box sizes are balanced.
import { sortBy } from 'es-toolkit';

import { createRandom } from '../common';
import { sortByStrength } from '../entries';
import { getEntryPlayers } from '../events';
import type { BoxPosition, League, ReviewEdit } from '../model';
import type { TableRow } from '../standings';
import { getArrivalBox, isSamePosition, type FilledPosition } from './boxLayout';
import type { BoxTable } from './boxTable';
import { getDestinations, type Exchange } from './exchanges';

/** How an entry finished the period that is ending. */
export interface Finish {
  table: BoxTable;
  row: TableRow;
  /** 1 for the box winner. */
  rank: number;
}

export type BalanceCause = 'vacancy' | 'overflow' | 'box_added' | 'box_removed' | 'even_out';

export interface Placement {
  entryId: string;
  /** Absent for a joiner or a returner. */
  finish?: Finish;
  /** The position before balancing. */
  initialPosition: BoxPosition;
  position: BoxPosition;
  /** The organiser chose the position, so balancing leaves the entry there. */
  isPinned: boolean;
  /** Why `position` differs from `initialPosition`. */
  cause?: BalanceCause;
}

export function listPlacementsAt(placements: Placement[], box: BoxPosition): Placement[] {
  return placements.filter(({ position }) => isSamePosition(position, box));
}

export function fillPositions(positions: BoxPosition[], placements: Placement[]): FilledPosition[] {
  return positions.map((position) => ({
    ...position,
    entryIds: listPlacementsAt(placements, position).map(({ entryId }) => entryId),
  }));
}

export function isDeparture(edit: ReviewEdit | undefined): boolean {
  return edit?.kind === 'leave' || edit?.kind === 'sit_out';
}

export function isArrival(edit: ReviewEdit | undefined): boolean {
  return edit?.kind === 'join' || edit?.kind === 'return';
}

/** The box that the organiser chose in `edit`, if it is one of `positions`. */
export function findChosenPosition(
  edit: ReviewEdit | undefined,
  positions: BoxPosition[],
): BoxPosition | undefined {
  return edit && positions.find((position) => isSamePosition(position, edit));
}

/** Places everyone who plays in a next period with boxes at `positions`, in starting order. */
export function createPlacements(
  league: League,
  tables: BoxTable[],
  exchanges: Exchange[],
  positions: BoxPosition[],
): Placement[] {
  const destinations = getDestinations(exchanges);
  const placements: Placement[] = [];

  function addPlacement(entryId: string, defaultPosition: BoxPosition, finish?: Finish): void {
    const edit = league.reviewEdits[entryId];
    if (isDeparture(edit)) return;
    const pinnedPosition = edit?.kind === 'move' ? undefined : findChosenPosition(edit, positions);
    const position = pinnedPosition ?? defaultPosition;
    const isPinned = pinnedPosition !== undefined;
    placements.push({ entryId, finish, initialPosition: position, position, isPinned });
  }

  for (const table of tables) {
    table.rows.forEach((row, index) => {
      const position = destinations.get(row.entryId) ?? table.box;
      addPlacement(row.entryId, position, { table, row, rank: index + 1 });
    });
  }
  for (const entryId of listArrivalIds(league)) {
    const box = getArrivalBox(fillPositions(positions, placements), league.absences[entryId]);
    addPlacement(entryId, box);
  }
  return sortBy(placements, [(placement) => getPreviousLevel(league, placement)]);
}

/** The joiners and returners, strongest first. A fixed seed keeps the proposal the same each time. */
function listArrivalIds(league: League): string[] {
  const entryIds = Object.keys(league.reviewEdits).filter((id) =>
    isArrival(league.reviewEdits[id]),
  );
  return sortByStrength(entryIds.sort(), (id) => getEntryPlayers(league, id), createRandom(0));
}

/** Orders a box: relegated entries, then those that stay or return, promoted entries and joiners. */
function getPreviousLevel(league: League, { entryId, finish }: Placement): number {
  return (finish?.table.box ?? league.absences[entryId])?.level ?? Infinity;
}
