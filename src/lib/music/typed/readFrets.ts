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
const PARTING_DASH = /[\dx)]-|-(?![1-9])/;
/** Unbroken runs, in which brackets may hold a high fret together: "8(10)988". */
const RUNS = /(?:[([]\d\d?[)\]]|[\dx])+/g;
const RUN_ENTRIES = /[([](\d\d?)[)\]]|[\dx]/g;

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

/** Frets with nothing between them, or five digits with a stray gap: "20 000", not "x 10 12". */
function isCompact(text: string): boolean {
  const runs = text.match(RUNS) ?? [];
  return runs.length === 1 || (/\d{3}/.test(text) && runs.join("").length === COURSES.length);
}

function entriesOf(text: string): string[] {
  if (!isCompact(text)) return text.match(PARTING_DASH.test(text) ? /\d+|x/g : /-?\d+|x/g) ?? [];
  const run = Array.from(text.matchAll(RUN_ENTRIES), ([entry, bracketed]) => bracketed ?? entry);
  const [only, rival] = cuts(run, COURSES.length);
  return only && !rival ? only : run;
}

function fretFor(entry: string): number {
  return entry === "x" ? MUTED : Number(entry);
}

function plainFrets(text: string): string {
  return normalise(text)
    .replace(/[X×✕✖✗✘☓хХ]/g, "x")
    .replace(/[oO°]/g, "0");
}

/** Frets as charts write them, from course 5 to course 1, or what is wrong with them. */
export function readFrets(text: string): FretsReading {
  const plain = plainFrets(text);
  const sign = UNKNOWN_SIGN.exec(plain)?.[0];
  if (sign) return { problem: { cause: "sign", sign } };

  const entries = entriesOf(plain);
  const fret = entries.find((entry) => fretFor(entry) < MUTED || fretFor(entry) > LAST_FRET);
  if (fret) return { problem: { cause: "range", fret } };
  if (entries.length !== COURSES.length)
    return { problem: { cause: "count", count: entries.length } };
  return { frets: entries.map(fretFor) };
}

/** Half-typed frets, with the courses that are still to come left open. */
export function fretsSoFar(text: string): Frets | null {
  const reading = readFrets(text);
  if ("frets" in reading) return reading.frets;
  if (reading.problem.cause !== "count" || reading.problem.count > COURSES.length) return null;
  // "12" is on its way to "12020", until a separator shows that it is one fret.
  const entries = /^1[0-2](?=[ ,-]+$)/.exec(text) ?? entriesOf(plainFrets(text));
  return COURSES.map((_, index) => fretFor(entries[index] ?? "0"));
}
