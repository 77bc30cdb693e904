import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './database';

const DATABASE_NAME = 'drawsheet.db';

// Android can remount the app within one JavaScript runtime. Handles to one file share a native
// connection there, which closes when any of them is garbage-collected, so only one is ever made.
let sharedHandle: SQLiteDatabase | undefined;

export async function openExpoSqlite(): Promise<SqlConnection> {
  sharedHandle ??= await openDatabaseAsync(DATABASE_NAME);
  const database = sharedHandle;
  return {
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
