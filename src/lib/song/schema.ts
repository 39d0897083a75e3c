import * as z from "zod/mini";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import { MODES } from "../music/key";
import {
  fretsSchema,
  instrumentSchema,
  intIn,
  pitchClassSchema,
  qualitySchema,
} from "../music/schema";
import { meterSchema, patternRefSchema, patternSchema } from "../rhythm/schema";
import { DIAGRAM_SIZES, KEY_PICKERS, type Library } from "./library";
import { COUNT_INS } from "./song";

const chord = z.nullable(z.object({ root: pitchClassSchema, quality: qualitySchema }));

const card = z.discriminatedUnion("type", [
  z.object({ id: z.int(), type: z.literal("mute") }),
  z.object({
    id: z.int(),
    type: z.literal("chord"),
    chord,
    frets: fretsSchema,
    origin: z.nullable(z.object({ shapeId: z.string(), shift: pitchClassSchema })),
  }),
]);

const song = z.object({
  id: z.string(),
  name: z.string(),
  key: z.object({ tonic: pitchClassSchema, mode: z.enum(MODES) }),
  setup: z.object({ instrument: instrumentSchema, capo: intIn(LIMITS.capo) }),
  tempo: intIn(LIMITS.tempo),
  meter: meterSchema,
  bars: intIn(LIMITS.bars),
  countIn: z.literal(COUNT_INS),
  loop: z.nullable(z.object({ start: z.int(), end: z.int() })),
  seed: z.int(),
  activePattern: patternRefSchema,
  focusSlots: z.array(patternRefSchema),
  cards: z.array(card),
  chordLane: z.array(
    z.object({ id: z.number(), cardId: z.number(), start: z.number(), length: z.number() }),
  ),
  patternLane: z.array(z.object({ id: z.number(), start: z.number(), pattern: patternRefSchema })),
  createdAt: z.int(),
  updatedAt: z.int(),
});

const userShape = z.object({
  id: z.string(),
  name: z.string(),
  chord,
  instrument: instrumentSchema,
  frets: fretsSchema,
  builtin: z.literal(false),
  savedAt: z.int(),
});

export const librarySchema: z.ZodMiniType<Library> = z.object({
  songs: z.array(song),
  openSongId: z.nullable(z.string()),
  shapes: z.array(userShape),
  patterns: z.array(patternSchema),
  settings: z.object({
    degreeNames: z.boolean(),
    diagramSize: z.enum(DIAGRAM_SIZES),
    keyPicker: z.enum(KEY_PICKERS),
    referenceHz: z.number().check(z.gte(LIMITS.referenceHz.min), z.lte(LIMITS.referenceHz.max)),
    locale: z.enum([...LANGUAGES, "system"]),
  }),
});
