import * as z from "zod/mini";
import type { Range } from "../limits";
import { LAST_FRET, MUTED } from "./frets";
import { COURSES, INSTRUMENTS } from "./instrument";
import { QUALITIES } from "./quality";

export function intIn({ min, max }: Range): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export const pitchClassSchema = intIn({ min: 0, max: 11 });
export const qualitySchema = z.enum(QUALITIES);
export const instrumentSchema = z.enum(INSTRUMENTS);
export const fretsSchema = z
  .array(intIn({ min: MUTED, max: LAST_FRET }))
  .check(z.length(COURSES.length));
