import { DEFAULT_POINTS, formatPercentage, rankTable } from '../../src/rules';
import { parseSets } from '../support/parseSets';

/** A result between `a` and `b` from a score such as "6-4 6-3", which `a` wins by default. */
function createResult(a, b, scoreText, fields = {}) {
  return { a, b, status: 'done', winner: 'a', sets: parseSets(scoreText), ...fields };
}

function listRanking(entryIds, results) {
  return rankTable(entryIds, results, 'bo3').map((row) => [row.entryId, row.tiebreaker]);
}

describe('what a result adds to a table', () => {
  test.each`
    title                             | format       | score             | fields                                       | sets      | games       | points
    ${'a win on a match tiebreak'}    | ${'bo3_mtb'} | ${'6-4 3-6 10-8'} | ${{}}                                        | ${[2, 1]} | ${[10, 10]} | ${[3, 1]}
    ${'a timed win'}                  | ${'timed'}   | ${'7-5'}          | ${{}}                                        | ${[1, 0]} | ${[7, 5]}   | ${[3, 1]}
    ${'a timed draw'}                 | ${'timed'}   | ${'5-5'}          | ${{ winner: undefined }}                     | ${[0, 0]} | ${[5, 5]}   | ${[2, 2]}
    ${'a walkover before play'}       | ${'bo3'}     | ${''}             | ${{ status: 'walkover' }}                    | ${[2, 0]} | ${[12, 0]}  | ${[3, 0]}
    ${'a FAST4 walkover before play'} | ${'fast4'}   | ${''}             | ${{ status: 'walkover' }}                    | ${[2, 0]} | ${[12, 0]}  | ${[3, 0]}
    ${'a retirement when leading'}    | ${'bo3'}     | ${'6-3 2-1'}      | ${{ status: 'retired', winner: 'b' }}        | ${[1, 2]} | ${[8, 4]}   | ${[1, 3]}
    ${'a walkover when leading'}      | ${'bo3'}     | ${'6-3 2-1'}      | ${{ status: 'walkover', winner: 'b' }}       | ${[1, 2]} | ${[8, 16]}  | ${[0, 3]}
    ${'neither side turning up'}      | ${'bo3'}     | ${''}             | ${{ status: 'walkover', winner: undefined }} | ${[0, 0]} | ${[0, 0]}   | ${[0, 0]}
  `('$title', ({ format, score, fields, sets, games, points }) => {
    const table = rankTable(['A', 'B'], [createResult('A', 'B', score, fields)], format);
    const rows = ['A', 'B'].map((entryId) => table.find((row) => row.entryId === entryId));

    expect({
      sets: rows.map((row) => row.setsWon),
      games: rows.map((row) => row.gamesWon),
      points: rows.map((row) => row.points),
    }).toEqual({ sets, games, points });
  });

  test('a custom scheme adds points per set and per game won', () => {
    const scheme = { ...DEFAULT_POINTS, win: 5, loss: 2, perSet: 10, perGame: 100 };
    const rows = rankTable(['A', 'B'], [createResult('A', 'B', '6-4 3-6 6-0')], 'bo3', scheme);

    expect(rows.map((row) => row.points)).toEqual([1525, 1012]);
  });
});

describe('ties on points', () => {
  test('head-to-head outranks better percentages', () => {
    const results = [
      createResult('B', 'A', '7-6 0-6 7-6'),
      createResult('A', 'C', '6-0 6-0'),
      createResult('D', 'B', '6-0 6-0'),
    ];

    expect(listRanking(['A', 'B', 'C', 'D'], results).slice(0, 2)).toEqual([
      ['B', 'head_to_head'],
      ['A', 'head_to_head'],
    ]);
  });

  test('head-to-head is applied again to the smaller ties that it leaves', () => {
    // All four have 8 points. Among themselves, A and B have two wins each, and C and D one.
    const results = [
      createResult('B', 'A', '7-6 0-6 7-6'),
      createResult('A', 'C', '6-0 6-0'),
      createResult('A', 'D', '6-0 6-0'),
      createResult('B', 'D', '6-4 6-4'),
      createResult('C', 'B', '6-0 6-0'),
      createResult('D', 'C', '7-6 0-6 7-6'),
      ...['A', 'B'].map((loserId) => createResult('E', loserId, '6-4 6-4')),
      ...['C', 'D'].map((winnerId) => createResult(winnerId, 'E', '6-4 6-4')),
    ];

    expect(listRanking(['A', 'B', 'C', 'D'], results)).toEqual(
      ['B', 'A', 'D', 'C'].map((entryId) => [entryId, 'head_to_head']),
    );
  });

  test('a circle goes to sets, then games, and does not return to head-to-head', () => {
    const results = [
      createResult('A', 'B', '6-0 6-0'),
      createResult('B', 'C', '6-4 6-4'),
      createResult('C', 'A', '6-4 6-4'),
      createResult('A', 'D', '6-0 6-0'),
      createResult('B', 'D', '6-4 4-6 6-4'),
      createResult('C', 'D', '6-4 4-6 6-4'),
    ];

    expect(rankTable(['A', 'B', 'C'], results, 'bo3')).toMatchObject([
      { entryId: 'A', setsWon: 4, setsLost: 2, tiebreaker: 'sets' },
      { entryId: 'C', setsWon: 4, setsLost: 3, gamesWon: 36, gamesLost: 34, tiebreaker: 'games' },
      { entryId: 'B', setsWon: 4, setsLost: 3, gamesWon: 28, gamesLost: 34, tiebreaker: 'games' },
    ]);
  });

  test('entries that never met and are level on sets are ranked by games', () => {
    const results = [createResult('A', 'C', '7-5 7-5'), createResult('B', 'D', '6-0 6-0')];

    expect(listRanking(['A', 'B'], results)).toEqual([
      ['B', 'games'],
      ['A', 'games'],
    ]);
  });

  test('percentages that round to the same value are compared exactly', () => {
    const results = [createResult('A', 'C', '50-49'), createResult('B', 'D', '49-48')];

    expect(rankTable(['A', 'B'], results, 'timed').map((row) => row.entryId)).toEqual(['B', 'A']);
  });

  test('entries with no results keep their starting order', () => {
    expect(listRanking(['B', 'A'], [])).toEqual([
      ['B', 'starting_order'],
      ['A', 'starting_order'],
    ]);
  });
});

test('0 of 0 is shown as a dash', () => {
  expect(formatPercentage(0, 0)).toBe('–');
});

test('a completed result with no sets counts for its stated winner', () => {
  expect(rankTable(['A', 'B'], [createResult('B', 'A', '')], 'bo3')).toMatchObject([
    { entryId: 'B', points: 3 },
    { entryId: 'A', points: 1 },
  ]);
});
