import { difference } from 'es-toolkit';

import { getAt, shuffleItems } from '../common';
import type { Random } from '../model';
import { getDrawSize, listSeedLineGroups, listSeeds, type DrawEntry } from './seeding';

/** An entry id, `null` for a bye, or `undefined` while the line is unassigned. */
type Line = string | null | undefined;

/** The other line of the first-round match that `lineIndex` is in. */
export function getOpposingLineIndex(lineIndex: number): number {
  return lineIndex % 2 === 0 ? lineIndex + 1 : lineIndex - 1;
}

/** Draws `entries` onto lines, from the top. `null` is a bye. */
export function placeEntries(entries: DrawEntry[], random: Random): (string | null)[] {
  const drawSize = getDrawSize(entries.length);
  const lines = new Array<Line>(drawSize).fill(undefined);
  const seeds = listSeeds(entries).slice(0, drawSize / 2);
  const seedLines = listSeedLineGroups(drawSize, seeds.length).flatMap((group) =>
    shuffleItems(group, random),
  );
  seeds.forEach((entry, rank) => {
    lines[getAt(seedLines, rank)] = entry.id;
  });

  for (let byeIndex = 0; byeIndex < drawSize - entries.length; byeIndex++) {
    const holderLine =
      byeIndex < seeds.length ? getAt(seedLines, byeIndex) : findByeHolderLine(lines, random);
    lines[getOpposingLineIndex(holderLine)] = null;
  }

  const unseededEntries = shuffleItems(difference(entries, seeds), random);
  let nextIndex = 0;
  return lines.map((line) => (line === undefined ? getAt(unseededEntries, nextIndex++).id : line));
}

/** Descends into the half, then the quarter, and so on, that has fewer byes. Ties go by lot. */
function findByeHolderLine(lines: Line[], random: Random): number {
  let start = 0;
  for (let size = lines.length / 2; size >= 2; size /= 2) {
    const upperCount = countByes(lines, start, size);
    const lowerCount = countByes(lines, start + size, size);
    if (lowerCount < upperCount || (lowerCount === upperCount && random() < 0.5)) start += size;
  }
  return start;
}

function countByes(lines: Line[], start: number, size: number): number {
  let count = 0;
  for (let index = start; index < start + size; index++) {
    if (lines[index] === null) count += 1;
  }
  return count;
}
