import type { EventBase } from './event';
import type { MatchFormat } from './match';

export type LeagueStructure = 'boxes' | 'pyramid';

export interface LeagueConfig {
  structure: LeagueStructure;
  boxSize: number;
  moveCount: number;
  periodDays: number;
  matchFormat: MatchFormat;
}

export interface League extends EventBase {
  kind: 'league';
  config: LeagueConfig;
}
