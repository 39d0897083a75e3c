import { key } from "../../../../test/music";
import { indices } from "../../../lib/list";
import { centreOf, hourOf } from "./geometry";

test.each(["C G D A E B F# Db Ab Eb Bb F", "Am Em Bm F#m C#m G#m Ebm Bbm Fm Cm Gm Dm"])(
  "the circle runs %s",
  (keys) => {
    expect(keys.split(" ").map((symbol) => hourOf(key(symbol)))).toEqual(indices(12));
  },
);

test("C is at the top with A minor inside it, and the sharps go clockwise", () => {
  const [c, aMinor, g] = ["C", "Am", "G"].map((symbol) => centreOf(key(symbol), 300));
  expect([c.x, aMinor.x]).toEqual([150, 150]);
  expect(c.y).toBeLessThan(aMinor.y);
  expect(g.x).toBeGreaterThan(c.x);
});
