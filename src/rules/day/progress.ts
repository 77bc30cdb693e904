import { formatCount } from '../common';
import { hasScore, type ScheduledEvent, type ScoredMatch } from '../model';
import { countUngeneratedRounds, getAttendance } from '../social';
import { listFixtures } from './eventFixtures';

export interface DayProgress {
  decidedCount: number;
  totalCount: number;
  playingCount: number;
  /** `decidedCount` ÷ `totalCount` */
  fraction: number;
}

/** The matches that have a result, latest first. */
export function listResults(event: ScheduledEvent): ScoredMatch[] {
  return Object.values(event.matches)
    .filter(hasScore)
    .sort(
      (first, second) =>
        (second.finishedAt ?? 0) - (first.finishedAt ?? 0) || second.round - first.round,
    );
}

export function getDayProgress(event: ScheduledEvent): DayProgress {
  const matches = Object.values(event.matches);
  const decidedCount = matches.filter(hasScore).length;
  const totalCount = decidedCount + listFixtures(event).length + countUngeneratedMatches(event);
  const playingCount = matches.filter((match) => match.status === 'playing').length;
  return {
    decidedCount,
    totalCount,
    playingCount,
    fraction: decidedCount / Math.max(1, totalCount),
  };
}

/** The matches that a social's remaining rounds will have with the current players and courts. */
function countUngeneratedMatches(event: ScheduledEvent): number {
  if (event.kind !== 'social') return 0;
  return countUngeneratedRounds(event) * getAttendance(event).matchCount;
}

/** "5 of 16 matches played · 4 on court" */
export function describeDayProgress({
  decidedCount,
  totalCount,
  playingCount,
}: DayProgress): string {
  const played = `${decidedCount} of ${formatCount(totalCount, 'match', 'matches')} played`;
  return playingCount > 0 ? `${played} · ${playingCount} on court` : played;
}
