import { chroma } from "@tonaljs/note";
import fc from "fast-check";
import { anyChord, anyKey } from "../../../../test/music";
import { chordNotes } from "../spelling";
import { readNotes } from "./readNotes";

test.each([
  ["en", "A C E", "A C E"],
  ["en", "C-E-G", "C E G"],
  ["en", "g b d", "G B D"],
  ["en", "g bb d", "G Bb D"],
  ["en", "(F#, A, and C♯)", "F# A C#"],
  ["en", "C/E/G", "C E G"],
  ["en", "C E-flat G B flat", "C Eb G Bb"],
  ["en", "A4 C5 E5", "A C E"],
  ["en", "A4C5E5", "A C E"],
  ["en", "CEbG", "C Eb G"],
  ["en", "FAC", "F A C"],
  ["en", "EGB", "E G B"],
  ["en", "ceg", "C E G"],
  ["en", "df#a", "D F# A"],
  ["en", "G C E A E", "G C E A"],
  ["en", "so ti re", "G B D"],
  ["en", "es g b", "Eb G Bb"],
  ["es", "la, do, mi", "A C E"],
  ["es", "si bemol re fa", "Bb D F"],
  ["es", "si b re fa", "Bb D F"],
  ["es", "RE, FA sostenido y LA", "D F# A"],
  ["es", "domisol", "C E G"],
  ["pt", "dó, mi e sol", "C E G"],
  ["fr", "Ré Fa# La", "D F# A"],
  ["de", "c es g", "C Eb G"],
  ["de", "G H D", "G B D"],
  ["de", "G B D", "G Bb D"],
  ["de", "B D# F#", "B D# F#"],
  ["ja", "ド ミ ソ", "C E G"],
  ["ja", "ドミソ", "C E G"],
  ["ja", "れふぁ#ら", "D F# A"],
  ["ja", "ソ・シ♭・レ", "G Bb D"],
  ["ja", "ドーミーソ", "C E G"],
  ["ja", "ソーシーレ", "G B D"],
  ["ja", "シー イー ジー", "C E G"],
  ["ja", "Ａ、Ｃ、Ｅ", "A C E"],
])("in %s, %s is %s", (language, typed, notes) => {
  expect(readNotes(typed, language)).toEqual(notes.split(" ").map(chroma));
});

// oxfmt-ignore
test.each([
  "", "A", "Bb", "FA", "si bemol", "C C", "C# Db", "Am", "E7 A7", "A C X", "cafe", "bad", "mire", "Fa potosí",
])("%j is no list of notes", (typed) => {
  expect(readNotes(typed, "en")).toBeNull();
});

test("a chord's printed notes read back", () => {
  fc.assert(
    fc.property(
      anyChord,
      anyKey,
      fc.constantFrom(" ", "-", ", ", " – "),
      (chord, key, separator) => {
        const notes = chordNotes(chord, key);
        const typed = notes.map(({ name }) => name).join(separator);
        expect(readNotes(typed, "en")).toEqual(notes.map(({ pitch }) => pitch));
      },
    ),
  );
});

test("no text crashes it", () => {
  const unit = fc.oneof(
    fc.constantFrom(..."ABCdoremi#b4 -ドシー"),
    fc.string({ unit: "binary", maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 100 }), (text) => {
      expect(() => readNotes(text, "de")).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
