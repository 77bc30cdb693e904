import { formatTime, formatTimeFrom } from '../common';
import { getMatchDetails, getOrderOfPlay } from '../day';
import type { ScheduledEvent, Timestamp } from '../model';
import { formatPairing, type Booking } from '../schedule';
import { describeEvent, joinBlocks } from './textBlocks';

export function buildOrderOfPlayText(event: ScheduledEvent, now: Timestamp): string {
  function describeBooking({ fixture, start }: Booking): string {
    const record = event.matches[fixture.id];
    const details = getMatchDetails(event, fixture.id);
    const qualifier = record?.scheduledAt === start ? 'Not before' : 'About';
    const time = record?.status === 'playing' ? 'Now' : `${qualifier} ${formatTime(start)}`;
    return `${time}: ${formatPairing(details)} · ${details.title}`;
  }

  const { lanes, expectedFinish } = getOrderOfPlay(event, now);
  return joinBlocks([
    [`${event.name}: order of play`, describeEvent(event)],
    ...lanes.map(({ court, current, queue }) => {
      const lines = (current ? [current, ...queue] : queue).map(describeBooking);
      return lines.length > 0 ? [court.name, ...lines] : [];
    }),
    [
      `Play should end about ${formatTimeFrom(expectedFinish, event.date)}. Later courts and times may change.`,
    ],
  ]);
}
