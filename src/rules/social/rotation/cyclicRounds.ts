// Annealing alone rarely finds a schedule in which everyone partners everyone. This generalises the
// circle method: players are the elements of an abelian group of odd order, and round r is one base
// round with r added to each player. Two players then meet as often as their difference occurs in
// the base round, so only that round is searched.
import { range } from 'es-toolkit';

import { getAt, shuffleItems } from '../../common';
import type { Random } from '../../model';
import { swapSlots, type Slots } from './meetings';

const MAX_STEP_COUNT = 1_600_000;
const PAIR_WEIGHT = 2;
const TEMPERATURE = 1.5;

/**
 * Builds `roundCount` rounds for 4k or 4k + 1 `players`, up to one full cycle. With 4k + 1,
 * `players[r]` rests in round r. With 4k, the last player is the circle method's fixed point.
 */
export function buildCyclicRounds(players: number[], roundCount: number, random: Random): Slots[] {
  const restCount = players.length % 4;
  const order = players.length - 1 + restCount;
  const baseRound = searchBaseRound(range(restCount, players.length), order, random);
  return range(roundCount).map((round) =>
    baseRound.map((element) =>
      getAt(players, element === order ? element : addElements(element, round, order)),
    ),
  );
}

/** Adds digit by digit, in the mixed radix of the prime factors of `order`. */
function addElements(first: number, second: number, order: number): number {
  if (order === 1) return 0;
  let radix = 3;
  while (order % radix !== 0) radix += 2;
  const highDigits = addElements(
    Math.floor(first / radix),
    Math.floor(second / radix),
    order / radix,
  );
  return highDigits * radix + ((first + second) % radix);
}

/** The difference of every two elements, up to sign. The fixed point differs from each by 0. */
function buildDifferenceTable(order: number): number[][] {
  const table = range(order + 1).map(() => new Array<number>(order + 1).fill(0));
  for (const difference of range(1, order)) {
    for (const first of range(order)) {
      const second = addElements(first, difference, order);
      getAt(table, first)[second] = difference;
      getAt(table, second)[first] = difference;
    }
  }
  return table;
}

function searchBaseRound(elements: number[], order: number, random: Random): Slots {
  const differences = buildDifferenceTable(order);
  const slots = shuffleItems(elements, random);
  // At best, each difference occurs once between partners and twice between opponents.
  const minimumCost = slots.length / 2;
  let cost = getBaseCost(slots, differences);
  let best = { slots: [...slots], cost };
  for (let step = 0; step < MAX_STEP_COUNT && best.cost > minimumCost; step += slots.length) {
    const first = Math.floor(random() * slots.length);
    const second = Math.floor(random() * slots.length);
    if (first >> 1 === second >> 1) continue;
    swapSlots(slots, first, second);
    const nextCost = getBaseCost(slots, differences);
    if (random() < Math.exp((cost - nextCost) / TEMPERATURE)) cost = nextCost;
    else swapSlots(slots, first, second);
    if (cost < best.cost) best = { slots: [...slots], cost };
  }
  return best.slots;
}

function getBaseCost(slots: Slots, differences: number[][]): number {
  const pairCounts = new Array<number>(differences.length).fill(0);
  const opponentCounts = pairCounts.slice();
  let cost = 0;
  for (let slot = 0; slot < slots.length; slot += 2) {
    // Each pair counts two of the four oppositions in its match.
    const playerDifferences = differences[slots[slot]!]!;
    const partnerDifferences = differences[slots[slot + 1]!]!;
    const opponentSlot = slot % 4 === 0 ? slot + 2 : slot - 1;
    const pairCount = pairCounts[playerDifferences[slots[slot + 1]!]!]!++;
    const firstCount = opponentCounts[playerDifferences[slots[opponentSlot]!]!]!++;
    const secondCount = opponentCounts[partnerDifferences[slots[opponentSlot ^ 1]!]!]!++;
    cost +=
      PAIR_WEIGHT * pairCount * pairCount + firstCount * firstCount + secondCount * secondCount;
  }
  return cost;
}
