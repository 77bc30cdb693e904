import { nanoid } from 'nanoid/non-secure';

import type { CommandContext, Random, Timestamp } from '../rules';
import { createDatabase, type Database, type SqlConnection } from './database';
import { EventStore } from './eventStore';
import { migrateDatabase } from './migrateDatabase';
import { RosterStore } from './rosterStore';

const ID_LENGTH = 12;

/** Everything that the app stores. */
export interface Club {
  database: Database;
  events: EventStore;
  roster: RosterStore;
  createContext(): CommandContext;
}

export async function openClub(
  connection: SqlConnection,
  getNow: () => Timestamp,
  random: Random,
): Promise<Club> {
  // Foreign keys are off by default on each new connection.
  await connection.runScript('PRAGMA foreign_keys = ON');
  const database = createDatabase(connection);
  await migrateDatabase(database);

  const createId = (): string => nanoid(ID_LENGTH);
  const createContext = (): CommandContext => ({ now: getNow(), random, createId });
  const events = new EventStore(database, createContext);
  return { database, events, roster: new RosterStore(database, events), createContext };
}
