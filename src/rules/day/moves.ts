import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { formatTime } from '../common';
import { getEntryName, updateEntry } from '../events';
import {
  createRefusal,
  type Command,
  type Refusal,
  type ScheduledEvent,
  type Timestamp,
} from '../model';
import {
  createBooking,
  createCourtState,
  createPendingRecord,
  findClash,
  findSharedEntryId,
  formatPairing,
  getCourtName,
  getFinishTime,
  getScheduleStart,
  listEntryIds,
  projectSchedule,
  putRecords,
  requeueMatches,
} from '../schedule';
import type { Booking, CourtSlot, Fixture } from '../schedule';
import { getMatchDetails, listFixtures, rescheduleEvent } from './eventFixtures';

export interface MoveInput extends CourtSlot {
  matchId: string;
}

const NOT_MOVABLE = createRefusal('not_movable', 'This match is no longer waiting to be played.');

export function findFixture(event: ScheduledEvent, matchId: string): Fixture | undefined {
  return listFixtures(event).find((fixture) => fixture.id === matchId);
}

/** The matches that are on court or were moved. */
function listFixedBookings(event: ScheduledEvent, now: Timestamp): Booking[] {
  const { playing, pinned } = createCourtState(event, listFixtures(event), now);
  return [...playing, ...pinned];
}

/** Returns the refusal for a move that cannot be made. A clash is named. */
export function validateMove(
  event: ScheduledEvent,
  { matchId, courtId, start }: MoveInput,
  now: Timestamp,
): Refusal | undefined {
  const fixture = findFixture(event, matchId);
  if (!fixture || event.status === 'finished') return NOT_MOVABLE;
  if (!event.courts.some((court) => court.id === courtId && court.available)) {
    return createRefusal('court_unavailable', `${getCourtName(event, courtId)} is out of use.`);
  }
  if (start < startOfMinute(now).getTime()) {
    return createRefusal(
      'time_passed',
      `${formatTime(start)} has already passed. Choose a later time.`,
    );
  }
  const clash = findClash(
    listFixedBookings(event, now),
    createBooking(fixture, courtId, Math.max(start, now)),
  );
  if (!clash) return undefined;

  const pairing = formatPairing(getMatchDetails(event, clash.fixture.id));
  const courtName = getCourtName(event, clash.courtId);
  const interval = `from ${formatTime(clash.start)} to about ${formatTime(clash.end)}`;
  const sharedEntryId = findSharedEntryId(fixture, clash.fixture);
  const message = sharedEntryId
    ? `${getEntryName(event, sharedEntryId)} would be in two places: ${pairing} is on ${courtName} ${interval}.`
    : `${courtName} is taken by ${pairing} ${interval}.`;
  return createRefusal('clash', message);
}

/** The earliest court and time that the match could move to without a clash. */
export function findBestSlot(
  event: ScheduledEvent,
  matchId: string,
  now: Timestamp,
): CourtSlot | undefined {
  const fixture = findFixture(event, matchId);
  if (!fixture) return undefined;
  const scheduleStart = getScheduleStart(event, now);
  const feederBookings = projectSchedule(event, listFixtures(event), scheduleStart).filter(
    (booking) => fixture.prerequisiteIds.includes(booking.fixture.id),
  );
  const readyTime = getFinishTime(feederBookings, scheduleStart);
  const bookings = listFixedBookings(event, now);
  const startTimes = [readyTime, ...bookings.map(({ end }) => end).filter((end) => end > readyTime)]
    .map((time) =>
      time === now ? now : roundToNearestMinutes(time, { roundingMethod: 'ceil' }).getTime(),
    )
    .sort((first, second) => first - second);

  const current = bookings.find((booking) => booking.fixture.id === matchId);
  const courts = event.courts.filter((court) => court.available);
  return startTimes
    .flatMap((start) => courts.map((court) => ({ courtId: court.id, start })))
    .filter(
      ({ courtId, start }) =>
        !(courtId === current?.courtId && start === Math.max(current.start, now)),
    )
    .find(({ courtId, start }) => !findClash(bookings, createBooking(fixture, courtId, start)));
}

/** Pins a match to a court and a time. It starts there by itself once that time has come. */
export const moveMatch: Command<ScheduledEvent, MoveInput> = (event, input, { now }) => {
  const { matchId, courtId, start } = input;
  const fixture = findFixture(event, matchId);
  const refusal = validateMove(event, input, now);
  if (refusal || !fixture) return refusal ?? NOT_MOVABLE;

  const edited = putRecords(event, [
    { ...createPendingRecord(fixture, now), courtId, scheduledAt: start },
  ]);
  const description = `Moved ${formatPairing(getMatchDetails(event, matchId))} to ${getCourtName(event, courtId)} at ${formatTime(start)}`;
  const change = rescheduleEvent(event, edited, { type: 'move_match', description }, now);
  return { ...change, notice: change.notice ?? description };
};

/** Returns a moved match to the queue. */
export const cancelMove: Command<ScheduledEvent, { matchId: string }> = (
  event,
  { matchId },
  { now },
) => {
  if (event.matches[matchId]?.scheduledAt === undefined) return NOT_MOVABLE;
  const edited = requeueMatches(event, (match) => match.id === matchId, now);
  const description = `Put ${formatPairing(getMatchDetails(event, matchId))} back in the queue`;
  return rescheduleEvent(event, edited, { type: 'cancel_move', description }, now);
};

/** Starts a ready match at once, checking its entries in. A match on that court is requeued. */
export const startMatchNow: Command<ScheduledEvent, Omit<MoveInput, 'start'>> = (
  event,
  { matchId, courtId },
  { now },
) => {
  const fixture = findFixture(event, matchId);
  if (event.status !== 'live' || fixture?.prerequisiteIds.length !== 0) {
    return createRefusal('not_ready', 'This match is not ready to start.');
  }
  const displacedMatch = Object.values(event.matches).find(
    (match) => match.status === 'playing' && match.courtId === courtId && match.id !== matchId,
  );
  const cleared = requeueMatches(event, (match) => match === displacedMatch, now);
  const refusal = validateMove(cleared, { matchId, courtId, start: now }, now);
  if (refusal) return refusal;

  const checkedIn = listEntryIds(fixture).reduce(
    (state, entryId) => updateEntry(state, entryId, { checkedIn: true }),
    cleared,
  );
  const edited = putRecords(checkedIn, [
    { ...createPendingRecord(fixture, now), status: 'playing', courtId, startedAt: now },
  ]);
  const courtName = getCourtName(event, courtId);
  const description = `Started ${formatPairing(getMatchDetails(event, matchId))} on ${courtName}`;
  const warning = displacedMatch && {
    title: `Take over ${courtName}?`,
    message: `${formatPairing(getMatchDetails(event, displacedMatch.id))} is on it now, and will go back in the queue.`,
    confirmLabel: 'Start now',
  };
  return { ...rescheduleEvent(event, edited, { type: 'start_match', description }, now), warning };
};
