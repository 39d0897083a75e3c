import committed from "../../src/data/patterns.json";
import { readSteps } from "./notation";
import { presetRows } from "./rows";

it("regenerates the committed presets", () => {
  expect(presetRows()).toEqual(committed);
});

it("reads accents, partial strokes and a lean from the notation", () => {
  expect(readSteps("D. | lh", [0, -12])).toEqual([
    { stroke: "down", strings: 0b11111, accent: true, offsetMs: 0 },
    { stroke: "rest", strings: 0b11111, accent: false, offsetMs: 0 },
    { stroke: "down", strings: 0b11100, accent: false, offsetMs: 0 },
    { stroke: "up", strings: 0b00111, accent: false, offsetMs: -12 },
  ]);
});

it("names a sign that it does not know", () => {
  expect(() => readSteps("D.q.")).toThrow('"q" in "D.q."');
});
