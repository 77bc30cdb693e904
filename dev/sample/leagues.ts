import type { League, Player, Timestamp } from '../../src/rules';

export function createSampleLeagues(_players: Player[], _now: Timestamp): League[] {
  return [];
}
