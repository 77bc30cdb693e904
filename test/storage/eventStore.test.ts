import {
  closeEvent,
  formatDateTime,
  getLockTime,
  moveMatch,
  recordResult,
  removeEntry,
  saveCourt,
  setCheckedIn,
  startPlay,
  withdrawEntry,
} from '../../src/rules';
import { listEvents } from '../../src/storage/eventRepository';
import { dumpDatabase, getLoadedEvent, openTestClub, storeEvent } from '../support/memoryDatabase';
import { getTimeOfDay, START_TIME } from '../support/time';
import { createDraft, createFinished, createLive, createWin } from '../support/tournaments';

const HOUR_MS = 3_600_000;
const REVERSED_RESULT = { matchId: 'main-R1-1', score: createWin('b') };

async function openWithEvent(event) {
  const testClub = await openTestClub();
  const { club } = testClub;
  await storeEvent(club, event);
  const runCommand = (command, input?, warning?) =>
    club.events.runCommand(event.id, command, input, warning);
  return {
    ...testClub,
    event,
    runCommand,
    runConfirmed: async (command, input) =>
      runCommand(command, input, (await runCommand(command, input)).warning),
    undoLastAction: () => club.events.undoLastAction(event.id),
    getEvent: () => getLoadedEvent(club, event.id),
  };
}

describe('commands', () => {
  test('an unconfirmed warning saves nothing', async () => {
    const { connection, runCommand } = await openWithEvent(createFinished(4));
    const before = await dumpDatabase(connection);
    expect(await runCommand(recordResult, REVERSED_RESULT)).toHaveProperty('warning');
    expect(await dumpDatabase(connection)).toEqual(before);
  });

  test('two commands issued together both take effect', async () => {
    const { runCommand, getEvent } = await openWithEvent(createLive(4));
    await Promise.all(
      ['main-R1-1', 'main-R1-2'].map((matchId) =>
        runCommand(recordResult, { matchId, score: createWin() }),
      ),
    );
    expect(getEvent().matches['main-R2-1'].status).toBe('playing');
  });

  test('a result in a draw of 128 writes only its match, the next match and the log', async () => {
    const { connection, runCommand } = await openWithEvent(createLive(128));
    const countChanges = async () =>
      (await connection.queryRows('SELECT total_changes() AS count'))[0].count;
    const countBefore = await countChanges();
    await runCommand(recordResult, REVERSED_RESULT);
    // The log replaces one entry with another.
    expect((await countChanges()) - countBefore).toBe(4);
  });

  test('events are listed live first, then drafts', async () => {
    const { club } = await openWithEvent(createLive(4));
    await storeEvent(club, createFinished(4, { randomSeed: 2 }));
    await storeEvent(club, createDraft(4, { randomSeed: 3 }));
    const events = await club.database.read((connection) => listEvents(connection, 10));
    expect(events.map((event) => event.status)).toEqual(['live', 'draft', 'finished']);
  });
});

describe('undo', () => {
  test('reverses one action after another, with their automatic effects', async () => {
    const { event, runCommand, runConfirmed, undoLastAction, getEvent } = await openWithEvent(
      createDraft(8, { courtCount: 1 }),
    );
    await runCommand(startPlay);
    await runConfirmed(withdrawEntry, { entryId: event.draw.lines[0] });
    await runCommand(saveCourt, { name: 'Show court' });
    for (let count = 0; count < 3; count++) await undoLastAction();
    expect(getEvent()).toEqual(event);
  });

  test('restores a removed entry and the draw as it was', async () => {
    const { event, runConfirmed, undoLastAction, getEvent } = await openWithEvent(createDraft(9));
    await runConfirmed(removeEntry, { entryId: event.draw.lines[0] });
    await undoLastAction();
    expect(getEvent()).toEqual(event);
  });

  test('works after a restart, and names the action', async () => {
    const { event, runConfirmed, reopenClub } = await openWithEvent(createLive(4));
    await runConfirmed(withdrawEntry, { entryId: event.draw.lines[0] });
    expect(await (await reopenClub()).events.undoLastAction(event.id)).toEqual({
      ok: true,
      notice: 'Undone: Withdrew Amara Okafor',
    });
  });

  test('of a move also reverses the start that the clock caused', async () => {
    const { club, clock, event, runCommand, undoLastAction, getEvent } = await openWithEvent(
      createLive(2),
    );
    await runCommand(moveMatch, {
      matchId: 'main-R1-1',
      courtId: event.courts[3].id,
      start: getTimeOfDay('11:00'),
    });
    clock.now = getTimeOfDay('11:00');
    await club.events.openEvent(event.id);
    await undoLastAction();
    expect(getEvent()).toEqual(event);
  });

  test('stops at a result and links to it', async () => {
    const { club, event, runCommand, undoLastAction } = await openWithEvent(createLive(8));
    await runCommand(setCheckedIn, { entryId: event.draw.lines[7], checkedIn: false });
    await runCommand(recordResult, REVERSED_RESULT);
    expect((await undoLastAction()).code).toBe('irreversible');
    expect((await club.events.openEvent(event.id)).lastAction.resultMatchId).toBe('main-R1-1');
  });
});

describe('the lock', () => {
  test('counts elapsed hours across a daylight saving change', () => {
    expect(formatDateTime(getLockTime(Date.parse('2027-03-27T18:00:00Z')))).toBe(
      'Mon 29 Mar at 19:00',
    );
  });

  test('allows a correction after 47 hours', async () => {
    const { clock, runConfirmed } = await openWithEvent(createFinished(4));
    clock.now += 47 * HOUR_MS;
    expect((await runConfirmed(recordResult, REVERSED_RESULT)).ok).toBe(true);
  });

  test('is checked on saving', async () => {
    const { clock, runCommand } = await openWithEvent(createFinished(4));
    clock.now += 48 * HOUR_MS;
    expect((await runCommand(recordResult, REVERSED_RESULT)).code).toBe('event_locked');
  });

  test('survives a clock set back and a restart', async () => {
    const { club, clock, event, reopenClub } = await openWithEvent(createFinished(4));
    clock.now += 49 * HOUR_MS;
    await club.events.openEvent(event.id);
    clock.now = START_TIME;
    expect((await (await reopenClub()).events.openEvent(event.id)).event.status).toBe('locked');
  });

  test('restarts when a reopened event is closed again', async () => {
    const { clock, runConfirmed, getEvent } = await openWithEvent(createFinished(4));
    clock.now += 47 * HOUR_MS;
    await runConfirmed(recordResult, REVERSED_RESULT);
    await runConfirmed(closeEvent, undefined);
    expect(getEvent().finishedAt).toBe(clock.now);
  });
});
