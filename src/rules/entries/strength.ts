import { isNotNil, mean, round } from 'es-toolkit';

import { shuffleItems } from '../common';
import type { Player, Random } from '../model';

/** Sorts below every rating and level. */
const MISSING = -1;

type RatedPlayer = Pick<Player, 'rating' | 'level'>;

function getMean(players: RatedPlayer[], field: 'rating' | 'level'): number {
  const values = players.map((player) => player[field]).filter(isNotNil);
  // Rounded, so that floating-point error does not separate pairs of equal strength.
  return values.length === 0 ? MISSING : round(mean(values), 4);
}

export function hasKnownStrength(players: Player[]): boolean {
  return players.some((player) => player.rating !== undefined || player.level !== undefined);
}

/** Sorts strongest first: by mean rating, then mean level, with missing values last, then by lot. */
export function sortByStrength<Item>(
  items: Item[],
  getPlayers: (item: Item) => Player[],
  random: Random,
): Item[] {
  return shuffleItems(items, random)
    .map((item) => {
      const players = getPlayers(item);
      return { item, rating: getMean(players, 'rating'), level: getMean(players, 'level') };
    })
    .sort((first, second) => second.rating - first.rating || second.level - first.level)
    .map(({ item }) => item);
}

/** "Rating 7.5 · Level 6", or an empty string. */
export function describeStrength(players: RatedPlayer[]): string {
  const values = { Rating: getMean(players, 'rating'), Level: getMean(players, 'level') };
  return Object.entries(values)
    .filter(([, value]) => value !== MISSING)
    .map(([label, value]) => `${label} ${value}`)
    .join(' · ');
}
