import fc from "fast-check";
import { anyChord, anyKey, chord, key } from "../../../test/music";
import { suggestSetup } from "./capo";
import { transposeChord } from "./chord";
import { degreeOf } from "./degree";
import { intervalBetween, KEYS, standardChords, triadsOf } from "./key";
import { chordName, chordNotes, keySymbol, tuningName } from "./spelling";

const chart = (symbol, print) =>
  standardChords(key(symbol))
    .map((each) => print(each, key(symbol)))
    .join(" ");

test.each([
  ["C", "C Dm Em F G Am Bdim D7 E7 B♭"],
  ["G", "G Am Bm C D Em F♯dim A7 B7 F"],
  ["Am", "Am Bdim C Dm Em F G E7 B7 C7"],
  ["F#", "F♯ G♯m A♯m B C♯ D♯m E♯dim G♯7 A♯7 E"],
  ["Ebm", "E♭m Fdim G♭ A♭m B♭m C♭ D♭ B♭7 F7 G♭7"],
])("the key of %s fills with %s", (symbol, names) => {
  expect(chart(symbol, chordName)).toBe(names);
});

test("the standard chords have the same degrees in every key of a mode", () => {
  const degrees = KEYS.map((each) => chart(keySymbol(each), (...args) => degreeOf(...args).label));
  expect([...new Set(degrees)]).toEqual([
    "I ii iii IV V vi vii° V7/V V7/vi ♭VII",
    "i ii° III iv v VI VII V7 V7/V V7/VI",
  ]);
});

test.each([
  ["G7", "C", "V7", "dominant"],
  ["Fm", "C", "iv", "secondary"],
  ["Fmaj7", "C", "IVmaj7", "subdominant"],
  ["E", "Am", "V", "dominant"],
  ["A7", "Am", "V7/iv", "secondary"],
  ["G#dim7", "Am", "♯vii°7", "secondary"],
])("%s in %s is %s", (symbol, home, label, role) => {
  expect(degreeOf(chord(symbol), key(home))).toEqual({ label, role });
});

test("keys are spelled as charts write them", () => {
  expect(KEYS.map(keySymbol).join(" ")).toBe(
    "C D♭ D E♭ E F F♯ G A♭ A B♭ B Cm C♯m Dm E♭m Em Fm F♯m Gm G♯m Am B♭m Bm",
  );
});

test.each([
  ["E7", "Am", "E G♯ B D"],
  ["Bb", "C", "B♭ D F"],
  ["Cdim7", "C", "C E♭ G♭ A"],
])("%s in %s has the notes %s", (symbol, home, notes) => {
  expect(chordNotes(chord(symbol), key(home)).map(({ name }) => name)).toEqual(notes.split(" "));
});

test("however a key spells a chord, it is the same chord", () => {
  fc.assert(
    fc.property(anyChord, anyKey, (wanted, home) => {
      expect(chord(chordName(wanted, home))).toEqual({ ...wanted });
    }),
  );
});

test("moving between any two keys lands the triads of one on the triads of the other", () => {
  fc.assert(
    fc.property(anyKey, anyKey, (from, to) => {
      const moved = triadsOf(from).map((each) => transposeChord(each, intervalBetween(from, to)));
      expect(new Set(moved)).toEqual(new Set(triadsOf(to)));
    }),
  );
});

test.each([
  ["C", "charango", 0],
  ["G", "charango", 0],
  ["Am", "charango", 0],
  ["Em", "ronroco", 0],
  ["A", "ronroco", 0],
  ["Bm", "charango", 2],
  ["E", "charango", 2],
])("%s suggests the %s at capo %i", (symbol, instrument, capo) => {
  const { best, other } = suggestSetup(standardChords(key(symbol)));
  expect(best.setup).toEqual({ instrument, capo });
  expect(other.setup.instrument).not.toBe(instrument);
});

test("tunings read from course 5 to course 1", () => {
  expect([tuningName("charango"), tuningName("ronroco")]).toEqual(["G C E A E", "D G B E B"]);
});

test.each([
  ["F#", "E♯dim"],
  ["F#", "F"],
  ["Db", "C♭"],
  ["Db", "Bm"],
  ["G#m", "D♯7"],
])("the key of %s writes %s", (home, symbol) => {
  expect(chordName(chord(symbol), key(home))).toBe(symbol);
});
