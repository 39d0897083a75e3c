import fc from "fast-check";
import { anyArrangement, songWith, withPatterns } from "../../../test/arranging";
import { playing } from "../../../test/playing";
import { preset, songIn } from "../../../test/songs";
import { PRESETS } from "../rhythm/presets";
import { changeMeter } from "../song/bars";
import { placePattern } from "../song/sequence";

/** The presets without feel, so that strokes fall on round numbers. */
const STRICT = PRESETS.map((pattern) => ({
  ...pattern,
  swing: 0,
  humanize: 0,
  steps: pattern.steps.map((step) => ({ ...step, offsetMs: 0 })),
}));

const GRIPS = { 20000: "Am", "00030": "C", "02323": "G", 20101: "F" };
const rounded = (time) => Number(time.toFixed(3));

/** At 120 bpm a bar of 2/4 lasts a second. */
const strummed = (progression, fields?) => songIn("Am", progression, { tempo: 120, ...fields });
const bare = (progression, fields?) => ({ ...strummed(progression, fields), patternLane: [] });

/** Each stroke across the five courses as its chord and time, as in "Am@0 C@1". */
function strokes(player) {
  const notes = player.heard().filter(({ sample }) => /-(down|up)-/.test(sample));
  const sweeps = Array.from({ length: notes.length / 5 }, (_, at) =>
    notes.slice(at * 5, at * 5 + 5),
  );
  return sweeps
    .map((sweep) => {
      const samples = sweep
        .map(({ sample }) => sample)
        .sort()
        .reverse();
      return `${GRIPS[samples.map((id) => id.at(-1)).join("")]}@${rounded(sweep[0].time)}`;
    })
    .join(" ");
}

/** The times of the clicks, with a mark on each downbeat. */
const clicks = (player) =>
  player
    .heard()
    .filter(({ sample }) => sample.startsWith("click"))
    .map(({ sample, time }) => `${sample === "click-downbeat" ? ">" : ""}${rounded(time)}`)
    .join(" ");

describe("a song", () => {
  test("with no pattern strums each chord once, and ends with its last bar", () => {
    const player = playing(bare("Am C G F")).until(3.9);
    expect(player.ended).toBe(false);
    expect(strokes(player.until(9))).toBe("Am@0 C@1 G@2 F@3");
    expect(player.ended).toBe(true);
  });

  test("is silent in a gap", () => {
    const player = playing(strummed("Am - C"), { patterns: STRICT }).until(2);
    expect(strokes(player)).toBe("Am@0 Am@0.25 Am@0.375 Am@0.5 Am@0.75 Am@0.875");
    expect(
      player
        .heard()
        .slice(-5)
        .map(({ dampedAt }) => dampedAt),
    ).toEqual([1, 1, 1, 1, 1]);
  });

  test("leaves out hidden bars", () => {
    expect(strokes(playing({ ...bare("Am C G"), bars: 2 }).until(9))).toBe("Am@0 C@1");
  });

  test("starts from any bar, also in the middle of a chord", () => {
    const song = { ...songWith("Am@0+48 C@48+24", { tempo: 120 }), patternLane: [] };
    expect(strokes(playing(song, { fromBar: 1 }).until(9))).toBe("Am@0 C@1");
  });

  test("changes chord inside a bar without restarting the pattern", () => {
    const song = withPatterns(songWith("Am@0+12 C@12+12", { tempo: 120 }), { 0: "tinku-basic" });
    expect(strokes(playing(song, { patterns: STRICT }).until(1))).toBe(
      "Am@0 Am@0.25 C@0.5 C@0.75 C@0.875",
    );
  });

  test("plays a pattern until the next one", () => {
    const song = withPatterns(bare("Am C G F"), { 1: "morenada-basic", 3: "diablada-basic" });
    expect(strokes(playing(song, { patterns: STRICT }).until(4))).toBe(
      "Am@0 C@1 C@1.25 C@1.5 C@1.75 G@2 G@2.25 G@2.5 G@2.75 F@3 F@3.333 F@3.5 F@3.833",
    );
  });

  test.each([
    ["6/8", "Am@0 Am@0.333 Am@0.5 Am@0.833"],
    ["2/4", "Am@0 Am@0.5 Am@0.75"],
  ])("in %s on the old 6/8 Diablada plays it in eighth notes", (meter, expected) => {
    const song = placePattern(strummed("Am", { meter }), preset("diablada-basic", 1), 0);
    expect(strokes(playing(song, { patterns: STRICT }).until(1))).toBe(expected);
  });
});

describe("the count-in", () => {
  test.each([
    ["2/4", 2, ">0 0.5 >1 1.5", "Am@2"],
    ["3/4", 1, ">0 0.5 1", "Am@1.5"],
    ["4/4", 1, ">0 0.5 1 1.5", "Am@2"],
    ["6/8", 2, ">0 0.5 >1 1.5", "Am@2"],
  ])(
    "in %s over %i bars clicks each beat and ends on the first chord",
    (meter, countIn, beats, first) => {
      const player = playing(strummed("Am", { meter, countIn })).until(4);
      expect([clicks(player), strokes(player).split(" ")[0]]).toEqual([beats, first]);
    },
  );

  test("counts down while the playhead waits at its bar", () => {
    const player = playing(bare("Am C", { countIn: 1 }), { fromBar: 1 });
    expect(player.until(0.25).position()).toEqual({ place: 24, countdown: 2 });
    expect(player.until(0.75).position()).toEqual({ place: 24, countdown: 1 });
    expect(player.until(1.5).position()).toEqual({ place: 36, countdown: 0 });
  });

  test("is not repeated by the loop", () => {
    const player = playing(bare("Am", { bars: 1, countIn: 1 }), { looping: true }).until(3.5);
    expect([clicks(player), strokes(player)]).toEqual([">0 0.5", "Am@1 Am@2 Am@3"]);
  });
});

test("the metronome clicks dotted quarters in 6/8, from when it is turned on until the end", () => {
  const player = playing(bare("Am", { meter: "6/8", bars: 3 })).until(1.1);
  expect(clicks(player.steer({ metronome: true }).until(9))).toBe("1.5 >2 2.5");
});

describe("the loop", () => {
  const song = bare("Am C G F", { loop: { start: 1, end: 3 } });

  test.each([
    ["is played into from an earlier bar", 0, "Am@0 C@1 G@2 C@3 G@4"],
    ["is played from its top for a later bar", 3, "C@0 G@1 C@2 G@3 C@4"],
  ])("%s", (_, fromBar, expected) => {
    expect(strokes(playing(song, { fromBar, looping: true }).until(4.5))).toBe(expected);
  });

  test("turned off lets the song go on to its end", () => {
    const player = playing(song, { looping: true }).until(4.9).steer({ looping: false });
    expect(strokes(player.until(9))).toBe("Am@0 C@1 G@2 C@3 G@4 F@5");
  });

  test("turned on behind the playhead starts from its top at the next bar line", () => {
    const player = playing({ ...song, loop: { start: 0, end: 2 } })
      .until(2.5)
      .steer({ looping: true });
    expect(player.position().place).toBeCloseTo(60);
    expect(strokes(player.until(5.5))).toBe("Am@0 C@1 G@2 Am@3 C@4 Am@5");
  });

  test("does not finish a bar that has been hidden", () => {
    const full = withPatterns(strummed("Am C"), { 0: "morenada-basic" });
    const player = playing(full, { fromBar: 1, looping: true, patterns: STRICT }).until(0.1);
    expect(strokes(player.steer({ song: { ...full, bars: 1 } }).until(1.1))).toBe("C@0 Am@1");
  });
});

describe("while playing", () => {
  const song = bare("Am C G F");

  test("a changed chord is heard, although the old one was queued", () => {
    const player = playing(song)
      .until(0.9)
      .steer({ song: bare("Am F") });
    expect(strokes(player.until(9))).toBe("Am@0 F@1");
  });

  test("a new tempo takes over after the queued notes, and keeps the place", () => {
    const player = playing(song)
      .until(1.17)
      .steer({ song: { ...song, tempo: 60 } });
    expect(strokes(player.until(9))).toBe("Am@0 C@1 G@2.5 F@4.5");
  });

  test("a new meter keeps the bar", () => {
    const player = playing(song)
      .until(2.51)
      .steer({ song: changeMeter(song, "4/4") });
    expect(strokes(player.until(9))).toBe("Am@0 C@1 G@2 F@3.5");
  });

  test("an edit that leaves the music alone moves, drops and doubles no note", () => {
    const anyMoments = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 10, maxLength: 10 });
    const notes = (player) =>
      player.heard().map(({ sample, time, gain }) => `${sample} ${time} ${gain}`);
    fc.assert(
      fc.property(anyArrangement, anyMoments, (arranged, moments) => {
        const looped = { ...arranged, tempo: 157, loop: { start: 1, end: 3 } };
        const player = playing(looped, { looping: true });
        for (const moment of moments.toSorted((a, b) => a - b))
          player.until(moment / 100).steer({});
        expect(notes(player.until(7))).toEqual(notes(playing(looped, { looping: true }).until(7)));
      }),
      { numRuns: 30 },
    );
  });
});
