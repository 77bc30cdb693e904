import { formatCount } from '../common';
import type { Player } from '../model';

export const MAX_ROSTER_ROWS = 5000;

/** The number of leading non-empty rows that may hold a title and a header. */
export const MAX_PREAMBLE_ROWS = 30;

const MAX_QUOTED_LENGTH = 40;

export interface PastedPlayer
  extends Pick<Player, 'name'>, Partial<Pick<Player, 'gender' | 'level' | 'rating'>> {
  /** The same value on both players of a pair. */
  pairId?: string;
  /** Why the list suggests that this player is not taking part, such as a "Reserves" heading. */
  exclusionReason?: string;
}

export interface RosterProblem {
  /** The line of the pasted text, counted from 1. */
  line: number;
  message: string;
}

export interface RosterReading {
  players: PastedPlayer[];
  problems: RosterProblem[];
  /** The header labels of the columns that were not read. */
  ignoredColumns?: string[];
}

export function createReading(
  line: number,
  players: PastedPlayer[],
  messages: string[] = [],
): RosterReading {
  return { players, problems: messages.map((message) => ({ line, message })) };
}

export function mergeReadings(readings: RosterReading[]): RosterReading {
  return {
    players: readings.flatMap((reading) => reading.players),
    problems: readings.flatMap((reading) => reading.problems),
  };
}

/** Marks the players of `reading` as a pair if there are exactly two. */
export function markPair(reading: RosterReading, pairId: string): RosterReading {
  if (reading.players.length !== 2) return reading;
  return { ...reading, players: reading.players.map((player) => ({ ...player, pairId })) };
}

/** The refusal of a whole paste, whose first row past `MAX_ROSTER_ROWS` is on `line`. */
export function refuseLongRoster(line: number): RosterReading {
  const limit = formatCount(MAX_ROSTER_ROWS, 'row');
  return createReading(line, [], [`This list is too long. Paste up to ${limit} at a time.`]);
}

/** Quotes pasted text in a message, truncated to `MAX_QUOTED_LENGTH` code points. */
export function quoteText(text: string): string {
  const excerpt = Array.from(text.slice(0, MAX_QUOTED_LENGTH * 2))
    .slice(0, MAX_QUOTED_LENGTH)
    .join('');
  return `“${excerpt}${excerpt.length < text.length ? '…' : ''}”`;
}
