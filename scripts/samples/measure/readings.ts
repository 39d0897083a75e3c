import { openPitch } from "../../../src/lib/music/instrument";
import { noteSample, SAMPLE_RATE, type SampleId } from "../../../src/lib/sound/samples";
import {
  type Decibels,
  frames,
  frequencyOf,
  gainOf,
  peakLevel,
  rmsLevel,
  type Seconds,
  type Signal,
} from "../signal";
import { type Bank, signalOf } from "./bank";
import { fundamentalOf } from "./spectrum";

export interface Reading {
  readonly id: SampleId;
  readonly value: number;
}

/** How many cents each note is from equal temperament, either way. */
export function pitchErrors(bank: Bank): Reading[] {
  return bank
    .filter((sample) => sample.fret !== null)
    .map(({ id, instrument, course, fret, signal }) => {
      const wanted = frequencyOf(openPitch(instrument, course) + fret);
      return { id, value: Math.abs(1200 * Math.log2(fundamentalOf(signal) / wanted)) };
    });
}

/** How far each stopped note's level is from that of the fret below, either way. */
export function fretSteps(bank: Bank, levelOf: (note: Signal) => Decibels): Reading[] {
  return bank
    .filter((sample) => sample.fret !== null)
    .filter(({ fret }) => fret > 0)
    .map(({ id, instrument, articulation, course, fret, signal }) => {
      const below = signalOf(bank, noteSample(instrument, articulation, course, fret - 1));
      return { id, value: Math.abs(levelOf(signal) - levelOf(below)) };
    });
}

/** The RMS level of as much of a note as is heard between two slow strokes. */
export function loudness(note: Signal): Decibels {
  return rmsLevel(note.subarray(0, frames(0.3)));
}

/** The time until the signal first comes within 20 dB of its peak. */
export function onsetOf(signal: Signal): Seconds {
  const threshold = gainOf(peakLevel(signal) - 20);
  return signal.findIndex((value) => Math.abs(value) >= threshold) / SAMPLE_RATE;
}

/** The peak of the first frame and the last millisecond. A step to or from silence is a click. */
export function edgeLevel(signal: Signal): Decibels {
  return Math.max(peakLevel(signal.subarray(0, 1)), peakLevel(signal.subarray(-frames(0.001))));
}
