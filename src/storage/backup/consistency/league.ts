import { groupBy } from 'es-toolkit';

import {
  getAt,
  getFixtureId,
  getPeriodId,
  hasScore,
  indexById,
  listEntryIds,
} from '../../../rules';
import type { Box, LeagueStructure, Match } from '../../../rules';
import { hasAllIds, hasDuplicates, isSequence, type EventRecords } from './eventRecords';

export function findLeagueInconsistency(records: EventRecords): string | undefined {
  const { structure } = getAt(records.leagues, 0);
  if (!hasAllPeriods(records)) return 'a period is missing';

  const boxesByPeriod = Object.values(groupBy(records.boxes, (box) => box.periodId));
  const destinationIds = records.box_moves.map((move) => move.toBoxId);
  const hasAllBoxes =
    boxesByPeriod.length === records.periods.length &&
    boxesByPeriod.every((boxes) => isValidLayout(structure, boxes)) &&
    hasAllIds(records.boxes, destinationIds);
  if (!hasAllBoxes) return 'a box is missing';

  if (!hasAllIds(records.entries, listReferencedEntryIds(records)))
    return 'a box’s player is missing';
  if (boxesByPeriod.some((boxes) => hasDuplicates(boxes.flatMap((box) => box.entryIds)))) {
    return 'a player is in the boxes twice';
  }
  return hasValidResults(records) ? undefined : 'a result does not belong to its box';
}

/** The latest period must not be `locked`, because a league is opened without its locked periods. */
function hasAllPeriods({ periods, boxes, box_moves: moves }: EventRecords): boolean {
  const indexes = periods.map((period) => period.index);
  const referencedIds = [...boxes, ...moves].map((record) => record.periodId);
  return (
    isSequence(indexes, 0) &&
    hasAllIds(periods, referencedIds) &&
    periods.every(({ id, index }) => id === getPeriodId(index)) &&
    periods.some(({ index, status }) => index === periods.length - 1 && status !== 'locked')
  );
}

/** Whether each of one period's `boxes` has a position of its own, and a parent unless it is the top. */
function isValidLayout(structure: LeagueStructure, boxes: Box[]): boolean {
  const positions = new Set(boxes.map(({ level, slot }) => `${level} ${slot}`));
  return (
    positions.size === boxes.length &&
    boxes.every(({ level, slot }) => {
      if (slot > 0 && (structure === 'boxes' || level === 1)) return false;
      return level === 1 || positions.has(`${level - 1} ${Math.floor(slot / 2)}`);
    })
  );
}

function listReferencedEntryIds(records: EventRecords): string[] {
  return [
    ...records.boxes.flatMap((box) => box.entryIds),
    ...records.box_moves.map((move) => move.entryId),
    ...records.periods.flatMap((period) => Object.keys(period.appliedExchanges ?? {})),
    ...[...records.league_absences, ...records.review_edits].map((record) => record.id),
  ];
}

/** Each side of a result is a member of its box, or has a move in that period that took it out. */
function hasValidResults({ matches, boxes, box_moves: moves }: EventRecords): boolean {
  const boxesById = indexById(boxes);
  const moveKeys = new Set(moves.map(({ periodId, entryId }) => `${periodId} ${entryId}`));
  return matches.every((match: Match) => {
    const box = boxesById[match.boxId ?? ''];
    const entryIds = listEntryIds(match);
    if (!box || !hasScore(match) || entryIds.length !== 2) return false;
    return (
      match.id === getFixtureId({ boxId: box.id, a: getAt(entryIds, 0), b: getAt(entryIds, 1) }) &&
      entryIds.every((id) => box.entryIds.includes(id) || moveKeys.has(`${box.periodId} ${id}`))
    );
  });
}
