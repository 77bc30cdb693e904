import type { DayEvent } from './event';
import type { MatchFormat } from './match';

export type SocialFormat = 'mixin' | 'mixed' | 'fixed' | 'ladder';
export type RankBy = 'wins' | 'games';

export interface SocialConfig {
  format: SocialFormat;
  rounds: number;
  rankBy: RankBy;
  matchFormat: MatchFormat;
}

export interface Social extends DayEvent {
  kind: 'social';
  config: SocialConfig;
}
