import { createDecimator } from "./decimator";
import { createFilter } from "./filter";
import { createFundamentalFinder } from "./fundamental";
import { createPeriodFinder } from "./period";

/** From a fifth below the ronroco's lowest string to most of an octave above the charango's highest. */
const LOWEST_HZ = 160;
const HIGHEST_HZ = 1200;
/** The search costs the square of the rate, and this one still holds the overtones that matter. */
const ANALYSIS_RATE = 8000;
const FRAME_SECONDS = 0.04;
/** −74 dBFS. A phone's input is quiet with its gain control off. */
const QUIETEST_LEVEL = 0.0002;

export interface PitchDetector {
  /** Appends the samples from `from` up to but not including `to`. */
  write(samples: Float32Array, from: number, to: number): void;
  /** The RMS level of the latest frame, within the strings' band. */
  level(): number;
  /** The frequency of the latest frame, or null if it holds no single note. */
  pitch(): number | null;
}

/** Everything is allocated here, and nothing for a frame. */
export function createPitchDetector(sampleRate: number): PitchDetector {
  const factor = Math.max(1, Math.floor(sampleRate / ANALYSIS_RATE));
  const rate = sampleRate / factor;
  // Hum and the thump of the instrument's body lie below the range, and hiss above it.
  const highPass = createFilter("highPass", LOWEST_HZ, rate);
  const lowPass = createFilter("lowPass", HIGHEST_HZ, rate);

  const length = Math.round(FRAME_SECONDS * rate);
  const ring = new Float64Array(length);
  const frame = new Float64Array(length);
  const findPeriod = createPeriodFinder(frame, rate / LOWEST_HZ);
  const findFundamental = createFundamentalFinder(frame);
  let oldest = 0;

  return {
    write: createDecimator(factor, (sample) => {
      ring[oldest] = lowPass(highPass(sample));
      oldest = (oldest + 1) % length;
    }),

    level: () => levelOf(ring),

    pitch() {
      const level = levelOf(ring);
      if (level < QUIETEST_LEVEL) return null;
      for (let index = 0; index < length; index++) frame[index] = ring[(oldest + index) % length]!;
      const period = findPeriod();
      if (period === null) return null;
      const hz = rate / findFundamental(period, level);
      return hz >= LOWEST_HZ && hz <= HIGHEST_HZ ? hz : null;
    },
  };
}

function levelOf(samples: Float64Array): number {
  const { length } = samples;
  let energy = 0;
  for (let index = 0; index < length; index++) energy += samples[index]! * samples[index]!;
  return Math.sqrt(energy / length);
}
