// The invariants on which the rules for each kind of event rely. Each check returns a clause.
import { groupBy, isNotNil } from 'es-toolkit';

import {
  getAt,
  getDrawSize,
  hasGroups,
  hasScore,
  listEntryIds,
  MAX_TOURNAMENT_ENTRIES,
  validateEntryCount,
  wireDraw,
} from '../../rules';
import type { Box, Draw, LeagueStructure, TournamentFormat } from '../../rules';
import {
  hasAllIds,
  hasDuplicates,
  isPermutationOfIds,
  isSequence,
  type EventRecords,
} from './eventRecords';

export function findTournamentInconsistency(records: EventRecords): string | undefined {
  const { entries, matches } = records;
  const { format } = getAt(records.tournament_configs, 0);
  const draw = getAt(records.draws, 0);

  if (!isPermutationOfIds(entries, [...draw.lines.filter(isNotNil), ...draw.groups.flat()])) {
    return 'the draw does not match the entries';
  }
  if (entries.length > MAX_TOURNAMENT_ENTRIES || !hasValidShape(format, draw)) {
    return 'the draw is the wrong shape for its format';
  }
  const matchIds = matches.map((match) => match.id);
  return hasAllIds(wireDraw(format, draw), matchIds) ? undefined : 'a match is not in the draw';
}

function hasValidShape(format: TournamentFormat, { lines, groups }: Draw): boolean {
  if (hasGroups(format)) return lines.length === 0 && groups.every((group) => group.length > 1);
  return (
    groups.length === 0 &&
    lines.length === getDrawSize(lines.length) &&
    !validateEntryCount(format, lines.length)
  );
}

export function findSocialInconsistency(records: EventRecords): string | undefined {
  const { entries, matches, social_rounds: rounds, planned_rounds: plannedRounds } = records;
  if (
    !isSequence(
      rounds.map((round) => round.number),
      1,
    )
  )
    return 'a round is missing';

  const roundNumbers = new Map(
    rounds.flatMap(({ matchIds, number }) => matchIds.map((id) => [id, number])),
  );
  if (
    !isPermutationOfIds(
      matches,
      rounds.flatMap((round) => round.matchIds),
    ) ||
    matches.some((match) => match.round !== roundNumbers.get(match.id))
  ) {
    return 'the rounds do not agree with the matches';
  }
  if (
    matches.some(
      (match) => match.entryAIds.length === 0 || match.entryAIds.length !== match.entryBIds.length,
    )
  ) {
    return 'a match is short of players';
  }
  const entryIds = [
    ...[...rounds, ...plannedRounds].flatMap((round) => round.restingIds),
    ...plannedRounds.flatMap((round) => round.matchups.flatMap(listEntryIds)),
  ];
  return hasAllIds(entries, entryIds) ? undefined : 'a round’s player is missing';
}

export function findLeagueInconsistency(records: EventRecords): string | undefined {
  const { entries, matches, periods, boxes, box_moves: moves } = records;
  const { structure } = getAt(records.leagues, 0);

  const lastPeriod = periods.find((period) => period.index === periods.length - 1);
  if (
    !isSequence(
      periods.map((period) => period.index),
      0,
    ) ||
    lastPeriod?.status === 'locked' ||
    !hasAllIds(
      periods,
      [...boxes, ...moves].map((record) => record.periodId),
    )
  ) {
    return 'a period is missing';
  }

  const boxesByPeriod = Object.values(groupBy(boxes, (box) => box.periodId));
  if (
    boxesByPeriod.length < periods.length ||
    !boxesByPeriod.every((periodBoxes) => isValidLayout(structure, periodBoxes)) ||
    !hasAllIds(
      boxes,
      moves.map((move) => move.toBoxId),
    )
  ) {
    return 'a box is missing';
  }
  if (
    boxesByPeriod.some((periodBoxes) => hasDuplicates(periodBoxes.flatMap((box) => box.entryIds)))
  ) {
    return 'a player is in the boxes twice';
  }
  if (!matches.every((match) => match.boxId !== undefined && hasScore(match))) {
    return 'a match has no box or no result';
  }

  const entryIds = [
    ...boxes.flatMap((box) => box.entryIds),
    ...moves.map((move) => move.entryId),
    ...periods.flatMap((period) => Object.keys(period.appliedExchanges ?? {})),
    ...[...records.league_absences, ...records.review_edits].map((record) => record.id),
  ];
  return hasAllIds(entries, entryIds) ? undefined : 'a box’s player is missing';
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
