import type { Midi } from "../../src/lib/music/pitch";
import { SAMPLE_RATE } from "../../src/lib/sound/samples";

/** Mono audio with full scale at 1, and at `SAMPLE_RATE` unless it comes with a rate of its own. */
export type Signal = Float32Array;
export type Seconds = number;
export type Decibels = number;
export type Hertz = number;

export function frames(duration: Seconds): number {
  return Math.round(duration * SAMPLE_RATE);
}

export function frequencyOf(pitch: Midi): Hertz {
  return 440 * 2 ** ((pitch - 69) / 12);
}

export function gainOf(level: Decibels): number {
  return 10 ** (level / 20);
}

export function peakLevel(signal: Signal): Decibels {
  return 10 * Math.log10(signal.reduce((top, value) => (value ** 2 > top ? value ** 2 : top), 0));
}

export function rmsLevel(signal: Signal): Decibels {
  return 10 * Math.log10(signal.reduce((sum, value) => sum + value ** 2, 0) / signal.length);
}

export function amplify(signal: Signal, by: Decibels): Signal {
  const gain = gainOf(by);
  return signal.map((value) => value * gain);
}

export function withPeak(signal: Signal, peak: Decibels): Signal {
  return amplify(signal, peak - peakLevel(signal));
}

export function withEnvelope(signal: Signal, levelAt: (time: Seconds) => Decibels): Signal {
  return signal.map((value, frame) => value * gainOf(levelAt(frame / SAMPLE_RATE)));
}

export function delay(signal: Signal, by: Seconds): Signal {
  const delayed = new Float32Array(frames(by) + signal.length);
  delayed.set(signal, frames(by));
  return delayed;
}

export function mix(signals: readonly Signal[]): Signal {
  const sum = new Float32Array(Math.max(...signals.map(({ length }) => length)));
  for (const signal of signals) {
    signal.forEach((value, frame) => {
      sum[frame] = (sum[frame] ?? 0) + value;
    });
  }
  return sum;
}

/** Half a cosine from 0 to 1, and 1 from there on. A straight ramp's corners would click. */
export function ease(progress: number): number {
  return progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2;
}

const ATTACK_BELOW_PEAK: Decibels = 18;
const LEAD_IN = frames(0.0005);

/** Drops what comes before the attack, but for a lead-in that rises from silence. */
export function fromAttack(signal: Signal): Signal {
  const threshold = gainOf(peakLevel(signal) - ATTACK_BELOW_PEAK);
  const attack = signal.findIndex((value) => Math.abs(value) >= threshold);
  return signal
    .subarray(Math.max(0, attack - LEAD_IN))
    .map((value, frame) => value * ease(frame / LEAD_IN));
}

const FADED_SHARE = 0.25;

/** Cuts the signal to `duration` at most, and fades its end to silence. */
export function endAt(signal: Signal, duration: Seconds): Signal {
  const kept = signal.subarray(0, frames(duration));
  const last = kept.length - 1;
  return kept.map((value, frame) => value * ease((last - frame) / (last * FADED_SHARE)));
}
