import { difference } from 'es-toolkit';

import { distributeSnake, shuffleItems } from '../common';
import type { Draw, Random, TournamentConfig } from '../model';
import { placeEntries } from './placeEntries';
import { listSeeds, type DrawEntry } from './seeding';
import { hasGroups, MIN_GROUP_SIZE } from './tournamentFormats';

export function createDraw(config: TournamentConfig, entries: DrawEntry[], random: Random): Draw {
  return hasGroups(config.format)
    ? { lines: [], groups: drawGroups(entries, config.groupSize, random) }
    : { lines: placeEntries(entries, random), groups: [] };
}

/** Distributes the seeds in order, then everyone else by lot, over the groups in snake order. */
function drawGroups(entries: DrawEntry[], groupSize: number, random: Random): string[][] {
  const groupCount = Math.min(
    Math.ceil(entries.length / groupSize),
    Math.floor(entries.length / MIN_GROUP_SIZE),
  );
  const seeds = listSeeds(entries);
  const orderedEntries = [...seeds, ...shuffleItems(difference(entries, seeds), random)];
  return distributeSnake(
    orderedEntries.map((entry) => entry.id),
    groupCount,
  );
}
