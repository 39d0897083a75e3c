import type { Chord } from "../../src/lib/music/chord";
import { type Frets, MUTED, printFrets } from "../../src/lib/music/frets";
import { easiestGrips, effortOf } from "../../src/lib/music/grips";
import { PITCH_CLASSES } from "../../src/lib/music/pitch";
import { CHORD_TYPES, PRINTED_QUALITIES, type Quality } from "../../src/lib/music/quality";
import { chordName } from "../../src/lib/music/spelling";
import { CHART_GRIPS, OPEN_GRIPS } from "./chartGrips";

const LIBRARY_SIZE = 686;
const MOST_VOICINGS = 5;

interface Candidate {
  readonly chord: Chord;
  readonly name: string;
  readonly frets: Frets;
  /** The lowest prices make the library. Every chord's first grip is free. */
  readonly price: number;
}

/** What each further voicing costs: the chords that are played most get the most voicings. */
function voicingPrice(quality: Quality): number {
  if (quality === "maj" || quality === "m" || quality === "dom7") return 8;
  return CHORD_TYPES[quality].familiarity === "everyday" ? 20 : 36;
}

/** A grip that only leaves courses out of another is no new voicing. */
function isPartOf(part: Frets, whole: Frets): boolean {
  return part !== whole && part.every((fret, index) => fret === MUTED || fret === whole[index]);
}

/** Grows with the courses that two grips share, so that a chord's voicings spread up the neck. */
function likeness(a: Frets, b: Frets): number {
  return a.filter((fret, index) => fret === b[index]).length ** 2 / 2;
}

/** A chord's voicings: the charts' grip first, then each time the easiest that brings something new. */
function candidatesFor(chord: Chord): Candidate[] {
  const name = chordName(chord, { tonic: 0, mode: "major" });
  const grips = easiestGrips(chord).filter(
    (grip, _, all) => !all.some((other) => isPartOf(grip, other)),
  );
  const ranked: Candidate[] = [];
  const cost = (frets: Frets): number =>
    frets.join("") === CHART_GRIPS[name]
      ? -1
      : ranked.reduce((sum, taken) => sum + likeness(frets, taken.frets), effortOf(frets, chord));

  while (ranked.length < MOST_VOICINGS) {
    const frets = grips.sort((a, b) => cost(a) - cost(b)).shift();
    if (!frets) break;
    const rank = ranked.length;
    const price = rank === 0 ? 0 : rank * voicingPrice(chord.quality) + cost(frets);
    ranked.push({ chord, name, frets, price });
  }
  return ranked;
}

/** The rows of `shapes.json`. An id is made of the chord and the grip, so it survives reranking. */
export function shapeLibrary(): object[] {
  const candidates = PITCH_CLASSES.flatMap((root) =>
    PRINTED_QUALITIES.flatMap((quality) => candidatesFor({ root, quality })),
  );
  const chosen = new Set(candidates.toSorted((a, b) => a.price - b.price).slice(0, LIBRARY_SIZE));
  return candidates
    .filter((candidate) => chosen.has(candidate))
    .map(({ chord, name, frets }) => ({
      id: `${chord.root}:${chord.quality}:${printFrets(frets).replaceAll(" ", "-")}`,
      name,
      ...chord,
      instrument: "charango",
      frets,
      builtin: true,
      open: frets.join("") === OPEN_GRIPS[name],
    }));
}
