import fc from "fast-check";
import { readSteps } from "../scripts/patterns/notation";
import { LIMITS } from "../src/lib/limits";
import { blankPattern, resize } from "../src/lib/rhythm/editPattern";
import { GRIDS, METERS } from "../src/lib/rhythm/meter";
import { STROKES } from "../src/lib/rhythm/pattern";
import { grooveScore, startGroove } from "../src/lib/sound/groove";
import { CHARANGO, grip } from "./music";

export const fingered = (frets, setup = CHARANGO) => ({ setup, frets: frets && grip(frets) });

/** A user's pattern, in the notation of the presets. It has no feel unless given one. */
export const written = (line, fields = {}) => ({
  ...blankPattern(line, line, "2/4"),
  steps: readSteps(line),
  ...fields,
});

/** The pattern looping from time 0. */
export const looped = (pattern, tempo, { seed = 1, fingering = fingered("20000") } = {}) =>
  grooveScore(startGroove({ pattern, tempo, fingering }, 0, seed));

export const ms = (seconds) => Math.round(seconds * 1000) + 0;
export const gaps = (times) => times.slice(1).map((time, index) => time - times[index]);

const extremeIn = (range) => fc.oneof(fc.constantFrom(range.min, range.max), fc.integer(range));

export const anyTempo = extremeIn(LIMITS.tempo);
export const anyDivision = fc.record({
  meter: fc.constantFrom(...METERS),
  grid: fc.constantFrom(...GRIDS),
});

const anyStep = fc.record({
  stroke: fc.oneof(fc.constant("rest"), fc.constantFrom(...STROKES)),
  strings: fc.integer({ min: 1, max: 31 }),
  accent: fc.boolean(),
  offsetMs: extremeIn(LIMITS.offsetMs),
});

export const anyPattern = fc
  .record({
    division: anyDivision,
    halfBars: fc.integer({ min: 1, max: 4 }),
    steps: fc.array(anyStep, { minLength: 1, maxLength: 12 }),
    swing: extremeIn(LIMITS.feel),
    humanize: extremeIn(LIMITS.feel),
  })
  .map(({ division, halfBars, ...fields }) =>
    resize(written("d", { ...division, ...fields }), halfBars),
  );
