import { formatCount, formatDate, toIsoDate } from '../common';
import { CORRECTION_WINDOW_HOURS, getEntryName, updateEntry } from '../events';
import { createRefusal, type Command, type ScheduledEvent } from '../model';
import { getDayWindow, listEntryIds, requeueMatches } from '../schedule';
import { changeDate } from './editDetails';
import { rescheduleEvent } from './eventFixtures';
import { getDayProgress } from './progress';

/** Makes a draft live and fills the courts. */
export const startPlay: Command<ScheduledEvent, undefined> = (event, _input, { now }) => {
  if (event.status !== 'draft') return createRefusal('already_live', 'Play has already started.');
  const { start, finish } = getDayWindow(event);
  const date = now >= start && now < finish ? event.date : toIsoDate(now);
  const edited: ScheduledEvent = { ...changeDate(event, date, now), status: 'live' };
  const change = rescheduleEvent(
    event,
    edited,
    { type: 'start_play', description: 'Started play' },
    now,
  );
  if (date === event.date) return change;

  const message = `This event is planned for ${formatDate(event.date)}. Starting now moves it to today.`;
  return {
    ...change,
    warning: { title: 'Start play today?', message, confirmLabel: 'Start today' },
  };
};

/** Finishes the event, which starts the correction window. */
export const closeEvent: Command<ScheduledEvent, undefined> = (event, _input, { now }) => {
  if (event.status !== 'live') return createRefusal('not_live', 'Only a live event can be closed.');
  const { totalCount, decidedCount } = getDayProgress(event);
  const unplayedCount = totalCount - decidedCount;
  const warning = {
    title: 'Close the event early?',
    message: `${formatCount(unplayedCount, 'match', 'matches')} will be left unplayed.`,
    confirmLabel: 'Close event',
  };
  return {
    ok: true,
    event: {
      ...requeueMatches(event, (match) => match.status === 'playing', now),
      status: 'finished',
      finishedAt: now,
    },
    action: { type: 'close_event', description: 'Closed the event' },
    warning: unplayedCount > 0 ? warning : undefined,
    notice: `Event closed. Results can be corrected for ${CORRECTION_WINDOW_HOURS} hours.`,
  };
};

/** An entry that is not checked in is taken off court, and auto-start passes over its matches. */
export const setCheckedIn: Command<ScheduledEvent, { entryId: string; checkedIn: boolean }> = (
  event,
  { entryId, checkedIn },
  { now },
) => {
  const edited = requeueMatches(
    updateEntry(event, entryId, { checkedIn }),
    (match) => !checkedIn && match.status === 'playing' && listEntryIds(match).includes(entryId),
    now,
  );
  const name = getEntryName(event, entryId);
  const description = checkedIn ? `Checked in ${name}` : `Marked ${name} as not here`;
  return rescheduleEvent(event, edited, { type: 'set_checked_in', description }, now);
};
