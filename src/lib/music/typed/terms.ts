import { GAPS, type Token } from "./tokens";
import type { Figure, Mark } from "./vocabulary";

/** One statement about a chord: "m", "7", "♭5", "5+", "séptima mayor", "add9". */
export interface Term {
  readonly mark?: Mark;
  readonly figure?: Figure;
  readonly verb?: "add" | "omit";
  /** The mark stands after its figure. */
  readonly postfix?: boolean;
  readonly gap: number;
}

/** The marks that can qualify a figure, and the figure each stays with when it is between two. */
// oxfmt-ignore
const FAVOURITES: Partial<Record<Mark, Figure>> = {
  major: 7, mayor: 7, maj: 7, dur: 7, delta: 7, minor: 7,
  dim: 5, ring: 5, aug: 5, sharp: 5, flat: 5, natural: 5, plus: 5, minus: 5,
};

function isAccidental(mark: Mark): boolean {
  return mark === "sharp" || mark === "flat";
}

/** Whether a mark qualifies the bare figure before it rather than what comes next. */
function leansBack(before: Term, { mark, gap }: Term, after: Term | undefined): boolean {
  if (!mark || !FAVOURITES[mark] || before.mark || gap === GAPS.with) return false;
  if (!after?.figure) return true;
  if (before.figure === 7 && isAccidental(mark)) return false;
  return gap === after.gap ? before.figure === FAVOURITES[mark] : gap < after.gap;
}

/** Whether a lone mark qualifies the figure after it: "maj(7)" does, and "maj(9)" does not. */
function leansForward({ mark, figure }: Term, next: Term): boolean {
  if (!mark || !FAVOURITES[mark] || figure || !next.figure) return false;
  return next.gap < (next.figure === 7 || isAccidental(mark) ? GAPS.with : GAPS.bracket);
}

function attachMarks(parts: readonly Term[]): Term[] {
  const [first, second, third] = parts;
  if (!first || !second) return [...parts];
  if (leansForward(first, second)) {
    return [{ ...first, figure: second.figure }, ...attachMarks(parts.slice(2))];
  }
  if (leansBack(first, second, third)) {
    return [{ ...first, mark: second.mark, postfix: true }, ...attachMarks(parts.slice(2))];
  }
  return [first, ...attachMarks(parts.slice(1))];
}

/** In "m7+" and "mayor séptima menor" the opening word is the triad's, as the figure has its own. */
function opensWithTriad([opening, figure, mark, after]: readonly Term[]): boolean {
  if (!opening?.mark || !figure || !mark || !leansBack(figure, mark, after)) return false;
  return (
    opening.mark === "minor" || figure.figure === 5 || (!!mark.mark && FAVOURITES[mark.mark] === 7)
  );
}

/** "add" and "omit" govern the figure after them, or else the one before: "novena añadida". */
function attachVerbs(parts: readonly Term[]): Term[] | null {
  const terms = [...parts];
  for (const [index, { mark }] of parts.entries()) {
    if (mark !== "add" && mark !== "omit") continue;
    const place = terms[index + 1]?.figure ? index + 1 : index - 1;
    const object = terms[place];
    if (!object?.figure) return null;
    terms[place] = { ...object, verb: mark };
  }
  return terms.filter(({ mark }) => mark !== "add" && mark !== "omit");
}

/** Groups tokens into terms. A sign or an adjective may stand on either side of its figure. */
export function termsOf(tokens: readonly Token[]): Term[] | null {
  const parts = tokens.map(({ meaning, gap }) =>
    typeof meaning === "number" ? { figure: meaning, gap } : { mark: meaning, gap },
  );
  const start = opensWithTriad(parts) ? 1 : 0;
  return attachVerbs([...parts.slice(0, start), ...attachMarks(parts.slice(start))]);
}
