import { millisecondsInHour } from 'date-fns/constants';

import { playPeriod } from '../../dev/sample/leagues';
import {
  addJoiner,
  closeLeague,
  joinMidPeriod,
  leaveMidPeriod,
  listBoxTables,
  moveInReview,
  moveMember,
  planNextPeriod,
  proposeChangeover,
  recordBoxResult,
  sitOutMidPeriod,
  startNextPeriod,
} from '../../src/rules';
import { loadLeaguePeriod, loadMemberPath } from '../../src/storage/leagueRepository';
import { createLetteredLeague, createNamedPlayer, playInStartingOrder } from '../support/leagues';
import { dumpDatabase, getLoadedEvent, openTestClub, storeEvent } from '../support/memoryDatabase';
import { START_TIME } from '../support/time';
import { createContext, createWin, runCommand } from '../support/tournaments';

const league = playInStartingOrder(createLetteredLeague([5, 5]));
const topBoxId = league.boxes[0].id;
const correction = { boxId: topBoxId, a: 'A2', b: 'A1', score: createWin() };

async function openLeague(event = league) {
  const testClub = await openTestClub();
  await storeEvent(testClub.club, event);
  return testClub;
}

/** `league` two periods later. A3 left after the first. */
function createLeagueWithHistory() {
  const context = createContext();
  const leaving = runCommand(league, planNextPeriod, { entryId: 'A3', plan: 'leave' });
  return playPeriod(playPeriod(leaving, context), context);
}

test('a review survives a restart', async () => {
  const { club, reopenClub } = await openLeague();
  const boxId = proposeChangeover(league).boxes[0].id;
  await club.events.runCommand(league.id, moveInReview, { entryId: 'B5', boxId });
  await club.events.runCommand(league.id, planNextPeriod, { entryId: 'A2', plan: 'sit_out' });

  const { event } = await (await reopenClub()).events.openEvent(league.id);

  expect(proposeChangeover(event).boxes[0].entryIds).toEqual(['A1', 'A3', 'B1', 'B2', 'B5']);
});

test.each([
  ['a changeover', startNextPeriod, undefined],
  ['a move', moveMember, { entryId: 'B1', boxId: topBoxId }],
  ['a joiner', joinMidPeriod, { players: [createNamedPlayer('New')], boxId: topBoxId }],
  ['a joiner for the next period', addJoiner, { players: [createNamedPlayer('New')] }],
  ['a leaver', leaveMidPeriod, { entryId: 'A1' }],
  ['sitting out', sitOutMidPeriod, { entryId: 'A1' }],
  ['closing the league', closeLeague, undefined],
])('undoing %s restores every row', async (_title, command, input) => {
  const { club, connection } = await openLeague();
  await club.roster.savePlayers([createNamedPlayer('New')]);
  const rowsBefore = await dumpDatabase(connection);
  const { warning } = command(league, input, createContext());
  await club.events.runCommand(league.id, command, input, warning);

  expect(await club.events.undoLastAction(league.id)).toMatchObject({ ok: true });
  expect(await dumpDatabase(connection)).toEqual(rowsBefore);
});

describe('a closed period', () => {
  async function openAfterChangeover(elapsedHours) {
    const testClub = await openLeague();
    await testClub.club.events.runCommand(league.id, startNextPeriod);
    testClub.clock.now += elapsedHours * millisecondsInHour;
    await testClub.club.events.openEvent(league.id);
    return testClub;
  }

  test('can be corrected after 47 hours', async () => {
    const { club } = await openAfterChangeover(47);

    expect(await club.events.runCommand(league.id, recordBoxResult, correction)).toMatchObject({
      ok: true,
    });
  });

  test('stays locked after 48 hours, a restart and a clock set back', async () => {
    const { clock, reopenClub } = await openAfterChangeover(48);
    clock.now = START_TIME;
    const club = await reopenClub();

    expect(await club.events.runCommand(league.id, recordBoxResult, correction)).toMatchObject({
      code: 'period_locked',
    });
  });

  test('cannot be reopened by undo once locked', async () => {
    const { club } = await openAfterChangeover(48);

    expect(await club.events.undoLastAction(league.id)).toMatchObject({ code: 'irreversible' });
  });
});

test('a locked league opens on its last period', async () => {
  const { club, clock, reopenClub } = await openLeague(runCommand(league, closeLeague));
  clock.now += 49 * millisecondsInHour;
  await club.events.openEvent(league.id);

  const { event } = await (await reopenClub()).events.openEvent(league.id);

  expect(event).toMatchObject({ status: 'locked', periods: [{ index: 0 }] });
});

describe('a league with locked periods', () => {
  const storedLeague = createLeagueWithHistory();

  test('is opened without them or their leavers', async () => {
    const { club } = await openLeague(storedLeague);
    const event = getLoadedEvent(club, league.id);

    expect(event.periods).toEqual([storedLeague.periods[2]]);
    expect(Object.values(event.matches).filter((match) => match.round !== 3)).toEqual([]);
    expect(event.entries).not.toHaveProperty('A3');
  });

  test('loads a past period’s tables on demand', async () => {
    const { connection } = await openLeague(storedLeague);

    const past = await loadLeaguePeriod(connection, storedLeague, league.periods[0].id);

    expect(listBoxTables(past)).toEqual(listBoxTables(league));
  });

  test('gives one path to a player who left and joined again', async () => {
    const input = { players: [createNamedPlayer('A3')], boxId: storedLeague.boxes.at(-1).id };
    const rejoined = joinMidPeriod(storedLeague, input, createContext());
    const { club, connection } = await openLeague(storedLeague);
    await club.events.runCommand(league.id, joinMidPeriod, input, rejoined.warning);

    const steps = await loadMemberPath(
      connection,
      getLoadedEvent(club, league.id),
      ['player-A3'],
      10,
    );

    expect(steps).toMatchObject([
      { standing: { box: { name: 'Box 1' }, rank: 3 } },
      { standing: undefined, moves: [{ description: 'Left' }] },
      { standing: { box: { name: 'Box 2' } }, moves: [{ description: 'New in Box 2' }] },
    ]);
  });

  test('leaves only the players when it is deleted', async () => {
    const { club, connection } = await openLeague(storedLeague);
    await club.events.deleteEvent(league.id);

    const tables = Object.entries(await dumpDatabase(connection));
    expect(tables.filter(([, rows]) => rows.length > 0).map(([name]) => name)).toEqual(['players']);
  });
});
