// The tools beside the app. Browser tests call them through `window.devTools`.
import { router } from 'expo-router';

import type { ClubEvent, Player } from '../src/rules';
import { getClub, getConnection } from './browserClub';
import { setClock } from './clock';
import { loadSampleClub } from './sample/loadSampleClub';

export const devTools = {
  setClock,

  async loadSampleClub(): Promise<void> {
    await loadSampleClub(await getClub());
  },

  async failNextWrite(): Promise<void> {
    (await getConnection()).failNextWrite();
  },

  async savePlayers(players: Player[]): Promise<void> {
    await (await getClub()).roster.savePlayers(players);
  },

  async saveAndOpenEvent(event: ClubEvent): Promise<void> {
    await devTools.savePlayers(Object.values(event.players));
    await (await getClub()).events.createEvent(event);
    router.navigate(`/events/${event.id}`);
  },

  /** Drops every table and setting, as uninstalling the app would, and reloads. */
  async resetApp(): Promise<void> {
    const connection = await getConnection();
    const tables = await connection.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const dropStatements = tables.map(({ name }) => `DROP TABLE "${name}";`).join('');
    await connection.runScript(
      `PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0;`,
    );
    localStorage.clear();
    location.assign('/');
  },
};
