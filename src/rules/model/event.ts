import type { Match } from './match';
import type { Player } from './player';
import type { ClockTime, IsoDate, Timestamp } from './time';

export type EventKind = 'tournament' | 'social' | 'league';
export type EventStatus = 'draft' | 'live' | 'finished' | 'locked';
export type Sport = 'tennis' | 'padel' | 'pickleball';
export type Discipline = 'singles' | 'doubles';
export type Category = 'men' | 'ladies' | 'mixed' | 'open';

/** A single player or a pair taking part in one event. */
export interface Entry {
  id: string;
  playerIds: string[];
  seed?: number;
  wildcard: boolean;
  checkedIn: boolean;
  withdrawn: boolean;
  /** The entry withdrew after its rank in its group became final, so it keeps that rank. */
  withdrawnAfterGroup?: boolean;
  /** The match whose walkover or retirement caused the withdrawal, if one did. */
  withdrawalMatchId?: string;
  arriveAt?: Timestamp;
  leaveAt?: Timestamp;
}

export interface Court {
  id: string;
  name: string;
  order: number;
  /** False while the court is out of use. */
  available: boolean;
}

/** What the events list shows of an event. */
export interface EventSummary {
  id: string;
  kind: EventKind;
  sport: Sport;
  name: string;
  date: IsoDate;
  status: EventStatus;
  createdAt: Timestamp;
  finishedAt?: Timestamp;
}

/** What every kind of event holds. The records are keyed by id, and their key order is undefined. */
export interface EventBase extends EventSummary {
  entries: Record<string, Entry>;
  matches: Record<string, Match>;
  /** A read-only copy of the roster's players who are in `entries`. */
  players: Record<string, Player>;
}

export interface DayTimes {
  startTime: ClockTime;
  /** A finish at or before `startTime` is on the next day. */
  finishTime: ClockTime;
  avgMatchMin: number;
}

/** An event played on the club's courts in one day: a tournament or a social. */
export interface DayEvent extends EventBase, DayTimes {
  /** Sorted by `order`. */
  courts: Court[];
}
