import { formatDate } from '../common';
import { SPORT_LABELS } from '../events';
import type { EventSummary } from '../model';

/** Joins blocks of lines into a message, with a blank line between blocks. Empty blocks are dropped. */
export function joinBlocks(blocks: string[][]): string {
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** A block under a heading in capitals, or an empty block if there are no `lines`. */
export function createBlock(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [heading.toUpperCase(), ...lines] : [];
}

/** "Sat 9 Jan 2027 · Tennis · Ladies’ singles" */
export function describeEvent(event: EventSummary, ...details: string[]): string {
  return [formatDate(event.date), SPORT_LABELS[event.sport], ...details].join(' · ');
}
