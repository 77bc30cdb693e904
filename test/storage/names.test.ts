// Each name passes through the database, a backup and a restore before it is checked.
import { escape } from 'es-toolkit';

import { createBackupOfEvents, restoreBackupText } from '../support/backups';
import { loadEventOutputs } from '../support/eventOutputs';
import { openTestClub } from '../support/memoryDatabase';
import { createSmallClubEvents } from '../support/smallClub';
import { SPECIAL_NAMES, SPECIAL_PLAYERS } from '../support/specialNames';

const EVENT_NAME_PREFIX = '</title><b>Ladies\' 🏆 "كأس"</b> ';

let outputs;

beforeAll(async () => {
  const events = createSmallClubEvents(SPECIAL_PLAYERS).map((event) => ({
    ...event,
    name: EVENT_NAME_PREFIX + event.name,
  }));
  const { club, connection } = await openTestClub();
  await restoreBackupText(club, await createBackupOfEvents(events));
  outputs = await loadEventOutputs(connection);
});

function getOutput(eventName) {
  return outputs.find(({ event }) => event.name === EVENT_NAME_PREFIX + eventName);
}

describe.each(['Cup', 'Pairs', 'Club Night', 'Boxes'])('%s', (eventName) => {
  test('loads every name unchanged', () => {
    const names = Object.values(getOutput(eventName).event.players).map(({ name }) => name);
    expect(new Set(names)).toEqual(new Set(SPECIAL_NAMES));
  });

  test('shares every name unchanged', () => {
    const text = getOutput(eventName).texts.join('\n');
    expect([EVENT_NAME_PREFIX, ...SPECIAL_NAMES].filter((name) => !text.includes(name))).toEqual(
      [],
    );
  });
});

test.each(['Cup', 'Pairs', 'Boxes'])('%s prints every name as text', (eventName) => {
  const markup = getOutput(eventName).pages.join('');
  expect(
    [EVENT_NAME_PREFIX, ...SPECIAL_NAMES].filter((name) => !markup.includes(escape(name))),
  ).toEqual([]);
  expect(markup).not.toMatch(/<img|<b>(Ann|Ladies)/);
});
