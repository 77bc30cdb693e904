import { indexById } from '../common';
import { isSameResult } from '../events';
import { hasEnteredScore, hasScore, type DayEvent, type Match, type Timestamp } from '../model';
import type { Fixture } from './fixture';

/** The record of a match that has no result, court or time. */
export function createPendingRecord(
  { id, round, entryAIds, entryBIds }: Pick<Fixture, 'id' | 'round' | 'entryAIds' | 'entryBIds'>,
  now: Timestamp,
): Match {
  return { id, round, entryAIds, entryBIds, status: 'pending', sets: [], updatedAt: now };
}

/** Stores `records`. One that repeats a stored result is skipped, so it logs no action. */
export function putRecords<State extends Pick<DayEvent, 'matches'>>(
  event: State,
  records: Match[],
): State {
  const changedRecords = records.filter(
    (record) => !(hasEnteredScore(record) && isSameResult(event.matches[record.id], record)),
  );
  if (changedRecords.length === 0) return event;
  return { ...event, matches: { ...event.matches, ...indexById(changedRecords) } };
}

/** Clears the court and time of each unscored match that satisfies `predicate`. */
export function requeueMatches<State extends DayEvent>(
  event: State,
  predicate: (match: Match) => boolean,
  now: Timestamp,
): State {
  const matches = Object.values(event.matches).filter(
    (match) => predicate(match) && !hasScore(match),
  );
  return putRecords(
    event,
    matches.map((match) => createPendingRecord(match, now)),
  );
}
