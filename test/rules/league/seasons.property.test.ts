// Runs leagues through 12 periods of partial play and membership changes, and checks every changeover.
import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';

import { advanceDays, playFixtures } from '../../../dev/sample/leagues';
import { applyCommand, createSimulationContext, pickRandom } from '../../../dev/sample/simulation';
import {
  addJoiner,
  createRandom,
  findEntryBox,
  getBoxSizes,
  getMaxMoveCount,
  indexById,
  isValidBoxSize,
  joinMidPeriod,
  leaveMidPeriod,
  listBoxTables,
  listPeriodBoxes,
  listPeriodMoves,
  moveMember,
  planNextPeriod,
  proposeChangeover,
  rebalanceReview,
  shuffleItems,
  sitOutMidPeriod,
  startNextPeriod,
  swapMembers,
} from '../../../src/rules';
import { createLiveLeague, createNamedPlayer } from '../../support/leagues';
import { START_TIME } from '../../support/time';

const PERIOD_COUNT = 12;

const planArbitrary = fc.record({
  entryCount: fc.oneof(fc.integer({ min: 4, max: 40 }), fc.integer({ min: 4, max: 200 })),
  structure: fc.constantFrom('boxes', 'pyramid'),
  boxSize: fc.integer({ min: 4, max: 8 }),
  moveCount: fc.integer({ min: 1, max: 4 }),
  minMatchCount: fc.constantFrom(0, 0, 2),
  seed: fc.integer({ min: 2, max: 1_000_000 }),
});
const boundaryPlans = [4, 200].flatMap((entryCount) =>
  ['boxes', 'pyramid'].map((structure) => ({
    entryCount,
    structure,
    boxSize: 4,
    moveCount: 2,
    minMatchCount: 0,
    seed: 2,
  })),
);

/** Runs one random membership command. A refusal, such as a move to the same box, changes nothing. */
function changeMembership(league, context) {
  const boxes = listPeriodBoxes(league);
  const entryIds = [...boxes.flatMap((box) => box.entryIds), ...Object.keys(league.absences)];
  const entryId = pickRandom(entryIds, context.random);
  const boxId = pickRandom(boxes, context.random).id;
  const players = [createNamedPlayer(context.createId())];
  const [command, input] = pickRandom(
    [
      [moveMember, { entryId, boxId }],
      [swapMembers, { entryId, otherEntryId: pickRandom(entryIds, context.random) }],
      [joinMidPeriod, { players, boxId }],
      [leaveMidPeriod, { entryId }],
      [sitOutMidPeriod, { entryId }],
      [addJoiner, { players }],
      [planNextPeriod, { entryId, plan: 'leave' }],
      [planNextPeriod, { entryId, plan: 'sit_out' }],
      [planNextPeriod, { entryId: entryIds.at(-1), plan: 'play' }],
    ],
    context.random,
  );
  const outcome = command(league, input, context);
  return outcome.ok ? outcome.event : league;
}

/** Returns the league before and after each of the season's changeovers, and the results entered. */
function simulateSeason({ entryCount, seed, ...options }) {
  const context = createSimulationContext(START_TIME, seed);
  const moveCount = Math.min(options.moveCount, getMaxMoveCount(entryCount, options));
  let league = createLiveLeague(entryCount, { ...options, moveCount });

  return range(PERIOD_COUNT).map(() => {
    let resultCount = 0;
    function playSomeFixtures() {
      const countBefore = Object.keys(league.matches).length;
      league = playFixtures(league, 0.3, context);
      resultCount += Object.keys(league.matches).length - countBefore;
    }

    playSomeFixtures();
    const changeCount = 3 + Math.floor((context.random() * entryCount) / 4);
    for (let index = 0; index < changeCount; index++) league = changeMembership(league, context);
    playSomeFixtures();
    league = advanceDays(league, league.config.periodDays, context);
    while (proposeChangeover(league).refusal?.code === 'league_size') {
      league = restoreLeagueSize(league, context);
    }
    if (context.random() < 0.25) {
      league = applyCommand(league, rebalanceReview, { evenOut: true }, context);
    }
    const before = league;
    league = applyCommand(league, startNextPeriod, undefined, context);
    return { before, after: league, resultCount };
  });
}

/** Adds a joiner to a league that is too small, or marks a leaver in one that is too large. */
function restoreLeagueSize(league, context) {
  const entryIds = proposeChangeover(league).boxes.flatMap((box) => box.entryIds);
  return entryIds.length < 4
    ? applyCommand(league, addJoiner, { players: [createNamedPlayer(context.createId())] }, context)
    : applyCommand(league, planNextPeriod, { entryId: entryIds[0], plan: 'leave' }, context);
}

function listBoxSizes(league) {
  return listPeriodBoxes(league).map((box) => box.entryIds.length);
}

describe.each([...boundaryPlans, ...fc.sample(planArbitrary, { seed: 4, numRuns: 8 })])(
  '$entryCount entries in $structure of $boxSize, seed $seed',
  (plan) => {
    let changeovers;
    beforeAll(() => {
      changeovers = simulateSeason(plan);
    });

    test('every active entry is ranked in exactly one box', () => {
      for (const league of changeovers.flatMap(({ before, after }) => [before, after])) {
        const activeIds = Object.values(league.entries)
          .filter(({ id, withdrawn }) => !withdrawn && !league.absences[id])
          .filter(({ id }) => league.reviewEdits[id]?.kind !== 'join')
          .map(({ id }) => id);
        const rankedIds = listBoxTables(league).flatMap(({ rows }) =>
          rows.map((row) => row.entryId),
        );
        expect(rankedIds.sort()).toEqual(activeIds.sort());
      }
    });

    test('promotions equal relegations for each adjacent pair', () => {
      for (const { before } of changeovers) {
        const differences = proposeChangeover(before).exchanges.map(
          ({ promotedIds, relegatedIds }) => promotedIds.length - relegatedIds.length,
        );
        expect(differences).toEqual(Array(listPeriodBoxes(before).length - 1).fill(0));
      }
    });

    test('every period starts with boxes of 4 to 8', () => {
      const sizes = changeovers.flatMap(({ after }) => listBoxSizes(after));
      expect(sizes.filter((size) => !isValidBoxSize(size))).toEqual([]);
    });

    test('evening out gives the sizes that splitting gives', () => {
      for (const { before } of changeovers) {
        const { boxes } = proposeChangeover({ ...before, reviewOptions: { evenOut: true } });
        const sizes = boxes.map((box) => box.entryIds.length);
        expect(sizes).toEqual(getBoxSizes(sum(sizes), plan.boxSize));
      }
    });

    test('no box winner is sent down', () => {
      for (const { before, after } of changeovers) {
        const tables = listBoxTables(before).filter(
          ({ box, rows: [winner] }) =>
            winner && findEntryBox(after, winner.entryId)?.level > box.level,
        );
        expect(tables).toEqual([]);
      }
    });

    test('every change of level has a recorded reason', () => {
      for (const { before, after } of changeovers) {
        const movedIds = listPeriodBoxes(after).flatMap(({ level, entryIds }) =>
          entryIds.filter((entryId) => findEntryBox(before, entryId)?.level !== level),
        );
        const explainedIds = listPeriodMoves(after, after.periods.at(-1))
          .filter((move) => move.reason !== '')
          .map((move) => move.entryId);
        expect(movedIds.filter((entryId) => !explainedIds.includes(entryId))).toEqual([]);
      }
    });

    test('every finished match still counts in its period’s table at the end of the season', () => {
      const league = changeovers.at(-1).after;
      const rows = league.periods
        .flatMap((period) => listBoxTables(league, period))
        .flatMap((table) => [...table.rows, ...table.formerRows]);
      const resultCount = sum(changeovers.map((changeover) => changeover.resultCount));
      expect(sum(rows.map((row) => row.played))).toBe(2 * resultCount);
    });

    test('a table does not depend on the order of its results', () => {
      const random = createRandom(plan.seed);
      const league = changeovers.at(-1).after;
      const matches = shuffleItems(Object.values(league.matches), random).map((match, index) => ({
        ...match,
        finishedAt: index,
      }));
      const reordered = { ...league, matches: indexById(matches) };
      for (const period of league.periods) {
        const listRows = (source) => listBoxTables(source, period).map((table) => table.rows);
        expect(listRows(reordered)).toEqual(listRows(league));
      }
    });
  },
);
