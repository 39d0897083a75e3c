import { type Chord, transposeChord } from "./chord";
import type { Frets } from "./frets";
import { type Instrument, type Setup, setupShift, withoutCapo } from "./instrument";
import { pitchClass, type Semitones } from "./pitch";

/** A named grip, built in or the user's own. */
export interface Shape {
  /** Null for a grip that was worked out for a rare chord, and is stored nowhere. */
  readonly id: string | null;
  readonly name: string;
  /** What it gives on its own instrument with no capo; null when it fits no chord. */
  readonly chord: Chord | null;
  readonly instrument: Instrument;
  readonly frets: Frets;
  readonly builtin: boolean;
  /** One of the first-position grips that published charts agree on. */
  readonly open?: boolean;
}

export interface UserShape extends Shape {
  readonly id: string;
  readonly builtin: false;
  /** Milliseconds since 1970. */
  readonly savedAt: number;
}

/** How far above its saved pitch the shape sounds on this setup, within an octave. */
export function shapeShift(shape: Pick<Shape, "instrument">, setup: Setup): Semitones {
  return pitchClass(setupShift(setup) - setupShift(withoutCapo(shape.instrument)));
}

export function soundingChord(shape: Shape, setup: Setup): Chord | null {
  return shape.chord && transposeChord(shape.chord, shapeShift(shape, setup));
}

export function isUserShape(shape: Shape): shape is UserShape {
  return !shape.builtin;
}
