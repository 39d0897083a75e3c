import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** A sound, as its sample at each time in seconds. */
export type Signal = (time: number) => number;

/** The amplitude of each harmonic, from the fundamental up. */
export const TIMBRES = {
  pure: [0.5],
  rich: [0.3, 0.15, 0.1, 0.075, 0.06, 0.05, 0.04],
  "weak fundamental": [0.03, 0.3, 0.2, 0.1, 0.05],
};

export const silence: Signal = () => 0;

export function tone(hz: number, harmonics: readonly number[] = TIMBRES.pure): Signal {
  return (time) =>
    harmonics.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(2 * Math.PI * hz * (index + 1) * time + index ** 2),
      0,
    );
}

export function noise(amplitude: number): Signal {
  const random = xoroshiro128plus(1);
  return () => amplitude * (2 * uniformFloat64(random) - 1);
}

export function mix(...signals: readonly Signal[]): Signal {
  return (time) => signals.reduce((sum, signal) => sum + signal(time), 0);
}

/** Starts at `start` and loses half its amplitude every `halfLife` seconds. */
export function plucked(signal: Signal, halfLife: number, start = 0): Signal {
  return (time) => (time < start ? 0 : signal(time - start) * 2 ** ((start - time) / halfLife));
}

export function render(signal: Signal, sampleRate: number, length: number, from = 0): Float32Array {
  return new Float32Array(length).map((_, index) => signal((from + index) / sampleRate));
}
