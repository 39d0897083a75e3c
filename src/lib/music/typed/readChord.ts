import type { Language } from "../../language";
import { type Chord, sameChord } from "../chord";
import type { PitchClass } from "../pitch";
import { applyConventions } from "./conventions";
import { type Doubt, everyReading } from "./doubt";
import { settleMarks } from "./marks";
import { exactQuality, nearestQuality } from "./matchQuality";
import { normalise } from "./normalise";
import { GERMAN_B, isBareB, leadingNotes, type TypedNote } from "./noteNames";
import { phrasesOf } from "./phrase";
import { termsOf } from "./terms";
import { GAPS, type Token, tokenise } from "./tokens";
import { type Tone, tonesOf } from "./tones";

export interface ChordReading {
  /** The best reading, then the other plausible ones. */
  readonly chords: readonly [Chord, ...Chord[]];
  readonly bassLeftOut: boolean;
  /** No known quality has the very tones that were typed, so this is the nearest. */
  readonly simplified: boolean;
}

interface Candidate {
  readonly root: PitchClass;
  readonly tones: readonly Tone[];
}

/** Words that happen to spell a chord: "Fama" is not Fa major, nor "lamb" La♭ minor. */
const ORDINARY_WORD = /^(?:.[aeiom]m[ai]|\w+(?:dos|non)|amen|halt|lamb|so[bm]?|tim|mi acorde)$/i;
/** "Gone" and "among" are words too, except where G on E is the usual way to write G/E. */
const WORD_WITH_ON = /^\w+on(?:[acdeg]|[ae]s|do)$/;

function isOrdinaryWord(text: string, language: Language): boolean {
  // A capital inside, as in "GonE", shows that a chord is meant.
  if (!/^[A-Za-z][a-z ]+$/.test(text)) return false;
  return ORDINARY_WORD.test(text) || (language !== "ja" && WORD_WITH_ON.test(text));
}

/** A letter o or a zero stands in for the ring, though "solo" and "mio" are only words. */
function withRing(suffix: string, { naming }: TypedNote): string {
  const standIn =
    naming === "solfege" ? /^ ?[o0](?= ?7$)/i : /^ ?[oO0](?=[ (]?7?(?:\(?(?:maj|M|Δ)7)?$)/;
  return suffix.replace(standIn, "°");
}

/** German's B is B♭. Its song sheets also borrow "Bm" and "Bdim", which keep their English sense. */
function rootPitch(root: TypedNote, suffix: string, language: Language, doubt: Doubt): PitchClass {
  if (!isBareB(root)) return root.pitch;
  const inGerman = /dur|moll|verm|berm|akkord/i.test(suffix);
  const borrowed = /^ ?(?:m(?!a|j)|madd|[Mm]in|[Mm]ajor|dim|[°ø])/.test(suffix);
  return doubt(inGerman || (language === "de" && !borrowed)) ? GERMAN_B : root.pitch;
}

/** German writes a minor chord as a small letter: "a", "fis7". */
function mayBeSmallMinor({ text, naming }: TypedNote, tokens: readonly Token[]): boolean {
  const isLetter = naming === "letter" || naming === "german";
  return isLetter && /^[a-h]/.test(text) && tokens.every((token) => /^[679]$/.test(token.text));
}

/** "Ami" is A minor and "C7 b9" has a flat, but "la mi" and "Em B7" go on to a second root. */
function hasSecondRoot({ naming }: TypedNote, suffix: string): boolean {
  return (naming === "letter" ? /[ ,-]B(?![a-zA-Z591])/ : /\Wmi(?![a-z])/i).test(suffix);
}

function candidatesOn(root: TypedNote, name: string, language: Language): Candidate[] {
  const suffix = name.slice(root.text.length);
  const tokens = tokenise(withRing(suffix, root));
  if (!tokens || hasSecondRoot(root, suffix)) return [];
  const writer = { language, oneCase: !/[a-z]/.test(name) || !/[A-Z]/.test(name) };
  const minor: Token = { text: "", meaning: "minor", gap: GAPS.none };

  return everyReading((doubt) => {
    const smallMinor = mayBeSmallMinor(root, tokens) && doubt(language === "de");
    const terms = termsOf(settleMarks(smallMinor ? [minor, ...tokens] : tokens, writer, doubt));
    const tones = terms && tonesOf(applyConventions(terms, language, doubt));
    return tones && { root: rootPitch(root, suffix, language, doubt), tones };
  });
}

/** An unlikely reading is worth offering only if it is exactly a known chord. */
function alternatives(best: Chord, candidates: readonly Candidate[]): Chord[] {
  const chords = [best];
  for (const { root, tones } of candidates) {
    const quality = exactQuality(tones);
    const chord = quality && { root, quality };
    if (chord && !chords.some((other) => sameChord(other, chord))) chords.push(chord);
  }
  return chords.slice(1);
}

/**
 * A chord's name as people type it, or null for any other text. Every spelling is understood in
 * every language: the language only orders the readings of an ambiguous one.
 */
export function readChord(text: string, language: Language): ChordReading | null {
  const plain = normalise(text);
  if (isOrdinaryWord(plain, language)) return null;

  for (const { name, bassLeftOut } of phrasesOf(plain)) {
    const [best, ...others] = leadingNotes(name).flatMap((root) =>
      candidatesOn(root, name, language),
    );
    if (!best) continue;
    const exact = exactQuality(best.tones);
    const chord = { root: best.root, quality: exact ?? nearestQuality(best.tones) };
    return { chords: [chord, ...alternatives(chord, others)], bassLeftOut, simplified: !exact };
  }
  return null;
}
