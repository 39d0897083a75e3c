import { type PitchClass, pitchClass, type PitchSet, type Semitones, transposeSet } from "./pitch";
import { CHORD_TYPES, hasIntervals, type Quality } from "./quality";

export interface Chord {
  readonly root: PitchClass;
  readonly quality: Quality;
}

export function sameChord(a: Chord | null, b: Chord | null): boolean {
  return a !== null && b !== null && a.root === b.root && a.quality === b.quality;
}

export function transposeChord({ root, quality }: Chord, by: Semitones): Chord {
  return { root: pitchClass(root + by), quality };
}

export function chordSet({ root, quality }: Chord): PitchSet {
  return transposeSet(CHORD_TYPES[quality].tones, root);
}

/** The tones a voicing needs. A perfect fifth adds no colour, so bigger chords may drop it. */
export function essentialSet(chord: Chord): PitchSet {
  const spare =
    CHORD_TYPES[chord.quality].intervals.length >= 4 && hasIntervals(chord.quality, "5P");
  return spare ? chordSet(chord) & ~(1 << pitchClass(chord.root + 7)) : chordSet(chord);
}

/** Whether these notes are the chord: its tones and no others. */
export function voices(notes: PitchSet, chord: Chord): boolean {
  return notes === chordSet(chord) || notes === essentialSet(chord);
}
