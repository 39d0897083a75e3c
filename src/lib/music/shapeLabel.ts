import type { Language } from "../language";
import { nameProblem } from "../text";
import { type Chord, sameChord } from "./chord";
import type { Naming } from "./naming";
import { readChord } from "./typed/readChord";

/** What the user has said about the grip in the editor. */
export interface Label {
  readonly name: string;
  /** The suggestion that was tapped, or else the chord that the grip arrived with. */
  readonly chord: Chord | null;
  readonly tapped: boolean;
}

function fits(chord: Chord | null, names: readonly Naming[]): boolean {
  return names.some((naming) => sameChord(naming.chord, chord));
}

function readingsOf(text: string, language: Language): readonly Chord[] {
  return nameProblem(text) ? [] : (readChord(text, language)?.chords ?? []);
}

const MOST_CHORD_WORDS = 4;

/** The chords that a name begins with, longest first: "La menor 7 agudo" is Am7 before it is A. */
function chordsIn(name: string, language: Language): Chord[] {
  const words = name.trim().split(/\s+/, MOST_CHORD_WORDS);
  return words.flatMap((_, dropped) =>
    readingsOf(words.slice(0, words.length - dropped).join(" "), language),
  );
}

/** Typing never loses a tapped chord that still fits, and forgets one that no longer does. */
export function retype(label: Label, name: string, names: readonly Naming[]): Label {
  return fits(label.chord, names) ? { ...label, name } : { name, chord: null, tapped: false };
}

/**
 * The name and chord of a grip that these names fit. Its chord is the tapped one, else the typed
 * one, else the one that it came with, else the best. A name that only states a chord goes when
 * the grip stops sounding that chord, while the user's own words stay.
 */
export function settleLabel(
  label: Label,
  names: readonly Naming[],
  language: Language,
): Pick<Label, "name" | "chord"> {
  const outdated =
    !fits(label.chord, names) &&
    readingsOf(label.name, language).some((chord) => sameChord(chord, label.chord));
  const name = outdated ? "" : label.name;
  const wanted = [label.tapped ? label.chord : null, ...chordsIn(name, language), label.chord];
  return { name, chord: wanted.find((chord) => fits(chord, names)) ?? names[0]?.chord ?? null };
}
