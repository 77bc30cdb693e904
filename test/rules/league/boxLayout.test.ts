import { range } from 'es-toolkit';

import {
  getBoxSizes,
  getLeagueSizeError,
  getMaxMoveCount,
  getParentPosition,
  splitIntoBoxes,
} from '../../../src/rules';
import { createDraftLeague } from '../../support/leagues';

test.each([
  [13, 6, [5, 4, 4]],
  [37, 6, [6, 6, 5, 5, 5, 5, 5]],
  [7, 4, [7]],
])('%i entries at size %i are split into %j', (entryCount, boxSize, expectedSizes) => {
  expect(getBoxSizes(entryCount, boxSize)).toEqual(expectedSizes);
});

test('classic boxes are filled in order of strength', () => {
  const league = createDraftLeague(9, { boxSize: 5 });
  const playerIds = league.boxes.map((box) =>
    box.entryIds.flatMap((entryId) => league.entries[entryId].playerIds),
  );

  expect(playerIds).toEqual(
    [range(1, 6), range(6, 10)].map((box) => box.map((n) => `player-${n}`)),
  );
});

test('a pyramid level is snake-filled', () => {
  const boxes = splitIntoBoxes(range(1, 15), { structure: 'pyramid', boxSize: 5 });

  expect(boxes.map((box) => box.entryIds)).toEqual([
    [1, 2, 3, 4, 5],
    [6, 9, 10, 13, 14],
    [7, 8, 11, 12],
  ]);
});

test('each parent in a pyramid gets one child before any gets two', () => {
  const { boxes } = createDraftLeague(20, { structure: 'pyramid', boxSize: 4 });

  expect(boxes.slice(3).map((box) => [box.name, getParentPosition(box)])).toEqual([
    ['Box 3A', { level: 2, slot: 0 }],
    ['Box 3B', { level: 2, slot: 1 }],
  ]);
});

test.each([
  ['classic boxes', 'boxes', 3, [2, 2, 3, 3, 4]],
  ['a pyramid of two levels', 'pyramid', 3, [1, 2, 2, 3, 3]],
  ['a deeper pyramid', 'pyramid', 4, [1, 1, 2, 2, 2]],
])('the largest move counts for %s of 4 to 8', (_title, structure, boxCount, expectedCounts) => {
  const moveCounts = range(4, 9).map((boxSize) =>
    getMaxMoveCount(boxSize * boxCount, { structure, boxSize }),
  );

  expect(moveCounts).toEqual(expectedCounts);
});

test.each([
  [3, 'A league takes 4 to 200 pairs. This one has 3.'],
  [4, undefined],
  [200, undefined],
  [201, 'A league takes 4 to 200 pairs. This one has 201.'],
])('the size error for %i pairs is %j', (entryCount, expectedError) => {
  expect(getLeagueSizeError(entryCount, 'doubles')).toBe(expectedError);
});
