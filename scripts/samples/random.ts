import { createHash } from "node:crypto";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import type { SampleId } from "../../src/lib/sound/samples";

export type Between = (low: number, high: number) => number;

/** Each sample is seeded by its id, so that changing one recipe leaves the other files alone. */
export function seededBy(id: SampleId): Between {
  const generator = mersenne(createHash("sha256").update(id).digest().readInt32BE());
  return (low, high) => low + (high - low) * uniformFloat64(generator);
}
