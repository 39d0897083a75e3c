import fc from "fast-check";
import { anyDivision, anyPattern, written } from "../../../test/rhythm";
import { preset } from "../../../test/songs";
import { indices } from "../list";
import {
  blankPattern,
  changeStep,
  copyOfPattern,
  countOf,
  halfBarsOf,
  LENGTHS,
  redivide,
  resize,
  strokeCount,
} from "./editPattern";
import { GRIDS, stepsPerBar } from "./meter";
import { patternSchema } from "./schema";

const stepsOf = (line) => written(line).steps;

it("starts a pattern with a downstroke on each beat", () => {
  expect(blankPattern("id", "Mine", "6/8").steps).toEqual(stepsOf("d..... d....."));
});

it("makes a copy of a preset the user's own, and changes only the copy", () => {
  const copy = changeStep(copyOfPattern(preset("diablada-basic"), "id", "Mine"), 1, {
    stroke: "golpe",
  });
  expect(copy).toMatchObject({
    id: "id",
    version: 1,
    genre: null,
    builtin: false,
    steps: stepsOf("Dgu D.u"),
  });
  expect(preset("diablada-basic").steps).toEqual(stepsOf("D.u D.u"));
});

describe("length", () => {
  it.each([
    ["2/4", [8, 6, 12], [4, 3, 6]],
    ["3/4", [12, 9, 18], [6, 5, 9]],
    ["4/4", [16, 12, 24], [8, 6, 12]],
    ["6/8", [12, 6, 18], [6, 3, 9]],
  ])("gives a bar of %s %j steps, and half a bar %j", (meter, whole, half) => {
    const steps = (halfBars) =>
      GRIDS.map((grid) => resize(written("d", { meter, grid }), halfBars).steps.length);
    expect([steps(2), steps(1)]).toEqual([whole, half]);
  });

  it("repeats what there was to grow, and cuts the end to shrink", () => {
    expect(resize(written("D.du x..."), 3).steps).toEqual(stepsOf("D.du x... D.du"));
    expect(resize(written("D.du x..."), 1).steps).toEqual(stepsOf("D.du"));
  });

  it("reads back as it was set", () => {
    fc.assert(
      fc.property(anyPattern, (pattern) => {
        expect(LENGTHS.map((length) => halfBarsOf(resize(pattern, length)))).toEqual(LENGTHS);
      }),
    );
  });
});

describe("a new meter or grid", () => {
  it.each([
    ["2/4", "16tri", "D..d.. x..... | g..... t....."],
    ["2/4", "8tri", "D.. x.. | g.. t.."],
    ["3/4", "16th", "D.du x... .... | g... t... ...."],
  ])("keeps each stroke that has a place in %s, %s", (meter, grid, line) => {
    expect(redivide(written("D.du x... | g... t..."), { meter, grid }).steps).toEqual(
      stepsOf(line),
    );
  });

  it("keeps the length, invents no stroke and can be stored", () => {
    fc.assert(
      fc.property(anyPattern, anyDivision, (pattern, division) => {
        const changed = redivide(pattern, division);
        expect(halfBarsOf(changed)).toBe(halfBarsOf(pattern));
        expect(strokeCount(changed)).toBeLessThanOrEqual(strokeCount(pattern));
        expect(patternSchema.parse(changed)).toEqual(changed);
      }),
    );
  });

  it("forgets a suggested tempo with the meter that it was for", () => {
    const cueca = preset("cueca-basic");
    expect(redivide(cueca, { meter: "6/8", grid: "16tri" }).tempo).toBe(cueca.tempo);
    expect(redivide(cueca, { meter: "3/4", grid: "16th" }).tempo).toBeNull();
  });
});

it.each([
  ["2/4", "16th", "1e&a2e&a"],
  ["3/4", "8tri", "1&a2&a3&a"],
  ["2/4", "16tri", "1··&··2··&··"],
  ["6/8", "16th", "1·&·a·2·&·a·"],
])("counts a bar of %s, %s as %s", (meter, grid, count) => {
  const division = { meter, grid };
  expect(
    indices(stepsPerBar(division))
      .map((index) => countOf(division, index))
      .join(""),
  ).toBe(count);
});
