import type { Timestamp } from './time';

export type MatchFormat =
  'bo3' | 'bo3_mtb' | 'fast4' | 'one_set' | 'timed' | 'game_11' | 'game_15' | 'game_21' | 'bo3_11';

export type Side = 'a' | 'b';

export const SIDES: Side[] = ['a', 'b'];

export interface SetScore {
  a: number;
  b: number;
  /** The tiebreak loser's points. */
  tb?: number;
}

export type ScoreStatus = 'done' | 'walkover' | 'retired';

/**
 * How a match ended. `winner` is absent in two cases: a draw (`status` is `done`) and neither side
 * turning up (`status` is `walkover`). `sets` holds only what was played.
 */
export interface Score {
  status: ScoreStatus;
  winner?: Side;
  sets: SetScore[];
}

/** A score between the entries with ids `a` and `b`. */
export interface Result extends Score {
  a: string;
  b: string;
}

/** The stored facts about a match. Readiness, later sides and expected times are derived. */
export interface Match {
  /** The draw key, such as `main-R1-3`. Unique within its event. */
  id: string;
  round: number;
  /** One entry per side, or two where a social pairs individuals. Empty while undecided. */
  entryAIds: string[];
  entryBIds: string[];
  status: 'pending' | 'playing' | ScoreStatus;
  sets: SetScore[];
  winner?: Side;
  /** The walkover follows from a withdrawal, and was not entered by the organiser. */
  automatic?: boolean;
  courtId?: string;
  /** Set by a move: the match keeps `courtId` and does not auto-start before this time. */
  scheduledAt?: Timestamp;
  startedAt?: Timestamp;
  finishedAt?: Timestamp;
  /** The league box that the match counts in. */
  boxId?: string;
  updatedAt: Timestamp;
}

export type ScoredMatch = Match & Score;

export function hasScore(match: Match | undefined): match is ScoredMatch {
  return match !== undefined && match.status !== 'pending' && match.status !== 'playing';
}

export function hasEnteredScore(match: Match | undefined): match is ScoredMatch {
  return hasScore(match) && !match.automatic;
}

export function getOppositeSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}
