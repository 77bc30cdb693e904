import { fireEvent, screen } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { getLoadedEvent } from '../support/memoryDatabase';
import {
  doublePressElement,
  flushUpdates,
  pressElement,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createDraft } from '../support/tournaments';

const PLAYERS = createSamplePlayers(10);
const ARCHIVED_AMARA = { ...PLAYERS[0], archived: true };

async function openPlayers(options = {}) {
  const app = await renderApp({ url: '/players', players: PLAYERS, ...options });
  return { ...app, getRoster: () => app.club.roster.state.getState() };
}

async function openNewPlayer(name = 'Ann Reid') {
  const app = await openPlayers({ players: [] });
  await pressElement('button', 'Add the first player');
  await typeText('Name', name);
  await pressElement('radio', 'Female');
  return app;
}

function getPlayerRows() {
  return screen.queryAllByRole('button', { name: /Level \d/ });
}

describe('search', () => {
  test.each([
    ['ALVAREZ', /Mateo Álvarez/],
    ["siobhan o'connor", /Siobhán O’Connor/],
    [' marchetti  zoe ', /Zoë Marchetti/],
  ])('for %j ignores case, accents and word order', async (query, expectedName) => {
    await openPlayers();
    await typeText('Search players', query);
    expect(getPlayerRows()).toHaveLength(1);
    expect(getPlayerRows()[0]).toHaveTextContent(expectedName);
  });

  test('says when nobody matches', async () => {
    await openPlayers();
    await typeText('Search players', 'Quentin');
    expect(screen.getByText('Nobody matches “Quentin”.')).toBeOnTheScreen();
  });

  test('counts the matches in the archive', async () => {
    await openPlayers({ players: [ARCHIVED_AMARA, { ...PLAYERS[1], archived: true }, PLAYERS[2]] });
    await typeText('Search players', 'amara');
    expect(screen.getByRole('radio', { name: 'Archived (1)' })).toBeOnTheScreen();
  });

  test('passes a name that it did not find to the new player’s form', async () => {
    await openPlayers();
    await typeText('Search players', 'Quentin');
    await pressElement('button', 'New player');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quentin');
  });
});

describe('adding', () => {
  test('several players are added without reopening the sheet', async () => {
    const { getRoster } = await openNewPlayer(' Ann  Reid\u200b');
    await typeText('Rating', '4,25');
    await pressElement('button', 'Add player');
    await typeText('Name', 'Bea Shah');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await flushUpdates();
    expect(getRoster().map(({ name, rating }) => [name, rating])).toEqual([
      ['Ann Reid', 4.25],
      ['Bea Shah', undefined],
    ]);
  });

  test.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'A'.repeat(61), 'A name can have up to 60 characters. This one has 61.'],
    ['Level', '11', 'A level is a whole number from 1 to 10.'],
  ])('an invalid %s shows its error and saves nothing', async (label, text, expectedMessage) => {
    const { getRoster } = await openNewPlayer();
    await typeText(label, text);
    await pressElement('button', 'Add player');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getRoster()).toEqual([]);
  });

  test('a name that is already on the roster is pointed out', async () => {
    await openPlayers();
    await pressElement('button', 'New player');
    await typeText('Name', 'tom reid');
    expect(screen.getByText('Another player already has this name.')).toBeOnTheScreen();
  });

  test('a double tap adds one player', async () => {
    const { getRoster } = await openNewPlayer();
    await doublePressElement('button', 'Add player');
    expect(getRoster()).toHaveLength(1);
  });

  test('a failed write shows a toast and keeps the form', async () => {
    const { connection } = await openNewPlayer();
    connection.failNextWrite();
    await pressElement('button', 'Add player');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann Reid');
  });

  test('closing the sheet asks before discarding a name', async () => {
    await openNewPlayer();
    await pressElement('button', 'Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('the list shows the change', async () => {
    await openPlayers();
    await pressElement('button', /Tom Reid/);
    await typeText('Name', 'Thomas Reid');
    await typeText('Rating', '');
    await pressElement('button', 'Save');
    expect(screen.getByRole('button', { name: /Thomas Reid/ })).toHaveTextContent(/Male · Level 9/);
  });

  test('a new name reaches the player’s events', async () => {
    const event = createDraft(2);
    const { club } = await openPlayers({ event });
    await pressElement('button', /Tom Reid/);
    await typeText('Name', 'Thomas Reid');
    await pressElement('button', 'Save');
    expect(getLoadedEvent(club, event.id).players['player-2'].name).toBe('Thomas Reid');
  });
});

describe('removing', () => {
  async function requestRemoval(options?) {
    const app = await openPlayers(options);
    await pressElement('button', /Amara Okafor/);
    await pressElement('button', 'Delete or archive');
    return app;
  }

  test('a player who is in no event is deleted after a confirmation', async () => {
    const { getRoster } = await requestRemoval();
    await pressElement('button', 'Delete');
    expect(getRoster().map(({ name }) => name)).not.toContain('Amara Okafor');
  });

  test('cancelling keeps the player', async () => {
    const { getRoster } = await requestRemoval();
    await pressElement('button', 'Cancel');
    expect(getRoster()).toHaveLength(10);
  });

  test('a player who is in an event can only be archived', async () => {
    const { getRoster } = await requestRemoval({ event: createDraft(2) });
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await pressElement('button', 'Archive');
    expect(getRoster()).toContainEqual(ARCHIVED_AMARA);
  });

  test('an archived player is hidden until restored', async () => {
    await openPlayers({ players: [ARCHIVED_AMARA, PLAYERS[1]] });
    expect(getPlayerRows()).toHaveLength(1);
    await pressElement('radio', 'Archived (1)');
    await pressElement('button', /Amara Okafor/);
    await pressElement('button', 'Restore to the roster');
    expect(getPlayerRows()).toHaveLength(2);
  });

  test('archiving and restoring are unavailable while they would discard an edit', async () => {
    await openPlayers();
    await pressElement('button', /Amara Okafor/);
    await typeText('Level', '3');
    expect(screen.getByRole('button', { name: 'Delete or archive' })).toBeDisabled();
  });
});
