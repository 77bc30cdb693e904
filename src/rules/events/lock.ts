import { millisecondsInHour } from 'date-fns/constants';

import type { EventSummary, Timestamp } from '../model';

export const CORRECTION_WINDOW_HOURS = 48;

/** The end of the correction window: 48 elapsed hours after `closedAt`. */
export function getLockTime(closedAt: Timestamp): Timestamp {
  return closedAt + CORRECTION_WINDOW_HOURS * millisecondsInHour;
}

export function isLockDue(event: EventSummary, now: Timestamp): boolean {
  return (
    event.status === 'finished' &&
    event.finishedAt !== undefined &&
    now >= getLockTime(event.finishedAt)
  );
}
