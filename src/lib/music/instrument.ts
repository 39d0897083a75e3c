import type { Midi, Semitones } from "./pitch";

export const INSTRUMENTS = ["charango", "ronroco"] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

/** In the order that a downstroke crosses them and that charts write them. */
export const COURSES = [5, 4, 3, 2, 1] as const;
export type Course = (typeof COURSES)[number];

/** The course whose two strings are an octave apart. */
export const OCTAVE_COURSE: Course = 3;

const CHARANGO_TUNING: Record<Course, Midi> = { 5: 67, 4: 72, 3: 64, 2: 69, 1: 76 };

/** The ronroco is a charango tuned a fourth lower, so one grip serves both. */
const FROM_CHARANGO: Record<Instrument, Semitones> = { charango: 0, ronroco: -5 };

/** What the player holds. */
export interface Setup {
  readonly instrument: Instrument;
  readonly capo: number;
}

/** A course's open note; for the octave course, the lower one. */
export function openPitch(instrument: Instrument, course: Course): Midi {
  return CHARANGO_TUNING[course] + FROM_CHARANGO[instrument];
}

/** How far above a charango with no capo any grip sounds on this setup. */
export function setupShift({ instrument, capo }: Setup): Semitones {
  return FROM_CHARANGO[instrument] + capo;
}

export function withoutCapo(instrument: Instrument): Setup {
  return { instrument, capo: 0 };
}

export function sameSetup(a: Setup, b: Setup): boolean {
  return a.instrument === b.instrument && a.capo === b.capo;
}
