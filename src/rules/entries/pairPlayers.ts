import { range } from 'es-toolkit';

import { getAt } from '../common';
import type { Category, Player, Random } from '../model';
import { sortByStrength } from './strength';

export interface Pairing {
  pairs: [Player, Player][];
  unpairedPlayers: Player[];
}

/** Pairs the strongest with the weakest, the second strongest with the second weakest, and so on. */
export function pairPlayers(players: Player[], category: Category, random: Random): Pairing {
  const sortedPlayers = sortByStrength(players, (player) => [player], random);
  const middleIndex = Math.floor(sortedPlayers.length / 2);
  const [firstPartners, secondPartners] =
    category === 'mixed'
      ? splitByGender(sortedPlayers)
      : [sortedPlayers.slice(0, middleIndex), sortedPlayers.slice(middleIndex)];

  const pairs = range(Math.min(firstPartners.length, secondPartners.length)).map(
    (index): [Player, Player] => [
      getAt(firstPartners, index),
      getAt(secondPartners, secondPartners.length - 1 - index),
    ],
  );
  const pairedPlayers = new Set(pairs.flat());
  return { pairs, unpairedPlayers: players.filter((player) => !pairedPlayers.has(player)) };
}

/** Splits `players` into men's and women's places, in order. Each `x` player evens the counts. */
export function splitByGender(players: Player[]): [Player[], Player[]] {
  const men = new Set(players.filter((player) => player.gender === 'm'));
  let womenCount = players.filter((player) => player.gender === 'f').length;
  for (const player of players.filter(({ gender }) => gender === 'x')) {
    if (men.size < womenCount) men.add(player);
    else womenCount += 1;
  }
  return [
    players.filter((player) => men.has(player)),
    players.filter((player) => !men.has(player)),
  ];
}
