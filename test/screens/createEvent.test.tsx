import { screen } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { doublePressElement, pressElement, renderApp } from '../support/renderApp';

async function openLastStep() {
  const app = await renderApp({ players: createSamplePlayers(6) });
  for (const name of ['Create event', 'Next', 'Next', 'Select all', 'Next', 'Next', 'Next']) {
    await pressElement('button', name);
  }
  return app;
}

test('a double tap on Create acts once', async () => {
  const { club } = await openLastStep();
  const createEvent = jest.spyOn(club.events, 'createEvent');
  await doublePressElement('button', 'Create');
  expect(createEvent).toHaveBeenCalledTimes(1);
});

test('a failed Create shows a toast and keeps the wizard for a retry', async () => {
  const { connection } = await openLastStep();
  connection.failNextWrite(3);
  await pressElement('button', 'Create');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  await pressElement('button', 'Create');
  expect(await connection.queryRows('SELECT id FROM entries')).toHaveLength(6);
});
