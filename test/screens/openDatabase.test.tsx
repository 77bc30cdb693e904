import { screen } from 'expo-router/testing-library';

import { openTestClub } from '../support/memoryDatabase';
import { pressElement, renderApp } from '../support/renderApp';

const CORRUPT_FILE = new Uint8Array(4096).fill(7);

test('a database from a newer version asks for an update', async () => {
  const { connection, reopenClub } = await openTestClub();
  await connection.runScript('PRAGMA user_version = 999');
  await renderApp({ services: { openClub: reopenClub } });
  expect(screen.getByText('Update Drawsheet to carry on')).toBeOnTheScreen();
});

test('a corrupt database file gets a clear screen', async () => {
  await renderApp({ services: { openClub: () => openTestClub(1, CORRUPT_FILE) } });
  expect(screen.getByText('Your club’s data would not open')).toBeOnTheScreen();
});

test('Retry opens the app once the database is available', async () => {
  const { club } = await openTestClub();
  const openClub = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
    .mockResolvedValue(club);
  await renderApp({ services: { openClub } });
  await pressElement('button', 'Retry');
  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});
