import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as rules from '../../src/rules';
import { saveBackupTime } from '../../src/storage/backup/backupTimes';
import { readBackup } from '../../src/storage/backup/readBackup';
import { createBackupOfEvents, createBackupText, restoreBackupText } from '../support/backups';
import { COMMAND_CASES } from '../support/commandCases';
import { dumpDatabase, openTestClub, storeEvent } from '../support/memoryDatabase';
import { createSmallClubEvents } from '../support/smallClub';
import { createDraft, createFinished, createNewcomer } from '../support/tournaments';

/** BEGIN, at least one write, and COMMIT. */
const MIN_STATEMENT_COUNT = 3;

const SMALL_CLUB_EVENTS = createSmallClubEvents();

async function openClubWithEvent(event) {
  const testClub = await openTestClub();
  await testClub.club.roster.savePlayers([createNewcomer()]);
  await storeEvent(testClub.club, event);
  return testClub;
}

async function captureState({ club, connection }) {
  return {
    rows: await dumpDatabase(connection),
    events: club.events.state.getState(),
    roster: club.roster.state.getState(),
  };
}

/** Fails `runWrite` at each of its statements in turn. The final retry runs without a failure. */
async function expectAtomicWrite(testClub, runWrite) {
  const initialState = await captureState(testClub);
  for (let statementIndex = 0; ; statementIndex++) {
    testClub.connection.failNextWrite(statementIndex);
    const [outcome] = await Promise.allSettled([runWrite()]);
    const isPastLastStatement = testClub.connection.cancelFailure();
    const state = await captureState(testClub);
    if (isPastLastStatement) {
      expect(outcome).toMatchObject({ status: 'fulfilled' });
      expect(statementIndex).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
      expect(state.rows).not.toEqual(initialState.rows);
      return;
    }
    expect(outcome.reason.message).toMatch(/^injected write failure/);
    expect(state).toEqual(initialState);
  }
}

async function runConfirmedCommand(club, eventId, command, input) {
  let result = await club.events.runCommand(eventId, command, input);
  if (result.warning)
    result = await club.events.runCommand(eventId, command, input, result.warning);
  if (!result.ok) throw new Error(`${command.name} was not saved: ${JSON.stringify(result)}`);
}

test('every command in the rules has a case', () => {
  const directory = path.join(__dirname, '../../src/rules');
  const commandNames = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), 'utf8').match(
          /(?<=export const )\w+(?=: Command<)/g,
        ) ?? [],
    );
  expect(Object.keys(COMMAND_CASES).sort()).toEqual(commandNames.sort());
});

describe.each(Object.entries(COMMAND_CASES))('%s', (commandName, createCase) => {
  const command = Reflect.get(rules, commandName);

  test('changes nothing if any statement fails, and succeeds on a retry', async () => {
    const [event, input] = createCase();
    const testClub = await openClubWithEvent(event);
    await expectAtomicWrite(testClub, () =>
      runConfirmedCommand(testClub.club, event.id, command, input),
    );
  });

  test('leaves data whose backup is valid', async () => {
    const [event, input] = createCase();
    const { club } = await openClubWithEvent(event);
    await runConfirmedCommand(club, event.id, command, input);
    expect(readBackup(await createBackupText(club))).toMatchObject({ ok: true });
  });
});

describe('a write that is not a command is atomic:', () => {
  test.each(SMALL_CLUB_EVENTS)('creating the $kind $name', async (event) => {
    const testClub = await openTestClub();
    await testClub.club.roster.savePlayers(Object.values(event.players));
    await expectAtomicWrite(testClub, () => testClub.club.events.createEvent(event));
  });

  test.each([
    ['undo', (club, eventId) => club.events.undoLastAction(eventId)],
    ['deleting an event', (club, eventId) => club.events.deleteEvent(eventId)],
    ['saving players', (club) => club.roster.savePlayers([createNewcomer('another')])],
    ['deleting a player', (club) => club.roster.deletePlayer(createNewcomer().id)],
    ['recording a backup', (club) => saveBackupTime(club, 'backedUp', 0)],
    [
      'restoring',
      async (club) => restoreBackupText(club, await createBackupOfEvents(SMALL_CLUB_EVENTS)),
    ],
  ])('%s', async (_name, runWrite) => {
    const draft = createDraft(4);
    const testClub = await openClubWithEvent(draft);
    await runConfirmedCommand(testClub.club, draft.id, rules.startPlay, undefined);
    await expectAtomicWrite(testClub, () => runWrite(testClub.club, draft.id));
  });

  test('the lock that falls due on opening', async () => {
    const event = createFinished(4);
    const testClub = await openClubWithEvent(event);
    testClub.clock.now = rules.getLockTime(event.finishedAt);
    await expectAtomicWrite(testClub, () => testClub.club.events.openEvent(event.id));
  });
});
