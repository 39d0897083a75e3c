import * as z from "zod/mini";
import bundled from "../../data/shapes.json";
import { cyclic } from "../list";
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

const WORKED_OUT = new Map<string, readonly BuiltinShape[]>();

function workOut(chord: Chord): BuiltinShape[] {
  return easiestGrips(chord)
    .slice(0, 1)
    .map((frets) => ({ id: null, name: "", chord, instrument: "charango", frets, builtin: true }));
}

/** As `shapesFor`, but a rare chord that the library does not print gets its easiest grip. */
export function anyShapesFor(sounding: Chord, setup: Setup): readonly BuiltinShape[] {
  const chord = onCharango(sounding, setup);
  const key = chordKey(chord);
  const known = BY_CHORD.get(key) ?? WORKED_OUT.get(key);
  if (known) return known;
  const shapes = workOut(chord);
  WORKED_OUT.set(key, shapes);
  return shapes;
}

/** Every chord has a grip on every setup. */
export function bestGrip(sounding: Chord, setup: Setup): Frets {
  return cyclic(anyShapesFor(sounding, setup), 0).frets;
}
