import {
  addJoiner,
  describeShortExchange,
  listBoxTables,
  planNextPeriod,
  proposeChangeover,
  recordBoxResult,
  startNextPeriod,
} from '../../../src/rules';
import {
  createLetteredLeague,
  createNamedPlayer,
  findProposedMove,
  formatProposedBoxes,
  playInStartingOrder,
  recordBoxWins,
} from '../../support/leagues';
import { createContext, runCommand } from '../../support/tournaments';

function markLeavers(league, ...entryIds) {
  return entryIds.reduce(
    (current, entryId) => runCommand(current, planNextPeriod, { entryId, plan: 'leave' }),
    league,
  );
}

function addJoiners(league, ...names) {
  return names.reduce((current, name) => {
    const context = { ...createContext(), createId: () => name };
    return addJoiner(current, { players: [createNamedPlayer(name)] }, context).event;
  }, league);
}

function listExchangeNotes(league) {
  return proposeChangeover(league).exchanges.map(describeShortExchange);
}

describe('promotion and relegation', () => {
  test('classic boxes exchange moveCount entries with each neighbour', () => {
    const league = playInStartingOrder(createLetteredLeague([5, 5, 5]));

    expect(formatProposedBoxes(league)).toEqual([
      'A1 A2 A3 B1 B2',
      'A4 A5 B3 C1 C2',
      'B4 B5 C3 C4 C5',
    ]);
  });

  test('a pyramid deals the relegated entries left, right, right, left', () => {
    const league = playInStartingOrder(createLetteredLeague([6, 6, 6], { structure: 'pyramid' }));

    expect(formatProposedBoxes(league)).toEqual([
      'A1 A2 B1 B2 C1 C2',
      'A3 A6 B3 B4 B5 B6',
      'A4 A5 C3 C4 C5 C6',
    ]);
  });

  test('a box that has shrunk exchanges fewer, and the review says so', () => {
    expect(listExchangeNotes(createLetteredLeague([5, 3, 5]))).toEqual([
      undefined,
      'Box 2 and Box 3 exchange only 1, as a box is too small for more.',
    ]);
  });

  test('an entry that misses promotion to a shrunken box is told why', () => {
    const league = playInStartingOrder(createLetteredLeague([5, 3, 5]));
    const boxId = proposeChangeover(league).boxes[1].id;
    const refilled = runCommand(league, addJoiner, { players: [createNamedPlayer('New')], boxId });

    expect(findProposedMove(refilled, 'C2').reason).toBe(
      'Finished 2nd in Box 3, but the box above had too few to exchange',
    );
  });

  test('unplayed fixtures score nothing when the period closes', () => {
    const played = recordBoxWins(
      createLetteredLeague([4]),
      ['A1', 'A2'],
      ['A1', 'A3'],
      ['A2', 'A3'],
    );
    const league = runCommand(played, startNextPeriod);

    const [table] = listBoxTables(league, league.periods[0]);
    expect(table.rows.map((row) => row.points)).toEqual([6, 4, 2, 0]);
  });

  test('a reason says when the entry played no matches', () => {
    const league = recordBoxWins(createLetteredLeague([4, 4]), ['A1', 'A2']);

    expect(findProposedMove(league, 'A4')).toMatchObject({
      kind: 'down',
      reason: 'Finished 4th in Box 1 with no matches played',
    });
  });

  test('a reason says what settled a tie', () => {
    const league = recordBoxWins(
      createLetteredLeague([4, 4]),
      ['B2', 'B1'],
      ['B1', 'B3'],
      ['B4', 'B2'],
    );

    expect(findProposedMove(league, 'B2').reason).toBe('Finished 1st in Box 2 on head-to-head');
  });
});

describe('a minimum of matches to go up', () => {
  const createLeagueWithMinimum = () => createLetteredLeague([5, 5], { minMatchCount: 2 });

  test('the next eligible entry replaces one below the minimum', () => {
    const league = recordBoxWins(
      createLeagueWithMinimum(),
      ['B1', 'B3'],
      ['B1', 'B4'],
      ['B2', 'B3'],
    );

    expect(['B2', 'B3'].map((entryId) => findProposedMove(league, entryId))).toMatchObject([
      { kind: 'stayed', reason: 'Finished 2nd in Box 2, short of the 2 matches needed to go up' },
      {
        kind: 'up',
        reason: 'Finished 3rd in Box 2, in place of someone who played too few matches',
      },
    ]);
  });

  test('one fewer goes each way if nobody else is eligible', () => {
    const league = recordBoxWins(createLeagueWithMinimum(), ['B1', 'B2'], ['B1', 'B3']);

    expect(proposeChangeover(league).exchanges).toMatchObject([
      { promotedIds: ['B1'], relegatedIds: ['A5'], limitedBy: 'min_matches' },
    ]);
  });

  test('a walkover that was given does not count towards the minimum', () => {
    const league = createLetteredLeague([4, 4], { minMatchCount: 1 });
    const score = { status: 'walkover', winner: 'a', sets: [] };
    const played = runCommand(league, recordBoxResult, {
      boxId: league.boxes[1].id,
      a: 'B1',
      b: 'B2',
      score,
    });

    expect(proposeChangeover(played).exchanges[0].promotedIds).toEqual(['B1']);
  });
});

describe('box sizes', () => {
  test('a vacancy goes to the best entry below that was not just relegated', () => {
    const league = markLeavers(playInStartingOrder(createLetteredLeague([4, 6])), 'A1');

    expect(formatProposedBoxes(league)).toEqual(['A2 B1 B2 B3', 'A3 A4 B4 B5 B6']);
    expect(findProposedMove(league, 'B3').reason).toBe(
      'Finished 3rd in Box 2, moved to fill a vacancy',
    );
  });

  test('a leaver causes no further move while the box keeps four', () => {
    const league = markLeavers(createLetteredLeague([5, 6]), 'A1');

    expect(formatProposedBoxes(league)).toEqual(['A2 A3 B1 B2', 'A4 A5 B3 B4 B5 B6']);
  });

  test('a vacancy in a pyramid goes to the better entry of the two boxes below', () => {
    const pyramid = createLetteredLeague([4, 5, 5], { structure: 'pyramid', moveCount: 1 });
    const league = markLeavers(recordBoxWins(pyramid, ['C1', 'C2']), 'A1');

    expect(formatProposedBoxes(league)[0]).toBe('A2 B1 C1 C2');
  });

  test('a short bottom box takes the lowest entry above that was not just promoted', () => {
    const league = markLeavers(createLetteredLeague([6, 4]), 'B4');

    expect(formatProposedBoxes(league)).toEqual(['A1 A2 A3 B1 B2', 'A4 A5 A6 B3']);
  });

  test('the bottom box is removed when too few entries remain for it', () => {
    const league = markLeavers(createLetteredLeague([4, 4]), 'B4');

    expect(formatProposedBoxes(league)).toEqual(['A1 A2 A3 A4 B1 B2 B3']);
  });

  test('a bottom box is added when the joiners do not fit', () => {
    const league = addJoiners(createLetteredLeague([8]), 'New');

    expect(formatProposedBoxes(league)).toEqual(['A1 A2 A3 A4 A5', 'A6 A7 A8 New']);
  });

  test('a period cannot start with fewer than four entries', () => {
    const league = markLeavers(createLetteredLeague([4]), 'A1');

    expect(startNextPeriod(league, undefined, createContext()).code).toBe('league_size');
  });
});

describe('joiners and returners', () => {
  test('a joiner starts at the bottom by default', () => {
    const league = addJoiners(createLetteredLeague([4, 4]), 'New');

    expect(formatProposedBoxes(league)).toEqual(['A1 A2 B1 B2', 'A3 A4 B3 B4 New']);
  });

  test('a joiner placed in a vacancy makes a further promotion unnecessary', () => {
    const league = markLeavers(createLetteredLeague([4, 6]), 'A1');
    const boxId = proposeChangeover(league).boxes[0].id;
    const joined = runCommand(league, addJoiner, { players: [createNamedPlayer('New')], boxId });

    expect(formatProposedBoxes(joined)).toEqual(['A2 B1 B2 New', 'A3 A4 B3 B4 B5 B6']);
  });

  test('a member cannot join a second time', () => {
    const input = { players: [createNamedPlayer('A1')] };

    expect(addJoiner(createLetteredLeague([4]), input, createContext()).code).toBe(
      'already_entered',
    );
  });

  test('an entry that sat out returns at its old level', () => {
    let league = createLetteredLeague([6, 6, 6]);
    league = runCommand(league, planNextPeriod, { entryId: 'B3', plan: 'sit_out' });
    league = runCommand(runCommand(league, startNextPeriod), startNextPeriod);
    league = runCommand(league, planNextPeriod, { entryId: 'B3', plan: 'play' });

    expect(findProposedMove(league, 'B3')).toMatchObject({
      kind: 'returned',
      toBoxId: proposeChangeover(league).boxes[1].id,
    });
  });
});
