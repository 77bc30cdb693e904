import type { DayEvent } from './event';
import type { Match, MatchFormat } from './match';

export type SocialFormat = 'mixin' | 'mixed' | 'fixed' | 'ladder';
export type RankBy = 'wins' | 'games';

export interface SocialConfig {
  format: SocialFormat;
  /** The number of rounds to play, including those not yet generated. */
  rounds: number;
  rankBy: RankBy;
  matchFormat: MatchFormat;
}

/** The two sides of a match. */
export type Matchup = Pick<Match, 'entryAIds' | 'entryBIds'>;

/** Who plays and who rests in one round. An entry in neither list is absent for that round. */
export interface Lineup {
  /** In court order. */
  matchups: Matchup[];
  restingIds: string[];
}

/** A generated round. Its matches are in `Social.matches`. */
export interface SocialRound {
  id: string;
  /** Counts from 1. */
  number: number;
  /** In court order. */
  matchIds: string[];
  restingIds: string[];
}

/** The lineup that the look-ahead search chose for a round that is not yet generated. */
export interface PlannedRound extends Lineup {
  id: string;
  number: number;
}

export interface Social extends DayEvent {
  kind: 'social';
  config: SocialConfig;
  /** Sorted by `number`. */
  rounds: SocialRound[];
  /** Sorted by `number`. Never shown, and discarded when the players, courts or history change. */
  plannedRounds: PlannedRound[];
}
