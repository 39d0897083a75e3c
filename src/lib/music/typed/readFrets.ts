import { type Frets, LAST_FRET, MUTED } from "../frets";
import { COURSES } from "../instrument";
import { normalise } from "./normalise";

export type FretsProblem =
  | { readonly cause: "count"; readonly count: number }
  | { readonly cause: "range"; readonly fret: string }
  | { readonly cause: "sign"; readonly sign: string };

export type FretsReading = { readonly frets: Frets } | { readonly problem: FretsProblem };

const UNKNOWN_SIGN = /[^\dx ,;:.、。・·/|_()[\]{}<>「」【】"'‘’“”-]/u;
/** A dash that cannot be a number's minus, and so shows that dashes part the frets. */
const PARTING_DASH = /[\dx)]-|-(?![1-9])|^-\d+$/;
/** One unbroken run, in which brackets may hold a high fret together: "8(10)988". */
const COMPACT_RUN = /^[^\dx]*?((?:[\dx]|[([]\d\d?[)\]])+)[^\dx]*$/;

/** Every way to cut a run into this many frets, joining two digits only into a fret that exists. */
function cuts(run: readonly string[], count: number): string[][] {
  if (run.length < count || run.length > 2 * count) return [];
  const [first, second = ""] = run;
  if (first === undefined) return [[]];
  const pair = first + second;
  const joins = first === "1" && /^\d$/.test(second) && Number(pair) <= LAST_FRET;
  return [
    ...cuts(run.slice(1), count - 1).map((rest) => [first, ...rest]),
    ...(joins ? cuts(run.slice(2), count - 1).map((rest) => [pair, ...rest]) : []),
  ];
}

function entriesOf(text: string): string[] {
  const run = COMPACT_RUN.exec(text)?.[1]?.match(/\d\d(?=[)\]])|[\dx]/g);
  if (!run) return text.match(PARTING_DASH.test(text) ? /\d+|x/g : /-?\d+|x/g) ?? [];
  const [only, rival] = cuts(run, COURSES.length);
  return only && !rival ? only : run;
}

function fretFor(entry: string): number {
  return entry === "x" ? MUTED : Number(entry);
}

/** Frets as charts write them, from course 5 to course 1, or what is wrong with them. */
export function readFrets(text: string): FretsReading {
  const plain = normalise(text)
    .replace(/[X×✕✖✗✘☓хХ]/g, "x")
    .replace(/[oO°]/g, "0");
  const sign = UNKNOWN_SIGN.exec(plain)?.[0];
  if (sign) return { problem: { cause: "sign", sign } };

  const entries = entriesOf(plain);
  const fret = entries.find((entry) => fretFor(entry) < MUTED || fretFor(entry) > LAST_FRET);
  if (fret) return { problem: { cause: "range", fret } };
  if (entries.length !== COURSES.length)
    return { problem: { cause: "count", count: entries.length } };
  return { frets: entries.map(fretFor) };
}
