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
  return figure
    ? [
        { mark, gap },
        { figure, verb, gap: GAPS.none },
      ]
    : [{ mark, gap }];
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

function raised(term: Term, context: Context): Term[] {
  const { before, language, doubt } = context;
  const sevenPlus = SEVEN_PLUS_IS_MAJOR.includes(language);
  // The plus of "7+9" may be either figure's.
  const shared =
    term.figure === 9 && !term.postfix && term.gap === GAPS.none && before.at(-1)?.figure === 7;
  if (term.mark === "plus" && shared && doubt(language === "pt")) return [{ ...term, mark: "maj" }];
  if (term.figure === 5 || altersTension(term, context)) return [{ ...term, mark: "sharp" }];
  if (term.mark === "plus" && term.figure === 7) {
    const usual = isMinor(before) || (!!term.postfix && sevenPlus);
    if (doubt(usual)) return [{ ...term, mark: "maj" }];
  }
  return apart(term, "aug");
}

function dashed(term: Term, context: Context): Term[] {
  const { figure, postfix } = term;
  if (!figure) return [term];
  const flattens = figure === 9 || figure === 13 || postfix;
  const sixNine = context.before.at(-1)?.figure === 6;
  if (figure === 5 || (flattens && !sixNine && altersTension(term, context))) {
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

function major(term: Term, { before, after, language, doubt }: Context): Term[] {
  const { mark, figure } = term;
  const seventh: Term = { ...term, mark: "maj", figure: 7 };
  if (!figure) {
    const alone = before.length + after.length === 0;
    const needsSeventh = isMinor(before) || (mark === "maj" && after[0]?.figure === 11);
    const meansSeventh =
      mark === "delta" || needsSeventh || (mark === "maj" && alone && doubt(false));
    return meansSeventh ? [seventh] : apart(term, "major");
  }
  if (figure > 7 && term.gap === GAPS.with) return [{ ...term, mark: undefined }];
  if (figure < 7 || term.verb === "add" || before.some((other) => other.figure === 7)) {
    return figure === 7 ? [seventh] : [{ ...term, mark: "natural" }];
  }
  // "Dur" names the third alone, and so may "mayor" in "Sol mayor séptima".
  const spelledOut = mark === "major" && term.gap === GAPS.space && language !== "en";
  const ofTriad = !term.postfix && (mark === "dur" || spelledOut) && doubt(mark === "dur");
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

/** Brazil writes C7(9) for the dominant ninth, which leaves C9 for the added one. */
function ninth(term: Term, { before, after, language, doubt }: Context): Term[] {
  const onTriad = before.every(
    ({ mark, figure }) => !figure && (mark === "minor" || mark === "major"),
  );
  if (term.verb || !onTriad || after.length > 0) return [term];
  const added = doubt(language === "pt" || term.gap >= GAPS.bracket);
  return [added ? { ...term, verb: "add" } : { ...term, gap: GAPS.none }];
}

function plainly(term: Term, context: Context): Term[] {
  switch (term.mark) {
    case "plus":
    case "aug":
      return raised(term, context);
    case "minus":
      return dashed(term, context);
    case "minor":
      return minor(term, context);
    case "major":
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
    .flatMap((term, index, all) =>
      term.figure === 9 && !term.mark ? ninth(term, around(all, index)) : term,
    );
}
