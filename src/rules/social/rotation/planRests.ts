import { range } from 'es-toolkit';

import { shuffleItems } from '../../common';
import type { Lineup, Random } from '../../model';
import { listEntryIds } from '../../schedule';
import type { Pool } from '../attendance';

type Activity = 'playing' | 'resting' | 'absent';

/** Chooses between entries that are equally due a rest. `longestPlaying` spaces rests evenly. */
export type RestTiebreaker = 'longestPlaying' | 'random';

interface RestRecord {
  entryId: string;
  restCount: number;
  lastActivity: Activity;
  /** The number of consecutive rounds of `lastActivity`. */
  streakLength: number;
}

/** Who is asked to rest first. A latecomer rests only to save someone a second rest in a row. */
const REST_PRIORITIES: Record<Activity, number> = { playing: 0, absent: 1, resting: 2 };

/** Chooses the entries of `pool` that rest in each of the `roundCount` rounds after `history`. */
export function planRests(
  pool: Pool,
  history: Lineup[],
  roundCount: number,
  random: Random,
  tiebreaker: RestTiebreaker = 'longestPlaying',
): string[][] {
  const records = pool.entryIds.map((entryId): RestRecord => ({
    entryId,
    restCount: 0,
    lastActivity: 'absent',
    streakLength: 0,
  }));
  for (const { matchups, restingIds } of history) {
    recordRound(records, new Set(restingIds), new Set(matchups.flatMap(listEntryIds)));
  }
  return range(roundCount).map(() => {
    const restingIds = shuffleItems(records, random)
      .sort((first, second) => compareRestOrder(first, second, tiebreaker))
      .slice(0, pool.restCount)
      .map((record) => record.entryId);
    recordRound(records, new Set(restingIds), new Set(pool.entryIds));
    return restingIds;
  });
}

/** Negative if `first` should rest before `second`. */
function compareRestOrder(
  first: RestRecord,
  second: RestRecord,
  tiebreaker: RestTiebreaker,
): number {
  const priorityOrder = REST_PRIORITIES[first.lastActivity] - REST_PRIORITIES[second.lastActivity];
  if (priorityOrder !== 0) return priorityOrder;
  const countOrder = first.restCount - second.restCount;
  const streakOrder = first.streakLength - second.streakLength;
  if (first.lastActivity === 'resting') return streakOrder || countOrder;
  return tiebreaker === 'random' ? countOrder : countOrder || -streakOrder;
}

/** Updates `records` in place. An id in both sets is resting. */
function recordRound(
  records: RestRecord[],
  restingIds: Set<string>,
  playingIds: Set<string>,
): void {
  let lowestRestCount = Infinity;
  for (const record of records) {
    let activity: Activity = playingIds.has(record.entryId) ? 'playing' : 'absent';
    if (restingIds.has(record.entryId)) {
      activity = 'resting';
      record.restCount += 1;
    }
    record.streakLength = activity === record.lastActivity ? record.streakLength + 1 : 1;
    record.lastActivity = activity;
    if (activity !== 'absent') lowestRestCount = Math.min(lowestRestCount, record.restCount);
  }
  if (lowestRestCount === Infinity) return;
  // An absent entry joins on the lowest rest count, so missed rounds cause no extra rests.
  for (const record of records) record.restCount = Math.max(record.restCount, lowestRestCount);
}
