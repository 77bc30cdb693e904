import { screen } from 'expo-router/testing-library';

import { createSamplePlayers } from '../../dev/sample/players';
import { version } from '../../package.json';
import { readBackup } from '../../src/storage/backup/readBackup';
import { listSnapshots, loadClubCounts } from '../../src/storage/backup/snapshots';
import { createBackupOfEvents } from '../support/backups';
import { dumpDatabase } from '../support/memoryDatabase';
import { pressElement, renderApp } from '../support/renderApp';
import { createLive } from '../support/tournaments';

function openSettings() {
  return renderApp({ url: '/settings', players: createSamplePlayers(3) });
}

/** Picks a backup of 8 players and 1 event, in a club of 3 players. */
async function pickBackup() {
  const app = await openSettings();
  app.files.pickedText = await createBackupOfEvents([createLive(8)]);
  await pressElement('button', 'Restore from a backup');
  return app;
}

test('shows the app’s name and version', async () => {
  await openSettings();
  expect(screen.getByText('Drawsheet')).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('opens the privacy page', async () => {
  await openSettings();
  await pressElement('button', /Privacy/);
  expect(screen).toHavePathname('/privacy');
});

describe('Back up', () => {
  test('hands one valid, dated file to the share sheet', async () => {
    const { files } = await openSettings();
    await pressElement('button', 'Back up');
    expect(files.sharedFiles).toMatchObject([
      { fileName: 'Drawsheet-backup-9-Jan-2027-1000.json' },
    ]);
    expect(readBackup(files.sharedFiles[0].json).ok).toBe(true);
  });

  test('shows when it was last done', async () => {
    await openSettings();
    await pressElement('button', 'Back up');
    expect(screen.getByText('Sat 9 Jan 2027 at 10:00')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 'None yet'],
    ['Yes, it is saved', 'Today'],
  ])(
    'asks when the platform reports nothing, and "%s" shows "%s"',
    async (answer, expectedText) => {
      const { files } = await openSettings();
      jest.spyOn(files, 'shareJsonFile').mockResolvedValue('unknown');
      await pressElement('button', 'Back up');
      await pressElement('button', answer);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('does not count a dismissed share sheet', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'shareJsonFile').mockResolvedValue('dismissed');
    await pressElement('button', 'Back up');
    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('shows a toast if the file cannot be shared', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'shareJsonFile').mockRejectedValue(new Error('ENOSPC'));
    await pressElement('button', 'Back up');
    expect(screen.getByText(/^The backup could not be made/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says what the file holds and what it will replace', async () => {
    await pickBackup();
    expect(screen.getByText(/holds 8 players and 1 event\./)).toBeOnTheScreen();
    expect(screen.getByText(/replaces the 3 players now on this phone/)).toBeOnTheScreen();
  });

  test('changes nothing if it is cancelled', async () => {
    const { connection } = await pickBackup();
    await pressElement('button', 'Cancel');
    expect(await loadClubCounts(connection)).toEqual({ playerCount: 3, eventCount: 0 });
  });

  test('shows the restored events', async () => {
    await pickBackup();
    await pressElement('button', 'Restore');
    await pressElement('tab', /Events/);
    expect(screen.getAllByText('Club Championship')[0]).toBeOnTheScreen();
  });

  test('shows a toast if the write fails', async () => {
    const { connection } = await pickBackup();
    connection.failNextWrite(5);
    await pressElement('button', 'Restore');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  test('can bring back the data that it replaced', async () => {
    const { connection } = await pickBackup();
    await pressElement('button', 'Restore');
    await pressElement('button', /^Bring back/);
    await pressElement('button', 'Bring back');
    expect(await loadClubCounts(connection)).toEqual({ playerCount: 3, eventCount: 0 });
  });

  test('can delete the data that it replaced', async () => {
    const { connection } = await pickBackup();
    await pressElement('button', 'Restore');
    await pressElement('button', /^Delete the data replaced/);
    await pressElement('button', 'Delete');
    expect(await listSnapshots(connection)).toEqual([]);
  });

  test('names the cause for a cut-off file and changes nothing', async () => {
    const { connection, files } = await openSettings();
    const expectedDump = await dumpDatabase(connection);
    files.pickedText = (await createBackupOfEvents([createLive(8)])).slice(0, -500);
    await pressElement('button', 'Restore from a backup');
    expect(screen.getByText(/^This backup is cut off/)).toBeOnTheScreen();
    expect(await dumpDatabase(connection)).toEqual(expectedDump);
  });

  test('refuses a file of over 50 MB without reading it', async () => {
    const { files } = await openSettings();
    const readText = jest.fn();
    jest.spyOn(files, 'pickFile').mockResolvedValue({ byteCount: 50_000_001, readText });
    await pressElement('button', 'Restore from a backup');
    expect(
      screen.getByText('This file is 51 MB, and a backup can be 50 MB at most.'),
    ).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    const { files } = await openSettings();
    const readText = () => Promise.reject(new Error('invalid UTF-8'));
    jest.spyOn(files, 'pickFile').mockResolvedValue({ byteCount: 100, readText });
    await pressElement('button', 'Restore from a backup');
    expect(screen.getByText(/^This file could not be read/)).toBeOnTheScreen();
  });
});
