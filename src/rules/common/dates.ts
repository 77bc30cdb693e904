import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ClockTime, IsoDate, Timestamp } from '../model';

export function toIsoDate(time: Timestamp | Date): IsoDate {
  return format(time, 'yyyy-MM-dd');
}

export function toTimestamp(date: IsoDate, time: ClockTime = '00:00'): Timestamp {
  return parseISO(`${date}T${time}`).getTime();
}

/** "17:30" */
export function formatTime(time: Timestamp | Date): ClockTime {
  return format(time, 'HH:mm');
}

/** "Sat 9 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** "Mon 29 Mar at 19:00" */
export function formatDateTime(time: Timestamp): string {
  return format(time, "EEE d MMM 'at' HH:mm");
}

/** "17:30", with the day added if it is not `date`: "01:15 on Sun 10 Jan". */
export function formatTimeFrom(time: Timestamp, date: IsoDate): string {
  return toIsoDate(time) === date ? formatTime(time) : format(time, "HH:mm 'on' EEE d MMM");
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
