import { CHART_GRIPS } from "../../../scripts/shapes/chartGrips";
import { shapeLibrary } from "../../../scripts/shapes/library";
import { CHARANGO, chord, grip, key, RONROCO, soundsAs } from "../../../test/music";
import bundled from "../../data/shapes.json";
import { bestGrip, BUILTIN_SHAPES } from "./builtinShapes";
import { voices } from "./chord";
import { soundingSet, spanOf } from "./frets";
import { fingersFor } from "./grips";
import { PITCH_CLASSES } from "./pitch";
import { QUALITIES } from "./quality";
import { soundingChord } from "./shape";
import { chordName } from "./spelling";

test("holds 686 distinct shapes that cover twelve roots of 28 qualities", () => {
  expect(BUILTIN_SHAPES).toHaveLength(686);
  expect(new Set(BUILTIN_SHAPES.map(({ name, frets }) => `${name} ${frets}`)).size).toBe(686);
  expect(new Set(BUILTIN_SHAPES.map(({ name }) => name)).size).toBe(12 * 28);
});

test.each([CHARANGO, RONROCO])("every shape sounds the name shown on a $instrument", (setup) => {
  const wrong = BUILTIN_SHAPES.filter(
    (shape) => !soundsAs(shape.frets, setup, chordName(soundingChord(shape, setup), key("C"))),
  );
  expect(wrong).toEqual([]);
});

test("every shape fits one hand and mutes no inner course", () => {
  const hard = BUILTIN_SHAPES.filter(
    ({ frets }) => spanOf(frets) > 4 || fingersFor(frets) > 4 || frets.slice(1, 4).includes(-1),
  );
  expect(hard).toEqual([]);
});

test.each([
  ["00000", 0],
  ["22232", 2],
  ["22202", 4],
  ["12345", 5],
])("%s needs %i fingers", (frets, fingers) => {
  expect(fingersFor(grip(frets))).toBe(fingers);
});

test.each(Object.entries(CHART_GRIPS))("%s is first played as %s", (name, frets) => {
  expect(bestGrip(chord(name), CHARANGO)).toEqual(grip(frets));
});

test("a grip serves the ronroco a fourth lower, and moves up with the capo", () => {
  expect(bestGrip(chord("G"), RONROCO)).toEqual(grip("00030"));
  expect(bestGrip(chord("Bm"), { instrument: "charango", capo: 2 })).toEqual(grip("20000"));
});

test("regenerating the library gives the committed file, with ids made of chord and grip", () => {
  expect(shapeLibrary()).toEqual(bundled);
  expect(bundled.find(({ name }) => name === "Am").id).toBe("9:m:2-0-0-0-0");
});

test("every chord that can be named has a grip, however rare", () => {
  const wrong = QUALITIES.flatMap((quality) =>
    PITCH_CLASSES.map((root) => ({ root, quality })),
  ).filter((wanted) => !voices(soundingSet(bestGrip(wanted, CHARANGO), CHARANGO), wanted));
  expect(wrong).toEqual([]);
});
