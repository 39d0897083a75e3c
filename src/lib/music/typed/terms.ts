import type { Doubt } from "./doubt";
import { GAPS, type Token } from "./tokens";
import type { Figure, Mark } from "./vocabulary";

/** One statement about a chord: "m", "7", "♭5", "5+", "séptima mayor", "add9". */
export interface Term {
  readonly mark?: Mark;
  readonly figure?: Figure;
  readonly verb?: Verb;
  /** The mark stands after its figure. */
  readonly postfix?: boolean;
  readonly gap: number;
}

type Verb = "add" | "omit";

/** The marks that can qualify a figure, and the one each takes when it stands between two. */
// oxfmt-ignore
const FAVOURITES: Partial<Record<Mark, Figure>> = {
  major: 7, maj: 7, dur: 7, delta: 7, minor: 7,
  dim: 5, ring: 5, aug: 5, sharp: 5, flat: 5, natural: 5, plus: 5, minus: 5,
};

/** `M` is major and `m` is minor, unless the writer's keyboard was stuck in one case. */
function settleM(tokens: readonly Token[], index: number, allCaps: boolean, doubt: Doubt): Mark {
  const before = tokens[index - 1]?.meaning;
  const after = tokens[index + 1]?.meaning;
  if (before === "m") return after === undefined ? "minor" : "maj";
  if (tokens[index]?.text === "m" || after === "m" || after === "maj") return "minor";
  const capitalFlat = tokens.some(({ text }) => text === "B");
  const secondMajor = tokens.slice(1).some(({ meaning }) => meaning === "m");
  return allCaps && index === 0 && doubt(capitalFlat || secondMajor) ? "minor" : "major";
}

/** A dash after the root is minor in "C-7" and a mere hyphen in "C-Dur". */
function dashIsMinor([, next, last]: readonly Token[], doubt: Doubt): boolean {
  if (!next || next.gap >= GAPS.bracket || next.meaning === "delta") return true;
  if (next.meaning === "maj" || next.text === "M") return last !== undefined && doubt(true);
  if (next.meaning === "add") return doubt(true);
  return /^[\d#b♭+]/.test(next.text);
}

function settle(tokens: readonly Token[], allCaps: boolean, doubt: Doubt): Token[] {
  return tokens.flatMap((token, index): Token | [] => {
    const { meaning } = token;
    const after = tokens[index + 1]?.meaning;
    if (meaning === "m") return { ...token, meaning: settleM(tokens, index, allCaps, doubt) };
    if (meaning === "half" && after === "dim") return { ...token, meaning: "halfDim" };
    if (meaning === "dim" && tokens[index - 1]?.meaning === "half") return [];
    if (meaning === "minus" && index === 0 && token.gap < GAPS.bracket && after !== 5) {
      return dashIsMinor(tokens, doubt) ? { ...token, meaning: "minor" } : [];
    }
    return token;
  });
}

/** Whether a mark qualifies the bare figure before it rather than what comes next. */
function leansBack(before: Term, { mark, gap }: Term, after: Term | undefined): boolean {
  if (!mark || !FAVOURITES[mark] || before.mark || gap === GAPS.with) return false;
  if (!after?.figure) return true;
  if (before.figure === 7 && (mark === "sharp" || mark === "flat")) return false;
  return gap === after.gap ? before.figure === FAVOURITES[mark] : gap < after.gap;
}

function attachMarks(parts: readonly Term[]): Term[] {
  const terms: Term[] = [];
  parts.forEach((part, index) => {
    const last = terms.at(-1);
    const awaitsFigure = last?.mark && FAVOURITES[last.mark] && !last.figure;
    if (
      awaitsFigure &&
      part.figure &&
      part.gap <
        (part.figure === 7 || last.mark === "flat" || last.mark === "sharp"
          ? GAPS.with
          : GAPS.bracket) &&
      !ownsNext(parts, index)
    ) {
      terms.splice(-1, 1, { ...last, figure: part.figure });
    } else if (last && leansBack(last, part, parts[index + 1])) {
      terms.splice(-1, 1, { ...last, mark: part.mark, postfix: true });
    } else {
      terms.push(part);
    }
  });
  return terms;
}

/** In "m7+" and "menor quinta disminuida" the first word is the triad's, the last the figure's. */
function ownsNext(parts: readonly Term[], index: number): boolean {
  const [triad, figure, mark, after] = parts;
  if (index !== 1 || !figure || !mark || !leansBack(figure, mark, after)) return false;
  return triad?.mark === "minor" || figure.figure === 5;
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
export function termsOf(tokens: readonly Token[], allCaps: boolean, doubt: Doubt): Term[] | null {
  const parts = settle(tokens, allCaps, doubt).map(({ meaning, gap }) =>
    typeof meaning === "number" ? { figure: meaning, gap } : { mark: meaning, gap },
  );
  return attachVerbs(attachMarks(parts));
}
