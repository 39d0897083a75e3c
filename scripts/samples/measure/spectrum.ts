import FFT from "fft.js";
import { SAMPLE_RATE } from "../../../src/lib/sound/samples";
import type { Decibels, Hertz, Signal } from "../signal";

interface Spectrum {
  readonly power: Float64Array;
  readonly binWidth: Hertz;
}

function spectrumOf(signal: Signal): Spectrum {
  const size = 2 ** Math.ceil(Math.log2(signal.length));
  const padded = new Float64Array(size);
  padded.set(signal);
  const complex = new Float64Array(size * 2);
  new FFT(size).realTransform(complex, padded);
  const power = new Float64Array(size / 2).map(
    (_, bin) => (complex[2 * bin] ?? 0) ** 2 + (complex[2 * bin + 1] ?? 0) ** 2,
  );
  return { power, binWidth: SAMPLE_RATE / size };
}

/** About the first third of a second, which holds most of a note's energy. */
const HANN = new Float32Array(2 ** 14).map(
  (_, frame, { length }) => Math.sin((Math.PI * frame) / length) ** 2,
);

/** A peak with less of the strongest one's power than this is not taken for a partial. */
const WEAKEST_PARTIAL = 0.01;

/** The lowest partial of a note. It is told no pitch to look for, so a wrong octave shows too. */
export function fundamentalOf(note: Signal): Hertz {
  const { power, binWidth } = spectrumOf(HANN.map((weight, frame) => weight * (note[frame] ?? 0)));
  const floor = power.reduce((a, b) => (b > a ? b : a)) * WEAKEST_PARTIAL;
  const peak = power.findIndex((value, bin) => value > floor && value > (power[bin + 1] ?? 0));
  // A parabola through the peak and its neighbours places it between the bins.
  const [below = 0, at = 0, above = 0] = power.subarray(peak - 1, peak + 2).map(Math.log);
  return (peak + (below - above) / (2 * (below - 2 * at + above))) * binWidth;
}

/** The share of the signal's power in the octave around each of `centres`. */
export function octaveShares(signal: Signal, centres: readonly Hertz[]): Decibels[] {
  const { power, binWidth } = spectrumOf(signal);
  const total = power.reduce((a, b) => a + b);
  return centres.map((centre) => {
    const band = power.subarray(centre / Math.SQRT2 / binWidth, (centre * Math.SQRT2) / binWidth);
    return 10 * Math.log10(band.reduce((a, b) => a + b) / total);
  });
}

/** The mean frequency of the signal's power: the lower, the darker. */
export function centroidOf(signal: Signal): Hertz {
  const { power, binWidth } = spectrumOf(signal);
  const moment = power.reduce((sum, value, bin) => sum + value * bin * binWidth, 0);
  return moment / power.reduce((a, b) => a + b);
}
