import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { dumpDatabase } from '../support/memoryDatabase';
import {
  doublePressElement,
  flushUpdates,
  pressElement,
  renderApp,
  typeText,
} from '../support/renderApp';

const [AMARA, TOM] = createSamplePlayers(2);
const OTHER_TOM = { ...TOM, id: 'other-tom', name: 'Tom Bell' };

async function openPreview(text, players = [AMARA, TOM]) {
  const app = await renderApp({ url: '/players', players });
  await pressElement('button', 'Paste a list');
  await typeText('List of players', text);
  await pressElement('button', 'Check the list');
  const listNewPlayers = () =>
    app.club.roster.state
      .getState()
      .filter(({ id }) => !players.some((player) => player.id === id));
  return { ...app, listNewPlayers };
}

async function chooseInGroup(groupLabel, name, groupIndex = 0) {
  fireEvent.press(
    within(screen.getAllByLabelText(groupLabel)[groupIndex]).getByRole('radio', { name }),
  );
  await flushUpdates();
}

test('the preview tells new players from those on the roster', async () => {
  await openPreview('1. tom reid\n2. Ann Lee');
  expect(screen.getByRole('checkbox', { name: /Tom Reid/ })).toHaveTextContent(/On roster/);
  expect(screen.getByRole('checkbox', { name: /Ann Lee/ })).toHaveTextContent(/New/);
});

test('the preview shows each problem with its line', async () => {
  await openPreview('Name,Level\nAnn Lee,12\nBea Lin,13\nCat Kay,14\nDi Fox,15');
  await pressElement('button', 'Show them all');
  expect(screen.getByText('Line 5')).toBeOnTheScreen();
  expect(screen.getByText(/The level “15” was not read/)).toBeOnTheScreen();
});

test('a missing gender is asked for before saving', async () => {
  const { listNewPlayers } = await openPreview('Ann Lee');
  await pressElement('button', 'Add 1 player');
  expect(screen.getByText('Choose a gender for Ann Lee.')).toBeOnTheScreen();
  expect(listNewPlayers()).toEqual([]);
});

test('one tap sets the genders that are still missing', async () => {
  const { listNewPlayers } = await openPreview('Ann Lee\nBea Lin\nRaj Mehta');
  await chooseInGroup('Gender of Raj Mehta', 'Male');
  await pressElement('button', 'Set the rest to Female');
  await pressElement('button', 'Add 3 players');
  expect(listNewPlayers().map(({ gender }) => gender)).toEqual(['f', 'f', 'm']);
});

test('an unticked player is not added', async () => {
  const { listNewPlayers } = await openPreview('Ann Lee (F)\nBea Lin (F)');
  await pressElement('checkbox', /Ann Lee/);
  await pressElement('button', 'Add 1 player');
  expect(listNewPlayers()).toMatchObject([{ name: 'Bea Lin' }]);
});

test('an ambiguous name is asked about before saving', async () => {
  await openPreview('Tom', [TOM, OTHER_TOM]);
  await pressElement('button', 'Done');
  expect(screen.getByText('Choose who is meant by Tom.')).toBeOnTheScreen();
});

test('two names cannot be matched to one player', async () => {
  await openPreview('Tom\nTom', [TOM, OTHER_TOM]);
  await chooseInGroup('Who is Tom?', 'Tom Bell', 0);
  await chooseInGroup('Who is Tom?', 'Tom Bell', 1);
  await pressElement('button', 'Done');
  expect(screen.getByText(/^Tom Bell is chosen twice/)).toBeOnTheScreen();
});

test('columns that are not ours reach no table', async () => {
  const { connection } = await openPreview(
    'Name\tGender\tEmergency contact\tMedical notes\nAnn Lee\tF\tJohn Lee\tAsthma',
  );
  await pressElement('button', 'Add 1 player');
  const storedText = JSON.stringify(await dumpDatabase(connection));
  expect(storedText).toContain('Ann Lee');
  expect(storedText).not.toMatch(/John|Asthma/);
});

test('a list past the limit is refused beside the field', async () => {
  await openPreview('Ann Lee\n'.repeat(5001));
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 5,000 rows/);
});

test('a failed write shows a toast and keeps the preview for a retry', async () => {
  const { connection, listNewPlayers } = await openPreview('Ann Lee (F)');
  connection.failNextWrite();
  await pressElement('button', 'Add 1 player');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  await pressElement('button', 'Add 1 player');
  expect(listNewPlayers()).toHaveLength(1);
});

test('a double tap adds the players once', async () => {
  const { listNewPlayers } = await openPreview('Ann Lee (F)');
  await doublePressElement('button', 'Add 1 player');
  expect(listNewPlayers()).toHaveLength(1);
});

test('closing the preview returns to the pasted text', async () => {
  await openPreview('Ann Lee');
  await pressElement('button', 'Close');
  expect(screen.getByLabelText('List of players')).toHaveDisplayValue('Ann Lee');
});
