import { cyclic } from "../list";
import { type Chord, chordSet } from "./chord";
import { type Key, type Mode, scaleSet, signatureOf, triadsOf } from "./key";
import { pitchClass } from "./pitch";
import { CHORD_TYPES, hasIntervals, type Quality } from "./quality";
import { spellRoot } from "./spelling";

/** What a chord does in its key. Secondary dominants and borrowed chords share one role. */
type Role = "tonic" | "subdominant" | "dominant" | "secondary";

export interface Degree {
  /** "ii°", "V7/V", "♭VII". */
  readonly label: string;
  readonly role: Role;
}

const NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII"];

const ROLES: Record<Mode, readonly Role[]> = {
  major: ["tonic", "subdominant", "dominant", "subdominant", "dominant", "tonic", "dominant"],
  minor: ["tonic", "subdominant", "tonic", "subdominant", "dominant", "subdominant", "dominant"],
};

const FIGURES: Partial<Record<Quality, string>> = { dim: "°", dim7: "°7", m7b5: "ø7", aug: "+" };

/** The numeral's case already tells minor, and the chord's name beside it tells the rarer colours. */
function figure(quality: Quality): string {
  const { suffix, familiarity } = CHORD_TYPES[quality];
  if (familiarity !== "everyday") return hasIntervals(quality, "7m") ? "7" : "";
  return FIGURES[quality] ?? suffix.replace(/^m(?!aj)/, "");
}

function numeral(step: number, quality: Quality): string {
  const upper = cyclic(NUMERALS, step);
  return hasIntervals(quality, "3m") ? upper.toLowerCase() : upper;
}

/** The numeral of the triad that a dominant seventh leads to, unless that is the tonic. */
function tonicised(chord: Chord, triads: readonly Chord[]): string | null {
  if (!hasIntervals(chord.quality, "3M", "7m")) return null;
  const step = triads.findIndex(
    ({ root, quality }) => root === pitchClass(chord.root + 5) && quality !== "dim",
  );
  // It leads to the dominant proper, which is major in a minor key too.
  if (step === NUMERALS.indexOf("V")) return "V";
  return step > 0 ? numeral(step, cyclic(triads, step).quality) : null;
}

export function degreeOf(chord: Chord, key: Key): Degree {
  const triads = triadsOf(key);
  const isFifth = chord.root === pitchClass(key.tonic + 7);
  // Any major chord on the fifth is the key's dominant, though minor keys lack its third.
  const belongs =
    (chordSet(chord) & ~scaleSet(key)) === 0 || (isFifth && hasIntervals(chord.quality, "3M"));

  const target = belongs ? null : tonicised(chord, triads);
  if (target) return { label: `V${figure(chord.quality)}/${target}`, role: "secondary" };

  const letter = spellRoot(chord, key).charAt(0);
  const step = signatureOf(key).scale.findIndex((note) => note.startsWith(letter));
  const raised = pitchClass(chord.root - cyclic(triads, step).root + 6) - 6;
  const accidental = (raised < 0 ? "♭" : "♯").repeat(Math.abs(raised));
  return {
    label: accidental + numeral(step, chord.quality) + figure(chord.quality),
    role: belongs ? cyclic(ROLES[key.mode], step) : "secondary",
  };
}
