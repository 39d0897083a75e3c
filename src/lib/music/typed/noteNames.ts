import { type PitchClass, pitchClass, type Semitones } from "../pitch";
import { lexicon, type Word } from "./lexicon";

export type Naming = "letter" | "german" | "solfege" | "kana";

interface NoteName {
  readonly pitch: PitchClass;
  readonly naming: Naming;
}

export interface TypedNote extends NoteName {
  /** The name and its accidentals, as typed. */
  readonly text: string;
}

/** What German calls B. Its B natural is H. */
export const GERMAN_B: PitchClass = 10;

// oxfmt-ignore
const NAMES: readonly (readonly [Naming, Record<PitchClass, string>])[] = [
  ["letter", { 0: "c", 2: "d", 4: "e", 5: "f", 7: "g", 9: "a", 11: "b" }],
  ["solfege", { 0: "do ut", 2: "re", 4: "mi", 5: "fa", 7: "sol so", 9: "la", 11: "si ti" }],
  ["german", {
    0: "his deses", 1: "cis des", 2: "cisis eses", 3: "dis es", 4: "fes disis", 5: "eis geses",
    6: "fis ges", 7: "fisis asas ases", 8: "gis as", 9: "gisis heses", 10: "ais hes bes", 11: "h ces",
  }],
  // Solfège, the iroha names, then English and German letters as they are spoken in Japan.
  ["kana", {
    0: "ド ハ シー シィー ツェー", 2: "レ ニ ディー ディ デー", 4: "ミ ホ イー", 5: "ファ フア ヘ エフ",
    7: "ソ ソル ト ジー ゲー", 9: "ラ イ エー エイ アー", 10: "ベー", 11: "シ ロ ビー ハー",
  }],
];

export const SHARPS =
  "# sharp sostenido sostenida sost sustenido sustenida sust dièse dièze diesis kreuz シャープ";
export const FLATS = "b ♭ flat bemol bemolle bem フラット";
export const NATURALS = "♮ natural nat naturel becuadro bequadro bécarre ナチュラル";

const names = lexicon<NoteName>(
  NAMES.flatMap(([naming, spellings]) =>
    Object.entries(spellings).map(
      ([pitch, text]) => [{ pitch: Number(pitch), naming }, text] as const,
    ),
  ),
);

const accidentals = lexicon<Semitones>([
  [1, SHARPS],
  [-1, FLATS],
  [0, NATURALS],
]);

/** Japanese key names put the accidental first: 嬰ヘ is F♯. */
const prefixes = lexicon<Semitones>([
  [1, "嬰"],
  [-1, "変"],
  [2, "重嬰"],
  [-2, "重変"],
]);

/** Double accidentals count only right against the name: "Bbb", "Fx". */
// oxfmt-ignore
const doubles = lexicon<Semitones>([[2, "## x"], [-2, "bb ♭♭"]]);

const BEFORE_ACCIDENTAL = /^[ ・ノ_-]?(?:(double|doble|dobrado|ダブル)[ ・-]?)?/i;

function accidentalAt(text: string, start: number, naming: Naming): Word<Semitones> | null {
  const [double] = doubles(text, start);
  if (double && (naming === "letter" || double.text.length > 1)) return double;

  const [lead = "", twice] = BEFORE_ACCIDENTAL.exec(text.slice(start)) ?? [];
  const [sign] = accidentals(text, start + lead.length);
  // Among letters, a B that stands apart is the next note: "E B", "g-b".
  if (!sign || (naming !== "solfege" && /^( B|-[bB])$/.test(lead + sign.text))) return null;
  return { text: lead + sign.text, meaning: twice ? 2 * sign.meaning : sign.meaning };
}

/** Each note that a normalised text may start with, longest name first: Fa or F in "Fadd9". */
export function leadingNotes(text: string): TypedNote[] {
  const [prefix = { text: "", meaning: 0 }] = prefixes(text, 0);
  return names(text, prefix.text.length).map(({ text: name, meaning: { pitch, naming } }) => {
    const head = prefix.text + name;
    const accidental = accidentalAt(text, head.length, naming);
    return {
      text: head + (accidental?.text ?? ""),
      pitch: pitchClass(pitch + prefix.meaning + (accidental?.meaning ?? 0)),
      naming,
    };
  });
}

/** The note that is the whole of a normalised text. */
export function soleNote(text: string): TypedNote | null {
  return leadingNotes(text).find((note) => note.text === text) ?? null;
}

export function isBareB({ text }: TypedNote): boolean {
  return text.toLowerCase() === "b";
}
