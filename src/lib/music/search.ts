import type { Language } from "../language";
import { fold } from "../text";
import { anyShapesFor, shapesFor } from "./builtinShapes";
import { type Chord, chordSet, essentialSet, sameChord, voices } from "./chord";
import { type Frets, sameFrets, soundingSet } from "./frets";
import type { Setup } from "./instrument";
import type { Key } from "./key";
import { MOST_NAMES, namesFor, nearestChords } from "./naming";
import { type PitchClass, pitchesIn, type PitchSet, pitchSet } from "./pitch";
import { CHORD_TYPES, PRINTED_QUALITIES } from "./quality";
import { type Shape, shapeShift, soundingChord, type UserShape } from "./shape";
import { normalise } from "./typed/normalise";
import { leadingNotes } from "./typed/noteNames";
import { type ChordReading, readChord } from "./typed/readChord";
import { readFrets } from "./typed/readFrets";
import { readNotes } from "./typed/readNotes";

/** How a query was understood. */
export type Reading =
  | ({ readonly as: "chord" } & ChordReading)
  | { readonly as: "frets"; readonly frets: Frets }
  | { readonly as: "notes"; readonly notes: readonly PitchClass[] };

export interface Found {
  readonly reading: Reading | null;
  /** The user's own on top. */
  readonly exact: readonly Shape[];
  /** The user's shapes whose name only contains the query. */
  readonly named: readonly Shape[];
  /** What an ambiguous chord name may also mean. */
  readonly otherwise: readonly Shape[];
  readonly related: readonly Shape[];
}

interface Entry {
  readonly shape: UserShape;
  readonly name: string;
  readonly chord: Chord | null;
  readonly notes: PitchSet;
}

/** The shapes as one song hears them, worked out once rather than on each keystroke. */
export interface Catalogue {
  readonly key: Key;
  readonly setup: Setup;
  /** Newest first. */
  readonly own: readonly Entry[];
}

export function catalogueOf(shapes: readonly UserShape[], key: Key, setup: Setup): Catalogue {
  const own = shapes.map((shape) => ({
    shape,
    name: fold(shape.name),
    chord: soundingChord(shape, setup),
    notes: soundingSet(shape.frets, setup),
  }));
  return { key, setup, own: own.sort((a, b) => b.shape.savedAt - a.shape.savedAt) };
}

function ownWhere({ own }: Catalogue, matches: (entry: Entry) => boolean): Shape[] {
  return own.filter(matches).map(({ shape }) => shape);
}

/** Every way to play the chord, the user's own first. */
export function voicingsOf(wanted: Chord, catalogue: Catalogue): Shape[] {
  // A shape also goes by its other names, though a plain Am is no C6 that lost its fifth.
  const sets = [chordSet(wanted), essentialSet(wanted)].filter(
    (set, index) => index === 0 || pitchesIn(set).length > 3,
  );
  return [
    ...ownWhere(catalogue, ({ chord, notes }) => sets.includes(notes) || sameChord(chord, wanted)),
    ...anyShapesFor(wanted, catalogue.setup),
  ];
}

export function easiestOfEach(chords: readonly Chord[], setup: Setup): Shape[] {
  return chords.flatMap((chord) => shapesFor(chord, setup).slice(0, 1));
}

function onRoot(root: PitchClass): Chord[] {
  return PRINTED_QUALITIES.map((quality) => ({ root, quality }));
}

/** Chords on the same root: those that add to this one, then those that change one of its tones. */
function relativesOf(chord: Chord): Chord[] {
  const lost = (other: Chord): number => pitchesIn(chordSet(chord) & ~chordSet(other)).length;
  return onRoot(chord.root)
    .filter((other) => lost(other) <= 1)
    .sort((a, b) => lost(a) - lost(b));
}

function chordsNear(notes: PitchSet, key: Key): Chord[] {
  return [...namesFor(notes, key), ...nearestChords(notes, key).slice(0, MOST_NAMES)].map(
    ({ chord }) => chord,
  );
}

function bare(symbol: string): string {
  return fold(symbol).replace(/[ ()]/g, "");
}

/** The chords that a half-typed symbol such as "Asu" or "Ladi" is on its way to. */
function completionsOf(query: string, language: Language): Chord[] {
  const text = normalise(query);
  return leadingNotes(text).flatMap((note) => {
    const root = readChord(note.text, language)?.chords[0].root ?? note.pitch;
    const rest = bare(text.slice(note.text.length));
    return onRoot(root).filter(({ quality }) => bare(CHORD_TYPES[quality].suffix).startsWith(rest));
  });
}

/** The built-in shapes of exactly these notes. If only a rare chord has them, its grip stands in. */
function builtinsSounding(notes: PitchSet, key: Key, setup: Setup): readonly Shape[] {
  const chords = namesFor(notes, key).flatMap(({ chord }) => (voices(notes, chord) ? chord : []));
  const printed = chords.flatMap((chord) => shapesFor(chord, setup));
  if (printed.length === 0)
    return chords.slice(0, 1).flatMap((chord) => anyShapesFor(chord, setup));
  return printed.filter(({ frets }) => soundingSet(frets, setup) === notes);
}

function read(query: string, language: Language): Reading | null {
  const chord = readChord(query, language);
  if (chord) return { as: "chord", ...chord };
  const grip = readFrets(query);
  if ("frets" in grip) return { as: "frets", frets: grip.frets };
  const notes = readNotes(query, language);
  return notes && { as: "notes", notes };
}

type Matches = Pick<Found, "exact" | "otherwise" | "related">;

function matchesOf(reading: Reading, catalogue: Catalogue): Matches {
  const { key, setup } = catalogue;
  if (reading.as === "chord") {
    const [chord, ...others] = reading.chords;
    return {
      exact: voicingsOf(chord, catalogue),
      otherwise: others.flatMap((other) => voicingsOf(other, catalogue)),
      related: easiestOfEach(relativesOf(chord), setup),
    };
  }

  const notes =
    reading.as === "frets" ? soundingSet(reading.frets, setup) : pitchSet(reading.notes);
  // People list a chord's notes from its root.
  const home = reading.as === "notes" ? { ...key, tonic: reading.notes[0] ?? key.tonic } : key;
  const sameNotes = [
    ...ownWhere(catalogue, (entry) => entry.notes === notes),
    ...builtinsSounding(notes, home, setup),
  ];
  return {
    exact: sameNotes.filter(
      ({ frets }) => reading.as === "notes" || sameFrets(frets, reading.frets),
    ),
    otherwise: [],
    related: easiestOfEach(chordsNear(notes, home), setup),
  };
}

/** Reads the query as a chord name, frets or notes, and always as part of a name. No shape comes twice. */
export function search(query: string, language: Language, catalogue: Catalogue): Found {
  const folded = fold(query);
  const words = folded.split(" ");
  const reading = read(query, language);
  const called = ownWhere(catalogue, ({ name }) => name === folded);
  const partly = ownWhere(catalogue, ({ name }) => words.every((word) => name.includes(word)));
  const matches = reading
    ? matchesOf(reading, catalogue)
    : {
        exact: partly,
        otherwise: [],
        related: easiestOfEach(completionsOf(query, language), catalogue.setup),
      };

  const listed = new Set<Shape>();
  const unlisted = (shapes: readonly Shape[]): Shape[] =>
    shapes.filter((shape) => !listed.has(shape) && listed.add(shape));
  return {
    reading,
    // A shape that is called "Am" is no exact match for Am under a capo that makes it Bm.
    exact: unlisted([
      ...called.filter(
        (shape) => reading?.as !== "chord" || shapeShift(shape, catalogue.setup) === 0,
      ),
      ...matches.exact,
    ]),
    otherwise: unlisted(matches.otherwise),
    named: unlisted(partly),
    related: unlisted(matches.related),
  };
}
