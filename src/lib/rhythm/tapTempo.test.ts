import { addTap, tappedTempo } from "./tapTempo";

it.each([
  ["needs two taps", [1000], null],
  ["reads two taps", [0, 500], 120],
  ["evens out an unsteady hand", [0, 640, 1230, 1890, 2500], 96],
  ["follows the last six taps", [0, 1000, 2000, 2400, 2800, 3200, 3600, 4000], 150],
  ["starts again after a pause", [0, 500, 9000, 10_000], 60],
  ["reaches the slowest tempo", [0, 2000], 30],
  ["goes no faster than the fastest", [0, 50, 100], 300],
])("%s", (_, times, tempo) => {
  expect(tappedTempo(times.reduce((taps, now) => addTap(taps, now), []))).toBe(tempo);
});
