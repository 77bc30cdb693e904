import { getAt } from '../../common';
import type { Lineup } from '../../model';
import { createMeetingCounts, type MeetingCounts, type Meetings } from './meetings';

/** Counts the partners and opponents in `history`. A player index is an index into `entryIds`. */
export function countMeetings(entryIds: string[], history: Lineup[]): Required<Meetings> {
  const pairs = createMeetingCounts(entryIds.length);
  const opponents = createMeetingCounts(entryIds.length);
  const indexes = new Map(entryIds.map((entryId, index) => [entryId, index]));
  const toIndexes = (ids: string[]): number[] => ids.flatMap((id) => indexes.get(id) ?? []);

  for (const { entryAIds, entryBIds } of history.flatMap((lineup) => lineup.matchups)) {
    const sideA = toIndexes(entryAIds);
    const sideB = toIndexes(entryBIds);
    for (const side of [sideA, sideB]) addMeetings(pairs, side.slice(0, 1), side.slice(1));
    addMeetings(opponents, sideA, sideB);
  }
  return { pairs, opponents };
}

function addMeetings(counts: MeetingCounts, firstPlayers: number[], secondPlayers: number[]): void {
  for (const first of firstPlayers) {
    for (const second of secondPlayers) {
      const count = getAt(getAt(counts, first), second) + 1;
      getAt(counts, first)[second] = count;
      getAt(counts, second)[first] = count;
    }
  }
}
