import { getNameError, normalizeName } from '../common';
import {
  createRefusal,
  type Command,
  type DayTimes,
  type IsoDate,
  type ScheduledEvent,
  type Timestamp,
} from '../model';
import { requeueMatches } from '../schedule';
import { rescheduleEvent } from './eventFixtures';

export const MIN_MATCH_MINUTES = 5;
export const MAX_MATCH_MINUTES = 240;

export interface DayDetails extends DayTimes {
  name: string;
  date: IsoDate;
}

export function getDayTimesError({
  startTime,
  finishTime,
  avgMatchMin,
}: DayTimes): string | undefined {
  if (startTime === finishTime) return 'The finish time must differ from the start time.';
  if (avgMatchMin >= MIN_MATCH_MINUTES && avgMatchMin <= MAX_MATCH_MINUTES) return undefined;
  return `A match must take between ${MIN_MATCH_MINUTES} and ${MAX_MATCH_MINUTES} minutes.`;
}

export const editDetails: Command<ScheduledEvent, DayDetails> = (event, details, { now }) => {
  const { date, startTime, finishTime, avgMatchMin } = details;
  const name = normalizeName(details.name);
  const error = getNameError(name) ?? getDayTimesError(details);
  if (error) return createRefusal('invalid_details', error);

  const edited = { ...changeDate(event, date, now), name, startTime, finishTime, avgMatchMin };
  return rescheduleEvent(
    event,
    edited,
    { type: 'edit_details', description: 'Edited the name and times' },
    now,
  );
};

/** A new date clears the moves, whose times belong to the old date. */
export function changeDate(event: ScheduledEvent, date: IsoDate, now: Timestamp): ScheduledEvent {
  if (date === event.date) return event;
  return requeueMatches({ ...event, date }, (match) => match.scheduledAt !== undefined, now);
}
