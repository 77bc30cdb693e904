import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { closeEvent, getEntryName } from '../../src/rules';
import { flushUpdates, pressButtons, pressElement, renderApp } from '../support/renderApp';
import {
  createLiveSocial,
  createPlayersByGender,
  generateAll,
  listPlayingIds,
  scoreMatch,
} from '../support/socials';
import { runCommand } from '../support/tournaments';

/** Takes the wizard as far as the Players step, with everyone selected. */
async function selectPlayers(formatLabel, players) {
  const app = await renderApp({ players });
  await pressButtons('Create event');
  await pressElement('radio', /^Social/);
  await pressButtons('Next');
  await pressElement('radio', formatLabel);
  await pressButtons('Next', 'Select all');
  return app;
}

/** Takes the wizard to its last step, with two courts. */
async function openCheckStep(formatLabel, players) {
  const app = await selectPlayers(formatLabel, players);
  await pressButtons('Next', 'Courts: decrease', 'Courts: decrease', 'Next');
  return app;
}

async function saveTimedScore(...games) {
  games.forEach((count, sideIndex) => {
    const keypad = screen.getAllByLabelText(/^Games to /)[sideIndex];
    fireEvent.press(within(keypad).getByText(String(count)));
  });
  await pressButtons('Save');
}

function getLeaderboardRow(index) {
  return screen.getAllByTestId('leaderboard-row')[index];
}

test.each([
  ['Mix-in doubles', 8],
  ['Mixed doubles', 8],
  ['Fixed partners', 4],
  ['Performance ladder', 8],
])('%s is played from the wizard to a shared summary', async (formatLabel, entryCount) => {
  const { sharedMessages } = await openCheckStep(formatLabel, createSamplePlayers(8));
  await pressButtons(...Array(3).fill('Rounds: decrease'), 'Create', 'Start play');
  for (let matchCount = 0; matchCount < 6; matchCount++) {
    fireEvent.press(screen.getAllByLabelText(/^Enter score for/)[0]);
    await flushUpdates();
    await saveTimedScore(6, 4);
  }
  await pressButtons('Close event', 'Share summary');

  const [summary] = sharedMessages;
  expect(summary).toContain(`Tennis social\nSat 9 Jan 2027 · Tennis · ${formatLabel}`);
  expect(summary).toMatch(/^(Winner|Joint winners): /m);
  expect(summary.match(/^\d\. .+ \(played 3\)$/gm)).toHaveLength(entryCount);
});

describe('the wizard', () => {
  test('17 players on 2 courts are offered a third court', async () => {
    await openCheckStep('Mix-in doubles', createSamplePlayers(17));
    expect(screen.getByText('Some will rest twice running')).toBeOnTheScreen();
    await pressButtons('Use 3 courts');
    expect(screen.queryByText('Some will rest twice running')).toBeNull();
  });

  test('mixed doubles with too few women is offered mix-in', async () => {
    await openCheckStep('Mixed doubles', createPlayersByGender('mmmmmmff'));
    await pressButtons('Play mix-in doubles');
    expect(screen.getByText('Nobody rests')).toBeOnTheScreen();
  });

  test('too many rounds overrun, and a suggestion makes them fit', async () => {
    await openCheckStep('Mix-in doubles', createSamplePlayers(8));
    await pressButtons('Rounds: increase');
    expect(screen.getByText('Does not fit: 20 minutes over')).toBeOnTheScreen();
    await pressButtons(/Play 6 rounds/);
    expect(screen.getByText('Fits')).toBeOnTheScreen();
  });

  test('three players are too few', async () => {
    await selectPlayers('Mix-in doubles', createSamplePlayers(3));
    await pressButtons('Next');
    expect(screen.getByText('A round needs at least 4 players, and you have 3.')).toBeOnTheScreen();
  });
});

test('the toggle re-ranks the leaderboard by games', async () => {
  await renderApp({
    event: scoreMatch(scoreMatch(createLiveSocial(8, 2), 'R1-1', 9, 8), 'R1-2', 3, 1),
  });
  await pressElement('tab', 'Standings');
  expect(getLeaderboardRow(2)).toHaveTextContent(/1 win3 games$/);
  await pressElement('radio', 'Games');
  expect(getLeaderboardRow(2)).toHaveTextContent(/8 games0 wins$/);
});

test('a late arrival is offered a reshuffle of the rounds generated ahead', async () => {
  await renderApp({ event: generateAll(createLiveSocial(8, 2)), players: createSamplePlayers(9) });
  await pressElement('tab', 'Actions');
  await pressButtons(/Late arrival/);
  await pressElement('checkbox', /Zoë Marchetti/);
  fireEvent.press(screen.getByText('Reshuffle rounds 2–6'));
  await pressButtons('Add to the session');
  expect(screen.getByText('Added Zoë Marchetti. They play in round 2.')).toBeOnTheScreen();
});

test('a player who leaves at once is replaced by the resting player', async () => {
  const event = createLiveSocial(5, 1);
  await renderApp({ event });
  await pressElement('tab', 'Players');
  await pressButtons(new RegExp(getEntryName(event, listPlayingIds(event, 1)[0])), 'Leaves now');
  expect(screen.getByText('Left 10:00')).toBeOnTheScreen();
  await pressElement('tab', 'Schedule');
  expect(screen.getByText('Nobody is resting')).toBeOnTheScreen();
});

test('a score corrected after closing changes the leaderboard', async () => {
  await renderApp({
    event: runCommand(scoreMatch(createLiveSocial(4, 1, { rounds: 1 }), 'R1-1'), closeEvent),
  });
  await pressElement('tab', 'Rounds');
  await pressButtons(/^Court 1: /);
  await saveTimedScore(6, 9);
  await pressElement('tab', 'Standings');
  expect(getLeaderboardRow(0)).toHaveTextContent(/1 win9 games$/);
});
