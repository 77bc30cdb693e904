import type { Random } from '../../model';
import {
  countRound,
  getMatchupCost,
  getMinimumCost,
  getRoundCost,
  getSlotCost,
  swapSlots,
  type Meetings,
  type Slots,
} from './meetings';

/** The search ends at the first of these two limits. A sweep visits every slot of every round. */
const MAX_SWEEP_COUNT = 200;
const MAX_STEP_COUNT = 500_000;

const START_TEMPERATURE = 0.48;
const END_TEMPERATURE = 0.29;

export interface SearchResult {
  rounds: Slots[];
  cost: number;
}

/**
 * Simulated annealing over all of `initialRounds` together, given the earlier meetings in `history`.
 * It rearranges the players within each round, and returns the cheapest rounds that it visited.
 */
export function annealRounds(
  initialRounds: Slots[],
  history: Meetings,
  random: Random,
): SearchResult {
  const rounds = copyRows(initialRounds);
  const meetings = {
    pairs: copyRows(history.pairs),
    opponents: history.opponents && copyRows(history.opponents),
  };
  let cost = 0;
  for (const slots of rounds) {
    cost += getRoundCost(meetings, slots);
    countRound(meetings, slots, 1);
  }

  const minimumCost = getMinimumCost(history, rounds.flat().length);
  let best = { rounds: initialRounds, cost };
  let stepCount = 0;
  for (let sweepCount = 0; best.cost > minimumCost; sweepCount++) {
    const progress = Math.max(sweepCount / MAX_SWEEP_COUNT, stepCount / MAX_STEP_COUNT);
    if (progress >= 1) break;
    const temperature = START_TEMPERATURE + (END_TEMPERATURE - START_TEMPERATURE) * progress;
    for (const slots of rounds) {
      countRound(meetings, slots, -1);
      for (let slot = 0; slot < slots.length; slot++) {
        const hasRepeat = getSlotCost(meetings, slots, slot) > 0;
        if (hasRepeat) cost += moveSlot(meetings, slots, slot, temperature, random);
        stepCount += hasRepeat ? slots.length : 1;
      }
      countRound(meetings, slots, 1);
      if (cost < best.cost) best = { rounds: copyRows(rounds), cost };
    }
  }
  return best;
}

/**
 * Makes the first acceptable swap of the player in `slot`, or of that player's pair, scanning from
 * a random slot. Returns the change in cost.
 */
function moveSlot(
  meetings: Meetings,
  slots: Slots,
  slot: number,
  temperature: number,
  random: Random,
): number {
  const { pairs, opponents } = meetings;
  const slotCount = slots.length;
  const maxDelta = -temperature * Math.log(1 - random());
  const startSlot = Math.floor(random() * slotCount);
  const playerCounts = pairs[slots[slot]!]!;
  const partnerCounts = pairs[slots[slot ^ 1]!]!;
  const pairCount = playerCounts[slots[slot ^ 1]!]!;
  const slotCost = getSlotCost(meetings, slots, slot);

  for (let offset = 0; offset < slotCount; offset++) {
    const target = (startSlot + offset) % slotCount;
    const isSamePair = target >> 1 === slot >> 1;
    if (isSamePair) continue;

    const targetPlayer = slots[target]!;
    const targetPartner = slots[target ^ 1]!;
    const addsRepeatedPair =
      playerCounts[targetPartner]! + partnerCounts[targetPlayer]! >
      pairCount + pairs[targetPlayer]![targetPartner]!;
    if (!addsRepeatedPair) {
      const oldCost = slotCost + getSlotCost(meetings, slots, target);
      swapSlots(slots, slot, target);
      const delta =
        getSlotCost(meetings, slots, slot) + getSlotCost(meetings, slots, target) - oldCost;
      if (delta <= maxDelta) return delta;
      swapSlots(slots, slot, target);
    }

    // Two whole pairs are swapped through their first slots, from the earlier match only.
    if (opponents && slot % 2 === 0 && target % 2 === 0 && target >> 2 > slot >> 2) {
      const delta =
        getMatchupCost(opponents, slots, slot, target ^ 2) +
        getMatchupCost(opponents, slots, target, slot ^ 2) -
        getMatchupCost(opponents, slots, target, target ^ 2) -
        getMatchupCost(opponents, slots, slot, slot ^ 2);
      if (delta > maxDelta) continue;
      swapSlots(slots, slot, target);
      swapSlots(slots, slot ^ 1, target ^ 1);
      return delta;
    }
  }
  return 0;
}

function copyRows(rows: number[][]): number[][] {
  return rows.map((row) => row.slice());
}
