import type { Semitones } from "../pitch";
import type { Term } from "./terms";
import { GAPS } from "./tokens";
import type { Figure, Mark } from "./vocabulary";

export interface Tone {
  readonly figure: Figure;
  /** Above the root. */
  readonly pitch: Semitones;
  /** Part of the chord, but asked to be left out. */
  readonly omitted?: boolean;
}

/** What a bare figure means: major or perfect, except for the seventh. */
// oxfmt-ignore
const PITCHES: Record<Figure, Semitones> = {
  1: 0, 2: 2, 3: 4, 4: 5, 5: 7, 6: 9, 7: 10, 9: 14, 11: 17, 13: 21,
};

function tone(figure: Figure, alteration: Semitones = 0): Tone {
  return { figure, pitch: PITCHES[figure] + alteration };
}

/** The tones stated by each mark that can stand without a figure. */
const STATED: Partial<Record<Mark, readonly Tone[]>> = {
  major: [tone(3)],
  minor: [tone(3, -1)],
  dim: [tone(3, -1), tone(5, -1)],
  halfDim: [tone(3, -1), tone(5, -1), tone(7)],
  aug: [tone(5, 1)],
  dominant: [tone(7)],
  altered: [tone(5, 1), tone(7), tone(9, 1)],
  power: [],
  sus: [],
};

function says(terms: readonly Term[], wanted: Mark): boolean {
  return terms.some(({ mark }) => mark === wanted);
}

function has(items: readonly { readonly figure?: Figure }[], ...wanted: Figure[]): boolean {
  return items.some(({ figure }) => figure && wanted.includes(figure));
}

function statedBy({ mark, figure, verb }: Term, terms: readonly Term[]): readonly Tone[] | null {
  if (!figure) return (mark && STATED[mark]) ?? null;
  if (verb === "omit") return [];
  // "C3" is a note in its octave.
  if (figure === 1 || (figure === 3 && !mark && !verb)) return null;
  if (mark === "maj") return figure === 7 ? [tone(7, 1)] : [tone(7, 1), tone(figure)];
  if (figure === 7) {
    if (mark === "sharp" || mark === "natural" || (!mark && says(terms, "maj")))
      return [tone(7, 1)];
    return [tone(7, !mark && says(terms, "dim") ? -1 : 0)];
  }
  if (mark === "flat") return figure === 4 || figure === 11 ? null : [tone(figure, -1)];
  return [tone(figure, mark === "sharp" ? 1 : 0)];
}

/** C9, C11 and C13 stand on the tones below them. C6/9, C7(13) and Cadd9 name each of theirs. */
function stackedUnder(terms: readonly Term[]): Tone[] {
  const named = terms.filter(({ verb }) => !verb);
  const top = named.find(
    ({ mark, figure = 1, gap }) => figure > 7 && (mark === "maj" || (!mark && gap < GAPS.bracket)),
  );
  const sixth = named.some(({ mark, figure }) => figure === 6 && mark !== "flat");
  if (!top || sixth || has(named, 7)) return [];
  return [tone(7, says(terms, "dim") ? -1 : 0), tone(9)];
}

/** D4 and D2 are suspended without the word, and D5 is a bare fifth, unless the third is minor. */
function lacksThird(terms: readonly Term[], stated: readonly Tone[]): boolean {
  if (says(terms, "sus") || says(terms, "power")) return !has(terms, 3);
  if (stated.some(({ pitch }) => pitch === tone(3, -1).pitch)) return false;
  const bare = terms.filter(({ mark, verb }) => !mark && !verb);
  return has(bare, 2, 4) || (has(bare, 5) && !has(terms, 6, 7));
}

/** A name says nothing twice, but for the "sus" of Dsus2sus4, and gives no chord two thirds. */
function isCoherent(terms: readonly Term[], stated: readonly Tone[]): boolean {
  const said = terms.filter(({ mark }) => mark !== "sus");
  const distinct = new Set(said.map(({ mark, figure, verb }) => `${mark} ${figure} ${verb}`));
  const thirds = new Set(stated.filter(({ figure }) => figure === 3).map(({ pitch }) => pitch));
  return distinct.size === said.length && thirds.size <= 1;
}

/** The tones that settled terms describe, or null when they describe no chord. */
export function tonesOf(terms: readonly Term[]): Tone[] | null {
  const statements = terms.map((term) => statedBy(term, terms));
  const stated = statements.flatMap((tones) => tones ?? []);
  if (statements.includes(null) || !isCoherent(terms, stated)) return null;

  const bareSus =
    says(terms, "sus") &&
    !has(
      terms.filter(({ verb }) => !verb),
      2,
      4,
    );
  const implied = [
    tone(1),
    tone(3),
    tone(5),
    ...stackedUnder(terms),
    ...(bareSus ? [tone(4)] : []),
  ];
  const thirdless = lacksThird(terms, stated);
  const omissions = terms.filter(({ verb }) => verb === "omit");
  return [...stated, ...implied.filter(({ figure }) => !has(stated, figure))]
    .filter(({ figure }) => figure !== 3 || !thirdless)
    .map((kept) => ({ ...kept, omitted: has(omissions, kept.figure) }));
}
