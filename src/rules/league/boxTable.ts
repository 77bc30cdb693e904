// A box's table and fixtures, derived from its members and its results.
import { difference, groupBy, sortBy, uniq } from 'es-toolkit';

import { getAt, memoizeByIdentity } from '../common';
import { getEntryName } from '../events';
import {
  hasScore,
  type Box,
  type League,
  type Period,
  type Score,
  type ScoredMatch,
  type Side,
} from '../model';
import { rankTable, type TableRow } from '../standings';
import { getLatestPeriod, listPeriodBoxes } from './periods';

/** A match in the box `boxId` between the entries with ids `a` and `b`. */
export interface BoxPairing extends Record<Side, string> {
  boxId: string;
}

export interface BoxFixture extends BoxPairing {
  /** Absent while the fixture is unplayed. */
  score?: Score;
}

export interface BoxTable {
  box: Box;
  /** The current members, best first. */
  rows: TableRow[];
  /** The entries that played in the box and have since left it. They are not ranked. */
  formerRows: TableRow[];
  /** Every result in the box, oldest first. */
  results: Required<BoxFixture>[];
  /** The unplayed fixtures between current members. They are void once the period has closed. */
  unplayedFixtures: BoxFixture[];
}

const groupMatchesByBox = memoizeByIdentity((matches: League['matches']) =>
  groupBy(Object.values(matches).filter(hasScore), (match) => match.boxId ?? ''),
);

/** The id of the fixture's match, which does not depend on the order of the sides. */
export function getFixtureId({ boxId, a, b }: BoxPairing): string {
  return a < b ? `${boxId}:${a}:${b}` : `${boxId}:${b}:${a}`;
}

export function parseFixtureId(fixtureId: string): BoxPairing {
  const parts = fixtureId.split(':');
  return { boxId: getAt(parts, 0), a: getAt(parts, 1), b: getAt(parts, 2) };
}

/** The fixture of `pairing`. A played fixture has its sides in the order that was recorded. */
export function getBoxFixture(league: League, pairing: BoxPairing): BoxFixture {
  const match = league.matches[getFixtureId(pairing)];
  return hasScore(match) ? toPlayedFixture(pairing.boxId, match) : pairing;
}

function toPlayedFixture(boxId: string, match: ScoredMatch): Required<BoxFixture> {
  const { entryAIds, entryBIds, status, winner, sets } = match;
  return { boxId, a: getAt(entryAIds, 0), b: getAt(entryBIds, 0), score: { status, winner, sets } };
}

export function getFixtureSideNames(league: League, { a, b }: BoxPairing): Record<Side, string> {
  return { a: getEntryName(league, a), b: getEntryName(league, b) };
}

export function getBoxTable(league: League, box: Box): BoxTable {
  const matches = sortBy(groupMatchesByBox(league.matches)[box.id] ?? [], ['finishedAt', 'id']);
  const results = matches.map((match) => toPlayedFixture(box.id, match));
  const scores = results.map(({ a, b, score }) => ({ a, b, ...score }));
  const rankEntries = (entryIds: string[]): TableRow[] =>
    rankTable(entryIds, scores, league.config.matchFormat, league.config.points);
  const formerIds = difference(uniq(results.flatMap(({ a, b }) => [a, b])), box.entryIds);
  const pairings = box.entryIds.flatMap((a, index) =>
    box.entryIds.slice(index + 1).map((b) => ({ boxId: box.id, a, b })),
  );
  return {
    box,
    rows: rankEntries(box.entryIds),
    formerRows: rankEntries(formerIds.sort()),
    results,
    unplayedFixtures: pairings.filter((pairing) => !league.matches[getFixtureId(pairing)]),
  };
}

export function listBoxTables(
  league: League,
  period: Period = getLatestPeriod(league),
): BoxTable[] {
  return listPeriodBoxes(league, period).map((box) => getBoxTable(league, box));
}

/** The entries of the box's grid: its members in starting order, then its former members. */
export function listGridEntryIds({ box, formerRows }: BoxTable): string[] {
  return [...box.entryIds, ...formerRows.map((row) => row.entryId)];
}
