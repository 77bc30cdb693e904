import type { DayEvent, Timestamp } from '../model';
import { createCourtState, listAbsentEntryIds } from './courtState';
import type { Fixture } from './fixture';
import { createPendingRecord, putRecords } from './matchRecords';
import { startMatches } from './startMatches';

/** Auto-start: fills the idle courts of a live event, `freedCourtId` first. Returns `event` if none can be. */
export function fillCourts<State extends DayEvent>(
  event: State,
  fixtures: Fixture[],
  now: Timestamp,
  freedCourtId?: string,
): State {
  if (event.status !== 'live') return event;
  const state = createCourtState(event, fixtures, now);
  state.courtIds.sort(
    (first, second) => Number(second === freedCourtId) - Number(first === freedCourtId),
  );

  const bookings = startMatches(
    state,
    now,
    (fixture) =>
      fixture.prerequisiteIds.length === 0 && listAbsentEntryIds(event, fixture).length === 0,
  );
  return putRecords(
    event,
    bookings.map(({ fixture, courtId }) => ({
      ...createPendingRecord(fixture, now),
      status: 'playing',
      courtId,
      startedAt: now,
    })),
  );
}
