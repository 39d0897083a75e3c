export interface Autocorrelation {
  /** Call after the frame's contents change. */
  reset(): void;
  isPeak(lag: number): boolean;
  /** Where between the samples the peak at `lag` really lies. */
  peakLag(lag: number): number;
  /** How alike the frame and its delayed copy are at that peak: 1 when they are the same. */
  peakHeight(lag: number): number;
}

/** McLeod's normalized autocorrelation, worked out only at the lags that are asked for. */
export function createAutocorrelation(frame: Float64Array): Autocorrelation {
  const { length } = frame;
  const energyBefore = new Float64Array(length + 1);
  const known = new Float64Array(length);

  function at(lag: number): number {
    if (Number.isNaN(known[lag])) {
      const energy = energyBefore[length - lag]! + energyBefore[length]! - energyBefore[lag]!;
      known[lag] = (2 * laggedProduct(frame, lag)) / energy;
    }
    return known[lag]!;
  }

  /**
   * A peak is read off the cosine through its three points, whose frequency this is. A parabola
   * would fall short on high notes, which have few samples to a period.
   */
  function radiansPerLag(lag: number): number {
    return Math.acos((at(lag - 1) + at(lag + 1)) / (2 * at(lag)));
  }

  function radiansToPeak(lag: number): number {
    return Math.atan2(at(lag + 1) - at(lag - 1), 2 * at(lag) * Math.sin(radiansPerLag(lag)));
  }

  return {
    reset() {
      known.fill(Number.NaN);
      for (let index = 0; index < length; index++) {
        energyBefore[index + 1] = energyBefore[index]! + frame[index]! * frame[index]!;
      }
    },
    isPeak: (lag) => at(lag) > Math.abs(at(lag - 1)) && at(lag) >= Math.abs(at(lag + 1)),
    peakLag: (lag) => lag + radiansToPeak(lag) / radiansPerLag(lag),
    peakHeight: (lag) => Math.min(1, at(lag) / Math.cos(radiansToPeak(lag))),
  };
}

function laggedProduct(frame: Float64Array, lag: number): number {
  const { length } = frame;
  let sum = 0;
  for (let index = lag; index < length; index++) sum += frame[index]! * frame[index - lag]!;
  return sum;
}
