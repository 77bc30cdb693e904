import { isNotNil } from 'es-toolkit';

import { hasKnownStrength, sortByStrength } from '../entries';
import type { Player, Random } from '../model';

const DEFAULT_SEED_COUNTS = [
  { minEntryCount: 96, seedCount: 32 },
  { minEntryCount: 48, seedCount: 16 },
  { minEntryCount: 24, seedCount: 8 },
  { minEntryCount: 12, seedCount: 4 },
];

/** The smallest power of two, at least 2, that holds `entryCount`. */
export function getDrawSize(entryCount: number): number {
  let drawSize = 2;
  while (drawSize < entryCount) drawSize *= 2;
  return drawSize;
}

export function getMaxSeedCount(entryCount: number): number {
  return getDrawSize(entryCount) / 2;
}

/** Proposes the seeds in order. An entry with no rating or level is never proposed. */
export function proposeSeeds<Item>(
  entries: Item[],
  getPlayers: (entry: Item) => Player[],
  random: Random,
): Item[] {
  const tier = DEFAULT_SEED_COUNTS.find(({ minEntryCount }) => entries.length >= minEntryCount);
  const seedCount = Math.min(tier?.seedCount ?? 2, getMaxSeedCount(entries.length));
  const ratedEntries = entries.filter((entry) => hasKnownStrength(getPlayers(entry)));
  return sortByStrength(ratedEntries, getPlayers, random).slice(0, seedCount);
}

/** The ITF seed lines as zero-based indexes, grouped for seed 1, seed 2, seeds 3–4, 5–8 and so on. */
export function listSeedLineGroups(drawSize: number, seedCount: number): number[][] {
  const groups = [[0], [drawSize - 1]];
  if (seedCount > 2) groups.push([drawSize / 4, (drawSize * 3) / 4 - 1]);
  for (let placedCount = 4; placedCount < seedCount; placedCount *= 2) {
    // Each earlier seed is at one end of its own section. The next group takes the other ends.
    const sectionSize = drawSize / placedCount;
    const getFarEnd = (line: number): number =>
      line % sectionSize === 0 ? line + sectionSize - 1 : line - sectionSize + 1;
    groups.push(groups.flat().map(getFarEnd));
  }
  return groups;
}

export interface DrawEntry {
  id: string;
  seed?: number;
}

/** The seeded entries in seed order. */
export function listSeeds<Item extends DrawEntry>(entries: Item[]): Item[] {
  return entries
    .filter((entry) => isNotNil(entry.seed))
    .sort((first, second) => (first.seed ?? 0) - (second.seed ?? 0));
}
