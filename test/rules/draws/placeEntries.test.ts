import { chunk, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createSamplePlayers } from '../../../dev/sample/players';
import {
  createRandom,
  getDrawSize,
  getOpposingLineIndex,
  placeEntries,
  proposeSeeds,
} from '../../../src/rules';

/** Draws entries whose ids are "1", "2" and so on. The first `seedCount` are the seeds. */
function drawLines(entryCount, seedCount, randomSeed = 1) {
  const entries = range(1, entryCount + 1).map((rank) => ({
    id: String(rank),
    seed: rank <= seedCount ? rank : undefined,
  }));
  return placeEntries(entries, createRandom(randomSeed));
}

/** The line numbers, from 1 and sorted, of the seeds from `firstSeed` to `lastSeed`. */
function getSeedLines(lines, firstSeed, lastSeed) {
  return range(firstSeed, lastSeed + 1)
    .map((seed) => lines.indexOf(String(seed)) + 1)
    .sort((first, second) => first - second);
}

function hasBye(lines, seed) {
  return lines[getOpposingLineIndex(lines.indexOf(String(seed)))] === null;
}

function countByes(lines) {
  return lines.filter((line) => line === null).length;
}

function assertForAllDraws(checkDraw) {
  const property = fc.property(
    fc.integer({ min: 2, max: 128 }),
    fc.nat(64),
    fc.integer(),
    (entryCount, seedLimit, randomSeed) => {
      const seedCount = Math.min(seedLimit, getDrawSize(entryCount) / 2);
      checkDraw(drawLines(entryCount, seedCount, randomSeed), entryCount, seedCount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
}

describe('placeEntries', () => {
  test.each([
    [8, 3, 4, [3, 6]],
    [16, 3, 4, [5, 12]],
    [32, 3, 4, [9, 24]],
    [32, 5, 8, [8, 16, 17, 25]],
    [64, 3, 4, [17, 48]],
    [64, 5, 8, [16, 32, 33, 49]],
    [64, 9, 16, [8, 9, 24, 25, 40, 41, 56, 57]],
    [128, 3, 4, [33, 96]],
    [128, 5, 8, [32, 64, 65, 97]],
    [128, 9, 16, [16, 17, 48, 49, 80, 81, 112, 113]],
  ])(
    'a draw of %i puts seeds %i–%i on the ITF lines',
    (size, firstSeed, lastSeed, expectedLines) => {
      expect(getSeedLines(drawLines(size, lastSeed), firstSeed, lastSeed)).toEqual(expectedLines);
    },
  );

  test('seed 1 is on the top line and seed 2 on the bottom', () => {
    const lines = drawLines(11, 4);
    expect([lines[0], lines[15]]).toEqual(['1', '2']);
  });

  test('with 11 entries the four seeds hold four of the five byes', () => {
    const lines = drawLines(11, 4);
    expect(getSeedLines(lines, 1, 4)).toEqual([1, 5, 12, 16]);
    expect(countByes(lines)).toBe(5);
    expect([1, 2, 3, 4].filter((seed) => hasBye(lines, seed))).toHaveLength(4);
  });

  test('seed 3 is drawn by lot onto either of its lines', () => {
    const lineNumbers = range(20).map(
      (randomSeed) => drawLines(16, 4, randomSeed).indexOf('3') + 1,
    );
    expect(new Set(lineNumbers)).toEqual(new Set([5, 12]));
  });

  test('every entry is on exactly one line', () => {
    assertForAllDraws((lines, entryCount) => {
      expect(
        lines
          .filter(Boolean)
          .map(Number)
          .sort((first, second) => first - second),
      ).toEqual(range(1, entryCount + 1));
    });
  });

  test('no bye meets a bye', () => {
    assertForAllDraws((lines) => expect(chunk(lines, 2)).not.toContainEqual([null, null]));
  });

  test('byes go to the seeds in order', () => {
    assertForAllDraws((lines, _entryCount, seedCount) => {
      const seedsDueByes = range(1, Math.min(seedCount, countByes(lines)) + 1);
      expect(seedsDueByes.filter((seed) => hasBye(lines, seed))).toEqual(seedsDueByes);
    });
  });

  test.each(range(9, 65))(
    'the byes of %i unseeded entries are spread evenly over the quarters',
    (entryCount) => {
      const lines = drawLines(entryCount, 0, entryCount);
      const byeCounts = chunk(lines, lines.length / 4).map(countByes);
      expect(Math.max(...byeCounts) - Math.min(...byeCounts)).toBeLessThanOrEqual(1);
    },
  );
});

describe('proposeSeeds', () => {
  const proposeIds = (players, randomSeed = 1) =>
    proposeSeeds(players, (player) => [player], createRandom(randomSeed)).map(({ id }) => id);

  test.each([
    [2, 1],
    [11, 2],
    [12, 4],
    [23, 4],
    [24, 8],
    [48, 16],
    [96, 32],
  ])('%i entries get %i seeds', (entryCount, seedCount) => {
    expect(proposeIds(createSamplePlayers(entryCount))).toHaveLength(seedCount);
  });

  test('a rating outranks any level', () => {
    expect(
      proposeIds([{ id: 'level', level: 10 }, { id: 'none' }, { id: 'rated', rating: 0 }]),
    ).toEqual(['rated', 'level']);
  });

  test('an entry with no rating or level is not seeded', () => {
    expect(proposeIds([{ id: 'a' }, { id: 'b', level: 3 }, { id: 'c' }, { id: 'd' }])).toEqual([
      'b',
    ]);
  });

  test('equal strength is decided by lot', () => {
    const players = ['a', 'b', 'c'].map((id) => ({ id, level: 5 }));
    expect(new Set(range(30).map((randomSeed) => proposeIds(players, randomSeed)[0])).size).toBe(3);
  });
});
