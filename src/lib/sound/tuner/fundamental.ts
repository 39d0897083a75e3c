/** With less of the energy, as in the trough of a beat, the fundamental is trusted only in part. */
const TRUSTED_SHARE = 0.3;

interface Phasor {
  real: number;
  imaginary: number;
}

/**
 * A real string's overtones lie several cents off the harmonics and pull the waveform's period with
 * them. This moves a period of `frame` onto the fundamental alone, by how far its phase drifts.
 */
export function createFundamentalFinder(
  frame: Float64Array,
): (period: number, level: number) => number {
  const taper = hannWindow(Math.round(frame.length * 0.6));
  const early: Phasor = { real: 0, imaginary: 0 };
  const late: Phasor = { real: 0, imaginary: 0 };

  /** Goertzel's recurrence: one frequency of the spectrum, with no sine for each sample. */
  function measure(into: Phasor, start: number, radiansPerSample: number): void {
    const cosine = Math.cos(radiansPerSample);
    let last = 0;
    let beforeLast = 0;
    for (let index = 0; index < taper.length; index++) {
      const next = frame[start + index]! * taper[index]! + 2 * cosine * last - beforeLast;
      beforeLast = last;
      last = next;
    }
    into.real = last - cosine * beforeLast;
    into.imaginary = Math.sin(radiansPerSample) * beforeLast;
  }

  return (period, level) => {
    const radiansPerSample = (2 * Math.PI) / period;
    // Whole periods apart, the overtones leak into both measurements alike and so cancel.
    const lag = Math.round(Math.floor((frame.length - taper.length) / period) * period);
    measure(early, 0, radiansPerSample);
    measure(late, lag, radiansPerSample);

    const turns = (angleOf(late) - angleOf(early)) / (2 * Math.PI) - lag / period;
    const drift = turns - Math.round(turns);
    const share = (powerOf(early) + powerOf(late)) / (level * level);
    return 1 / (1 / period + (Math.min(1, share / TRUSTED_SHARE) * drift) / lag);
  };
}

/** Scaled to add up to one. */
function hannWindow(length: number): Float64Array {
  return new Float64Array(length).map(
    (_, index) => (1 - Math.cos((2 * Math.PI * index) / length)) / length,
  );
}

function angleOf({ real, imaginary }: Phasor): number {
  return Math.atan2(imaginary, real);
}

function powerOf({ real, imaginary }: Phasor): number {
  return real * real + imaginary * imaginary;
}
