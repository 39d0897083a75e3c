import { chroma } from "@tonaljs/note";
import fc from "fast-check";
import { CAPOS } from "../src/lib/music/capo";
import { INSTRUMENTS } from "../src/lib/music/instrument";
import { KEYS } from "../src/lib/music/key";
import { CHORD_TYPES, QUALITIES } from "../src/lib/music/quality";

export const CHARANGO = { instrument: "charango", capo: 0 };
export const RONROCO = { instrument: "ronroco", capo: 0 };
export const SETUPS = INSTRUMENTS.flatMap((instrument) =>
  CAPOS.map((capo) => ({ instrument, capo })),
);

export const ascii = (name) => name.replaceAll("♯", "#").replaceAll("♭", "b");

/** A printed chord symbol, read without the app's grammar. */
export function chord(symbol) {
  const [, root, suffix] = /^([A-G][#b]?)(.*)$/.exec(ascii(symbol));
  const quality = QUALITIES.find((candidate) => ascii(CHORD_TYPES[candidate].suffix) === suffix);
  if (!quality) throw new Error(`No such chord: ${symbol}`);
  return { root: chroma(root), quality };
}

export function key(symbol) {
  const { root, quality } = chord(symbol);
  return { tonic: root, mode: quality === "m" ? "minor" : "major" };
}

/** "20000", or "x 10 12 12 12". */
export const grip = (text) =>
  text.split(text.includes(" ") ? " " : "").map((fret) => (fret === "x" ? -1 : Number(fret)));

const TUNINGS = { charango: "G C E A E", ronroco: "D G B E B" };

/** The pitch classes that a grip sounds, worked out from the tuning alone. */
export function heard(frets, { instrument, capo }) {
  const open = TUNINGS[instrument].split(" ").map(chroma);
  const notes = frets.flatMap((fret, index) => (fret < 0 ? [] : (open[index] + capo + fret) % 12));
  return new Set(notes);
}

// oxfmt-ignore
const TEXTBOOK = {
  "": [4, 7], m: [3, 7], 5: [7], dim: [3, 6], aug: [4, 8], sus2: [2, 7], sus4: [5, 7], 6: [4, 7, 9],
  m6: [3, 7, 9], 7: [4, 7, 10], maj7: [4, 7, 11], m7: [3, 7, 10], m7b5: [3, 6, 10], dim7: [3, 6, 9],
  "m(maj7)": [3, 7, 11], "7sus4": [5, 7, 10], add9: [2, 4, 7], "m(add9)": [2, 3, 7], 9: [2, 4, 7, 10],
  maj9: [2, 4, 7, 11], m9: [2, 3, 7, 10], "6/9": [2, 4, 7, 9], "7b5": [4, 6, 10], "7#5": [4, 8, 10],
  "7b9": [1, 4, 7, 10], "7#9": [3, 4, 7, 10], maj7b5: [4, 6, 11], "maj7#5": [4, 8, 11],
};

/** Whether a grip sounds a printed name, judged by a table that shares nothing with the app. */
export function soundsAs(frets, setup, symbol) {
  const [, root, suffix] = /^([A-G][#b]?)(.*)$/.exec(ascii(symbol));
  const tones = [0, ...TEXTBOOK[suffix]];
  const played = [...heard(frets, setup)].map((note) => (note - chroma(root) + 12) % 12);
  const needed = tones.filter((tone) => tone !== 7 || tones.length < 4);
  return (
    played.every((tone) => tones.includes(tone)) && needed.every((tone) => played.includes(tone))
  );
}

export const anyKey = fc.constantFrom(...KEYS);
export const anySetup = fc.constantFrom(...SETUPS);
export const anyChord = fc.record({ root: fc.nat(11), quality: fc.constantFrom(...QUALITIES) });
export const anyFrets = fc.array(fc.integer({ min: -1, max: 12 }), { minLength: 5, maxLength: 5 });
