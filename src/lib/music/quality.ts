import { semitones } from "@tonaljs/interval";
import { type PitchSet, pitchSet } from "./pitch";

/**
 * How often a quality turns up on a song sheet. The shape library prints all but the rare ones,
 * which are only named and read.
 */
export type Familiarity = "everyday" | "occasional" | "rare";

export interface ChordType {
  /** What follows the root in a chord symbol. */
  readonly suffix: string;
  /** Spelled from the root up, in tonal's notation. */
  readonly intervals: readonly string[];
  /** Its tones on the root C. */
  readonly tones: PitchSet;
  readonly familiarity: Familiarity;
}

function type(suffix: string, spelled: string, familiarity: Familiarity): ChordType {
  const intervals = spelled.split(" ");
  return { suffix, intervals, tones: pitchSet(intervals.map(semitones)), familiarity };
}

/** From the most to the least common. The keys are stored with users' songs: never rename one. */
export const CHORD_TYPES = {
  maj: type("", "1P 3M 5P", "everyday"),
  m: type("m", "1P 3m 5P", "everyday"),
  dom7: type("7", "1P 3M 5P 7m", "everyday"),
  m7: type("m7", "1P 3m 5P 7m", "everyday"),
  maj7: type("maj7", "1P 3M 5P 7M", "everyday"),
  sus4: type("sus4", "1P 4P 5P", "everyday"),
  dim: type("dim", "1P 3m 5d", "everyday"),
  maj6: type("6", "1P 3M 5P 6M", "everyday"),
  m6: type("m6", "1P 3m 5P 6M", "everyday"),
  sus2: type("sus2", "1P 2M 5P", "everyday"),
  m7b5: type("m7♭5", "1P 3m 5d 7m", "everyday"),
  dim7: type("dim7", "1P 3m 5d 7d", "everyday"),
  aug: type("aug", "1P 3M 5A", "everyday"),
  add9: type("add9", "1P 3M 5P 9M", "occasional"),
  "7sus4": type("7sus4", "1P 4P 5P 7m", "occasional"),
  power: type("5", "1P 5P", "occasional"),
  dom9: type("9", "1P 3M 5P 7m 9M", "occasional"),
  m9: type("m9", "1P 3m 5P 7m 9M", "occasional"),
  maj9: type("maj9", "1P 3M 5P 7M 9M", "occasional"),
  madd9: type("m(add9)", "1P 3m 5P 9M", "occasional"),
  "6/9": type("6/9", "1P 3M 5P 6M 9M", "occasional"),
  mmaj7: type("m(maj7)", "1P 3m 5P 7M", "occasional"),
  "7b9": type("7♭9", "1P 3M 5P 7m 9m", "occasional"),
  "7#9": type("7♯9", "1P 3M 5P 7m 9A", "occasional"),
  "7#5": type("7♯5", "1P 3M 5A 7m", "occasional"),
  "7b5": type("7♭5", "1P 3M 5d 7m", "occasional"),
  "maj7#5": type("maj7♯5", "1P 3M 5A 7M", "occasional"),
  maj7b5: type("maj7♭5", "1P 3M 5d 7M", "occasional"),
  "9sus4": type("9sus4", "1P 4P 5P 7m 9M", "rare"),
  "7sus2": type("7sus2", "1P 2M 5P 7m", "rare"),
  add11: type("add11", "1P 3M 5P 11P", "rare"),
  madd11: type("m(add11)", "1P 3m 5P 11P", "rare"),
  "m6/9": type("m6/9", "1P 3m 5P 6M 9M", "rare"),
  m7add11: type("m7(11)", "1P 3m 5P 7m 11P", "rare"),
  m11: type("m11", "1P 3m 5P 7m 9M 11P", "rare"),
  dom11: type("11", "1P 3M 5P 7m 9M 11P", "rare"),
  "7add11": type("7(11)", "1P 3M 5P 7m 11P", "rare"),
  "7add13": type("7(13)", "1P 3M 5P 7m 13M", "rare"),
  dom13: type("13", "1P 3M 5P 7m 9M 13M", "rare"),
  m13: type("m13", "1P 3m 5P 7m 9M 13M", "rare"),
  maj13: type("maj13", "1P 3M 5P 7M 9M 13M", "rare"),
  mmaj9: type("m(maj9)", "1P 3m 5P 7M 9M", "rare"),
  maj7sus4: type("maj7sus4", "1P 4P 5P 7M", "rare"),
  "maj7#11": type("maj7♯11", "1P 3M 5P 7M 11A", "rare"),
  "7#11": type("7♯11", "1P 3M 5P 7m 11A", "rare"),
  "7b13": type("7♭13", "1P 3M 5P 7m 13m", "rare"),
  "9#5": type("9♯5", "1P 3M 5A 7m 9M", "rare"),
  "9b5": type("9♭5", "1P 3M 5d 7m 9M", "rare"),
} as const;

export type Quality = keyof typeof CHORD_TYPES;

export const QUALITIES = Object.keys(CHORD_TYPES) as readonly Quality[];

export const PRINTED_QUALITIES: readonly Quality[] = QUALITIES.filter(
  (quality) => CHORD_TYPES[quality].familiarity !== "rare",
);

export function hasIntervals(quality: Quality, ...wanted: string[]): boolean {
  return wanted.every((interval) => CHORD_TYPES[quality].intervals.includes(interval));
}
