import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Random } from '../model';

/** Returns a reproducible random source for the 32-bit integer `seed`. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs for nearby seeds are correlated.
  generator.jump();
  return () => uniformFloat32(generator);
}
