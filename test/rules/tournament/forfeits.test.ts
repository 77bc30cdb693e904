// How withdrawals, no-shows and closing early affect titles, positions and later corrections.
import {
  buildDrawText,
  buildTournamentSummary,
  closeEvent,
  listBrackets,
  listChampions,
  listFillableByes,
  listStandings,
  recordResult,
  withdrawEntry,
} from '../../../src/rules';
import {
  createContext,
  createLive,
  createWin,
  getSideIds,
  playAll,
  recordWalkover,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const CONSOLATION = { format: 'knockout_consolation' };

function withdrawEntries(tournament, ...entryIds) {
  return entryIds.reduce(
    (state, entryId) => runCommand(state, withdrawEntry, { entryId }),
    tournament,
  );
}

function listPositions(tournament) {
  return listStandings(tournament).map((standing) => standing.position);
}

test('correcting a walkover does not reverse a withdrawal that it did not cause', () => {
  const afterWalkover = recordWalkover(
    createLive(4, { format: 'rr_groups' }),
    'group-A-1v2',
    'a',
    false,
  );
  const entryId = afterWalkover.draw.groups[0][1];
  expect(
    recordWin(withdrawEntries(afterWalkover, entryId), 'group-A-1v2').entries[entryId].withdrawn,
  ).toBe(true);
});

test('a group winner who withdraws before the finals begin does not qualify', () => {
  const tournament = playAll(createLive(8, { format: 'rr_groups_finals' }), 'group-A');
  const [winnerId, runnerUpId] = tournament.draw.groups[0];
  expect(getSideIds(withdrawEntries(tournament, winnerId), 'finals-R1-1')[0]).toBe(runnerUpId);
});

test('a win entered for a withdrawn entry warns of the walkover to come', () => {
  const live = createLive(4);
  const outcome = recordResult(
    withdrawEntries(live, live.draw.lines[0]),
    { matchId: 'main-R1-1', score: createWin('a') },
    createContext(),
  );
  expect(outcome.warning.title).toBe('The winner has withdrawn');
});

test('withdrawing an entry that is on court asks first', () => {
  const live = createLive(4);
  expect(
    withdrawEntry(live, { entryId: live.draw.lines[0] }, createContext()).warning.message,
  ).toContain('Retired');
});

test('the bye of a withdrawn entry cannot be filled', () => {
  const live = createLive(7);
  expect(listFillableByes(withdrawEntries(live, live.draw.lines[0]))).toEqual([]);
});

test('the draw text does not name an undecided side as a winner', () => {
  const live = createLive(3);
  expect(buildDrawText(withdrawEntries(live, live.draw.lines[0]))).toContain(
    'Amara Okafor [1] v (Winner of Shah v Reid) (walkover: Amara Okafor [1] has withdrawn)',
  );
});

test('nobody wins a consolation from which everyone withdraws', () => {
  const afterMain = playAll(createLive(8, CONSOLATION), 'main');
  const entryIds = ['cons-R1-1', 'cons-R1-2'].flatMap((matchId) => getSideIds(afterMain, matchId));
  expect(listChampions(withdrawEntries(afterMain, ...entryIds)).map(({ title }) => title)).toEqual([
    'Winner',
  ]);
});

describe('after a double walkover in a semi-final', () => {
  const tournament = playAll(recordWalkover(createLive(4), 'main-R1-2', undefined));

  test('the final is still shown', () => {
    expect(listBrackets(tournament)[0].rounds.map((round) => round.length)).toEqual([2, 1]);
  });

  test('the other semi-final’s loser is second', () => {
    expect(listPositions(tournament)).toEqual([1, 2, 3, 3]);
  });

  test('the summary gives the score that decided the title', () => {
    expect(buildTournamentSummary(tournament)).toContain('Semi-final: Amara Okafor [1] beat');
  });
});

test('no-shows in a compass rank last, and the rest are numbered consecutively', () => {
  const tournament = playAll(
    recordWalkover(createLive(8, { format: 'compass' }), 'east-R1-1', undefined),
  );
  expect(listPositions(tournament)).toEqual([1, 2, 3, 4, 5, 6, 7, 7]);
});

describe('closing early', () => {
  test('is stated in the summary', () => {
    const summary = buildTournamentSummary(
      runCommand(playAll(createLive(4), 'main-R1'), closeEvent),
    );
    expect(summary).toContain('Play stopped with 1 match unplayed.');
    expect(summary).toContain('Amara Okafor (Reached the final)');
  });

  test('makes a group’s leader its winner', () => {
    const tournament = runCommand(
      playAll(createLive(4, { format: 'rr_groups' }), 'group-A-1v'),
      closeEvent,
    );
    expect(listChampions(tournament)).toEqual([
      { title: 'Group A winner', entryId: tournament.draw.groups[0][0] },
    ]);
  });
});
