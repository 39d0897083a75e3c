import type { Language } from "../../language";
import type { Doubt } from "./doubt";
import type { Term } from "./terms";
import { GAPS } from "./tokens";
import type { Mark } from "./vocabulary";

interface Context {
  readonly before: readonly Term[];
  readonly after: readonly Term[];
  readonly language: Language;
  readonly doubt: Doubt;
}

/** Where song sheets write the major seventh as 7+. Elsewhere the plus is the fifth's. */
const SEVEN_PLUS_IS_MAJOR: readonly Language[] = ["pt", "es", "fr"];

/** The mark describes the triad, and the figure is a statement of its own: "m" and "9" in Cm9. */
function apart({ figure, verb, gap }: Term, mark: Mark): Term[] {
  const triad = { mark, gap };
  return figure ? [triad, { figure, verb, gap: GAPS.none }] : [triad];
}

function isMinor(terms: readonly Term[]): boolean {
  return terms.some(({ mark }) => mark === "minor");
}

/** Once a chord has its seventh, a mark on a higher figure alters that tone: C7+9, unlike C+9. */
function altersTension({ figure, verb, gap }: Term, { before }: Context): boolean {
  if (!figure || figure === 7) return false;
  const extended = before.some((term) => term.figure || term.mark === "dominant");
  return extended || verb === "add" || gap >= GAPS.bracket;
}

function augmented(term: Term, context: Context): Term[] {
  const ofFigure = term.figure === 5 || altersTension(term, context);
  return ofFigure ? [{ ...term, mark: "sharp" }] : apart(term, "aug");
}

/** Beside a 7 a plus may make it major: C7+, Cm+7, and Brazil's C7+9. */
function plus(term: Term, context: Context): Term[] {
  const { figure, postfix = false, gap } = term;
  const { before, language, doubt } = context;
  const afterSeven = before.at(-1)?.figure === 7 && !postfix && gap === GAPS.none;
  const majorSeventh =
    figure === 7
      ? doubt(isMinor(before) || (postfix && SEVEN_PLUS_IS_MAJOR.includes(language)))
      : figure === 9 && afterSeven && doubt(language === "pt");
  return majorSeventh ? [{ ...term, mark: "maj" }] : augmented(term, context);
}

/** A dash is a flat in Cm7-5 and C7-9, and only a hyphen in Am-7 and C6-9. */
function minus(term: Term, context: Context): Term[] {
  const { figure, postfix } = term;
  if (!figure) return [term];
  const flattens = figure === 9 || figure === 13 || postfix;
  const afterSix = context.before.at(-1)?.figure === 6;
  if (figure === 5 || (flattens && !afterSix && altersTension(term, context))) {
    return [{ ...term, mark: "flat" }];
  }
  return postfix ? minor(term, context) : [{ ...term, mark: undefined }];
}

function minor(term: Term, context: Context): Term[] {
  const { before, doubt } = context;
  if (!term.figure) return [{ ...term, mark: "minor" }];
  // "La séptima menor" is Am7 to most who type it, and A7 to a theorist.
  const ofFigure =
    term.figure === 3 ||
    before.length > 0 ||
    term.gap === GAPS.with ||
    (term.postfix && doubt(false));
  return ofFigure ? [{ ...term, mark: "flat" }] : apart(term, "minor");
}

/** With no 7 to go with, "major" still means the seventh in CΔ, Cm(maj), Cmaj♯11 and perhaps Cmaj. */
function impliesSeventh({ mark }: Term, { before, after, doubt }: Context): boolean {
  if (mark === "delta" || isMinor(before)) return true;
  const alone = before.length + after.length === 0;
  return mark === "maj" && (alone ? doubt(false) : after[0]?.figure === 11);
}

function major(term: Term, context: Context): Term[] {
  const { mark, figure, verb, postfix, gap } = term;
  const { before, doubt } = context;
  const seventh: Term = { ...term, mark: "maj", figure: 7 };
  if (!figure) return impliesSeventh(term, context) ? [seventh] : apart(term, "major");
  if (figure > 7 && gap === GAPS.with) return [{ ...term, mark: undefined }];
  if (figure < 7 || verb === "add" || before.some((other) => other.figure === 7)) {
    return figure === 7 ? [seventh] : [{ ...term, mark: "natural" }];
  }
  // "Dur" names the third alone, and so may "mayor" in "Sol mayor séptima".
  const ofTriad = !postfix && (mark === "dur" || mark === "mayor") && doubt(mark === "dur");
  return ofTriad ? apart(term, "major") : [{ ...term, mark: "maj" }];
}

function diminished(term: Term, context: Context): Term[] {
  const { mark, figure, postfix, gap } = term;
  const { before, after, language, doubt } = context;
  // The ring is also the sign of an ordinal: "La 7º".
  if (mark === "ring" && postfix && figure !== 5 && (figure !== 7 || doubt(gap !== GAPS.none))) {
    return [{ ...term, mark: undefined }];
  }
  if (figure === 5) return before.length > 0 ? [{ ...term, mark: "flat" }] : [{ mark: "dim", gap }];
  if (altersTension(term, context)) return [{ ...term, mark: "flat" }];
  // Guitarists play four notes for a bare "dim", and Brazil's ring always means that.
  const bare = [...before, ...after].every((other) => !other.figure || other.figure > 7);
  const withSeventh = !figure && bare && doubt(mark === "ring" && language === "pt");
  return apart(withSeventh ? { ...term, figure: 7 } : term, "dim");
}

/** Alone on a triad, a 2, 4 or 9 may be an added tone instead of a suspension or a stack. */
function loneFigure(term: Term, { before, after, language, doubt }: Context): Term[] {
  const { mark, figure, verb, gap } = term;
  const [triad, ...more] = before;
  if (mark || verb || triad?.figure || more.length + after.length > 0) return [term];

  const added: Term = { ...term, verb: "add" };
  if (!triad && (figure === 2 || figure === 4)) return [doubt(false) ? added : term];
  if (figure !== 9) return [term];
  if (triad?.mark === "sus") return [doubt(false) ? { ...term, figure: 2 } : term];
  if (triad && triad.mark !== "minor" && triad.mark !== "major") return [term];
  // Brazil writes C7(9) for the dominant ninth, which leaves C9 for the added one.
  return [doubt(language === "pt" || gap >= GAPS.bracket) ? added : { ...term, gap: GAPS.none }];
}

function plainly(term: Term, context: Context): Term[] {
  switch (term.mark) {
    case "plus":
      return plus(term, context);
    case "aug":
      return augmented(term, context);
    case "minus":
      return minus(term, context);
    case "minor":
      return minor(term, context);
    case "major":
    case "mayor":
    case "maj":
    case "dur":
    case "delta":
      return major(term, context);
    case "dim":
    case "ring":
      return diminished(term, context);
    default:
      return [term];
  }
}

/**
 * Settles the marks whose sense depends on their place or on the writer's country. Afterwards a
 * mark either describes the whole chord, or is a figure's sharp, flat, natural or "maj".
 */
export function applyConventions(terms: readonly Term[], language: Language, doubt: Doubt): Term[] {
  function around(all: readonly Term[], index: number): Context {
    return { before: all.slice(0, index), after: all.slice(index + 1), language, doubt };
  }
  return terms
    .flatMap((term, index, all) => plainly(term, around(all, index)))
    .flatMap((term, index, all) => loneFigure(term, around(all, index)));
}
