import { indices } from "../list";

/** 0 for C up to 11 for B. */
export type PitchClass = number;
/** A MIDI note number: 69 is A4. */
export type Midi = number;
export type Semitones = number;
/** A set of pitch classes, with bit n set when pitch class n is in it. */
export type PitchSet = number;

export const PITCH_CLASSES: readonly PitchClass[] = indices(12);

export function pitchClass(pitch: Semitones): PitchClass {
  return ((pitch % 12) + 12) % 12;
}

export function pitchSet(pitches: readonly Semitones[]): PitchSet {
  return pitches.reduce((set, pitch) => set | (1 << pitchClass(pitch)), 0);
}

export function pitchesIn(set: PitchSet): PitchClass[] {
  return PITCH_CLASSES.filter((pitch) => set & (1 << pitch));
}

export function transposeSet(set: PitchSet, by: Semitones): PitchSet {
  const up = pitchClass(by);
  return ((set << up) | (set >> (12 - up))) & 0xfff;
}
