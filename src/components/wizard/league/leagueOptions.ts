import type { LeagueStructure } from '../../../rules';

export interface LeagueOptions {
  structure: LeagueStructure;
}

export const DEFAULT_LEAGUE_OPTIONS: LeagueOptions = { structure: 'boxes' };
