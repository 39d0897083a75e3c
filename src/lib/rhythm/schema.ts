import * as z from "zod/mini";
import { LIMITS } from "../limits";
import { intIn } from "../music/schema";
import { GRIDS, METERS } from "./meter";
import { ALL_COURSES, GENRES, type Pattern, STROKES } from "./pattern";

export const meterSchema = z.enum(METERS);
export const patternRefSchema = z.object({ id: z.string(), version: z.int() });

const stepSchema = z.object({
  stroke: z.enum(STROKES),
  strings: intIn({ min: 1, max: ALL_COURSES }),
  accent: z.boolean(),
  offsetMs: intIn(LIMITS.offsetMs),
});

export const patternSchema: z.ZodMiniType<Pattern> = z.extend(patternRefSchema, {
  name: z.string(),
  genre: z.nullable(z.enum(GENRES)),
  builtin: z.boolean(),
  hidden: z.boolean(),
  meter: meterSchema,
  grid: z.enum(GRIDS),
  tempo: z.nullable(intIn(LIMITS.tempo)),
  swing: intIn(LIMITS.feel),
  humanize: intIn(LIMITS.feel),
  steps: z.array(stepSchema).check(z.minLength(1)),
});
