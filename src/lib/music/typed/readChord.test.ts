import fc from "fast-check";
import { anyChord, anyKey, ascii, chord } from "../../../../test/music";
import { LANGUAGES } from "../../language";
import { sameChord } from "../chord";
import { KEYS } from "../key";
import { PITCH_CLASSES } from "../pitch";
import { QUALITIES } from "../quality";
import { chordName, chordNotes, noteName } from "../spelling";
import { readChord } from "./readChord";

const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyName = fc.tuple(anyChord, anyKey).map(([named, key]) => chordName(named, key));

const PIECES = "m,M,maj,dim,sus,add,no,°,ø,Δ,+,-,#,b,2,4,5,6,7,9,11,13,(,),/, ,mayor,dur,con";
const anyJumble = fc
  .tuple(
    fc.constantFrom("C", "b", "Do", "fis", "ラ"),
    fc.array(fc.constantFrom(...PIECES.split(",")), { maxLength: 6 }),
  )
  .map(([root, pieces]) => root + pieces.join(""));

const PRINTED = new Map(
  KEYS.flatMap((key) =>
    PITCH_CLASSES.flatMap((root) =>
      QUALITIES.map((quality) => [chordName({ root, quality }, key), { root, quality }]),
    ),
  ),
);

/** German's B is B♭, and Brazil's 9 is an added ninth. */
const READ_OTHERWISE = { de: /^B(?!♭|dim|m(?!aj))/, pt: /^[A-G][♯♭]?m?9$/ };

test.each(LANGUAGES)("every printed name parses back in %s", (language) => {
  for (const [name, printed] of PRINTED) {
    const { chords, ...flags } = readChord(name, language);
    const place = chords.findIndex((read) => sameChord(read, printed));
    expect({ name, offered: place >= 0, first: place === 0, ...flags }).toEqual({
      name,
      offered: true,
      first: !READ_OTHERWISE[language]?.test(name),
      bassLeftOut: false,
      simplified: false,
    });
  }
});

test.each([
  ["LaM", "A"],
  ["Lam", "Am"],
  ["Cm7", "Cm7"],
  ["Dom7", "Cm7"],
  ["Fadd9", "Fadd9"],
  ["Esus", "Esus4"],
  ["Ab9", "Ab9 Abadd9"],
  ["C major 7", "Cmaj7"],
  ["b", "B Bm Bb Bbm"],
])("%s offers %s and nothing else", (typed, names) => {
  expect(readChord(typed, "en").chords).toEqual(names.split(" ").map(chord));
});

test.each(["", " ", "()", "#", "7", "m7", "chord", "🎸"])("%j has no root", (typed) => {
  expect(readChord(typed, "en")).toBeNull();
});

test("a bass note is left out, and the reading says so", () => {
  const anyJoint = fc.constantFrom("/", " / ", "on", " on ", " over ", "オン", " con bajo en ");
  fc.assert(
    fc.property(
      anyName,
      anyJoint,
      fc.nat(11),
      anyKey,
      anyLanguage,
      (name, joint, bass, key, language) => {
        expect(readChord(name + joint + noteName(bass, key), language)).toEqual({
          ...readChord(name, language),
          bassLeftOut: true,
        });
      },
    ),
  );
});

test.each([
  ["plain signs", ascii],
  [
    "full width",
    (text) =>
      ascii(text).replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0)),
  ],
  ["spacing", (text) => `\u00a0${text.replace(/^[A-G](?!ó)[♯♭]?|\d+| /g, "$&  ")}\n`],
  ["invisible characters", (text) => `\ufeff${Array.from(text).join("\u200b")}\ufe0f`],
  ["decomposed accents", (text) => text.normalize("NFD")],
  ["dropped accents", (text) => text.normalize("NFD").replace(/[\u0300-\u036f]/g, "")],
])("a reading survives %s", (_, retype) => {
  const anyWords = fc.constantFrom(
    "Ré dièse diminué",
    "Dó com sétima",
    "C übermäßig",
    "ジーセブン",
  );
  fc.assert(
    fc.property(fc.oneof(anyName, anyWords), anyLanguage, (name, language) => {
      expect(readChord(retype(name), language).chords).toEqual(readChord(name, language).chords);
    }),
    { numRuns: 300 },
  );
});

test("a chord's notes never read as a name", () => {
  fc.assert(
    fc.property(anyChord, anyKey, fc.constantFrom(" ", "-", ", "), (spelled, key, separator) => {
      const notes = chordNotes(spelled, key).map(({ name }) => ascii(name));
      expect(readChord(notes.join(separator), "en")).toBeNull();
    }),
    { numRuns: 500 },
  );
});

test("what one language reads exactly, every other offers", () => {
  fc.assert(
    fc.property(anyJumble, anyLanguage, anyLanguage, (text, one, other) => {
      const reading = readChord(text, one);
      fc.pre(reading?.simplified === false);
      expect(readChord(text, other).chords).toContainEqual(reading.chords[0]);
    }),
    { numRuns: 300 },
  );
});

test("any text gives distinct, known chords or nothing", () => {
  const anyText = fc.oneof(anyJumble, fc.string({ unit: "binary", maxLength: 100, size: "max" }));
  fc.assert(
    fc.property(anyText, anyLanguage, (text, language) => {
      const names = (readChord(text, language)?.chords ?? []).map((read) =>
        chordName(read, KEYS[0]),
      );
      expect([...new Set(names)].filter((name) => PRINTED.has(name))).toEqual(names);
    }),
    { numRuns: 1000 },
  );
});

test.each(["ma", "7ma", "+7", "°", "-", "dimin"])("a long run of %s is refused", (piece) => {
  const run = `C${piece.repeat(99)}`.slice(0, 99);
  expect([readChord(run, "en"), readChord(`${run}z`, "en")]).toEqual([null, null]);
});
