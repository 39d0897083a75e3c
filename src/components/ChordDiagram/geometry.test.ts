import fc from "fast-check";
import { anyFrets, grip } from "../../../test/music";
import { diagramPaths, fretWindow } from "./geometry";

test.each([
  ["00000", 1, 4],
  ["xxxxx", 1, 4],
  ["14020", 1, 4],
  ["00105", 1, 5],
  ["99878", 7, 4],
  ["0 0 0 7 8", 7, 4],
  ["1 0 0 0 12", 1, 12],
])("%s is drawn from fret %i over %i frets", (frets, first, count) => {
  expect(fretWindow(grip(frets))).toEqual({ first, count });
});

test("the window holds every dot of any shape", () => {
  fc.assert(
    fc.property(anyFrets, (frets) => {
      const { first, count } = fretWindow(frets);
      expect(frets.filter((fret) => fret > 0 && (fret < first || fret >= first + count))).toEqual(
        [],
      );
    }),
  );
});

test("course 1 is on top and the nut at the left", () => {
  const [fifth, first] = Array.from(
    diagramPaths(grip("10003")).dots.matchAll(/M(\S+) ([\d.]+)/g),
    ([, x, y]) => ({ x: Number(x), y: Number(y) }),
  );
  expect(first.y).toBeLessThan(fifth.y);
  expect(first.x).toBeGreaterThan(fifth.x);
});
