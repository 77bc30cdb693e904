import { range } from 'es-toolkit';

import { createSamplePlayers } from '../../../dev/sample/players';
import { startPlay } from '../../../src/rules';
import { readBackup } from '../../../src/storage/backup/readBackup';
import {
  listSnapshots,
  loadClubCounts,
  loadSnapshotJson,
} from '../../../src/storage/backup/snapshots';
import {
  createBackupOfEvents,
  createBackupText,
  dumpClubData,
  openSampleClub,
  restoreBackupText,
} from '../../support/backups';
import { getLoadedEvent, openTestClub, storeEvent } from '../../support/memoryDatabase';
import { createDraft, createFinished, createLive } from '../../support/tournaments';

async function openClubWithEvent(event = createLive(6, { randomSeed: 2 })) {
  const testClub = await openTestClub();
  await storeEvent(testClub.club, event);
  return testClub;
}

test('a backup has every stored column of every table of club data', async () => {
  const { club, connection } = await openTestClub();
  const expectedTables = {};
  for (const tableName of Object.keys(await dumpClubData(connection))) {
    const columns = await connection.queryRows(`PRAGMA table_info(${tableName})`);
    expectedTables[tableName] = { columns: columns.map(({ name }) => name), rows: [] };
  }
  expect(readBackup(await createBackupText(club))).toMatchObject({ tables: expectedTables });
});

test('restoring the sample club reproduces every row', async () => {
  const source = await openSampleClub();
  const target = await openClubWithEvent();
  await restoreBackupText(target.club, await createBackupText(source.club));
  expect(await dumpClubData(target.connection)).toEqual(await dumpClubData(source.connection));
});

test('an event that is open shows its restored state', async () => {
  const draft = createDraft(4);
  const { club } = await openClubWithEvent(draft);
  const text = await createBackupText(club);
  await club.events.runCommand(draft.id, startPlay, undefined);
  await restoreBackupText(club, text);
  expect(getLoadedEvent(club, draft.id).status).toBe('draft');
});

test('the replaced data can be brought back after two restores', async () => {
  const { club, connection } = await openClubWithEvent();
  const expectedData = await dumpClubData(connection);
  await restoreBackupText(club, await createBackupOfEvents([createDraft(2)]));
  await restoreBackupText(club, await createBackupOfEvents([createDraft(3)]));

  const { id } = (await listSnapshots(connection)).at(-1);
  await restoreBackupText(club, await loadSnapshotJson(connection, id), id);
  expect(await dumpClubData(connection)).toEqual(expectedData);
});

test('bringing data back exchanges it with the current data', async () => {
  const { club, connection } = await openClubWithEvent();
  await restoreBackupText(club, await createBackupOfEvents([createDraft(2)]));
  const [{ id }] = await listSnapshots(connection);
  await restoreBackupText(club, await loadSnapshotJson(connection, id), id);
  expect(await listSnapshots(connection)).toMatchObject([{ playerCount: 2, eventCount: 1 }]);
});

test('an empty club leaves no snapshot', async () => {
  const { club, connection } = await openTestClub();
  await restoreBackupText(club, await createBackupOfEvents([createDraft(2)]));
  expect(await listSnapshots(connection)).toEqual([]);
});

test('2,000 players and 500 events restore from a file of under 10 MB', async () => {
  const source = await openTestClub();
  const tournament = createFinished(32, { format: 'knockout_consolation' });
  await source.club.roster.savePlayers(createSamplePlayers(2000));
  for (const index of range(500))
    await source.club.events.createEvent({ ...tournament, id: `tournament-${index}` });
  const text = await createBackupText(source.club);

  const target = await openTestClub();
  await restoreBackupText(target.club, text);
  expect(Buffer.byteLength(text)).toBeLessThan(10_000_000);
  expect(await loadClubCounts(target.connection)).toEqual({ playerCount: 2000, eventCount: 500 });
});
