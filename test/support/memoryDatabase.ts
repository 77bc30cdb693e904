import initSqlJs from 'sql.js';

import { createRandom } from '../../src/rules';
import { openClub } from '../../src/storage/club';
import { addWriteFailures } from './failingConnection';
import { START_TIME } from './time';

/** A real SQLite database in memory, empty or opened from `fileBytes`, that can fail its next write. */
export async function openMemoryConnection(fileBytes?) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  const connection = addWriteFailures({
    async queryRows(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: any[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async runStatement(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async runScript(sql) {
      sqlite.exec(sql);
    },
  });
  return { ...connection, exportFileBytes: () => sqlite.export() };
}

/**
 * Opens a club, empty or from the database file `fileBytes`. Set `clock.now` to move the time.
 * `reopenClub` simulates a restart.
 */
export async function openTestClub(seed = 1, fileBytes?) {
  const connection = await openMemoryConnection(fileBytes);
  const clock = { now: START_TIME };
  const reopenClub = () => openClub(connection, () => clock.now, createRandom(seed));
  return { club: await reopenClub(), connection, clock, reopenClub };
}

export async function storeEvent(club, event) {
  await club.roster.savePlayers(Object.values(event.players));
  await club.events.createEvent(event);
}

export function getLoadedEvent(club, eventId) {
  return club.events.state.getState()[eventId].event;
}

/** Every row of every table, by table name. */
export async function dumpDatabase(connection) {
  const dump = {};
  for (const { name } of await connection.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    dump[name] = await connection.queryRows(`SELECT * FROM "${name}" ORDER BY 1, 2`);
  }
  return dump;
}
