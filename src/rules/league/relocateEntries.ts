// What every change of boxes during a period shares: applying it and saying what it does first.
import { differenceBy } from 'es-toolkit';

import { formatCount } from '../common';
import type { Box, League, Outcome, Warning } from '../model';
import { formatPairing } from '../schedule';
import { getBoxTable, getFixtureId, getFixtureSideNames, type BoxFixture } from './boxTable';
import { getBoxSizeError } from './members';
import { recordMoves, type ProposedMove } from './moves';
import { getLatestPeriod, listPeriodBoxes } from './periods';
import { NO_ACTIVE_PERIOD } from './refusals';

interface RelocationText extends Pick<Warning, 'title' | 'confirmLabel'> {
  /** What was done, in the past tense. */
  description: string;
}

/** Applies `moves` to the current period. The warning lists the fixtures kept, voided and created. */
export function relocateEntries(
  league: League,
  moves: ProposedMove[],
  { title, confirmLabel, description }: RelocationText,
): Outcome<League> {
  if (league.status !== 'live') return NO_ACTIVE_PERIOD;
  const moverIds = moves.map((move) => move.entryId);
  const oldBoxes = listPeriodBoxes(league).filter((box) =>
    moves.some(({ entryId, toBoxId }) => toBoxId === box.id || box.entryIds.includes(entryId)),
  );
  const newBoxes = oldBoxes.map((box) => ({
    ...box,
    entryIds: [
      ...box.entryIds.filter((entryId) => !moverIds.includes(entryId)),
      ...moves.filter((move) => move.toBoxId === box.id).map((move) => move.entryId),
    ],
  }));
  const message =
    getBoxSizeError(league, newBoxes) ??
    'Results already played still count in the box where they were played.';
  const details = describeFixtureChanges(league, moverIds, oldBoxes, newBoxes);
  return {
    ok: true,
    event: {
      ...recordMoves(league, getLatestPeriod(league).id, moves),
      boxes: league.boxes.map((box) => newBoxes.find(({ id }) => id === box.id) ?? box),
    },
    action: { type: 'relocate_entries', description },
    warning: { title, message, details, confirmLabel },
    notice: description,
  };
}

function describeFixtureChanges(
  league: League,
  moverIds: string[],
  oldBoxes: Box[],
  newBoxes: Box[],
): string[] {
  const oldTables = oldBoxes.map((box) => getBoxTable(league, box));
  const oldFixtures = oldTables.flatMap((table) => table.unplayedFixtures);
  const newFixtures = newBoxes.flatMap((box) => getBoxTable(league, box).unplayedFixtures);
  const keptResults = oldTables
    .flatMap((table) => table.results)
    .filter(({ a, b }) => moverIds.includes(a) || moverIds.includes(b));

  function describeFixtures(verb: string, noun: string, fixtures: BoxFixture[]): string {
    if (fixtures.length === 0) return `${verb} no ${noun}s`;
    const lines = fixtures.map(
      (fixture) => `• ${formatPairing({ sideNames: getFixtureSideNames(league, fixture) })}`,
    );
    return [`${verb} ${formatCount(fixtures.length, noun)}`, ...lines].join('\n');
  }

  return [
    describeFixtures('Keeps', 'result', keptResults),
    describeFixtures('Voids', 'fixture', differenceBy(oldFixtures, newFixtures, getFixtureId)),
    describeFixtures('Creates', 'fixture', differenceBy(newFixtures, oldFixtures, getFixtureId)),
  ];
}
