import type { Discipline, EventBase } from './event';
import type { MatchFormat } from './match';
import type { IsoDate, Timestamp } from './time';

export type LeagueStructure = 'boxes' | 'pyramid';

export interface PointsScheme {
  win: number;
  draw: number;
  loss: number;
  walkoverLoss: number;
  perSet: number;
  perGame: number;
}

export interface LeagueConfig {
  structure: LeagueStructure;
  discipline: Discipline;
  /** The target box size, 4–8. */
  boxSize: number;
  /** How many entries go up, and how many down, between each adjacent pair of boxes. */
  moveCount: number;
  periodDays: number;
  matchFormat: MatchFormat;
  /** The length of a timed match. */
  timedMin?: number;
  points: PointsScheme;
  /** The matches an entry must play to be promoted. 0 for no minimum. */
  minMatchCount: number;
}

export interface Period {
  id: string;
  /** Zero-based. */
  index: number;
  start: IsoDate;
  /** The last day of play. */
  end: IsoDate;
  /** Only a draft league's first period is in `review`. The last period locks with the event. */
  status: 'review' | 'active' | 'closed' | 'locked';
  closedAt?: Timestamp;
  /**
   * The promotions and relegations that the next period was built on, as destinations by entry id.
   * A correction is compared with them.
   */
  appliedExchanges?: Record<string, BoxPosition>;
}

/** The parent of a box is at `level` − 1 and `slot` ÷ 2, rounded down. */
export interface BoxPosition {
  /** 1 is the top. */
  level: number;
  /** Zero-based, from the left of a full pyramid level. Always 0 in classic boxes. */
  slot: number;
}

export interface Box extends BoxPosition {
  id: string;
  periodId: string;
  /** "Box 2", or "Box 2A" in a pyramid. */
  name: string;
  /** The current members, in starting order. */
  entryIds: string[];
}

export type MoveKind =
  'up' | 'down' | 'across' | 'stayed' | 'joined' | 'returned' | 'sat_out' | 'left';

/** The record of a move at the start of, or during, a period. */
export interface BoxMove {
  id: string;
  periodId: string;
  /** The move's index within its period. */
  order: number;
  entryId: string;
  kind: MoveKind;
  /** Absent for `sat_out` and `left`. */
  toBoxId?: string;
  /** The explanation that the organiser was shown. */
  reason: string;
}

/** An entry that is sitting out, with the position of its last box. */
export interface Absence extends BoxPosition {
  /** The entry's id. */
  id: string;
}

/** The organiser's decision about one entry for the next period, with the box chosen, if any. */
export interface ReviewEdit extends Partial<BoxPosition> {
  /** The entry's id. */
  id: string;
  /** Box sizes are balanced around a `pin`. A `move` is applied after balancing. */
  kind: 'join' | 'return' | 'sit_out' | 'leave' | 'pin' | 'move';
}

/** The review's choices for the next period as a whole. */
export interface ReviewOptions {
  evenOut: boolean;
  /** Absent for a period of `periodDays`. */
  end?: IsoDate;
}

/**
 * A league with some or all of its periods. It is opened without its locked periods and the records
 * that only they refer to, and every command needs its latest period. `matches` holds results only:
 * unplayed and void fixtures are derived from the boxes.
 */
export interface League extends EventBase {
  kind: 'league';
  config: LeagueConfig;
  /** Sorted by `index`. */
  periods: Period[];
  /** Within a period, sorted by `level`, then `slot`. */
  boxes: Box[];
  /** Within a period, sorted by `order`. */
  moves: BoxMove[];
  absences: Record<string, Absence>;
  reviewOptions: ReviewOptions;
  reviewEdits: Record<string, ReviewEdit>;
}
