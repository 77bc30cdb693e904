import { rescheduleEvent } from './day';
import { AUTOMATIC_ACTION, isLockDue, LOCK_ACTION } from './events';
import { refreshLeague } from './league';
import type { Change, ClubEvent, CommandContext } from './model';

/** Returns the change that has fallen due by `context.now`, if any: a lock or an auto-start. */
export function refreshEvent(
  event: ClubEvent,
  context: CommandContext,
): Change<ClubEvent> | undefined {
  if (isLockDue(event, context.now)) {
    return { ok: true, event: { ...event, status: 'locked' }, action: LOCK_ACTION };
  }
  if (event.kind === 'league') return refreshLeague(event, context);

  // Every command fills the idle courts, so only a moved match makes auto-start depend on the time.
  if (Object.values(event.matches).every((match) => match.scheduledAt === undefined))
    return undefined;
  const change = rescheduleEvent(event, event, AUTOMATIC_ACTION, context.now);
  return change.event === event ? undefined : change;
}
