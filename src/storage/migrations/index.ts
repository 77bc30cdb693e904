import { BACKUP_SCHEMA } from './001-initial/backup';
import { CORE_SCHEMA } from './001-initial/core';
import { LEAGUE_SCHEMA } from './001-initial/league';
import { SOCIAL_SCHEMA } from './001-initial/social';
import { TOURNAMENT_SCHEMA } from './001-initial/tournament';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
export const MIGRATIONS: string[] = [
  CORE_SCHEMA + TOURNAMENT_SCHEMA + SOCIAL_SCHEMA + LEAGUE_SCHEMA + BACKUP_SCHEMA,
];
