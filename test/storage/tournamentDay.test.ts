// Plays random tournament days through the real store, checking the invariants after each step.
import { intersection, range, uniq } from 'es-toolkit';
import * as fc from 'fast-check';

import { pickRandom } from '../../dev/sample/simulation';
import {
  createRandom,
  hasEnteredScore,
  hasScore,
  listEntryIds,
  listFixtures,
  resolveDraw,
} from '../../src/rules';
import { loadEvent } from '../../src/storage/eventRepository';
import { getLoadedEvent, openTestClub, storeEvent } from '../support/memoryDatabase';
import { pickTournamentAction } from '../support/randomTournamentAction';
import {
  createLive,
  createNewcomer,
  getSideIds,
  listPlayingMatches,
  playAll,
} from '../support/tournaments';

const MATCH_MS = 90 * 60_000;
const NEWCOMERS = range(8).map((index) => createNewcomer(`newcomer-${index}`));

function expectNoDoubleBooking(tournament) {
  const playingMatches = listPlayingMatches(tournament);
  const bookedIds = [
    ...playingMatches.flatMap(listEntryIds),
    ...playingMatches.map(({ courtId }) => courtId),
  ];
  expect(bookedIds).toEqual(uniq(bookedIds));
}

function dependsOn(tournament, matchId, feederId) {
  const { prerequisiteIds } = listFixtures(tournament).find(({ id }) => id === matchId);
  return prerequisiteIds.some((id) => id === feederId || dependsOn(tournament, id, feederId));
}

/** An independent statement of when a ready match may start on an idle court. */
function canStart(tournament, { node, a, b }, courtId, now) {
  const entryIds = [a.entryId, b.entryId];
  const isInConflict = (match) =>
    match.courtId === courtId || intersection(listEntryIds(match), entryIds).length > 0;
  const isPresent = (entryId) => tournament.entries[entryId].checkedIn;
  if (!entryIds.every(isPresent) || listPlayingMatches(tournament).some(isInConflict)) return false;

  const pin = tournament.matches[node.id];
  if (pin?.scheduledAt) return pin.courtId === courtId && pin.scheduledAt <= now;
  const isHolding = (match) =>
    match.scheduledAt > now || listEntryIds(match).filter(isPresent).length === 2;
  return !Object.values(tournament.matches).some(
    (match) =>
      match.scheduledAt < now + MATCH_MS &&
      isHolding(match) &&
      !dependsOn(tournament, match.id, node.id) &&
      isInConflict(match),
  );
}

function expectNoIdleCourt(tournament, now) {
  const courts = tournament.courts.filter((court) => court.available);
  const startableMatches = resolveDraw(tournament).filter(
    (match) =>
      match.status === 'ready' &&
      courts.some((court) => canStart(tournament, match, court.id, now)),
  );
  expect(startableMatches.map(({ node }) => node.id)).toEqual([]);
}

function expectNoByeToWin(tournament) {
  const byeWins = resolveDraw(tournament).filter(
    ({ a, b, winner }) => (a.kind === 'bye') !== (b.kind === 'bye') && winner.kind === 'bye',
  );
  expect(byeWins).toEqual([]);
}

function expectRecordsToMatchSides(tournament) {
  const records = [
    ...Object.values(tournament.matches).filter(hasScore),
    ...listPlayingMatches(tournament),
  ];
  expect(records.map(listEntryIds)).toEqual(records.map(({ id }) => getSideIds(tournament, id)));
}

function expectNoWithdrawnEntryOnCourt(tournament) {
  expect(
    listPlayingMatches(tournament)
      .flatMap(listEntryIds)
      .filter((entryId) => tournament.entries[entryId].withdrawn),
  ).toEqual([]);
}

function expectOtherResultsKept(before, after, editedMatchId, wasWarned) {
  const keptResults = Object.values(before.matches)
    .filter((record) => hasEnteredScore(record) && record.id !== editedMatchId)
    .filter(
      (record) => !wasWarned || getSideIds(after, record.id).join() === listEntryIds(record).join(),
    );
  expect(keptResults.map(({ id }) => after.matches[id])).toEqual(keptResults);
}

async function playRandomDay(entryCount, options, randomSeed) {
  const { club, clock, connection } = await openTestClub(randomSeed);
  const random = createRandom(randomSeed);
  const event = createLive(entryCount, {
    ...options,
    randomSeed,
    courtCount: pickRandom([1, 2, 4, 8], random),
  });
  await club.roster.savePlayers(NEWCOMERS);
  await storeEvent(club, event);

  for (let step = 0; step < 30 + entryCount; step++) {
    clock.now += pickRandom([0, 5, 40], random) * 60_000;
    const before = getLoadedEvent(club, event.id);
    const [command, input] = pickTournamentAction(before, { now: clock.now, random }, NEWCOMERS);
    const isUndo = random() < 0.12;
    const { warning } = await (isUndo
      ? club.events.undoLastAction(event.id)
      : club.events.runCommand(event.id, command, input));
    const isFirstResult = !isUndo && input.score && !hasScore(before.matches[input.matchId]);
    if (isFirstResult) expect(warning).toBeUndefined();
    if (warning) await club.events.runCommand(event.id, command, input, warning);

    const after = getLoadedEvent(club, event.id);
    expectNoDoubleBooking(after);
    expectNoIdleCourt(after, clock.now);
    expectNoByeToWin(after);
    expectRecordsToMatchSides(after);
    expectNoWithdrawnEntryOnCourt(after);
    expectOtherResultsKept(
      before,
      after,
      isUndo ? undefined : input.matchId,
      Boolean(warning?.details),
    );
    expect(await loadEvent(connection, event.id)).toEqual(after);
    expectFinishable(after);
  }
  expect(listFixtures(playAll(getLoadedEvent(club, event.id)))).toEqual([]);
}

/** Each remaining match waits only for remaining matches listed before it, so all can be played. */
function expectFinishable(tournament) {
  const playableIds = new Set();
  for (const { id, prerequisiteIds } of listFixtures(tournament)) {
    if (prerequisiteIds.every((prerequisiteId) => playableIds.has(prerequisiteId)))
      playableIds.add(id);
  }
  expect(playableIds.size).toBe(listFixtures(tournament).length);
}

function createEntryCounts(min) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.integer({ min, max: 20 }) },
    fc.integer({ min: 21, max: 128 }),
  );
}

test.each([
  ['knockout', { format: 'knockout' }, createEntryCounts(2), [2, 128]],
  ['consolation', { format: 'knockout_consolation' }, createEntryCounts(4), [4, 128]],
  [
    'first-match consolation',
    { format: 'knockout_consolation', firstMatchConsolation: true },
    createEntryCounts(4),
    [5, 65],
  ],
  ['compass', { format: 'compass' }, fc.constantFrom(8, 16), []],
  ['groups with finals', { format: 'rr_groups_finals', groupSize: 3 }, createEntryCounts(3), [3]],
])('a random %s day keeps every invariant', async (_name, options, entryCounts, boundaryCounts) => {
  const property = fc.asyncProperty(entryCounts, fc.nat(), (entryCount, randomSeed) =>
    playRandomDay(entryCount, options, randomSeed),
  );
  await fc.assert(property, {
    seed: 1,
    numRuns: 10,
    endOnFailure: true,
    examples: boundaryCounts.map((entryCount) => [entryCount, 1]),
  });
});
