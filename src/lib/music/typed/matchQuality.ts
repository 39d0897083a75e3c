import { cyclic } from "../../list";
import { pitchesIn, type PitchSet, pitchSet } from "../pitch";
import { CHORD_TYPES, QUALITIES, type Quality } from "../quality";
import type { Tone } from "./tones";
import type { Figure } from "./vocabulary";

/** How much of a chord's character goes with each tone. The rest are colour, and count one. */
const LOSSES: Partial<Record<Figure, number>> = { 3: 8, 7: 5, 5: 4, 4: 3, 2: 2, 6: 2 };
/** A tone that was not asked for is worse than any colour left out. */
const INTRUSION = 4;

const BY_TONES = new Map(QUALITIES.map((quality) => [CHORD_TYPES[quality].tones, quality]));

function setOf(tones: readonly Tone[]): PitchSet {
  return pitchSet(tones.map(({ pitch }) => pitch));
}

function distance(wanted: readonly Tone[], offered: PitchSet): number {
  const lost = wanted.filter((tone) => !(offered & setOf([tone])));
  const loss = lost.reduce((sum, { figure }) => sum + (LOSSES[figure] ?? 1), 0);
  return loss + INTRUSION * pitchesIn(offered & ~setOf(wanted)).length;
}

export function exactQuality(tones: readonly Tone[]): Quality | null {
  return BY_TONES.get(setOf(tones.filter(({ omitted }) => !omitted))) ?? null;
}

/** The quality that a player would put in this chord's place. Ties go to the more common one. */
export function nearestQuality(tones: readonly Tone[]): Quality {
  const distances = QUALITIES.map((quality) => distance(tones, CHORD_TYPES[quality].tones));
  return cyclic(QUALITIES, distances.indexOf(Math.min(...distances)));
}
