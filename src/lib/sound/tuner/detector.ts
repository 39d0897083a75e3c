import { createDecimator } from "./decimator";
import { createFilter } from "./filter";
import { createPeriodFinder } from "./period";

const LOWEST_HZ = 160;
const HIGHEST_HZ = 1200;
const ANALYSIS_RATE = 8000;
const FRAME_SECONDS = 0.04;
const QUIETEST_LEVEL = 0.0002;

export interface PitchDetector {
  write(samples: Float32Array, from: number, to: number): void;
  level(): number;
  pitch(): number | null;
}

export function createPitchDetector(sampleRate: number): PitchDetector {
  const factor = Math.max(1, Math.floor(sampleRate / ANALYSIS_RATE));
  const rate = sampleRate / factor;
  const highPass = createFilter("highPass", 250, rate);
  const lowPass = createFilter("lowPass", 1500, rate);
  const ring = new Float64Array(Math.round(FRAME_SECONDS * rate));
  const findPeriod = createPeriodFinder(ring, { min: rate / HIGHEST_HZ, max: rate / LOWEST_HZ });
  const recent = new Float64Array(ring.length);
  let oldest = 0;

  function level(): number {
    let energy = 0;
    for (let index = 0; index < recent.length; index++) energy += recent[index]! ** 2;
    return Math.sqrt(energy / recent.length);
  }

  return {
    write: createDecimator(factor, (sample) => {
      recent[oldest] = lowPass(highPass(sample));
      oldest = (oldest + 1) % recent.length;
    }),
    level,
    pitch() {
      if (level() < QUIETEST_LEVEL) return null;
      for (let index = 0; index < ring.length; index++)
        ring[index] = recent[(oldest + index) % ring.length]!;
      const period = findPeriod();
      return period === null ? null : rate / period;
    },
  };
}
