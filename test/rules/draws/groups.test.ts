import { range } from 'es-toolkit';

import {
  describeSlot,
  listChampions,
  listGroupTables,
  recordResult,
  resolveDraw,
  withdrawEntry,
} from '../../../src/rules';
import {
  createContext,
  createDraft,
  createLive,
  createWin,
  getSideIds,
  listPlayingMatches,
  playAll,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const FINALS = { format: 'rr_groups_finals', groupSize: 4, seedCount: 4 };

function listFirstFinalsRound(tournament) {
  return resolveDraw(tournament).filter(({ node }) => node.id.startsWith('finals-R1'));
}

test.each([
  [10, 4, [3, 3, 4]],
  [5, 3, [5]],
  [7, 6, [3, 4]],
  [3, 6, [3]],
])('%i entries at size %i make groups of %j', (entryCount, groupSize, expectedSizes) => {
  expect(
    createDraft(entryCount, { ...FINALS, groupSize }).draw.groups.map((group) => group.length),
  ).toEqual(expectedSizes);
});

test('seeds are distributed in snake order', () => {
  const { draw, entries } = createDraft(12, { ...FINALS, seedCount: 6 });
  expect(
    draw.groups.map((group) => group.slice(0, 2).map((entryId) => entries[entryId].seed)),
  ).toEqual([
    [1, 6],
    [2, 5],
    [3, 4],
  ]);
});

test('with three groups the winners of A and B have byes', () => {
  const tournament = createDraft(10, FINALS);
  const byeHolders = listFirstFinalsRound(tournament)
    .filter(({ status }) => status === 'bye')
    .map(({ winner }) => describeSlot(tournament, winner));
  expect(byeHolders).toEqual(['Group A winner', 'Group B winner']);
});

describe.each(range(2, 43))('the finals of %i groups', (groupCount) => {
  const firstRound = listFirstFinalsRound(createDraft(groupCount * 3, { ...FINALS, groupSize: 3 }));

  test('have one qualifier from each group in each half', () => {
    const topHalf = firstRound.slice(0, firstRound.length / 2).flatMap(({ a, b }) => [a, b]);
    const groupIndexes = topHalf
      .filter(({ kind }) => kind !== 'bye')
      .map(({ groupIndex }) => groupIndex);
    expect(groupIndexes.sort((first, second) => first - second)).toEqual(range(groupCount));
  });

  test('give byes to winners in group order, then to runners-up', () => {
    const byeRanks = firstRound
      .filter(({ status }) => status === 'bye')
      .map(({ winner }) => winner.rankIndex * groupCount + winner.groupIndex);
    expect(byeRanks.sort((first, second) => first - second)).toEqual(range(byeRanks.length));
  });
});

test('a qualifier is known only when its group is complete', () => {
  const afterTwoWins = recordWin(recordWin(createLive(10, FINALS), 'group-A-1v2'), 'group-A-1v3');
  expect(getSideIds(afterTwoWins, 'finals-R2-1')[0]).toBeUndefined();
  expect(getSideIds(recordWin(afterTwoWins, 'group-A-2v3'), 'finals-R2-1')[0]).toBe(
    afterTwoWins.draw.groups[0][0],
  );
});

test('every group has a match on court in the first round', () => {
  const matchIds = listPlayingMatches(
    createLive(9, { ...FINALS, groupSize: 3, courtCount: 3 }),
  ).map(({ id }) => id);
  expect(matchIds).toEqual(['group-A-2v3', 'group-B-2v3', 'group-C-2v3']);
});

test('a correction that changes who qualifies resets the finals', () => {
  const tournament = playAll(createLive(3, FINALS));
  const outcome = recordResult(
    tournament,
    { matchId: 'group-A-2v3', score: createWin('b') },
    createContext(),
  );
  expect(outcome.warning.details).toEqual(['Final: Amara Okafor beat Tom Reid 6–4 6–3']);
  expect(getSideIds(outcome.event, 'finals-R1-1')[1]).toBe(tournament.draw.groups[0][2]);
});

test('a level timed score is a draw worth two points each', () => {
  const score = { status: 'done', sets: [{ a: 5, b: 5 }] };
  const tournament = runCommand(
    createLive(3, { format: 'rr_groups', matchFormat: 'timed' }),
    recordResult,
    { matchId: 'group-A-1v2', score },
  );
  expect(listGroupTables(tournament)[0].rows.map((row) => row.points)).toEqual([2, 2, 0]);
});

test('without finals each group has its own winner', () => {
  const champions = listChampions(playAll(createLive(8, { format: 'rr_groups' })));
  expect(champions.map((champion) => champion.title)).toEqual(['Group A winner', 'Group B winner']);
});

describe('an entry that withdraws while leading its group', () => {
  const leading = recordWin(recordWin(createLive(4, FINALS), 'group-A-1v2'), 'group-A-1v3');
  const entryId = leading.draw.groups[0][0];
  const tournament = playAll(runCommand(leading, withdrawEntry, { entryId }), 'group');

  test('keeps its results and gives walkovers in the rest', () => {
    expect(listGroupTables(tournament)[0].withdrawnRows).toMatchObject([
      { entryId, won: 2, walkoverLosses: 1 },
    ]);
  });

  test('does not qualify', () => {
    expect(getSideIds(tournament, 'finals-R1-1')).toEqual(tournament.draw.groups[0].slice(1, 3));
  });
});

test('a qualifier who withdraws during the finals resets nothing', () => {
  const tournament = playAll(playAll(createLive(8, FINALS), 'group'), 'finals-R1');
  const outcome = withdrawEntry(
    tournament,
    { entryId: getSideIds(tournament, 'finals-R2-1')[0] },
    createContext(),
  );
  expect(outcome.event.matches['finals-R1-1']).toBe(tournament.matches['finals-R1-1']);
  expect(outcome.event.matches['finals-R2-1']).toMatchObject({ status: 'walkover', winner: 'b' });
});
