import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { skipN } from "pure-rand/utils/skipN";

/** Neighbouring seeds start out alike, so they are spread apart and the first draws are dropped. */
const GOLDEN_RATIO = 0x9e3779b1;
const WARM_UP = 4;

/** Draws numbers between −1 and 1, the same ones for the same seed. */
export function seededSpread(seed: number): () => number {
  const generator = xoroshiro128plus(Math.imul(seed, GOLDEN_RATIO));
  skipN(generator, WARM_UP);
  return () => uniformFloat32(generator) * 2 - 1;
}
