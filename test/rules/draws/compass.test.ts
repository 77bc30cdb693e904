import { countBy, range } from 'es-toolkit';

import { listEntryIds, listStandings, resolveDraw, validateEntryCount } from '../../../src/rules';
import { createDraft, createLive, playAll } from '../../support/tournaments';

test.each([
  [8, 12, 3],
  [16, 32, 4],
])('%i entries play %i matches, %i each', (entryCount, matchCount, matchesEach) => {
  const matches = Object.values(playAll(createLive(entryCount, { format: 'compass' })).matches);
  expect(matches).toHaveLength(matchCount);
  expect(Object.values(countBy(matches.flatMap(listEntryIds), String))).toEqual(
    Array(entryCount).fill(matchesEach),
  );
});

test('each loss routes to the next direction', () => {
  const routes = resolveDraw(createDraft(16, { format: 'compass' }))
    .filter(({ node }) => node.sourceA.kind === 'loser')
    .map(
      ({ node: { sourceA, stage } }) =>
        `${sourceA.node.stage.name} ${sourceA.node.round} > ${stage.name}`,
    );
  expect(new Set(routes)).toEqual(
    new Set([
      'East 1 > West',
      'East 2 > North',
      'East 3 > North-east',
      'West 1 > South',
      'West 2 > South-west',
      'North 1 > North-west',
      'South 1 > South-east',
    ]),
  );
});

test.each([8, 16])('each of %i entries gets a distinct final position', (entryCount) => {
  const standings = listStandings(playAll(createLive(entryCount, { format: 'compass' })));
  expect(standings.map((standing) => standing.position)).toEqual(range(1, entryCount + 1));
});

test.each([
  ['compass', 12, 'Compass takes exactly 8 or 16 entries, not 12.'],
  ['knockout', 1, 'Knockout takes 2 to 128 entries, not 1.'],
  ['knockout', 129, 'Knockout takes 2 to 128 entries, not 129.'],
  ['knockout_consolation', 3, 'Knockout with consolation takes 4 to 128 entries, not 3.'],
])('%s refuses %i entries', (format, entryCount, message) => {
  expect(validateEntryCount(format, entryCount).message).toBe(message);
});
