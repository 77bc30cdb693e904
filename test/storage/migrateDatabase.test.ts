import { readFileSync } from 'node:fs';
import path from 'node:path';

import { range, zipObject } from 'es-toolkit';

import { listSnapshots, loadSnapshotJson } from '../../src/storage/backup/snapshots';
import { readBackup } from '../../src/storage/backup/readBackup';
import { createDatabase } from '../../src/storage/database';
import { migrateDatabase, NewerDatabaseError } from '../../src/storage/migrateDatabase';
import { MIGRATIONS } from '../../src/storage/migrations';
import { dumpClubData, restoreBackupText } from '../support/backups';
import { loadEventOutputs } from '../support/eventOutputs';
import {
  dumpDatabase,
  getLoadedEvent,
  openMemoryConnection,
  openTestClub,
} from '../support/memoryDatabase';

function readFixture(version, fileName) {
  return readFileSync(path.join(__dirname, `../fixtures/v${version}`, fileName));
}

function openFixtureDatabase(version) {
  return openTestClub(1, readFixture(version, 'drawsheet.db'));
}

async function restoreFixtureBackup(version) {
  const testClub = await openTestClub();
  await restoreBackupText(testClub.club, readFixture(version, 'backup.json').toString());
  return testClub;
}

describe.each(range(1, MIGRATIONS.length + 1))('the fixtures of version %i:', (version) => {
  describe.each([
    ['the database', openFixtureDatabase],
    ['the backup', restoreFixtureBackup],
  ])('%s', (_name, openFixture) => {
    test('keeps every row', async () => {
      const dump = await dumpClubData((await openFixture(version)).connection);
      const { tables } = JSON.parse(readFixture(version, 'backup.json').toString());
      for (const [tableName, { columns, rows }] of Object.entries(tables)) {
        const expectedRows = rows.map((row) => expect.objectContaining(zipObject(columns, row)));
        expect(dump[tableName]).toEqual(expect.arrayContaining(expectedRows));
      }
    });

    test('opens every event', async () => {
      const outputs = await loadEventOutputs((await openFixture(version)).connection);
      expect(outputs.map(({ event }) => event.name).sort()).toEqual([
        'Boxes',
        'Club Night',
        'Cup',
        'Pairs',
      ]);
    });
  });

  test('the database’s last action can be undone', async () => {
    const { club, connection } = await openFixtureDatabase(version);
    const [{ id }] = await connection.queryRows("SELECT id FROM events WHERE name = 'Cup'");
    await club.events.undoLastAction(id);
    expect(getLoadedEvent(club, id).courts.at(-1).name).toBe('Court 4');
  });

  test('the database’s replaced data is a valid backup', async () => {
    const { connection } = await openFixtureDatabase(version);
    const [{ id }] = await listSnapshots(connection);
    expect(readBackup(await loadSnapshotJson(connection, id))).toMatchObject({ ok: true });
  });

  test('the database migrates to the schema of a new installation', async () => {
    const listSchema = ({ connection }) =>
      connection.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(await listSchema(await openFixtureDatabase(version))).toEqual(
      await listSchema(await openTestClub()),
    );
  });
});

test('the latest fixture database has rows in every table', async () => {
  const dump = await dumpDatabase((await openFixtureDatabase(MIGRATIONS.length)).connection);
  expect(Object.keys(dump).filter((tableName) => dump[tableName].length === 0)).toEqual([]);
});

test('a database from a newer version is refused and left unchanged', async () => {
  const connection = await openMemoryConnection(readFixture(1, 'drawsheet.db'));
  await connection.runScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = connection.exportFileBytes();
  await expect(migrateDatabase(createDatabase(connection))).rejects.toThrow(NewerDatabaseError);
  expect(Buffer.compare(connection.exportFileBytes(), expectedBytes)).toBe(0);
});

test('a corrupt database file is refused without a write', async () => {
  const connection = await openMemoryConnection(readFixture(1, 'drawsheet.db').fill(7, 0, 100));
  const runScript = jest.spyOn(connection, 'runScript');
  await expect(migrateDatabase(createDatabase(connection))).rejects.toThrow('not a database');
  expect(runScript).not.toHaveBeenCalled();
});

test.each([0, 1, 2])(
  'a migration that fails at statement %i leaves no table',
  async (statementIndex) => {
    const connection = await openMemoryConnection();
    connection.failNextWrite(statementIndex);
    await expect(migrateDatabase(createDatabase(connection))).rejects.toThrow('injected');
    expect(await dumpDatabase(connection)).toEqual({});
  },
);
