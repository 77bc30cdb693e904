import type { Category, DayEvent, Discipline } from './event';
import type { MatchFormat } from './match';

export type TournamentFormat =
  'knockout' | 'knockout_consolation' | 'compass' | 'rr_groups' | 'rr_groups_finals';

export interface TournamentConfig {
  format: TournamentFormat;
  discipline: Discipline;
  category: Category;
  matchFormat: MatchFormat;
  /** The length of a timed match. */
  timedMin?: number;
  /** The target group size, 3–6. */
  groupSize: number;
  /** "Everyone gets two matches": a bye-holder who loses its first match joins the consolation. */
  firstMatchConsolation: boolean;
  /** Absent when the consolation is played in `matchFormat`. */
  consolationMatchFormat?: MatchFormat;
}

/** Where the entries were drawn. A bracket format fills `lines`; a group format fills `groups`. */
export interface Draw {
  /** Entry ids from the top line down. `null` is a bye. */
  lines: (string | null)[];
  /** Each group's entry ids in starting order. */
  groups: string[][];
}

export interface Tournament extends DayEvent {
  kind: 'tournament';
  config: TournamentConfig;
  draw: Draw;
}
