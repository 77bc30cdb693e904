import type { TournamentConfig } from '../../../rules';

export interface TournamentOptions extends Pick<
  TournamentConfig,
  'format' | 'groupSize' | 'firstMatchConsolation' | 'consolationMatchFormat'
> {
  /** The keys of the seeded entries in order. Absent for the proposed seeds. */
  seedKeys?: string[];
  wildcardKeys: string[];
}

export const DEFAULT_TOURNAMENT_OPTIONS: TournamentOptions = {
  format: 'knockout_consolation',
  groupSize: 4,
  firstMatchConsolation: false,
  wildcardKeys: [],
};
