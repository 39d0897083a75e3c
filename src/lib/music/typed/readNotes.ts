import type { Language } from "../../language";
import type { PitchClass } from "../pitch";
import { normalise } from "./normalise";
import {
  GERMAN_B,
  isBareB,
  leadingNotes,
  type Naming,
  soleNote,
  type TypedNote,
} from "./noteNames";

/** Punctuation, or a word for "and" that is not also a note. */
const SEPARATORS = /(?: (?:and|y|et|und) |[ ,;:.、。・·/|+&_()[\]{}"「」>→-])+/i;
/** An octave number ends its note. In "E7 A7" the digits belong to chords. */
const OCTAVE = /([^\d ])[1-6](?!\d)/g;
const STACKED_THIRDS = "acegbdfacegbd";

function runIn(naming: Naming, text: string): TypedNote[] | null {
  if (text === "") return [];
  const note = leadingNotes(text).find((candidate) => candidate.naming === naming);
  const rest = note && runIn(naming, text.slice(note.text.length));
  return rest ? [note, ...rest] : null;
}

function allNotes(names: readonly string[]): TypedNote[] | null {
  const notes = names.flatMap((name) => soleNote(name) ?? []);
  return notes.length === names.length ? notes : null;
}

/** Capitals each start a note. Small letters are notes only where they climb by thirds. */
function lettersOf(word: string): string[] {
  return word.split(STACKED_THIRDS.includes(word.replace(/[#♭]/g, "")) ? /(?=[a-g])/ : /(?=[A-Z])/);
}

/** Notes with nothing between them: "ドミソ", "domisol", "CEbG", "ceg", but not "mire" or "cafe". */
function runOf(word: string): TypedNote[] | null {
  const sung = runIn("solfege", word);
  if (sung && sung.length > 2) return sung;
  // Between sung syllables the lengthening mark is a dash, so the シー of ソーシーレ is not C.
  return runIn("kana", word) ?? runIn("kana", word.replace(/ー/g, "")) ?? allNotes(lettersOf(word));
}

/** The note with an accidental typed apart from it. After a letter, "b" and "bb" are new notes. */
function alteredBy(word: string, note: TypedNote): TypedNote | null {
  return note.naming !== "solfege" && soleNote(word) ? null : soleNote(`${note.text} ${word}`);
}

function notesOf(words: readonly string[]): TypedNote[] | null {
  const notes: TypedNote[] = [];
  for (const word of words) {
    const last = notes.at(-1);
    // Among syllables a lone "e" is Portuguese for "and".
    if (last?.naming === "solfege" && word === "e") continue;
    const altered = last && alteredBy(word, last);
    if (altered) {
      notes.splice(-1, 1, altered);
      continue;
    }
    const note = soleNote(word);
    const found = note ? [note] : runOf(word);
    if (!found) return null;
    notes.push(...found);
  }
  return notes;
}

/** The company that a B keeps tells its sense: "es g b", "B D# F#". Else the language does. */
function isGerman(notes: readonly TypedNote[], language: Language): boolean {
  if (notes.some(({ naming }) => naming === "german")) return true;
  return language === "de" && notes.every(({ text }) => text.length === 1);
}

/** A list of two or more distinct notes, in the order typed, or null for any other text. */
export function readNotes(text: string, language: Language): PitchClass[] | null {
  const notes = notesOf(normalise(text).replace(OCTAVE, "$1 ").split(SEPARATORS).filter(Boolean));
  if (!notes) return null;
  const german = isGerman(notes, language);
  const pitches = new Set(notes.map((note) => (german && isBareB(note) ? GERMAN_B : note.pitch)));
  return pitches.size >= 2 ? [...pitches] : null;
}
