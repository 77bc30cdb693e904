// Writes a database and a backup of the current schema version to test/fixtures/v<version>/.
// Never regenerate the fixtures of a released version: later versions must open them as they are.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getAt, saveCourt } from '../src/rules';
import { saveBackupTime } from '../src/storage/backup/backupTimes';
import { MIGRATIONS } from '../src/storage/migrations';
import { createBackupOfEvents, createBackupText, restoreBackupText } from '../test/support/backups';
import { openTestClub, storeEvent } from '../test/support/memoryDatabase';
import { createSmallClubEvents } from '../test/support/smallClub';

const OUTPUT_DIRECTORY = path.join(__dirname, `../test/fixtures/v${MIGRATIONS.length}`);

async function createFixtures(): Promise<void> {
  const { club, connection, clock } = await openTestClub();
  const events = createSmallClubEvents();
  const knockout = getAt(events, 0);

  // A restore, a command and a backup give rows to the three tables that a backup omits.
  await storeEvent(club, knockout);
  await restoreBackupText(club, await createBackupOfEvents(events));
  await club.events.runCommand(knockout.id, saveCourt, { name: 'Centre Court' });
  await saveBackupTime(club, 'backedUp', clock.now);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'backup.json'), await createBackupText(club));
  // Each table and index takes at least one page, so the smallest page size keeps the file small.
  await connection.runScript('PRAGMA page_size = 512; VACUUM');
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'drawsheet.db'), connection.exportFileBytes());
  console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
}

// The events' dates and times of day are local, and the tests run in this time zone.
process.env.TZ = 'Europe/London';
void createFixtures();
