import type { Course } from "../music/instrument";
import { barTicks, type Bpm, type Division, type Meter, stepTicks, type Ticks } from "./meter";

// oxfmt-ignore
export const GENRES = [
  "huayno", "cueca", "bailecito", "carnaval", "tobas", "diablada",
  "morenada", "tinku", "caporal", "zamba", "taquirari", "chuntunqui",
] as const;
export type Genre = (typeof GENRES)[number];

export const STROKES = ["down", "up", "repique", "chasquido", "golpe", "tapa", "rest"] as const;
export type Stroke = (typeof STROKES)[number];

/** A golpe is on the body and a tapa on every string, so only the others can be partial. */
export function crossesCourses(stroke: Stroke): boolean {
  return stroke !== "golpe" && stroke !== "tapa" && stroke !== "rest";
}

/** Five bits, with course 1 as the lowest. */
export type CourseMask = number;
export const ALL_COURSES: CourseMask = 0b11111;

export function courseBit(course: Course): CourseMask {
  return 1 << (course - 1);
}

export interface Step {
  readonly stroke: Stroke;
  /** The courses that the stroke crosses. */
  readonly strings: CourseMask;
  readonly accent: boolean;
  /** Early when negative. */
  readonly offsetMs: number;
}

export function plainStep(stroke: Stroke): Step {
  return { stroke, strings: ALL_COURSES, accent: false, offsetMs: 0 };
}

/** Songs name a version, so a corrected preset leaves them as they were. Users' patterns stay at 1. */
export interface PatternRef {
  readonly id: string;
  readonly version: number;
}

export interface Pattern extends PatternRef, Division {
  readonly name: string;
  readonly genre: Genre | null;
  readonly builtin: boolean;
  /** An older version of a preset: it plays in songs that use it, and is offered nowhere. */
  readonly hidden: boolean;
  /** Suggested, in the pattern's own beat. */
  readonly tempo: Bpm | null;
  readonly swing: number;
  readonly humanize: number;
  readonly steps: readonly Step[];
}

export const DEFAULT_PATTERN: PatternRef = { id: "huayno-basic", version: 1 };

export function refOf({ id, version }: PatternRef): PatternRef {
  return { id, version };
}

export function samePattern(a: PatternRef, b: PatternRef): boolean {
  return a.id === b.id && a.version === b.version;
}

/** Edits and foreign keys both keep references whole, so a miss is a bug and not a state. */
export function patternAt(patterns: readonly Pattern[], ref: PatternRef): Pattern {
  const pattern = patterns.find((candidate) => samePattern(candidate, ref));
  if (!pattern) throw new Error(`No pattern ${ref.id} at version ${ref.version}`);
  return pattern;
}

export function cycleTicks(pattern: Pattern): Ticks {
  return pattern.steps.length * stepTicks(pattern);
}

/** A pattern fits its own meter, and any other whose bar it divides or is a multiple of. */
export function fitsMeter(pattern: Pattern, meter: Meter): boolean {
  const cycle = cycleTicks(pattern);
  const bar = barTicks(meter);
  return pattern.meter === meter || bar % cycle === 0 || cycle % bar === 0;
}
