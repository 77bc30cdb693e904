import { range } from 'es-toolkit';

import { getAt } from './collections';

export type IndexPair = [number, number];

/**
 * Pairs the indexes 0 to `count` − 1 with each other once, by the circle method with index 0 fixed.
 * Returns one list of pairs per round. For an odd `count`, each round leaves one index out.
 */
export function buildRoundRobin(count: number): IndexPair[][] {
  const circle = range(count + (count % 2));
  const rounds: IndexPair[][] = [];
  while (rounds.length < circle.length - 1) {
    const pairs = range(circle.length / 2).map((position): IndexPair => {
      const first = getAt(circle, position);
      const second = getAt(circle, circle.length - 1 - position);
      return [Math.min(first, second), Math.max(first, second)];
    });
    rounds.push(pairs.filter(([, second]) => second < count));
    circle.splice(1, 0, ...circle.splice(-1));
  }
  return rounds;
}
