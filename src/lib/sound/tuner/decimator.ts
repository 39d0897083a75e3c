type Decimator = (samples: Float32Array, from: number, to: number) => void;

/**
 * Hands on one sample for every `factor` written. Each is an average under a triangular window two
 * blocks wide, which has its nulls where sound would fold down onto the strings' frequencies.
 */
export function createDecimator(factor: number, onSample: (sample: number) => void): Decimator {
  // Fields are updated in place, whereas V8 boxes each fraction stored in a captured variable.
  const block = { filled: 0, sum: 0, rising: 0, lastRising: 0 };

  return (samples, from, to) => {
    let { filled, sum, rising } = block;
    for (let index = from; index < to; index++) {
      const sample = samples[index]!;
      sum += sample;
      rising += sample * filled;
      if (++filled < factor) continue;

      const falling = sum * factor - rising;
      const average = (block.lastRising + falling) / (factor * factor);
      // One corrupt sample would otherwise stay in the filters for good.
      onSample(Number.isFinite(average) ? average : 0);
      block.lastRising = rising;
      filled = sum = rising = 0;
    }
    block.filled = filled;
    block.sum = sum;
    block.rising = rising;
  };
}
