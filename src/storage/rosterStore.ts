import { createStore } from 'zustand/vanilla';

import { compareNames, type Player } from '../rules';
import type { Database, DatabaseTask, SqlConnection } from './database';
import type { EventStore } from './eventStore';
import { upsertRows } from './patch';
import { selectRecords } from './table';
import { playersTable } from './tables/core';

/** The write path for players. The roster loads on first use, which keeps it out of start-up. */
export class RosterStore {
  /** All players sorted by name, archived ones included. Undefined until loaded. */
  readonly state = createStore<Player[] | undefined>(() => undefined);

  constructor(
    private readonly database: Database,
    private readonly events: EventStore,
  ) {}

  async loadRoster(): Promise<void> {
    if (!this.state.getState()) this.state.setState(await this.database.read(selectRoster), true);
  }

  /** Inserts or updates `players` in one transaction. */
  savePlayers(players: Player[]): Promise<void> {
    const rows = players.map(playersTable.encodeRecord);
    return this.writeAndReload((connection) => upsertRows(connection, playersTable, rows));
  }

  /** Whether the player is in an event, or Undo could put them back in one. */
  async isPlayerUsed(playerId: string): Promise<boolean> {
    const rows = await this.database.read((connection) =>
      connection.queryRows(
        `SELECT 1 FROM entries WHERE first_player_id = ?1 OR second_player_id = ?1
         UNION ALL SELECT 1 FROM action_log WHERE instr(payload, ?1) LIMIT 1`,
        [playerId],
      ),
    );
    return rows.length > 0;
  }

  /** Rejects with a foreign key violation if the player is in an event. */
  deletePlayer(playerId: string): Promise<void> {
    return this.writeAndReload((connection) =>
      connection.runStatement('DELETE FROM players WHERE id = ?', [playerId]),
    );
  }

  /** Runs `task` in a transaction, then reloads the roster and the opened events. */
  async writeAndReload(task: DatabaseTask<void>): Promise<void> {
    let roster: Player[] = [];
    await this.events.writeAndReload(async (connection) => {
      await task(connection);
      roster = await selectRoster(connection);
    });
    this.state.setState(roster, true);
  }
}

async function selectRoster(connection: SqlConnection): Promise<Player[]> {
  const players = await selectRecords(connection, playersTable);
  return players.sort((first, second) => compareNames(first.name, second.name));
}
