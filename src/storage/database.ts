import { createTaskQueue } from './taskQueue';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface SqlConnection {
  queryRows<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs any number of statements that take no parameters. */
  runScript(sql: string): Promise<void>;
}

export type DatabaseTask<Value> = (connection: SqlConnection) => Promise<Value>;

/** Runs tasks one at a time, because transactions that overlap on a connection are not atomic. */
export interface Database {
  read<Value>(task: DatabaseTask<Value>): Promise<Value>;
  /** Runs `task` in a transaction, which rolls back if `task` or the commit fails. */
  write<Value>(task: DatabaseTask<Value>): Promise<Value>;
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
  };
}

async function runTransaction<Value>(
  connection: SqlConnection,
  task: DatabaseTask<Value>,
): Promise<Value> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const value = await task(connection);
    await connection.runScript('COMMIT');
    return value;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
