import {
  chroma,
  fromMidi,
  fromMidiSharps,
  pitchClass as letterOf,
  simplify,
  transpose,
} from "@tonaljs/note";
import { cyclic } from "../list";
import type { Chord } from "./chord";
import { COURSES, type Instrument, openPitch, type Setup } from "./instrument";
import { type Key, signatureOf, TONICS } from "./key";
import {
  type Midi,
  type PitchClass,
  pitchClass,
  pitchesIn,
  type PitchSet,
  type Semitones,
} from "./pitch";
import { CHORD_TYPES, hasIntervals, type Quality } from "./quality";
import { type Shape, soundingChord } from "./shape";

export interface SpelledNote {
  readonly pitch: PitchClass;
  readonly name: string;
}

function engrave(note: string): string {
  return note.replace(/#/g, "♯").replace(/b/g, "♭");
}

/** A chord's root in tonal's notation, as a chart in this key would write it. */
export function spellRoot({ root, quality }: Chord, key: Key): string {
  const { scale, alteration } = signatureOf(key);
  const flatSeventh = transpose(cyclic(scale, 0), "7m");
  return (
    [...scale, flatSeventh].find((note) => chroma(note) === root) ??
    spellOutsider(root, quality, alteration)
  );
}

function spellOutsider(root: PitchClass, quality: Quality, alteration: number): string {
  // A diminished chord leads up to the next note, so its root is a sharp.
  if (hasIntervals(quality, "3m", "5d")) return letterOf(fromMidiSharps(root));
  if (alteration < 0) return letterOf(fromMidi(root));
  return cyclic(TONICS[hasIntervals(quality, "3m") ? "minor" : "major"], root);
}

/** E♯ and C♭ are kept only while the triad on them can be read: E♯dim and C♭, but F and Bm. */
function readableRoot(chord: Chord, key: Key): string {
  const root = spellRoot(chord, key);
  const triad = CHORD_TYPES[chord.quality].intervals.slice(0, 3);
  return triad.some((interval) => isDoubled(transpose(root, interval))) ? simplify(root) : root;
}

function isDoubled(note: string): boolean {
  return /##|bb/.test(note);
}

export function chordName(chord: Chord, key: Key): string {
  return engrave(readableRoot(chord, key)) + CHORD_TYPES[chord.quality].suffix;
}

/** A note on its own, outside any chord. */
export function noteName(pitch: Semitones, key: Key): string {
  return engrave(spellRoot({ root: pitchClass(pitch), quality: "m" }, key));
}

/** A chord's tones from the root up. Double accidentals are written as the note a player finds. */
export function chordNotes(chord: Chord, key: Key): SpelledNote[] {
  const root = readableRoot(chord, key);
  return CHORD_TYPES[chord.quality].intervals.map((interval) => {
    const note = transpose(root, interval);
    return { pitch: chroma(note), name: engrave(isDoubled(note) ? simplify(note) : note) };
  });
}

/** "A C E": the notes of a grip, in its chord's order and spelling when it has one. */
export function spellNotes(notes: PitchSet, chord: Chord | null, key: Key): string {
  const names = chord
    ? chordNotes(chord, key).flatMap(({ pitch, name }) => (notes & (1 << pitch) ? name : []))
    : pitchesIn(notes).map((pitch) => noteName(pitch, key));
  return names.join(" ");
}

/** A pitch as a tuner shows it. */
export function pitchName(pitch: Midi): { letter: string; octave: number } {
  return { letter: engrave(letterOf(fromMidiSharps(pitch))), octave: Math.floor(pitch / 12) - 1 };
}

export function tonicName({ tonic, mode }: Key): string {
  return engrave(cyclic(TONICS[mode], tonic));
}

/** "G" or "F♯m". */
export function keySymbol(key: Key): string {
  return tonicName(key) + (key.mode === "minor" ? "m" : "");
}

/** The open courses, as in "D G B E B". */
export function tuningName(instrument: Instrument): string {
  return COURSES.map((course) => letterOf(fromMidi(openPitch(instrument, course)))).join(" ");
}

/** The user's shapes go by the name they were given, and built-ins by the chord that they sound. */
export function shapeTitle(shape: Shape, setup: Setup, key: Key): string {
  const chord = soundingChord(shape, setup);
  return shape.builtin && chord ? chordName(chord, key) : shape.name;
}
