import { DEFAULT_POINTS, type LeagueConfig } from '../../../rules';

export interface LeagueOptions extends Pick<
  LeagueConfig,
  'structure' | 'boxSize' | 'periodDays' | 'points' | 'minMatchCount'
> {
  /** Absent for the structure's default. */
  moveCount?: number;
}

export const DEFAULT_LEAGUE_OPTIONS: LeagueOptions = {
  structure: 'boxes',
  boxSize: 6,
  periodDays: 42,
  points: DEFAULT_POINTS,
  minMatchCount: 0,
};

/** Returns the draft update that merges `changes` into the league's options. */
export function mergeLeagueOptions(
  changes: Partial<LeagueOptions>,
): (draft: { league: LeagueOptions }) => { league: LeagueOptions } {
  return ({ league }) => ({ league: { ...league, ...changes } });
}
