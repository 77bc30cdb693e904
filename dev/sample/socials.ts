import type { Social, Player, Timestamp } from '../../src/rules';

export function createSampleSocials(_players: Player[], _now: Timestamp): Social[] {
  return [];
}
