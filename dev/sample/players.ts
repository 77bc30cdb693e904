import { range } from 'es-toolkit';

import { getAt, type Player } from '../../src/rules';

// Invented people. Even indexes are women and odd indexes are men.
const FIRST_NAMES =
  'Amara Tom Priya Mateo Siobhán Kenji Hannah Femi Zoë Callum Mei Rafael Ingrid Omar Charlotte Luca Nadia Dafydd Freya Arjun Isabel Marcus Aoife Stefan Leila George Yuki Hugo Bronwen Idris Elena Patrick Tamsin Viktor Rosa Nikhil Margot Ewan Alexandra-Louise Björn'.split(
    ' ',
  );
const SURNAMES =
  'Okafor Reid Shah Álvarez O’Connor Tanaka Whitfield Adeyemi Marchetti Fraser Lin Costa Lindqvist Haddad Featherstonehaugh Bianchi Petrova Llewellyn Holm Mehta Navarro Bell Byrne Kowalski Karimi Ashworth Mori Dubois Pritchard Bello Rossi Doyle Clarke Novak Jiménez Rao Laurent MacLeod Montgomery-Smythe Åkesson Hughes Osei Weber Kaur Silva Brennan Nguyen Carter Popescu Ellis Sandhu'.split(
    ' ',
  );

/** Creates `count` players, strongest first. The names are distinct up to 2,040 players. */
export function createSamplePlayers(count: number): Player[] {
  return range(count).map((index) => ({
    id: `player-${index + 1}`,
    name: `${getAt(FIRST_NAMES, index % FIRST_NAMES.length)} ${getAt(SURNAMES, index % SURNAMES.length)}`,
    gender: index % 2 === 0 ? 'f' : 'm',
    level: 9 - Math.floor((index * 7) / count),
    rating: Number((9 - (index * 6) / count).toFixed(2)),
    archived: false,
    createdAt: Date.UTC(2026, 0, 1),
  }));
}
