import { partition } from 'es-toolkit';

import type { DayEvent, Timestamp } from '../model';
import { createCourtState, listAbsentEntryIds } from './courtState';
import { listEntryIds, type Booking, type Fixture } from './fixture';
import { startMatches } from './startMatches';

/**
 * Plays the rest of the day through from `start`, with each match taking its expected duration.
 * Returns the matches on court, then the expected bookings in order of time. An entry that is not
 * checked in is assumed to arrive as the next match ends.
 */
export function projectSchedule(event: DayEvent, fixtures: Fixture[], start: Timestamp): Booking[] {
  const state = createCourtState(event, fixtures, start);
  const finishedIds = new Set<string>();
  const isFinished = (fixtureId: string): boolean => finishedIds.has(fixtureId);
  const isReady = (fixture: Fixture): boolean => fixture.prerequisiteIds.every(isFinished);
  const isReadyNow = (fixture: Fixture): boolean =>
    isReady(fixture) && listAbsentEntryIds(event, fixture).length === 0;

  const bookings = [...state.playing, ...startMatches(state, start, isReadyNow)];
  if (bookings.length === 0) bookings.push(...startMatches(state, start, isReady));

  let time = start;
  while (state.waiting.length > 0) {
    const endTimes = state.playing.map((booking) => booking.end);
    const pinTimes = state.pinned
      .map((booking) => booking.start)
      .filter((pinTime) => pinTime > time);
    time = Math.min(...endTimes, ...pinTimes);
    if (time === Infinity) break;

    const [finished, playing] = partition(state.playing, (booking) => booking.end <= time);
    state.playing = playing;
    for (const { fixture } of finished) {
      finishedIds.add(fixture.id);
      for (const entryId of listEntryIds(fixture)) state.lastFinishTimes.set(entryId, time);
    }
    bookings.push(...startMatches(state, time, isReady));
  }
  return bookings;
}

/** When the last of `bookings` ends, or `start` if there are none. */
export function getFinishTime(bookings: Booking[], start: Timestamp): Timestamp {
  return bookings.reduce((latest, booking) => Math.max(latest, booking.end), start);
}
