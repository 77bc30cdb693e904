import {
  closeLeague,
  editLeagueDetails,
  joinMidPeriod,
  leaveMidPeriod,
  listBoxTables,
  moveMember,
  planNextPeriod,
  recordBoxResult,
  returnMidPeriod,
  sitOutMidPeriod,
  swapMembers,
} from '../../../src/rules';
import {
  createLetteredLeague,
  createNamedPlayer,
  formatBoxes,
  formatProposedBoxes,
  recordBoxWins,
} from '../../support/leagues';
import { createContext, createWin, runCommand } from '../../support/tournaments';

const league = recordBoxWins(createLetteredLeague([5, 5]), ['A1', 'A2']);
const [topBoxId, bottomBoxId] = league.boxes.map((box) => box.id);
const move = moveMember(league, { entryId: 'A1', boxId: bottomBoxId }, createContext());

describe('moving between boxes of five after one win', () => {
  test('says beforehand what it keeps, voids and creates', () => {
    expect(move.warning.details).toEqual([
      'Keeps 1 result\n• A1 v A2',
      'Voids 3 fixtures\n• A1 v A3\n• A1 v A4\n• A1 v A5',
      'Creates 5 fixtures\n• B1 v A1\n• B2 v A1\n• B3 v A1\n• B4 v A1\n• B5 v A1',
    ]);
  });

  test('keeps the opponent’s point and lists the mover unranked', () => {
    const [table] = listBoxTables(move.event);

    expect(table.rows[0]).toMatchObject({ entryId: 'A2', points: 1 });
    expect(table.formerRows).toMatchObject([{ entryId: 'A1', points: 3 }]);
  });

  test('starts the mover on zero in the new box', () => {
    expect(listBoxTables(move.event)[1].rows.at(-1)).toMatchObject({ entryId: 'A1', points: 0 });
  });

  test('moving back restores the result with no duplicate fixture', () => {
    const [table] = listBoxTables(
      runCommand(move.event, moveMember, { entryId: 'A1', boxId: topBoxId }),
    );

    expect(table.rows[0]).toMatchObject({ entryId: 'A1', points: 3 });
    expect(table.unplayedFixtures).toHaveLength(9);
  });

  test('a void fixture cannot be scored', () => {
    const input = { boxId: topBoxId, a: 'A1', b: 'A3', score: createWin() };

    expect(recordBoxResult(move.event, input, createContext()).code).toBe('no_fixture');
  });

  test('a kept result can be corrected, with its sides in either order', () => {
    const input = { boxId: topBoxId, a: 'A2', b: 'A1', score: createWin() };
    const [table] = listBoxTables(runCommand(move.event, recordBoxResult, input));

    expect(table.rows[0]).toMatchObject({ entryId: 'A2', points: 3, played: 1 });
  });
});

test('a move that takes boxes outside 4 to 8 warns of both sizes', () => {
  const input = { entryId: 'A1', boxId: bottomBoxId };
  const { warning } = moveMember(createLetteredLeague([4, 8]), input, createContext());

  expect(warning.message).toBe(
    'Box 1 would have 3 and Box 2 would have 9. A box should have 4 to 8 players.',
  );
});

test('a swap exchanges two entries', () => {
  const swapped = runCommand(league, swapMembers, { entryId: 'A5', otherEntryId: 'B1' });

  expect(formatBoxes(swapped, swapped.boxes)).toEqual(['A1 A2 A3 A4 B1', 'B2 B3 B4 B5 A5']);
});

test('a joiner gets a fixture against each box-mate', () => {
  const input = { players: [createNamedPlayer('New')], boxId: bottomBoxId };

  expect(listBoxTables(runCommand(league, joinMidPeriod, input))[1].unplayedFixtures).toHaveLength(
    15,
  );
});

test('a leaver who joins again in the same period gets the results back', () => {
  const left = runCommand(league, leaveMidPeriod, { entryId: 'A1' });
  const rejoined = runCommand(left, joinMidPeriod, {
    players: [createNamedPlayer('A1')],
    boxId: topBoxId,
  });

  expect(listBoxTables(rejoined)[0].rows[0]).toMatchObject({ entryId: 'A1', points: 3 });
});

test('an entry that sits out can return in the same period', () => {
  const absent = runCommand(league, sitOutMidPeriod, { entryId: 'A1' });
  const returned = runCommand(absent, returnMidPeriod, { entryId: 'A1', boxId: topBoxId });

  expect(returned.absences).toEqual({});
  expect(returned.boxes[0].entryIds).toContain('A1');
});

test('an absent entry that leaves is not subtracted from the next period twice', () => {
  const absent = runCommand(createLetteredLeague([5, 4]), sitOutMidPeriod, { entryId: 'A5' });
  const leaving = runCommand(absent, planNextPeriod, { entryId: 'A5', plan: 'leave' });

  expect(formatProposedBoxes(leaving)).toEqual(['A1 A2 B1 B2', 'A3 A4 B3 B4']);
});

test('a period cannot end before it starts', () => {
  const outcome = editLeagueDetails(league, { name: 'Boxes', end: '2027-01-08' }, createContext());

  expect(outcome.message).toBe('A period cannot end before it starts.');
});

test('nobody can be moved in a closed league', () => {
  const input = { entryId: 'A1', boxId: bottomBoxId };

  expect(moveMember(runCommand(league, closeLeague), input, createContext()).code).toBe(
    'no_active_period',
  );
});
