import { written } from "../../../test/rhythm";
import { preset, songIn } from "../../../test/songs";
import { copyOfPattern, redivide } from "../rhythm/editPattern";
import { DEFAULT_PATTERN, refOf } from "../rhythm/pattern";
import { savePattern } from "./library";
import { placePattern } from "./sequence";
import {
  choosePattern,
  choosePatternAndTempo,
  forgetPattern,
  hasSlot,
  toggleSlot,
  usesPattern,
} from "./songPatterns";

const CUECA = preset("cueca-basic");
const MINE = written("d..... u.....", { meter: "6/8" });

describe("choosing a pattern", () => {
  it("sets the meter only while nothing is sequenced", () => {
    expect(choosePattern(songIn("Am"), CUECA)).toMatchObject({
      activePattern: refOf(CUECA),
      meter: "6/8",
      tempo: 96,
    });
    expect(choosePattern(songIn("Am", "Am"), CUECA).meter).toBe("2/4");
  });

  it("applies the suggested tempo when asked, if there is one", () => {
    expect(choosePatternAndTempo(songIn("Am"), CUECA).tempo).toBe(76);
    expect(choosePatternAndTempo(songIn("Am"), MINE).tempo).toBe(96);
  });
});

describe("Focus slots", () => {
  it("refuses a seventh until one is freed", () => {
    const full = ["tinku", "tobas", "zamba"].reduce(
      (song, genre) => toggleSlot(song, preset(`${genre}-basic`)),
      songIn("Am"),
    );
    expect(() => toggleSlot(full, CUECA)).toThrow("slotsFull");
    expect(hasSlot(toggleSlot(toggleSlot(full, DEFAULT_PATTERN), CUECA), CUECA)).toBe(true);
  });

  it("tells two versions of a preset apart", () => {
    const song = toggleSlot(songIn("Am"), preset("diablada-basic", 1));
    expect(hasSlot(song, preset("diablada-basic", 2))).toBe(false);
  });
});

describe("forgetting a pattern", () => {
  it.each([
    ["active", (song) => choosePattern(song, MINE)],
    ["in a slot", (song) => toggleSlot(song, MINE)],
    ["in the sequence", (song) => placePattern(song, MINE, 24)],
  ])("leaves no trace of one that is %s", (_, use) => {
    const song = songIn("Am", "Am C");
    expect(usesPattern(use(song), MINE)).toBe(true);
    expect(forgetPattern(use(song), MINE)).toEqual(song);
  });

  it("returns an empty song to the meter of the huayno that takes its place", () => {
    expect(forgetPattern(choosePattern(songIn("Am"), MINE), MINE)).toMatchObject({
      activePattern: DEFAULT_PATTERN,
      meter: "2/4",
    });
  });

  it("does not touch a song that never used it", () => {
    const song = songIn("Am", "Am C");
    expect(forgetPattern(song, MINE)).toBe(song);
  });
});

test("only an empty song follows its pattern into a new meter", () => {
  const own = copyOfPattern(preset("huayno-basic"), "own", "Mine");
  const songs = [songIn("Am"), songIn("Am", "Am")].map((song) => choosePattern(song, own));
  const saved = savePattern({ songs, patterns: [own] }, redivide(own, { ...own, meter: "6/8" }));
  expect(saved.songs.map(({ meter }) => meter)).toEqual(["6/8", "2/4"]);
});

test("a song whose only chord was taken back follows the chosen pattern again", () => {
  const song = choosePattern({ ...songIn("Am", "Am"), chordLane: [] }, preset("cueca-basic"));
  expect(song).toMatchObject({ meter: "6/8", patternLane: [] });
});

test("a song keeps a rhythm when its opening pattern is deleted", () => {
  const song = placePattern(songIn("Am", "Am C"), preset("tinku-basic"), 0);
  expect(forgetPattern(song, preset("tinku-basic")).patternLane).toMatchObject([
    { start: 0, pattern: DEFAULT_PATTERN },
  ]);
});
