import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { getAt, toIsoDate, toTimestamp } from '../common';
import type { Box, IsoDate, League, Period } from '../model';

export type PeriodDates = Pick<Period, 'start' | 'end'>;

export function getPeriodId(index: number): string {
  return `P${index + 1}`;
}

export function getPeriodName(index: number): string {
  return `Period ${index + 1}`;
}

export function getLatestPeriod(league: League): Period {
  return getAt(league.periods, league.periods.length - 1);
}

export function replacePeriod(league: League, period: Period): League {
  return { ...league, periods: league.periods.map((old) => (old.id === period.id ? period : old)) };
}

export function listPeriodBoxes(league: League, period = getLatestPeriod(league)): Box[] {
  return league.boxes.filter((box) => box.periodId === period.id);
}

/** The entry's box in the latest period. */
export function findEntryBox(league: League, entryId: string): Box | undefined {
  return listPeriodBoxes(league).find((box) => box.entryIds.includes(entryId));
}

export function isPeriodLocked(league: League, period: Period): boolean {
  return period.status === 'locked' || league.status === 'locked';
}

/** The last day of a period of `periodDays` days whose first day is `start`. */
export function getPeriodEnd(start: IsoDate, periodDays: number): IsoDate {
  return toIsoDate(addDays(toTimestamp(start), periodDays - 1));
}

/** Counts both the first and the last day. */
export function countPeriodDays({ start, end }: PeriodDates): number {
  return differenceInCalendarDays(toTimestamp(end), toTimestamp(start)) + 1;
}

/** "9 Jan – 19 Feb 2027" */
export function formatPeriodDates({ start, end }: PeriodDates): string {
  return `${format(toTimestamp(start), 'd MMM')} – ${format(toTimestamp(end), 'd MMM yyyy')}`;
}
