import fc from "fast-check";
import { anyFrets, grip } from "../../../../test/music";
import { printFrets } from "../frets";
import { fretsSchema } from "../schema";
import { fretsSoFar, readFrets } from "./readFrets";

// oxfmt-ignore
const SPELLINGS = {
  "20000": ["20000", "2-0-0-0-0", "2 - 0 - 0 - 0 - 0", "2.0.0.0.0", "2/0/0/0/0", "|2|0|0|0|0|", "[20000]",
    "2oooo", "2 ○ ○ ○ ○", "２００００", "２ー０ー０ー０ー０", "2–0—0−0‐0", " 20000\n", "2\u200b0000", "20 000",
    "-2-0-0-0-0-"],
  "10131": ["10131", "1-0-1-3-1", "(1, 0, 1, 3, 1)"],
  "x 10 12 12 12": ["x 10 12 12 12", "X,10,12,12,12", "×-10-12-12-12", "x(10)(12)(12)(12)", "x10121212",
    "(x10121212)", "[-1, 10, 12, 12, 12]", "−1 10 12 12 12", "x10 12 12 12"],
  "10 9 8 10 8": ["(10)98(10)8", "1098108", "(10)98108"],
  "2 0 0 0 x": ["2000x", "(2000x)", "2,0,0,0,-1"],
};

test.each(Object.entries(SPELLINGS).flatMap(([frets, all]) => all.map((typed) => [typed, frets])))(
  "%j is %s",
  (typed, frets) => {
    expect(readFrets(typed)).toEqual({ frets: grip(frets) });
  },
);

test.each([
  ["", { cause: "count", count: 0 }],
  ["2000", { cause: "count", count: 4 }],
  ["x02220", { cause: "count", count: 6 }],
  ["x 10 12", { cause: "count", count: 3 }],
  ["2 0 0 0 0 0", { cause: "count", count: 6 }],
  ["2 0 0 0 13", { cause: "range", fret: "13" }],
  ["2(15)000", { cause: "range", fret: "15" }],
  ["2, 0, -2, 0, 0", { cause: "range", fret: "-2" }],
  ["2000q", { cause: "sign", sign: "q" }],
  ["20🎸00", { cause: "sign", sign: "🎸" }],
])("%j has the problem %j", (typed, problem) => {
  expect(readFrets(typed)).toEqual({ problem });
});

test("a run that could be 11 2 or 1 12 is not guessed at", () => {
  expect(readFrets("112999")).toEqual({ problem: { cause: "count", count: 6 } });
});

test("printed frets read back with any separator", () => {
  fc.assert(
    fc.property(
      anyFrets,
      fc.constantFrom(" ", "-", ",", ", ", ".", "/", "・"),
      (frets, separator) => {
        expect(readFrets(printFrets(frets).replaceAll(" ", separator))).toEqual({ frets });
      },
    ),
  );
});

test("a compact run never reads as another grip", () => {
  fc.assert(
    fc.property(anyFrets, (frets) => {
      const run = printFrets(frets).replaceAll(" ", "");
      expect([{ frets }, { problem: { cause: "count", count: run.length } }]).toContainEqual(
        readFrets(run),
      );
    }),
    { numRuns: 500 },
  );
});

test("any text gives a valid grip or a problem", () => {
  const anyText = fc.oneof(
    fc.string({ unit: fc.constantFrom(..."0112x -,()") }),
    fc.string({ unit: "binary", maxLength: 100, size: "max" }),
  );
  fc.assert(
    fc.property(anyText, (text) => {
      const { frets, problem } = readFrets(text);
      expect(fretsSchema.safeParse(frets).success).toBe(problem === undefined);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ["", [0, 0, 0, 0, 0]],
  ["23", [2, 3, 0, 0, 0]],
  [" ２３", [2, 3, 0, 0, 0]],
  ["2-3-", [2, 3, 0, 0, 0]],
  ["12", [1, 2, 0, 0, 0]],
  ["12 ", [12, 0, 0, 0, 0]],
  ["x 10 12", [-1, 10, 12, 0, 0]],
  ["8(10)98", [8, 10, 9, 8, 0]],
  ["2 13", null],
  ["2q", null],
  ["222222", null],
])("half-typed %j draws %j", (text, frets) => {
  expect(fretsSoFar(text)).toEqual(frets);
});
