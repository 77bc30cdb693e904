import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import {
  formatTime,
  toIsoDate,
  toTimestamp,
  type ClockTime,
  type EventKind,
  type IsoDate,
  type Timestamp,
} from '../../rules';

const DURATION_HOURS = { tournament: 8, social: 2 };
const EARLIEST_START = '07:00';
const LATEST_START = '20:30';
const MORNING_START = '10:00';
const LATEST_FINISH = '22:00';

interface DefaultTimes {
  date: IsoDate;
  startTime: ClockTime;
  finishTime: ClockTime;
}

/** A league starts today. Other events start at the next half hour or, at night, the next morning. */
export function getDefaultTimes(kind: EventKind, now: Timestamp): DefaultTimes {
  const start = getDefaultStart(now);
  const date = toIsoDate(start);
  const hours = kind === 'social' ? DURATION_HOURS.social : DURATION_HOURS.tournament;
  const finish = min([addHours(start, hours), toTimestamp(date, LATEST_FINISH)]);
  return {
    date: kind === 'league' ? toIsoDate(now) : date,
    startTime: formatTime(start),
    finishTime: formatTime(finish),
  };
}

function getDefaultStart(now: Timestamp): Timestamp {
  const nextHalfHour = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  const time = formatTime(nextHalfHour);
  if (time >= EARLIEST_START && time <= LATEST_START) return nextHalfHour.getTime();
  return toTimestamp(toIsoDate(addDays(nextHalfHour, time > LATEST_START ? 1 : 0)), MORNING_START);
}
