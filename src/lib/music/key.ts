import { majorKey, minorKey } from "@tonaljs/key";
import { cyclic } from "../list";
import { type Chord, transposeChord } from "./chord";
import {
  PITCH_CLASSES,
  type PitchClass,
  pitchClass,
  type PitchSet,
  pitchSet,
  type Semitones,
  transposeSet,
} from "./pitch";
import type { Quality } from "./quality";

export const MODES = ["major", "minor"] as const;
export type Mode = (typeof MODES)[number];

export interface Key {
  readonly tonic: PitchClass;
  readonly mode: Mode;
}

export const KEYS: readonly Key[] = MODES.flatMap((mode) =>
  PITCH_CLASSES.map((tonic) => ({ tonic, mode })),
);

/** How each key's tonic is written, in tonal's notation. */
export const TONICS: Record<Mode, readonly string[]> = {
  major: "C Db D Eb E F F# G Ab A Bb B".split(" "),
  minor: "C C# D Eb E F F# G G# A Bb B".split(" "),
};

interface Signature {
  /** The seven notes of the major or natural minor scale, in tonal's notation. */
  readonly scale: readonly string[];
  /** Sharps when positive, flats when negative. */
  readonly alteration: number;
}

const SIGNATURES: Record<Mode, readonly Signature[]> = {
  major: TONICS.major.map((tonic) => majorKey(tonic)),
  minor: TONICS.minor.map((tonic) => {
    const { natural, alteration } = minorKey(tonic);
    return { scale: natural.scale, alteration };
  }),
};

export function signatureOf({ tonic, mode }: Key): Signature {
  return cyclic(SIGNATURES[mode], tonic);
}

export function sameKey(a: Key, b: Key): boolean {
  return a.tonic === b.tonic && a.mode === b.mode;
}

export function transposeKey({ tonic, mode }: Key, by: Semitones): Key {
  return { tonic: pitchClass(tonic + by), mode };
}

export function relativeMajor({ tonic, mode }: Key): PitchClass {
  return mode === "major" ? tonic : pitchClass(tonic + 3);
}

/** Measured between relative majors, so that chords land in the new key even across modes. */
export function intervalBetween(from: Key, to: Key): Semitones {
  return pitchClass(relativeMajor(to) - relativeMajor(from));
}

/** Chords as semitones above the tonic, for each mode. */
type Recipe = Record<Mode, readonly (readonly [Semitones, Quality])[]>;

// oxfmt-ignore
const TRIADS: Recipe = {
  major: [[0, "maj"], [2, "m"], [4, "m"], [5, "maj"], [7, "maj"], [9, "m"], [11, "dim"]],
  minor: [[0, "m"], [2, "dim"], [3, "maj"], [5, "m"], [7, "m"], [8, "maj"], [10, "maj"]],
};

// V7/V, V7/vi and ♭VII. A minor key already has ♭VII and most tunes need its V7, which stands in.
// oxfmt-ignore
const SECONDARY: Recipe = {
  major: [[2, "dom7"], [4, "dom7"], [10, "maj"]],
  minor: [[7, "dom7"], [2, "dom7"], [3, "dom7"]],
};

// V7; in minor also VII7, IV, I7 and V.
// oxfmt-ignore
const COMPANIONS: Recipe = {
  major: [[7, "dom7"]],
  minor: [[7, "dom7"], [10, "dom7"], [5, "maj"], [0, "dom7"], [7, "maj"]],
};

function inKey(recipe: Recipe, { tonic, mode }: Key): Chord[] {
  return recipe[mode].map(([root, quality]) => transposeChord({ root, quality }, tonic));
}

export function tonicChord({ tonic, mode }: Key): Chord {
  return { root: tonic, quality: mode === "major" ? "maj" : "m" };
}

export function triadsOf(key: Key): Chord[] {
  return inKey(TRIADS, key);
}

const SCALES_ON_C: Record<Mode, PitchSet> = {
  major: pitchSet(TRIADS.major.map(([root]) => root)),
  minor: pitchSet(TRIADS.minor.map(([root]) => root)),
};

export function scaleSet({ tonic, mode }: Key): PitchSet {
  return transposeSet(SCALES_ON_C[mode], tonic);
}

/** The ten chords that fill a palette. */
export function standardChords(key: Key): Chord[] {
  return [...triadsOf(key), ...inKey(SECONDARY, key)];
}

/** The chords that tunes in this key most often reach for beyond its triads. */
export function companionChords(key: Key): Chord[] {
  return inKey(COMPANIONS, key);
}
