import fc from "fast-check";
import { anyArrangement, songWith, switchesOf, withPatterns } from "../../../test/arranging";
import { lane, preset, songIn } from "../../../test/songs";
import { indices } from "../list";
import { Refusal } from "../refusal";
import { barTicks, METERS } from "../rhythm/meter";
import { changeMeter, deleteBar, duplicateBars, insertBars, moveLoopEdge } from "./bars";
import { placePattern } from "./sequence";
import { chordAt, endOf, latestAt, loopOf } from "./timeline";

/** Each bar's pattern, and the card at each of its ticks. */
function barsOf(song) {
  const size = barTicks(song.meter);
  return indices(song.bars).map((bar) => ({
    pattern: latestAt(song.patternLane, bar * size)?.pattern,
    cards: indices(size)
      .map((tick) => chordAt(song, bar * size + tick)?.cardId)
      .join(" ")
      .trim(),
  }));
}

const anyBars = anyArrangement.chain((song) =>
  fc.tuple(fc.constant(song), fc.nat(song.bars - 1), fc.nat(song.bars - 1)),
);

test("an inserted bar is empty, and every other bar is as it was", () => {
  fc.assert(
    fc.property(anyBars, ([song, bar]) => {
      const bars = barsOf(insertBars(song, bar));
      expect(bars[bar].cards).toBe("");
      expect(bars.toSpliced(bar, 1)).toEqual(barsOf(song));
    }),
  );
});

test("deleting a bar leaves every other bar as it was", () => {
  fc.assert(
    fc.property(anyBars, ([song, bar]) => {
      fc.pre(song.bars > 1);
      expect(barsOf(deleteBar(song, bar))).toEqual(barsOf(song).toSpliced(bar, 1));
    }),
  );
});

test("duplicated bars follow their originals with the same chords and patterns", () => {
  fc.assert(
    fc.property(anyBars, ([song, a, b]) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b) + 1];
      const bars = barsOf(song);
      expect(barsOf(duplicateBars(song, { start, end }))).toEqual(
        bars.toSpliced(end, 0, ...bars.slice(start, end)),
      );
    }),
  );
});

test("the opening pattern covers a bar put in front of the song", () => {
  const song = withPatterns(songIn("Am", "Am C"), { 1: "tinku-basic" });
  expect(switchesOf(insertBars(song, 0))).toEqual({ 0: "huayno-basic", 2: "tinku-basic" });
});

test("a song of 256 bars takes no more", () => {
  const full = songIn("Am", "Am", { bars: 256 });
  expect(() => insertBars(full, 0)).toThrow(new Refusal("songFull"));
  expect(() => duplicateBars(full, { start: 0, end: 1 })).toThrow(new Refusal("songFull"));
});

describe("hidden chords", () => {
  const song = { ...songIn("Am", "Am C E7"), bars: 2 };

  test.each([
    ["inserted", insertBars(song, 1), 3, "Am@0+24 C@48+24 E7@72+24"],
    [
      "duplicated",
      duplicateBars(song, { start: 1, end: 2 }),
      3,
      "Am@0+24 C@24+24 C@48+24 E7@72+24",
    ],
    ["deleted", deleteBar(song, 1), 1, "Am@0+24 E7@24+24"],
    ["the last one left, and deleted", deleteBar({ ...song, bars: 1 }, 0), 1, "C@24+24 E7@48+24"],
  ])("stay hidden when a bar is %s", (_, edited, bars, chords) => {
    expect([edited.bars, lane(edited)]).toEqual([bars, chords]);
  });
});

describe("a meter change", () => {
  const placesOf = ({ chordLane, meter }) =>
    chordLane.map((event) => [
      event.cardId,
      Math.floor(event.start / barTicks(meter)),
      Math.ceil(endOf(event) / barTicks(meter)),
    ]);

  test("keeps every chord and pattern in its bars, hidden or not", () => {
    fc.assert(
      fc.property(anyArrangement, fc.constantFrom(...METERS), (song, meter) => {
        const changed = changeMeter(song, meter);
        expect(changed).toMatchObject({ meter, bars: song.bars, loop: song.loop });
        expect(placesOf(changed)).toEqual(placesOf(song));
        expect(switchesOf(changed)).toEqual(switchesOf(song));
      }),
      { numRuns: 300 },
    );
  });

  test.each([
    ["2/4", "Am@0+12 C@12+12", "6/8", "Am@0+18 C@18+18"],
    ["2/4", "Am@0+12 C@12+12", "3/4", "Am@0+24 C@24+12"],
    ["3/4", "Am@0+24 C@24+12", "2/4", "Am@0+12 C@12+12"],
    ["3/4", "Am@0+12 C@12+12 G@24+12", "6/8", "Am@0+12 C@12+12 G@24+12"],
    ["4/4", "Am@0+12 C@12+12 G@24+12 F@36+12", "2/4", "Am@0+6 C@6+6 G@12+6 F@18+6"],
  ])("takes %s %s to the plainest grid of %s that holds it", (from, chords, to, expected) => {
    expect(lane(changeMeter(songWith(chords, { meter: from }), to))).toBe(expected);
  });
});

describe("the loop", () => {
  const song = songIn("Am", "Am", { bars: 8, loop: { start: 2, end: 4 } });

  test.each([
    ["moves with a bar inserted before it", insertBars(song, 2), 3, 5],
    ["grows with a bar inserted inside it", insertBars(song, 3), 2, 5],
    ["ignores a bar inserted after it", insertBars(song, 4), 2, 4],
    ["moves with a bar deleted before it", deleteBar(song, 0), 1, 3],
    ["is the whole song once its bars are deleted", deleteBar(deleteBar(song, 2), 2), 0, 6],
    ["pushes its end ahead of its start", moveLoopEdge(song, "start", 99), 7, 8],
    ["pushes its start ahead of its end", moveLoopEdge(song, "end", 0), 0, 1],
  ])("%s", (_, edited, start, end) => {
    expect(loopOf(edited)).toEqual({ start, end });
  });
});

test("deleting the last bar takes its ending along", () => {
  const song = placePattern(songIn("Am", "Am C E7 Am"), preset("huayno-ending"), 72);
  expect(deleteBar(song, 3).patternLane.map(({ pattern }) => pattern.id)).toEqual(["huayno-basic"]);
});
