import fc from "fast-check";
import { record, redo, startHistory, undo } from "./history";
import { indices } from "./list";

const countingTo = (last) =>
  indices(last).reduce((history, index) => record(history, index + 1), startHistory(0));
const repeat = (step, times, history) => indices(times).reduce((each) => step(each), history);

test("undo walks back in order, and as many redos return", () => {
  fc.assert(
    fc.property(fc.nat(20), fc.nat(20), (kept, undone) => {
      const history = countingTo(kept + undone);
      const earlier = repeat(undo, undone, history);
      expect(earlier.present).toBe(kept);
      expect(repeat(redo, undone, earlier)).toEqual(history);
    }),
  );
});

test("there is nothing beyond either end", () => {
  const history = startHistory(0);
  expect(undo(history)).toBe(history);
  expect(redo(history)).toBe(history);
});

test("a new step drops what was undone", () => {
  expect(record(undo(countingTo(2)), 9)).toEqual({ past: [0, 1], present: 9, future: [] });
});

test("the latest 200 steps are kept", () => {
  expect(repeat(undo, 250, countingTo(250)).present).toBe(50);
});
