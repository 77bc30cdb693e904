// Plays random socials through the event store, which is where Undo is implemented.
import { difference, intersection, pickBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createRandomScore, pickRandom } from '../../dev/sample/simulation';
import {
  addLatecomer,
  addRound,
  createRandom,
  generateRounds,
  getEntryPlayers,
  hasScore,
  leaveSocial,
  listLineupEntryIds,
  listLineups,
  listPlayingEntryIds,
  listUnscoredRounds,
  listUnstartedRounds,
  recordSocialResult,
  rejoinSocial,
  reshuffleRounds,
  swapPlayers,
} from '../../src/rules';
import { getLoadedEvent, openTestClub, storeEvent } from '../support/memoryDatabase';
import { createLiveSocial, listPlayingIds } from '../support/socials';
import { createNewcomer, listPlayingMatches } from '../support/tournaments';

const pickEntryId = (social, random) => pickRandom(Object.keys(social.entries), random);
const pickRoundNumber = (social, random) =>
  (listPlayingMatches(social)[0]?.round ?? 1) + pickRandom([-1, 0, 0, 0, 1, 2], random);

/** Each builder returns a command and its input. */
const COMMAND_BUILDERS = {
  score(social, random) {
    const matchIds = listPlayingMatches(social).map((match) => match.id);
    const matchId = matchIds.length > 0 ? pickRandom(matchIds, random) : 'missing';
    return [recordSocialResult, { matchId, score: createRandomScore('timed', random) }];
  },
  arrive(social, random) {
    const players = Array.from({ length: social.config.format === 'fixed' ? 2 : 1 }, () =>
      createNewcomer(`newcomer-${random()}`, pickRandom(['m', 'f'], random)),
    );
    return [addLatecomer, { players, reshuffle: random() < 0.5 }];
  },
  leave: (social, random) => [
    leaveSocial,
    { entryId: pickEntryId(social, random), finishesMatch: random() < 0.5 },
  ],
  rejoin: (social, random) => [rejoinSocial, { entryId: pickEntryId(social, random) }],
  swap: (social, random) => [
    swapPlayers,
    {
      roundNumber: pickRoundNumber(social, random),
      entryIds: [pickEntryId(social, random), pickEntryId(social, random)],
    },
  ],
  reshuffle: (social, random) => [
    reshuffleRounds,
    { roundNumber: pickRoundNumber(social, random) },
  ],
  generateAll: () => [generateRounds, {}],
  addRound: () => [addRound, {}],
};

const SESSIONS = fc.record({
  format: fc.constantFrom('mixin', 'mixed', 'fixed', 'ladder'),
  pairCount: fc.integer({ min: 2, max: 8 }),
  courtCount: fc.integer({ min: 1, max: 3 }),
  randomSeed: fc.nat(),
  actionNames: fc.array(
    fc.constantFrom(...Object.keys(COMMAND_BUILDERS), 'undo', 'score', 'score', 'swap'),
    {
      minLength: 25,
      maxLength: 40,
    },
  ),
});

/** Returns the state before and after each action of a session. */
async function playSession({ pairCount, courtCount, actionNames, ...options }) {
  const { club } = await openTestClub();
  const random = createRandom(options.randomSeed);
  const social = createLiveSocial(2 * pairCount, courtCount, { ...options, rounds: 5 });
  const { id } = social;
  await storeEvent(club, social);

  const steps = [];
  for (const actionName of actionNames) {
    const before = getLoadedEvent(club, id);
    if (actionName === 'undo') {
      await club.events.undoLastAction(id);
    } else {
      const [command, input] = COMMAND_BUILDERS[actionName](before, random);
      if (input.players) await club.roster.savePlayers(input.players);
      const { warning } = await club.events.runCommand(id, command, input);
      if (warning) await club.events.runCommand(id, command, input, warning);
    }
    steps.push({ before, after: getLoadedEvent(club, id) });
  }
  return steps;
}

/** The entries that rest again in a changeable round while someone who could rest instead plays. */
function listAvoidableDoubleRests(social) {
  const getPoolKey = (entryId) =>
    social.config.format === 'mixed' && getEntryPlayers(social, entryId)[0].gender;
  return listUnscoredRounds(social).flatMap(({ number, restingIds }) => {
    const lastRestingIds = social.rounds[number - 2]?.restingIds ?? [];
    const alternativeKeys = difference(listPlayingIds(social, number), lastRestingIds).map(
      getPoolKey,
    );
    return intersection(restingIds, lastRestingIds).filter((entryId) =>
      alternativeKeys.includes(getPoolKey(entryId)),
    );
  });
}

const allSteps = [];

beforeAll(async () => {
  for (const session of fc.sample(SESSIONS, { seed: 1, numRuns: 60 })) {
    allSteps.push(...(await playSession(session)));
  }
});

test('no action changes a recorded result', () => {
  for (const { before, after } of allSteps) {
    const results = pickBy(before.matches, hasScore);
    expect(pickBy(after.matches, (match) => match.id in results)).toEqual(results);
  }
});

test('nobody is in a round twice or on two courts at once', () => {
  for (const { after } of allSteps) {
    const idLists = [...listLineups(after).map(listLineupEntryIds), listPlayingEntryIds(after)];
    expect(idLists.filter((entryIds) => new Set(entryIds).size < entryIds.length)).toEqual([]);
  }
});

test('no double rest is avoidable', () => {
  expect(allSteps.flatMap(({ after }) => listAvoidableDoubleRests(after))).toEqual([]);
});

test('a leaver plays in no round that has not started', () => {
  for (const { after } of allSteps) {
    const entryIds = listUnstartedRounds(after).flatMap(({ number }) =>
      listPlayingIds(after, number),
    );
    expect(entryIds.filter((entryId) => after.entries[entryId].withdrawn)).toEqual([]);
  }
});

test('play never stalls while a match has no score', () => {
  for (const { after } of allSteps) {
    expect(listPlayingMatches(after).length === 0).toBe(
      Object.values(after.matches).every(hasScore),
    );
  }
});
