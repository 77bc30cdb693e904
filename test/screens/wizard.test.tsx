import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { createSamplePlayers } from '../../dev/sample/players';
import {
  doublePressElement,
  flushUpdates,
  pressButtons,
  pressElement,
  renderApp,
} from '../support/renderApp';

/** Opens the wizard, taps `formatOptions` at step 2, and selects all the players at step 3. */
async function enterPlayers(playerCount, formatOptions = []) {
  const app = await renderApp({ players: createSamplePlayers(playerCount) });
  await pressButtons('Create event', 'Next');
  for (const name of formatOptions) await pressElement('radio', name);
  await pressButtons('Next', 'Select all');
  return app;
}

test('the draft is restored when the wizard is opened again', async () => {
  await enterPlayers(6);
  await pressButtons('Finish later', 'Create event');
  expect(screen.getByText('6 players entered')).toBeOnTheScreen();
});

test('Android’s back button goes back one step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await enterPlayers(6);
  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());
  expect(screen.getByText('New event · Step 2 of 6')).toBeOnTheScreen();
});

test('a ladies’ event offers only eligible players', async () => {
  await enterPlayers(8, ['Ladies’']);
  expect(screen.getByText('4 players entered')).toBeOnTheScreen();
});

test('a doubles player with no partner is named', async () => {
  await enterPlayers(9, ['Doubles']);
  await pressButtons('Next');
  expect(screen.getByText('Siobhán O’Connor has no partner.')).toBeOnTheScreen();
});

test('a manual pair replaces the automatic one', async () => {
  await enterPlayers(8, ['Doubles']);
  await pressElement('tab', 'Pairs (4)');
  await pressButtons('Amara Okafor', 'Tom Reid', 'Next');
  expect(screen.getByText('Amara Okafor / Tom Reid')).toBeOnTheScreen();
});

test('a compass with 6 entries offers consolation in one tap', async () => {
  await enterPlayers(6, ['Compass']);
  await pressButtons('Next');
  expect(screen.getByText('Compass takes exactly 8 or 16 entries, not 6.')).toBeOnTheScreen();
  await pressButtons('Play knockout with consolation', 'Next');
  expect(screen.getByText('Seeds and wildcards')).toBeOnTheScreen();
});

test('5 entries are told that there is no consolation and offered two matches each', async () => {
  await enterPlayers(5);
  await pressButtons('Next', 'Next', 'Next');
  expect(screen.getByText('No consolation matches')).toBeOnTheScreen();
  await pressButtons('Give everyone two matches');
  expect(screen.getByText(/^5 players, 3 byes, 6 matches/)).toBeOnTheScreen();
});

test('reordered seeds and wildcards reach the draw', async () => {
  await enterPlayers(4);
  await pressButtons('Next', 'Move Tom Reid up to seed 1');
  await pressElement('checkbox', 'Wildcard for Tom Reid');
  await pressButtons('Next', 'Next', 'Create');
  expect(screen.getByTestId('main-R1-1')).toHaveTextContent(/^1Tom ReidWC/);
});

test.each([
  ['Groups', 6, /Group A winner: .+\nGroup B winner: /],
  ['Groups with finals', 9, /\nWinner: .+\n\nFinal: /],
])('%s is played to a shared summary', async (format, matchCount, expectedText) => {
  const { sharedMessages } = await enterPlayers(6, [format, 'One set']);
  await pressButtons('Next', 'Next', 'Next', 'Create', 'Start play');
  for (let count = 0; count < matchCount; count++) {
    fireEvent.press(screen.getAllByLabelText(/^Enter score for/)[0]);
    await flushUpdates();
    fireEvent.press(screen.getAllByLabelText(/ won$/)[0]);
    await pressElement('radio', '6–2');
    await pressButtons('Save');
  }
  await pressButtons('Close event', 'Share summary');
  expect(sharedMessages).toEqual([expect.stringMatching(expectedText)]);
});

test('changing the sport keeps the tournament format', async () => {
  await enterPlayers(8, ['Compass']);
  await pressButtons('Back', 'Back');
  await pressElement('radio', 'Pickleball');
  await pressButtons('Next');
  expect(screen.getByRole('radio', { name: 'Compass' })).toBeChecked();
});

test('a double tap on Next advances one step', async () => {
  await enterPlayers(8);
  await doublePressElement('button', 'Next');
  expect(screen.getByText('New event · Step 4 of 6')).toBeOnTheScreen();
});
