import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { sumBy } from 'es-toolkit';

import { formatCount, toTimestamp } from '../common';
import type { Period, Timestamp } from '../model';
import type { BoxTable } from './boxTable';

export interface FixtureProgress {
  playedCount: number;
  totalCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export function getFixtureProgress(tables: BoxTable[]): FixtureProgress {
  const playedCount = sumBy(tables, (table) => table.results.length);
  const totalCount = playedCount + sumBy(tables, (table) => table.unplayedFixtures.length);
  return { playedCount, totalCount, fraction: totalCount === 0 ? 0 : playedCount / totalCount };
}

/** "38 of 80 played (48%)" */
export function describeFixtureProgress(progress: FixtureProgress): string {
  const { playedCount, totalCount, fraction } = progress;
  return `${playedCount} of ${totalCount} played (${Math.round(fraction * 100)}%)`;
}

/** 0 on the period's last day, and negative after it. */
export function countDaysLeft(period: Period, now: Timestamp): number {
  return differenceInCalendarDays(toTimestamp(period.end), now);
}

/** "12 days left", "Last day", "Ended 2 days ago", "Starts in 3 days" or "Closed" */
export function describeTimeLeft(period: Period, now: Timestamp): string {
  if (period.status === 'review') return 'Not started';
  if (period.status !== 'active') return 'Closed';
  const daysToStart = differenceInCalendarDays(toTimestamp(period.start), now);
  if (daysToStart > 0) return `Starts in ${formatCount(daysToStart, 'day')}`;
  const daysLeft = countDaysLeft(period, now);
  if (daysLeft < 0) return `Ended ${formatCount(-daysLeft, 'day')} ago`;
  return daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`;
}
