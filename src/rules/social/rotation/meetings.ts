// The rotation's cost model: a meeting costs the square of the two players' earlier meetings.
// These functions are the search's inner loop, so array reads are asserted, not range-checked.
import { range, sumBy } from 'es-toolkit';

/** Makes one repeated pair cost more than any number of repeated opponents. */
const PAIR_WEIGHT = 100_000;

/**
 * The player indexes of one round. Slots 2k and 2k + 1 are a pair, and two consecutive pairs are a
 * match, so `slot` is paired with `slot ^ 1` and opposes `slot ^ 2` and `slot ^ 3`.
 */
export type Slots = number[];

/** A symmetric matrix of meeting counts, by player index. */
export type MeetingCounts = number[][];

export interface Meetings {
  /** A count of `Infinity` marks two players who may not be a pair. */
  pairs: MeetingCounts;
  /** Absent when only the pairs have a cost. */
  opponents?: MeetingCounts;
}

export function createMeetingCounts(playerCount: number): MeetingCounts {
  return range(playerCount).map(() => new Array<number>(playerCount).fill(0));
}

/** The count of every two distinct players, once each. */
export function listPairCounts(counts: MeetingCounts): number[] {
  return counts.flatMap((row, player) => row.slice(0, player));
}

/** Adds the meetings of `slots` to the counts, or removes them if `increment` is −1. */
export function countRound({ pairs, opponents }: Meetings, slots: Slots, increment: 1 | -1): void {
  for (let slot = 0; slot < slots.length; slot++) {
    const player = slots[slot]!;
    pairs[player]![slots[slot ^ 1]!]! += increment;
    if (!opponents) continue;
    opponents[player]![slots[slot ^ 2]!]! += increment;
    opponents[player]![slots[slot ^ 3]!]! += increment;
  }
}

/** The cost of the meetings of the player in `slot`. The counts must exclude `slots`. */
export function getSlotCost({ pairs, opponents }: Meetings, slots: Slots, slot: number): number {
  const player = slots[slot]!;
  const pairCount = pairs[player]![slots[slot ^ 1]!]!;
  const pairCost = PAIR_WEIGHT * pairCount * pairCount;
  if (!opponents) return pairCost;
  const counts = opponents[player]!;
  const firstCount = counts[slots[slot ^ 2]!]!;
  const secondCount = counts[slots[slot ^ 3]!]!;
  return pairCost + firstCount * firstCount + secondCount * secondCount;
}

/** The cost of the pair at `slot` opposing the pair at `otherSlot`. */
export function getMatchupCost(
  opponents: MeetingCounts,
  slots: Slots,
  slot: number,
  otherSlot: number,
): number {
  const playerCounts = opponents[slots[slot]!]!;
  const partnerCounts = opponents[slots[slot ^ 1]!]!;
  const first = slots[otherSlot]!;
  const second = slots[otherSlot ^ 1]!;
  const a = playerCounts[first]!;
  const b = playerCounts[second]!;
  const c = partnerCounts[first]!;
  const d = partnerCounts[second]!;
  return a * a + b * b + c * c + d * d;
}

export function getRoundCost(meetings: Meetings, slots: Slots): number {
  return sumBy(range(slots.length), (slot) => getSlotCost(meetings, slots, slot)) / 2;
}

/** A lower bound on the cost of rounds that have `slotCount` slots in total. */
export function getMinimumCost({ pairs, opponents }: Meetings, slotCount: number): number {
  const opponentCost = opponents ? getEvenSpreadCost(opponents, slotCount) : 0;
  return PAIR_WEIGHT * getEvenSpreadCost(pairs, slotCount / 2) + opponentCost;
}

/** The cost of `meetingCount` meetings, each between the two players who have met least. */
function getEvenSpreadCost(counts: MeetingCounts, meetingCount: number): number {
  const pairCounts = listPairCounts(counts);
  let cost = 0;
  for (let level = 0, remainingCount = meetingCount; remainingCount > 0; level++) {
    const capacity = pairCounts.filter((count) => count <= level).length;
    cost += Math.min(remainingCount, capacity) * level * level;
    remainingCount -= capacity;
  }
  return cost;
}

export function swapSlots(slots: Slots, first: number, second: number): void {
  const player = slots[first]!;
  slots[first] = slots[second]!;
  slots[second] = player;
}
