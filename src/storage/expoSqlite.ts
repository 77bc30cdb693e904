import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';

const DATABASE_NAME = 'drawsheet.db';

export async function openExpoSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
