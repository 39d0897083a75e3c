import { COURSES, type Course, openPitch, type Setup } from "./instrument";
import { pitchClass, type PitchSet } from "./pitch";

export const MUTED = -1;
export const LAST_FRET = 12;

/** A grip: five frets from course 5 to course 1, counted from the capo. */
export type Frets = readonly number[];

export function fretOf(frets: Frets, course: Course): number {
  return frets[COURSES.length - course] ?? MUTED;
}

export const ALL_OPEN: Frets = COURSES.map(() => 0);
export const ALL_MUTED: Frets = COURSES.map(() => MUTED);

export function withFret(frets: Frets, course: Course, fret: number): Frets {
  if (fretOf(frets, course) === fret) return frets;
  return COURSES.map((each) => (each === course ? fret : fretOf(frets, each)));
}

export function sameFrets(a: Frets, b: Frets): boolean {
  return a.every((fret, index) => fret === b[index]);
}

/** As charts write it: "x 10 12 12 12". */
export function printFrets(frets: Frets): string {
  return frets.map((fret) => (fret === MUTED ? "x" : fret)).join(" ");
}

export function soundingSet(frets: Frets, { instrument, capo }: Setup): PitchSet {
  let set = 0;
  for (const course of COURSES) {
    const fret = fretOf(frets, course);
    if (fret !== MUTED) set |= 1 << pitchClass(openPitch(instrument, course) + capo + fret);
  }
  return set;
}

/** The grip moved along the neck, open courses included, or null when it would fall off. */
export function slide(frets: Frets, by: number): Frets | null {
  const fits = frets.every((fret) => fret === MUTED || (fret + by >= 0 && fret + by <= LAST_FRET));
  return fits ? frets.map((fret) => (fret === MUTED ? MUTED : fret + by)) : null;
}

/** The frets that need a finger. */
export function stoppedFrets(frets: Frets): number[] {
  return frets.filter((fret) => fret > 0);
}

/** One finger a fret. Anything wider is a stretch. */
export const HAND_SPAN = 4;

/** How many frets the hand covers. */
export function spanOf(frets: Frets): number {
  const stopped = stoppedFrets(frets);
  return stopped.length === 0 ? 0 : Math.max(...stopped) - Math.min(...stopped) + 1;
}
