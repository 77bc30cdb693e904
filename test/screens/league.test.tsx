import { screen, within } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { closeLeague, recordBoxResult } from '../../src/rules';
import { createLetteredLeague, formatBoxes, recordBoxWins } from '../support/leagues';
import { getLoadedEvent } from '../support/memoryDatabase';
import { pressButtons, pressElement, renderApp } from '../support/renderApp';
import { runCommand } from '../support/tournaments';

test('the wizard offers only the move counts that work', async () => {
  await renderApp({ players: createSamplePlayers(15), url: '/events/new' });
  await pressElement('radio', /Box league/);
  await pressButtons('Next');
  await pressElement('radio', /Pyramid/);
  await pressButtons('Next', 'Select all', 'Next', 'Next');

  const options = within(screen.getByLabelText('Up and down')).getAllByRole('radio');
  expect(options).toHaveLength(2);
  expect(options[0]).toBeChecked();
});

test('a move that would leave a box too small can be made as a swap', async () => {
  const event = createLetteredLeague([4, 4]);
  const { club } = await renderApp({ event });
  await pressElement('tab', 'Actions');
  await pressButtons(/Move player/, /A4/);
  await pressElement('radio', 'Box 2 (4)');
  expect(screen.getByText(/Box 1 would have 3/)).toBeOnTheScreen();

  await pressButtons('Swap instead', /B1/, 'Swap');

  const league = getLoadedEvent(club, event.id);
  expect(formatBoxes(league, league.boxes)).toEqual(['A1 A2 A3 B1', 'B2 B3 B4 A4']);
});

test('a changeover that fails to save can be tried again', async () => {
  const event = createLetteredLeague([4, 4]);
  const { club, connection } = await renderApp({ event });
  await pressButtons('Start next period');
  connection.failNextWrite();
  await pressButtons('Start period 2');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

  await pressButtons('Start period 2');

  expect(getLoadedEvent(club, event.id).periods).toHaveLength(2);
});

test('a changeover is followed by a suggestion to back up', async () => {
  await renderApp({ event: createLetteredLeague([4, 4]) });
  await pressButtons('Start next period', 'Start period 2');

  expect(screen.getByRole('button', { name: /Back up/ })).toBeOnTheScreen();
});

test('the last action links to a result that was cleared', async () => {
  await renderApp({ event: recordBoxWins(createLetteredLeague([4]), ['A1', 'A2']) });
  await pressButtons('Enter a score', /A1/, /v A2/, /Clear/, 'Clear result');
  await pressElement('tab', 'Actions');
  await pressButtons('Open that match');

  expect(screen.getByRole('radio', { name: 'A2 won' })).toBeOnTheScreen();
});

test('a table with a drawn match counts the draws', async () => {
  const league = createLetteredLeague([4], { matchFormat: 'timed' });
  const score = { status: 'done', sets: [{ a: 5, b: 5 }] };
  await renderApp({
    event: runCommand(league, recordBoxResult, {
      boxId: league.boxes[0].id,
      a: 'A1',
      b: 'A2',
      score,
    }),
  });
  await pressButtons(/^Box 1,/);

  expect(
    screen.getByLabelText(/^1, A1, 2 points, played 1, won 0, drawn 1, lost 0/),
  ).toBeOnTheScreen();
});

test('a closed league’s last tables have no relegation places', async () => {
  await renderApp({ event: runCommand(createLetteredLeague([4, 4]), closeLeague) });
  await pressButtons(/^Box 1,/);

  expect(screen.getByLabelText(/^4, A4/)).not.toHaveAccessibleName(/Relegation/);
});
