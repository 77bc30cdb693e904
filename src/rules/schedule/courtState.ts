import { millisecondsInMinute } from 'date-fns/constants';

import type { DayEvent, Timestamp } from '../model';
import { createBooking, listEntryIds, type Booking, type Fixture } from './fixture';

/** A match that has run over is expected to need this much longer. */
const OVERRUN_ALLOWANCE_MS = 5 * millisecondsInMinute;

/** A snapshot of the courts and the queue. Starting matches updates it in place. */
export interface CourtState {
  /** The courts in use, in the order in which they are filled. */
  courtIds: string[];
  playing: Booking[];
  /** The moved matches that have not started, earliest first. */
  pinned: Booking[];
  /** The fixtures that have not started, pinned ones included, in listed order. */
  waiting: Fixture[];
  /** By fixture id, the court that a waiting fixture is restricted to. */
  assignedCourtIds: Map<string, string>;
  /** By entry id, when the entry last came off court. */
  lastFinishTimes: Map<string, Timestamp>;
}

export function createCourtState(event: DayEvent, fixtures: Fixture[], now: Timestamp): CourtState {
  const state: CourtState = {
    courtIds: event.courts.filter((court) => court.available).map((court) => court.id),
    playing: [],
    pinned: [],
    waiting: [],
    assignedCourtIds: new Map(),
    lastFinishTimes: getLastFinishTimes(event),
  };
  for (const fixture of fixtures) {
    const record = event.matches[fixture.id];
    if (record?.status !== 'playing') state.waiting.push(fixture);
    if (record?.courtId === undefined) continue;

    if (record.status === 'playing') {
      const booking = createBooking(
        fixture,
        record.courtId,
        Math.min(record.startedAt ?? now, now),
      );
      state.playing.push(
        booking.end > now ? booking : { ...booking, end: now + OVERRUN_ALLOWANCE_MS },
      );
    } else {
      state.assignedCourtIds.set(fixture.id, record.courtId);
      if (record.scheduledAt !== undefined) {
        const booking = createBooking(fixture, record.courtId, record.scheduledAt);
        state.pinned.push({ ...booking, awaitedIds: getAwaitedIds(fixture, fixtures) });
      }
    }
  }
  state.pinned.sort((first, second) => first.start - second.start);
  return state;
}

/** The transitive prerequisites of `fixture`. `fixtures` is in dependency order. */
function getAwaitedIds(fixture: Fixture, fixtures: Fixture[]): Set<string> {
  const awaitedIds = new Set(fixture.prerequisiteIds);
  for (const { id, prerequisiteIds } of [...fixtures].reverse()) {
    if (awaitedIds.has(id))
      prerequisiteIds.forEach((prerequisiteId) => awaitedIds.add(prerequisiteId));
  }
  return awaitedIds;
}

function getLastFinishTimes(event: DayEvent): Map<string, Timestamp> {
  const finishTimes = new Map<string, Timestamp>();
  for (const match of Object.values(event.matches)) {
    // A walkover before play took nobody onto a court.
    if (match.finishedAt === undefined || match.sets.length === 0) continue;
    for (const entryId of listEntryIds(match)) {
      finishTimes.set(entryId, Math.max(match.finishedAt, finishTimes.get(entryId) ?? 0));
    }
  }
  return finishTimes;
}

export function listAbsentEntryIds(event: DayEvent, fixture: Fixture): string[] {
  return listEntryIds(fixture).filter((entryId) => !event.entries[entryId]?.checkedIn);
}
