import { act, screen } from 'expo-router/testing-library';

import { startNextPeriod } from '../../src/rules';
import { saveBackupTime } from '../../src/storage/backup/backupTimes';
import { createLiveLeague } from '../support/leagues';
import { flushUpdates, pressElement, renderApp } from '../support/renderApp';
import { START_TIME } from '../support/time';
import { runCommand } from '../support/tournaments';

const SUGGESTION_TITLE = 'A good time to back up';

function openLeagueAfterChangeover() {
  return renderApp({ event: runCommand(createLiveLeague(8), startNextPeriod) });
}

test.each(['Back up', 'Not now'])('%s removes the suggestion', async (buttonName) => {
  await openLeagueAfterChangeover();
  await pressElement('button', buttonName);
  expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
});

test('a backup from before the changeover does not remove the suggestion', async () => {
  const { club } = await openLeagueAfterChangeover();
  await act(() => saveBackupTime(club, 'backedUp', START_TIME - 1));
  await flushUpdates();
  expect(screen.getByText(SUGGESTION_TITLE)).toBeOnTheScreen();
});
