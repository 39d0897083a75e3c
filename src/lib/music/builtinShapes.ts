import * as z from "zod/mini";
import bundled from "../../data/shapes.json";
import { type Chord, transposeChord } from "./chord";
import type { Frets } from "./frets";
import { easiestGrips } from "./grips";
import { type Setup, setupShift } from "./instrument";
import { fretsSchema, instrumentSchema, pitchClassSchema, qualitySchema } from "./schema";
import type { Shape } from "./shape";

/** Stored in charango terms. Its name on a ronroco or under a capo is derived. */
interface BuiltinShape extends Shape {
  readonly builtin: true;
  readonly chord: Chord;
}

const bundledShape = z.object({
  id: z.string(),
  name: z.string(),
  root: pitchClassSchema,
  quality: qualitySchema,
  instrument: instrumentSchema,
  frets: fretsSchema,
  builtin: z.literal(true),
  open: z.boolean(),
});

/** Each chord's shapes stand together, easiest first. */
export const BUILTIN_SHAPES: readonly BuiltinShape[] = z
  .array(bundledShape)
  .parse(bundled)
  .map(({ root, quality, ...shape }) => ({ ...shape, chord: { root, quality } }));

function chordKey({ root, quality }: Chord): string {
  return `${root} ${quality}`;
}

const BY_ID = new Map(BUILTIN_SHAPES.map((shape) => [shape.id, shape]));
const BY_CHORD = new Map<string, BuiltinShape[]>();
for (const shape of BUILTIN_SHAPES) {
  const key = chordKey(shape.chord);
  BY_CHORD.set(key, [...(BY_CHORD.get(key) ?? []), shape]);
}

/** A built-in shape or one of the user's. */
export function findShape(id: string, userShapes: readonly Shape[]): Shape | undefined {
  return BY_ID.get(id) ?? userShapes.find((shape) => shape.id === id);
}

function onCharango(sounding: Chord, setup: Setup): Chord {
  return transposeChord(sounding, -setupShift(setup));
}

/** The built-in shapes that sound this chord on this setup, easiest first. */
export function shapesFor(sounding: Chord, setup: Setup): readonly BuiltinShape[] {
  return BY_CHORD.get(chordKey(onCharango(sounding, setup))) ?? [];
}

/** As `shapesFor`, but a rare chord that the library does not print gets its easiest grip. */
export function anyShapesFor(sounding: Chord, setup: Setup): readonly BuiltinShape[] {
  const printed = shapesFor(sounding, setup);
  if (printed.length > 0) return printed;
  const chord = onCharango(sounding, setup);
  return easiestGrips(chord)
    .slice(0, 1)
    .map((frets) => ({ id: null, name: "", chord, instrument: "charango", frets, builtin: true }));
}

export function bestGrip(sounding: Chord, setup: Setup): Frets | undefined {
  return anyShapesFor(sounding, setup)[0]?.frets;
}
