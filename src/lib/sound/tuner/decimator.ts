export type Decimator = (samples: Float32Array, from: number, to: number) => void;

/**
 * Hands on one sample for every `factor` written. Each is an average under a triangular window,
 * which has its nulls on the frequencies that would fold down onto the strings' own.
 */
export function createDecimator(factor: number, onSample: (sample: number) => void): Decimator {
  let phase = 0;
  let sum = 0;
  let rising = 0;
  let risingBefore = 0;

  return (samples, from, to) => {
    for (let index = from; index < to; index++) {
      // A sample that is not a number would stay in the filters for good.
      const sample = samples[index] || 0;
      sum += sample;
      rising += sample * phase;
      if (++phase < factor) continue;
      const falling = sum * factor - rising;
      onSample((risingBefore + falling) / (factor * factor));
      risingBefore = rising;
      phase = sum = rising = 0;
    }
  };
}
