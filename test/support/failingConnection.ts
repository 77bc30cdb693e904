import type { SqlConnection } from '../../src/storage/database';

export interface FailingConnection extends SqlConnection {
  /** Makes a write fail once, at the statement `statementIndex` from now. BEGIN is statement 0. */
  failNextWrite(statementIndex?: number): void;
  /** Cancels a pending failure, and returns whether one was pending. */
  cancelFailure(): boolean;
}

export function addWriteFailures(connection: SqlConnection): FailingConnection {
  let statementsUntilFailure: number | undefined;

  function countStatement(sql: string): void {
    if (statementsUntilFailure === undefined || statementsUntilFailure-- > 0) return;
    statementsUntilFailure = undefined;
    throw new Error(`injected write failure at: ${sql}`);
  }

  return {
    queryRows: connection.queryRows,
    async runStatement(sql, parameters) {
      countStatement(sql);
      await connection.runStatement(sql, parameters);
    },
    async runScript(sql) {
      countStatement(sql);
      await connection.runScript(sql);
    },
    failNextWrite(statementIndex = 1) {
      statementsUntilFailure = statementIndex;
    },
    cancelFailure() {
      const wasPending = statementsUntilFailure !== undefined;
      statementsUntilFailure = undefined;
      return wasPending;
    },
  };
}
