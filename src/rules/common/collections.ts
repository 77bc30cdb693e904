import type { Random } from '../model';

/** Returns `items[index]`, and throws if `index` is out of range. */
export function getAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for an array of length ${items.length}`);
  }
  return item;
}

/** Returns `records[id]`, and throws if there is no such record. */
export function getById<Item>(records: Record<string, Item>, id: string): Item {
  const record = records[id];
  if (record === undefined) throw new RangeError(`no record has the id "${id}"`);
  return record;
}

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** Returns a Fisher–Yates permutation of `items` drawn from `random`. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    const item = getAt(shuffled, index);
    shuffled[index] = getAt(shuffled, swapIndex);
    shuffled[swapIndex] = item;
  }
  return shuffled;
}

/** Distributes `items` over `bucketCount` buckets in snake order: 1, 2, 3, 3, 2, 1, 1, … */
export function distributeSnake<Item>(items: readonly Item[], bucketCount: number): Item[][] {
  const buckets = Array.from({ length: bucketCount }, (): Item[] => []);
  items.forEach((item, index) => {
    const offset = index % bucketCount;
    const isReversed = Math.floor(index / bucketCount) % 2 === 1;
    getAt(buckets, isReversed ? bucketCount - 1 - offset : offset).push(item);
  });
  return buckets;
}
