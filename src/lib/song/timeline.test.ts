import fc from "fast-check";
import { anyArrangement, songWith, withPatterns } from "../../../test/arranging";
import { lane, songIn } from "../../../test/songs";
import {
  chordAt,
  endOf,
  gapsBetween,
  inTimeOrder,
  loopOf,
  patternSpans,
  songTicks,
  stepFrom,
  stepUpTo,
  visibleChords,
  writableTicks,
} from "./timeline";

test("fewer bars hide what lies past the end, and cut short what crosses it", () => {
  const song = { ...songWith("Am@0+12 C@12+24 G@36+12"), bars: 1 };
  expect(lane({ ...song, chordLane: visibleChords(song) })).toBe("Am@0+12 C@12+12");
});

test("chords and gaps together cover the song exactly once", () => {
  fc.assert(
    fc.property(anyArrangement, (song) => {
      const gaps = gapsBetween(song.chordLane, 0, songTicks(song));
      const spans = inTimeOrder([...visibleChords(song), ...gaps]);
      expect([...spans.map(({ start }) => start), songTicks(song)]).toEqual([
        0,
        ...spans.map(endOf),
      ]);
    }),
  );
});

test("the chord at a tick is the one that spans it", () => {
  fc.assert(
    fc.property(anyArrangement, fc.nat(50), (song, eighth) => {
      const tick = eighth * 6;
      expect(chordAt(song, tick)).toBe(
        song.chordLane.find((event) => event.start <= tick && tick < endOf(event)),
      );
    }),
  );
});

test("the loop is always at least one of the song's bars", () => {
  fc.assert(
    fc.property(anyArrangement, (song) => {
      const { start, end } = loopOf(song);
      expect(0 <= start && start < end && end <= song.bars).toBe(true);
    }),
  );
});

test("a pattern lasts until the next one, or the end", () => {
  const { patternLane } = withPatterns(songIn("Am", "Am"), { 1: "tinku-basic", 5: "tobas-basic" });
  expect(patternSpans(patternLane, 96)).toMatchObject([
    { start: 0, length: 24 },
    { start: 24, length: 72 },
  ]);
});

test("chords can be written a bar past the end, until the song is full", () => {
  expect(writableTicks({ bars: 4, meter: "6/8" })).toBe(5 * 36);
  expect(writableTicks({ bars: 256, meter: "2/4" })).toBe(256 * 24);
});

test("a step goes as far as the next line in either direction", () => {
  expect(stepFrom(36, 36)).toEqual({ start: 36, length: 36 });
  expect(stepFrom(48, 36)).toEqual({ start: 48, length: 24 });
  expect(stepUpTo(72, 36)).toEqual({ start: 36, length: 36 });
  expect(stepUpTo(48, 36)).toEqual({ start: 36, length: 12 });
  expect(stepUpTo(0, 36)).toEqual({ start: 0, length: 0 });
});
