import { type Chord, chordSet, essentialSet } from "./chord";
import { type Key, scaleSet } from "./key";
import { PITCH_CLASSES, type PitchClass, pitchClass, pitchesIn, type PitchSet } from "./pitch";
import { CHORD_TYPES, type Familiarity, hasIntervals, QUALITIES } from "./quality";

type Omission = "none" | "fifth" | "root";

export interface Naming {
  readonly chord: Chord;
  readonly omitted: Omission;
}

export const MOST_NAMES = 6;

const OMISSIONS: readonly Omission[] = ["none", "fifth", "root"];
const FAMILIARITIES: readonly Familiarity[] = ["everyday", "occasional", "rare"];

function rarity({ quality }: Chord): number {
  return FAMILIARITIES.indexOf(CHORD_TYPES[quality].familiarity);
}

/** Orders by the first measure that tells two items apart, lowest first. Each is under 100. */
function rankBy<T>(items: readonly T[], measures: (item: T) => readonly number[]): T[] {
  return items
    .map((item) => ({ item, rank: measures(item).reduce((rank, measure) => rank * 100 + measure) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** The notes that are left, or null when the chord has no such tone or too little would remain. */
function notesWithout(chord: Chord, omitted: Omission): PitchSet | null {
  const size = CHORD_TYPES[chord.quality].intervals.length;
  const without = (interval: number): PitchSet =>
    chordSet(chord) & ~(1 << pitchClass(chord.root + interval));
  if (omitted === "fifth")
    return size >= 3 && hasIntervals(chord.quality, "5P") ? without(7) : null;
  if (omitted === "root") return size >= 4 ? without(0) : null;
  return chordSet(chord);
}

/** Every chord on every root, filed under the notes that it sounds. */
const NAMES_BY_NOTES = new Map<PitchSet, Naming[]>();
for (const quality of QUALITIES) {
  for (const root of PITCH_CLASSES) {
    for (const omitted of OMISSIONS) {
      const chord = { root, quality };
      const notes = notesWithout(chord, omitted);
      if (notes)
        NAMES_BY_NOTES.set(notes, [...(NAMES_BY_NOTES.get(notes) ?? []), { chord, omitted }]);
    }
  }
}

/** Roots from the most to the least at home in a key: the tonic, the rest of the scale, the others. */
function strangeness({ root }: Chord, key: Key): number {
  if (root === key.tonic) return 0;
  return scaleSet(key) & (1 << root) ? 1 : 2;
}

/**
 * The names that fit these notes, best first. The tuning is re-entrant, so the lowest note decides
 * nothing: every note is tried as the root, and the key only breaks ties.
 */
export function namesFor(notes: PitchSet, key: Key): Naming[] {
  return rankBy(NAMES_BY_NOTES.get(notes) ?? [], ({ chord, omitted }) => [
    OMISSIONS.indexOf(omitted),
    rarity(chord),
    strangeness(chord, key),
    QUALITIES.indexOf(chord.quality),
    // The inversions of a symmetrical chord, counted from the tonic so that no key is special.
    pitchClass(chord.root - key.tonic),
  ]);
}

/** A chord that the notes would be with one of them added, taken away or moved. */
export interface NearMiss {
  readonly chord: Chord;
  readonly missing: PitchClass | null;
  readonly extra: PitchClass | null;
}

const EVERY_CHORD = QUALITIES.flatMap((quality) =>
  PITCH_CLASSES.map((root) => {
    const chord = { root, quality };
    return { chord, tones: chordSet(chord), essential: essentialSet(chord) };
  }),
);

function atMostOne(set: PitchSet): boolean {
  return (set & (set - 1)) === 0;
}

export function nearestChords(notes: PitchSet, key: Key): NearMiss[] {
  const misses = EVERY_CHORD.filter(
    ({ tones, essential }) => atMostOne(essential & ~notes) && atMostOne(notes & ~tones),
  ).map(({ chord, tones, essential }) => ({
    chord,
    missing: pitchesIn(essential & ~notes)[0] ?? null,
    extra: pitchesIn(notes & ~tones)[0] ?? null,
  }));
  return rankBy(misses, ({ chord, missing, extra }) => [
    Number(missing !== null && extra !== null),
    rarity(chord),
    pitchesIn(chordSet(chord) & ~essentialSet(chord) & ~notes).length,
    strangeness(chord, key),
  ]);
}
