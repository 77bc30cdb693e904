import { addMinutes } from 'date-fns/addMinutes';

import type { Court, ScheduledEvent, Timestamp } from '../model';
import { getFinishTime, getScheduleStart, projectSchedule, type Booking } from '../schedule';
import { countUngeneratedRounds } from '../social';
import { listFixtures } from './eventFixtures';

export interface CourtLane {
  court: Court;
  current?: Booking;
  /** The matches expected on this court next, in order. */
  queue: Booking[];
}

export interface OrderOfPlay {
  lanes: CourtLane[];
  /** Includes the rounds of a social that are not yet generated. */
  expectedFinish: Timestamp;
}

export function getOrderOfPlay(event: ScheduledEvent, now: Timestamp): OrderOfPlay {
  const start = getScheduleStart(event, now);
  const bookings = projectSchedule(event, listFixtures(event), start);
  const lanes = event.courts.map((court): CourtLane => {
    const courtBookings = bookings.filter((booking) => booking.courtId === court.id);
    const current = courtBookings.find(
      ({ fixture }) => event.matches[fixture.id]?.status === 'playing',
    );
    return { court, current, queue: courtBookings.filter((booking) => booking !== current) };
  });
  const ungeneratedMinutes =
    event.kind === 'social' ? countUngeneratedRounds(event) * event.avgMatchMin : 0;
  const expectedFinish = addMinutes(getFinishTime(bookings, start), ungeneratedMinutes).getTime();
  return { lanes, expectedFinish };
}
