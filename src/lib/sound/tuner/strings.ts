import {
  COURSES,
  type Course,
  type Instrument,
  OCTAVE_COURSE,
  openPitch,
} from "../../music/instrument";
import type { Midi } from "../../music/pitch";
import { type Cents, centsFrom } from "./cents";

const A4: Midi = 69;

export interface TunerString {
  readonly course: Course;
  readonly pitch: Midi;
}

export interface PitchReading {
  /** What the needle measures from: the locked string, or else the nearest chromatic note. */
  readonly note: Midi;
  readonly cents: Cents;
  /** The locked string, or else the nearest one. */
  readonly string: TunerString;
  readonly stringCents: Cents;
}

/** One string for each unison course and two for the octave course, from course 5 to course 1. */
export function tunerStrings(instrument: Instrument): readonly TunerString[] {
  return COURSES.flatMap((course) => {
    const open = openPitch(instrument, course);
    const pitches = course === OCTAVE_COURSE ? [open, open + 12] : [open];
    return pitches.map((pitch) => ({ course, pitch }));
  });
}

/** Equal temperament, with A4 at `referenceHz`. */
export function frequencyOf(pitch: Midi, referenceHz: number): number {
  return referenceHz * 2 ** ((pitch - A4) / 12);
}

export function readPitch(
  hz: number,
  referenceHz: number,
  strings: readonly TunerString[],
  locked: TunerString | null,
): PitchReading {
  const heard = A4 + centsFrom(referenceHz, hz) / 100;
  const string = locked ?? nearestString(heard, strings);
  const note = locked?.pitch ?? Math.round(heard);
  return { note, cents: (heard - note) * 100, string, stringCents: (heard - string.pitch) * 100 };
}

/** Course 1 and the octave pair's high string share a pitch. Course 1, the later, takes the tie. */
function nearestString(heard: number, strings: readonly TunerString[]): TunerString {
  return strings.reduce((nearest, string) =>
    Math.abs(heard - string.pitch) <= Math.abs(heard - nearest.pitch) ? string : nearest,
  );
}
