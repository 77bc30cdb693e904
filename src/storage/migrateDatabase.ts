import { getAt } from '../rules';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`database schema version ${version} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

/** Applies each pending migration in its own transaction. Never modifies a newer database. */
export async function migrateDatabase(database: Database): Promise<void> {
  const rows = await database.read((connection) =>
    connection.queryRows<{ user_version: number }>('PRAGMA user_version'),
  );
  const version = getAt(rows, 0).user_version;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  for (let index = version; index < MIGRATIONS.length; index++) {
    const script = `${getAt(MIGRATIONS, index)} PRAGMA user_version = ${index + 1};`;
    await database.write((connection) => connection.runScript(script));
  }
}
