import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';

import { toIsoDate, toTimestamp } from '../common';
import type { ClockTime, DayEvent, Timestamp } from '../model';

export interface DayWindow {
  start: Timestamp;
  finish: Timestamp;
}

/** The planned start and finish. A finish time at or before the start time is on the next day. */
export function getDayWindow({
  date,
  startTime,
  finishTime,
}: Pick<DayEvent, 'date' | 'startTime' | 'finishTime'>): DayWindow {
  const start = toTimestamp(date, startTime);
  const finish = toTimestamp(date, finishTime);
  return { start, finish: finish > start ? finish : addDays(finish, 1).getTime() };
}

/** The earliest time at which a match can start: now or, before play, the planned start. */
export function getScheduleStart(event: DayEvent, now: Timestamp): Timestamp {
  return event.status === 'draft' ? Math.max(now, getDayWindow(event).start) : now;
}

/** Reads `time` on the day of `reference`, or on the next day if that is over 12 hours earlier. */
export function resolveClockTime(time: ClockTime, reference: Timestamp): Timestamp {
  const sameDayTime = toTimestamp(toIsoDate(reference), time);
  const isAfterMidnight = reference - sameDayTime > 12 * millisecondsInHour;
  return isAfterMidnight ? addDays(sameDayTime, 1).getTime() : sameDayTime;
}
