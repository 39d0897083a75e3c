import { looped, ms } from "../../../test/rhythm";
import { preset } from "../../../test/songs";
import { notesBetween } from "../sound/score";
import { barTicks } from "./meter";
import { cycleTicks, DEFAULT_PATTERN, GENRES, patternAt } from "./pattern";
import { PRESETS } from "./presets";
import { variantOf } from "./variant";

const offered = PRESETS.filter(({ hidden }) => !hidden);
const distinct = (keyOf) => new Set(offered.map((pattern) => JSON.stringify(keyOf(pattern)))).size;

it("offers 55 presets in 12 genres, with four or more in each", () => {
  expect([offered.length, distinct(({ genre }) => genre)]).toEqual([55, 12]);
  expect(
    GENRES.filter((genre) => offered.filter((pattern) => pattern.genre === genre).length < 4),
  ).toEqual([]);
});

it("gives each a name and strokes of its own", () => {
  expect(distinct(({ name }) => name)).toBe(55);
  expect(
    distinct(({ meter, steps }) => [meter, steps.map((step) => ({ ...step, offsetMs: 0 }))]),
  ).toBe(55);
  expect(PRESETS.filter((pattern) => !variantOf(pattern))).toEqual([]);
});

it.each([
  ["huayno", "2/4", 85, 115],
  ["caporal", "2/4", 100, 120],
  ["tinku", "2/4", 105, 130],
  ["morenada", "2/4", 70, 90],
  ["tobas", "2/4", 125, 150],
  ["taquirari", "2/4", 90, 115],
  ["diablada", "2/4", 120, 145],
  ["cueca", "6/8", 65, 90],
  ["bailecito", "6/8", 80, 105],
  ["carnaval", "6/8", 110, 140],
  ["zamba", "6/8", 45, 60],
  ["chuntunqui", "6/8", 55, 75],
])("writes the basic %s as one bar of %s, at %i to %i bpm", (genre, meter, slowest, fastest) => {
  const basic = preset(`${genre}-basic`);
  expect([basic.meter, cycleTicks(basic)]).toEqual([meter, barTicks(meter)]);
  expect(basic.tempo).toBeGreaterThanOrEqual(slowest);
  expect(basic.tempo).toBeLessThanOrEqual(fastest);
});

it("starts with a huayno whose short pair comes early", () => {
  const { steps } = patternAt(PRESETS, DEFAULT_PATTERN);
  expect(steps.map(({ offsetMs }) => offsetMs)).toEqual([0, 0, -24, -12, 0, 0, -24, -12]);
});

it("keeps a hidden 6/8 version of each Diablada, which plays the same figure", () => {
  const figure = (pattern) =>
    notesBetween(looped({ ...pattern, humanize: 0 }, 132), 0, 1.8).map(({ cue, sample }) => [
      ms(cue),
      sample,
    ]);
  const hidden = PRESETS.filter((pattern) => pattern.hidden);
  expect(hidden).toHaveLength(4);
  for (const old of hidden) {
    expect(old).toMatchObject({ genre: "diablada", meter: "6/8", version: 1 });
    expect(preset(old.id)).toMatchObject({ meter: "2/4", grid: "8tri", version: 2 });
    expect(figure(patternAt(PRESETS, old))).toEqual(figure(preset(old.id)));
  }
});
