// The order of play. Auto-start and the projection of the day both run this.
import type { Timestamp } from '../model';
import type { CourtState } from './courtState';
import { createBooking, findClash, listEntryIds, type Booking, type Fixture } from './fixture';

/** Starts a fixture on every idle court that can take one. Updates `state`, and returns the starts. */
export function startMatches(
  state: CourtState,
  now: Timestamp,
  isReady: (fixture: Fixture) => boolean,
): Booking[] {
  const startedBookings: Booking[] = [];
  function startBooking(booking: Booking): void {
    state.playing.push(booking);
    state.pinned = state.pinned.filter(({ fixture }) => fixture !== booking.fixture);
    state.waiting.splice(state.waiting.indexOf(booking.fixture), 1);
    startedBookings.push(booking);
  }

  // A moved match holds its court and players, unless its time has come and it is not ready.
  const heldBookings: Booking[] = [];
  for (const { fixture, courtId, start, awaitedIds } of state.pinned) {
    const isDue = start <= now;
    if (isDue && !isReady(fixture)) continue;
    const booking = createBooking(fixture, courtId, Math.max(start, now));
    if (isDue && !findClash(state.playing, booking)) startBooking(booking);
    else heldBookings.push({ ...booking, awaitedIds });
  }

  const busyCourtIds = new Set(state.playing.map((booking) => booking.courtId));
  const idleCourtIds = state.courtIds.filter((courtId) => !busyCourtIds.has(courtId));
  if (idleCourtIds.length === 0) return startedBookings;

  const pinnedFixtures = new Set(state.pinned.map((booking) => booking.fixture));
  const queue = sortByPriority(
    state,
    state.waiting.filter((fixture) => isReady(fixture) && !pinnedFixtures.has(fixture)),
  );
  for (const courtId of idleCourtIds) {
    const index = queue.findIndex((fixture) => {
      if ((state.assignedCourtIds.get(fixture.id) ?? courtId) !== courtId) return false;
      const booking = createBooking(fixture, courtId, now);
      return !findClash(state.playing, booking) && !findClash(heldBookings, booking);
    });
    const [fixture] = index < 0 ? [] : queue.splice(index, 1);
    if (fixture) startBooking(createBooking(fixture, courtId, now));
  }
  return startedBookings;
}

/** Longest dependent chain first, then earlier round, then longest wait, then listed order. */
function sortByPriority({ lastFinishTimes }: CourtState, fixtures: Fixture[]): Fixture[] {
  return fixtures
    .map((fixture) => {
      const finishTimes = listEntryIds(fixture).map((entryId) => lastFinishTimes.get(entryId) ?? 0);
      return { fixture, waitingSince: Math.max(0, ...finishTimes) };
    })
    .sort(
      (first, second) =>
        second.fixture.chainLength - first.fixture.chainLength ||
        first.fixture.round - second.fixture.round ||
        first.waitingSince - second.waitingSince,
    )
    .map(({ fixture }) => fixture);
}
