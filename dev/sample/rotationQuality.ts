// Measures a social's generated rounds, for the tests and the benchmark. It shares no code with the search.
import { countBy, intersection, sumBy } from 'es-toolkit';

import type { Social } from '../../src/rules';

export interface RotationQuality {
  doubleRestCount: number;
  /** The most rests that an entry has, minus the fewest. */
  restSpread: number;
  /** A repeat is each meeting of two entries after their first. */
  partnerRepeatCount: number;
  opponentRepeatCount: number;
  maxOpponentMeetings: number;
}

export function measureRotation({ rounds, entries, matches }: Social): RotationQuality {
  const restingIds = rounds.flatMap((round) => round.restingIds);
  const restCounts = Object.keys(entries).map(
    (entryId) => restingIds.filter((id) => id === entryId).length,
  );
  const partnerCounts = countPairs(
    Object.values(matches)
      .flatMap(({ entryAIds, entryBIds }) => [entryAIds, entryBIds])
      .filter((side) => side.length === 2),
  );
  const opponentCounts = countPairs(
    Object.values(matches).flatMap(({ entryAIds, entryBIds }) =>
      entryAIds.flatMap((a) => entryBIds.map((b) => [a, b])),
    ),
  );
  return {
    doubleRestCount: rounds.flatMap((round, index) =>
      intersection(round.restingIds, rounds[index - 1]?.restingIds ?? []),
    ).length,
    restSpread: Math.max(...restCounts) - Math.min(...restCounts),
    partnerRepeatCount: sumBy(partnerCounts, (count) => count - 1),
    opponentRepeatCount: sumBy(opponentCounts, (count) => count - 1),
    maxOpponentMeetings: Math.max(...opponentCounts),
  };
}

function countPairs(pairs: string[][]): number[] {
  return Object.values(countBy(pairs, (pair) => [...pair].sort().join()));
}
