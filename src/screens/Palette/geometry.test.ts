import fc from "fast-check";
import { DIAGRAM_SIZES } from "../../lib/song/library";
import { SPACE, TOUCH } from "../../themes/tokens";
import { gridLayout } from "./geometry";

test.each([
  ["a small phone", { width: 288, height: 300 }, 3],
  ["a phone", { width: 358, height: 560 }, 3],
  ["a large phone", { width: 398, height: 640 }, 3],
  ["a phone on its side", { width: 812, height: 220 }, 6],
  ["a tablet", { width: 992, height: 1100 }, 4],
])("the standard chart fits %s", (_, room, columns) => {
  const grid = gridLayout(room, "M");
  expect(grid.columns).toBe(columns);
  expect(Math.ceil(10 / columns) * (grid.height + SPACE.gap)).toBeLessThanOrEqual(room.height);
});

test("a row of cards fills any width, and each card is large enough to press", () => {
  const anyRoom = fc.record({
    width: fc.integer({ min: 288, max: 1400 }),
    height: fc.integer({ min: 100, max: 1400 }),
  });
  fc.assert(
    fc.property(anyRoom, fc.constantFrom(...DIAGRAM_SIZES), (room, size) => {
      const { columns, width, height } = gridLayout(room, size);
      expect(columns * (width + SPACE.gap) - SPACE.gap).toBeCloseTo(room.width);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(TOUCH);
    }),
  );
});
