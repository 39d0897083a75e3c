import { LIMITS } from "../limits";
import { cyclic, indices } from "../list";
import {
  barTicks,
  type Division,
  type Grid,
  isCompound,
  type Meter,
  stepsPerBar,
  stepsPerBeat,
  stepTicks,
} from "./meter";
import { type Pattern, plainStep, type Step } from "./pattern";

/** Lengths are counted in half bars. */
export const LENGTHS: readonly number[] = indices(LIMITS.patternBars * 2).map((index) => index + 1);

const REST = plainStep("rest");

/** Half a bar rounds up. */
function stepsIn(halfBars: number, division: Division): number {
  return Math.ceil((halfBars * stepsPerBar(division)) / 2);
}

export function halfBarsOf(pattern: Pattern): number {
  return Math.floor((pattern.steps.length * 2) / stepsPerBar(pattern));
}

export function strokeCount({ steps }: Pattern): number {
  return steps.filter(({ stroke }) => stroke !== "rest").length;
}

/** One bar with a downstroke on each beat. */
export function blankPattern(id: string, name: string, meter: Meter): Pattern {
  const division = { meter, grid: "16th" } as const;
  const steps = indices(stepsPerBar(division)).map((index) =>
    index % stepsPerBeat(division) === 0 ? plainStep("down") : REST,
  );
  return { ...ownIdentity(id, name), ...division, tempo: null, swing: 0, humanize: 0, steps };
}

export function copyOfPattern(pattern: Pattern, id: string, name: string): Pattern {
  return { ...pattern, ...ownIdentity(id, name) };
}

function ownIdentity(
  id: string,
  name: string,
): Pick<Pattern, "id" | "version" | "name" | "genre" | "builtin" | "hidden"> {
  return { id, version: 1, name, genre: null, builtin: false, hidden: false };
}

export function changeStep(pattern: Pattern, index: number, change: Partial<Step>): Pattern {
  return {
    ...pattern,
    steps: pattern.steps.map((step, at) => (at === index ? { ...step, ...change } : step)),
  };
}

/** A longer pattern repeats what it had, which is nearer to what is wanted than silence. */
export function resize(pattern: Pattern, halfBars: number): Pattern {
  return {
    ...pattern,
    steps: indices(stepsIn(halfBars, pattern)).map((index) => cyclic(pattern.steps, index)),
  };
}

/** Each stroke keeps its place in its bar. One that the new meter or grid has no step for is dropped. */
export function redivide(pattern: Pattern, division: Division): Pattern {
  const steps = indices(stepsIn(halfBarsOf(pattern), division)).map((index) => {
    const bar = Math.floor(index / stepsPerBar(division));
    const tick = (index % stepsPerBar(division)) * stepTicks(division);
    const source = bar * stepsPerBar(pattern) + tick / stepTicks(pattern);
    return (tick < barTicks(pattern.meter) && pattern.steps[source]) || REST;
  });
  // A suggested tempo counts the beats of the meter that it was given for.
  const tempo = division.meter === pattern.meter ? pattern.tempo : null;
  return { ...pattern, meter: division.meter, grid: division.grid, tempo, steps };
}

const SYLLABLES: Record<"simple" | "compound", Record<Grid, readonly string[]>> = {
  simple: { "16th": ["e", "&", "a"], "8tri": ["&", "a"], "16tri": ["·", "·", "&", "·", "·"] },
  compound: {
    "16th": ["·", "&", "·", "a", "·"],
    "8tri": ["&", "a"],
    "16tri": ["·", "·", "&", "·", "·", "a", "·", "·"],
  },
};

/** How the step is counted aloud: the beat's number, then "e & a". */
export function countOf(division: Division, index: number): string {
  const beat = stepsPerBeat(division);
  const syllables = SYLLABLES[isCompound(division.meter) ? "compound" : "simple"][division.grid];
  return syllables[(index % beat) - 1] ?? String((index % stepsPerBar(division)) / beat + 1);
}
