import { intersection, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { measureRotation } from '../../../dev/sample/rotationQuality';
import { findRestProblem, getEntryPlayers, listLineups, listSides } from '../../../src/rules';
import {
  createDraftSocial,
  createLiveSocial,
  createPlayersByGender,
  generateAll,
  scoreRound,
} from '../../support/socials';

function createMixed(genders, courtCount) {
  const players = createPlayersByGender(genders);
  return createDraftSocial(players.length, courtCount, { players, format: 'mixed' });
}

function formatGenders(social, entryIds) {
  const players = entryIds.flatMap((entryId) => getEntryPlayers(social, entryId));
  return players
    .map((player) => player.gender)
    .sort()
    .join('');
}

describe('mix-in', () => {
  test('5 players on 1 court over 5 rounds each rest once and partner everyone once', () => {
    const social = generateAll(createDraftSocial(5, 1, { rounds: 5 }));
    expect(social.rounds.flatMap((round) => round.restingIds).sort()).toEqual(
      Object.keys(social.entries).sort(),
    );
    expect(measureRotation(social).partnerRepeatCount).toBe(0);
  });

  test.each([
    [8, 2, 7],
    [9, 2, 9],
    [12, 3, 11],
    [13, 3, 13],
    [16, 4, 15],
  ])(
    '%i players on %i courts over %i rounds partner once and oppose twice',
    (playerCount, courtCount, rounds) => {
      const social = generateAll(createDraftSocial(playerCount, courtCount, { rounds }));
      expect(measureRotation(social)).toMatchObject({
        partnerRepeatCount: 0,
        maxOpponentMeetings: 2,
      });
    },
  );

  test('the largest social has no repeated partner or opponent', () => {
    expect(measureRotation(generateAll(createDraftSocial(200, 40, { rounds: 30 })))).toEqual({
      doubleRestCount: 0,
      restSpread: 0,
      partnerRepeatCount: 0,
      opponentRepeatCount: 0,
      maxOpponentMeetings: 1,
    });
  });

  test('rounds generated singly equal the rounds generated at once from the same seed', () => {
    const incrementalSocial = range(5).reduce(scoreRound, createLiveSocial(10, 2));
    const batchSocial = generateAll(createLiveSocial(10, 2));
    expect(listLineups(incrementalSocial).map(listSides)).toEqual(
      listLineups(batchSocial).map(listSides),
    );
  });

  test('4 players use all three pairings before any repeats, and never keep a partner', () => {
    const social = generateAll(createDraftSocial(4, 1, { rounds: 30 }));
    const pairings = listLineups(social).map((lineup) =>
      listSides(lineup).map((side) => [...side].sort().join()),
    );
    expect(new Set(pairings.slice(0, 3).flat()).size).toBe(6);
    expect(
      range(29).flatMap((index) => intersection(pairings[index], pairings[index + 1])),
    ).toEqual([]);
  });
});

describe('rests', () => {
  test('nobody rests twice running, and rest counts stay within one after every round', () => {
    const sizes = fc.record({
      format: fc.constantFrom('mixin', 'ladder', 'fixed'),
      courtCount: fc.integer({ min: 1, max: 4 }),
      extraCount: fc.nat(16),
      randomSeed: fc.nat(),
    });
    fc.assert(
      fc.property(sizes, ({ format, courtCount, extraCount, randomSeed }) => {
        const restCount = Math.min(
          format === 'fixed' ? 2 * extraCount : extraCount,
          4 * courtCount,
        );
        let social = createLiveSocial(4 * courtCount + restCount, courtCount, {
          format,
          randomSeed,
        });
        while (social.rounds.length < social.config.rounds) {
          social = scoreRound(social);
          expect(measureRotation(social).doubleRestCount).toBe(0);
          expect(measureRotation(social).restSpread).toBeLessThanOrEqual(1);
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('16 players fit 2 courts', () => {
    expect(findRestProblem(createDraftSocial(16, 2))).toBeUndefined();
  });

  test('17 players need 3 courts', () => {
    expect(findRestProblem(createDraftSocial(17, 2))).toMatchObject({
      message:
        '9 of the 17 players must rest each round. With 3 courts, nobody would wait two rounds.',
      requiredCourtCount: 3,
    });
  });

  test('when more than half must rest, whoever has waited longest plays', () => {
    const { rounds } = generateAll(createDraftSocial(11, 1, { rounds: 9 }));
    const tripleRestIds = range(7).flatMap((index) =>
      rounds
        .slice(index, index + 3)
        .map((round) => round.restingIds)
        .reduce((first, second) => intersection(first, second)),
    );
    expect(tripleRestIds).toEqual([]);
  });
});

describe('mixed doubles', () => {
  test('6 men and 4 women on 2 courts rest two men each round', () => {
    const social = generateAll(createMixed('mmmmmmffff', 2));
    expect(social.rounds.map((round) => formatGenders(social, round.restingIds))).toEqual(
      Array(6).fill('mm'),
    );
  });

  test('every pair is a man and a woman who have not partnered before', () => {
    const social = generateAll(createMixed('mmmmmmffff', 2));
    const sides = listLineups(social).flatMap(listSides);
    expect(sides.map((side) => formatGenders(social, side))).toEqual(Array(24).fill('fm'));
    expect(measureRotation(social).partnerRepeatCount).toBe(0);
  });

  test('the scarcer gender limits the courts in use', () => {
    expect(createMixed('mmmmmmmmffff', 3).rounds[0].matchIds).toHaveLength(2);
  });

  test('a player of gender x fills either slot', () => {
    expect(createMixed('mmmfffxx', 2).rounds[0].matchIds).toHaveLength(2);
  });

  test('more courts are not offered when the genders are too uneven', () => {
    const problem = findRestProblem(createMixed('mmmmmmmmmffff', 4));
    expect(problem.message).toContain('5 of the 9 men must rest each round.');
    expect(problem.requiredCourtCount).toBeUndefined();
  });
});

test('5 fixed pairs on 2 courts each rest once and meet every other pair once', () => {
  const social = generateAll(createDraftSocial(10, 2, { format: 'fixed', rounds: 5 }));
  expect(social.rounds.map((round) => round.restingIds.length)).toEqual([1, 1, 1, 1, 1]);
  expect(measureRotation(social)).toMatchObject({ restSpread: 0, opponentRepeatCount: 0 });
});

test('9 fixed pairs on 3 courts vary their equally fair rests to avoid a rematch', () => {
  const social = generateAll(createDraftSocial(18, 3, { format: 'fixed', rounds: 12 }));
  expect(measureRotation(social)).toMatchObject({
    doubleRestCount: 0,
    restSpread: 0,
    opponentRepeatCount: 0,
  });
});

test.each([
  [3, 6],
  [201, 6],
  [8, 0],
  [8, 31],
])('createSocial throws for %i players and %i rounds', (playerCount, rounds) => {
  expect(() => createDraftSocial(playerCount, 2, { rounds })).toThrow(RangeError);
});
