import { intersection } from 'es-toolkit';
import * as fc from 'fast-check';

import { playRounds } from '../../../dev/sample/socials';
import {
  findEntryMatch,
  generateRounds,
  listEntryIds,
  listRoundMatches,
  recordSocialResult,
  reshuffleRounds,
} from '../../../src/rules';
import {
  createLiveSocial,
  createTimedScore,
  findEntryId,
  scoreMatch,
  scoreRound,
} from '../../support/socials';
import { createContext, runCommand } from '../../support/tournaments';

function createLadder(playerCount, courtCount, options = {}) {
  return createLiveSocial(playerCount, courtCount, { format: 'ladder', ...options });
}

/** An entry's court index, side and outcome in `round`. Undefined if it did not play. */
function findAppearance(social, round, entryId) {
  const match = findEntryMatch(social, round, entryId);
  if (!match) return undefined;
  const side = match.entryAIds.includes(entryId) ? 'a' : 'b';
  return {
    courtIndex: round.matchIds.indexOf(match.id),
    sideIds: side === 'a' ? match.entryAIds : match.entryBIds,
    isWinner: match.winner === side,
  };
}

/** Calls `assertMove` for each entry that plays two consecutive rounds of a random ladder. */
function assertEveryMove(assertMove) {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5 }),
      fc.nat(4),
      fc.nat(),
      (courtCount, restCount, randomSeed) => {
        const ladder = playRounds(
          createLadder(4 * courtCount + restCount, courtCount, { randomSeed }),
          createContext(),
        );
        ladder.rounds.slice(1).forEach((round, index) => {
          for (const entryId of Object.keys(ladder.entries)) {
            const before = findAppearance(ladder, ladder.rounds[index], entryId);
            const after = findAppearance(ladder, round, entryId);
            if (before && after) assertMove(before, after, courtCount);
          }
        });
      },
    ),
    { seed: 1, numRuns: 30 },
  );
}

test('round 1 puts the four strongest players on the top court', () => {
  const ladder = createLadder(12, 3);
  const strongestIds = [1, 2, 3, 4].map((number) => findEntryId(ladder, `player-${number}`));
  expect(listEntryIds(ladder.matches['R1-1']).sort()).toEqual(strongestIds.sort());
});

test('winners move up one court and losers move down one', () => {
  assertEveryMove((before, after, courtCount) => {
    const expectedIndex = before.isWinner
      ? Math.max(0, before.courtIndex - 1)
      : Math.min(courtCount - 1, before.courtIndex + 1);
    expect(after.courtIndex).toBe(expectedIndex);
  });
});

test('partners are split in the next round', () => {
  assertEveryMove((before, after) =>
    expect(intersection(before.sideIds, after.sideIds)).toHaveLength(1),
  );
});

test('a level score is refused', () => {
  const input = { matchId: 'R1-1', score: createTimedScore(5, 5) };
  expect(recordSocialResult(createLadder(8, 2), input, createContext()).message).toContain(
    'deciding point',
  );
});

test('rounds cannot be generated ahead', () => {
  expect(generateRounds(createLadder(8, 2), {}, createContext()).code).toBe('needs_results');
});

test('a correction does not rewrite the round that has started', () => {
  const ladder = scoreRound(createLadder(8, 2));
  const corrected = scoreMatch(ladder, 'R1-1', 4, 6);
  expect(listRoundMatches(corrected, corrected.rounds[1])).toEqual(
    listRoundMatches(ladder, ladder.rounds[1]),
  );
});

test('a reshuffle after a correction follows the corrected result', () => {
  const corrected = scoreMatch(scoreRound(createLadder(8, 2)), 'R1-1', 4, 6);
  const { matches } = runCommand(corrected, reshuffleRounds, { roundNumber: 2 });
  expect(listEntryIds(matches['R2-1'])).toEqual(expect.arrayContaining(matches['R1-1'].entryBIds));
});
