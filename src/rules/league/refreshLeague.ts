import { getLockTime, LOCK_ACTION } from '../events';
import type { Change, CommandContext, League, Period } from '../model';
import { getLatestPeriod } from './periods';

/** Locks each period whose correction window has ended. The last period locks with the event. */
export function refreshLeague(league: League, { now }: CommandContext): Change<League> | undefined {
  const isLockDue = (period: Period): boolean =>
    period !== getLatestPeriod(league) &&
    period.status === 'closed' &&
    period.closedAt !== undefined &&
    now >= getLockTime(period.closedAt);
  if (!league.periods.some(isLockDue)) return undefined;

  const periods = league.periods.map((period): Period =>
    isLockDue(period) ? { ...period, status: 'locked' } : period,
  );
  const action = { ...LOCK_ACTION, description: 'Locked the previous period’s results' };
  return { ok: true, event: { ...league, periods }, action };
}
