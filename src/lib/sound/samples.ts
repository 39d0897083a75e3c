import type { Course, Instrument } from "../music/instrument";

/** The `id` of an entry in `assets/samples/manifest.json`, or one of the two clicks. */
export type SampleId = string;

export const SAMPLE_RATE = 48_000;
export const SAMPLED_A4_HZ = 440;

/** Downstrokes reach fret 12 under capo 7. Upstrokes have recordings of their own only this far. */
export const LAST_SAMPLED_FRET = { down: 19, up: 9 } as const;

export type Direction = keyof typeof LAST_SAMPLED_FRET;

export const PERCUSSION = ["chasquido", "golpe", "tapa"] as const;
export type Percussion = (typeof PERCUSSION)[number];

export const CLICKS = { downbeat: "click-downbeat", beat: "click-beat" } as const;

/** `fret` counts from the nut. */
export function noteSample(
  instrument: Instrument,
  direction: Direction,
  course: Course,
  fret: number,
): SampleId {
  return `${instrument}-${direction}-${course}-${fret}`;
}

export function mutedSample(instrument: Instrument, course: Course): SampleId {
  return `${instrument}-muted-${course}`;
}

export function percussionSample(instrument: Instrument, percussion: Percussion): SampleId {
  return `${instrument}-${percussion}`;
}
