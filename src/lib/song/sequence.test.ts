import fc from "fast-check";
import { anyArrangement, songWith, switchesOf, withPatterns } from "../../../test/arranging";
import { cardFor, lane, songIn } from "../../../test/songs";
import { Refusal } from "../refusal";
import {
  movePatternEvent,
  placeChord,
  placeRest,
  removeChord,
  removePatternEvent,
  reshapeChord,
} from "./sequence";
import { endOf } from "./timeline";

const placeG = (song, start, length) => placeChord(song, cardFor(song, "G").id, { start, length });

test("after any edits the lanes are in order, on whole ticks, with no overlap and no id twice", () => {
  fc.assert(
    fc.property(anyArrangement, ({ chordLane, patternLane }) => {
      for (const events of [chordLane, patternLane.map((event) => ({ ...event, length: 1 }))]) {
        const edges = events.flatMap((event) => [event.start, endOf(event)]);
        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
        expect(edges.every((tick) => Number.isInteger(tick) && tick >= 0)).toBe(true);
        expect(events.every(({ length }) => length > 0)).toBe(true);
        expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
      }
    }),
    { numRuns: 300 },
  );
});

test.each([
  ["trims the chords at its edges", 12, 24, "Am@0+12 G@12+24 C@36+36"],
  ["replaces a chord that it covers", 0, 24, "G@0+24 C@24+48"],
  ["splits a chord that surrounds it", 36, 12, "Am@0+24 C@24+12 G@36+12 C@48+24"],
  ["leaves a chord that it only touches", 72, 12, "Am@0+24 C@24+48 G@72+12"],
])("a new chord %s", (_, start, length, expected) => {
  expect(lane(placeG(songWith("Am@0+24 C@24+48"), start, length))).toBe(expected);
});

test("a rest cuts a hole in a chord", () => {
  expect(lane(placeRest(songWith("Am@0+48"), { start: 12, length: 12 }))).toBe("Am@0+12 Am@24+24");
});

test("a moved chord leaves a gap, and a deleted one leaves the others", () => {
  const song = songIn("Am", "Am C");
  const [first] = song.chordLane;
  expect(lane(reshapeChord(song, { ...first, start: 12 }))).toBe("Am@12+24 C@36+12");
  expect(lane(removeChord(song, first.id))).toBe("C@24+24");
});

test("a chord or a rest past the end adds bars, up to 256", () => {
  const song = songIn("Am");
  expect(placeG(song, 72, 24).bars).toBe(4);
  expect(placeRest(song, { start: 96, length: 12 }).bars).toBe(5);
  expect(placeG(song, 255 * 24, 24).bars).toBe(256);
  expect(() => placeG(song, 255 * 24, 25)).toThrow(new Refusal("songFull"));
});

describe("the active pattern", () => {
  test("comes with the first chord, from the top of the song", () => {
    expect(switchesOf(placeG(songIn("Am"), 48, 24))).toEqual({ 0: "huayno-basic" });
  });

  test("gives way only to a pattern that covers the first chord", () => {
    const song = withPatterns(songIn("Am"), { 2: "tinku-basic" });
    expect(switchesOf(placeG(song, 48, 24))).toEqual({ 2: "tinku-basic" });
    expect(switchesOf(placeG(song, 0, 24))).toEqual({ 0: "huayno-basic", 2: "tinku-basic" });
  });

  test("does not come back with later chords once it is removed", () => {
    const song = songIn("Am", "Am");
    expect(placeG(removePatternEvent(song, song.patternLane[0].id), 24, 24).patternLane).toEqual(
      [],
    );
  });
});

test("a pattern placed or moved onto a switch replaces it", () => {
  const song = withPatterns(songIn("Am", "Am"), { 0: "tinku-basic", 2: "tobas-basic" });
  expect(switchesOf(song)).toEqual({ 0: "tinku-basic", 2: "tobas-basic" });
  expect(switchesOf(movePatternEvent(song, song.patternLane[1], 0))).toEqual({ 0: "tobas-basic" });
});
