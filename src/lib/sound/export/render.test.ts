import { createHash } from "node:crypto";
import fc from "fast-check";
import { anyArrangement } from "../../../../test/arranging";
import { playing } from "../../../../test/playing";
import { songIn, stamps } from "../../../../test/songs";
import { PRESETS } from "../../rhythm/presets";
import { duplicateSong } from "../../song/library";
import { createMixer } from "./mixer";
import { planRendering, renderBlocks } from "./render";

const SECOND = 48_000;
const SONG = { kind: "song" };
const loop = (repeats) => ({ kind: "loop", repeats });
const plan = (song, range) => planRendering(song, PRESETS, range);

const digest = (data) => createHash("sha256").update(data).digest();

/** A blip that no other sample has. */
const blipOf = (id) => Float32Array.from(digest(id), (byte) => byte / 256);
const DRONE = new Float32Array(3 * SECOND).fill(1);

function render(song, range, sampleOf = blipOf) {
  const rendering = plan(song, range);
  const frames = new Float32Array(rendering.frames).fill(Number.NaN);
  let done = 0;
  for (const block of renderBlocks(rendering, sampleOf)) {
    frames.set(block, done);
    done += block.length;
  }
  return frames;
}

test("an export has the very notes of playback", () => {
  fc.assert(
    fc.property(anyArrangement, (arranged) => {
      const song = { ...arranged, tempo: 211 };
      const exported = render(song, SONG);
      const mixer = createMixer(blipOf);
      for (const { sample, time, gain, dampedAt } of playing(song).until(60).heard()) {
        mixer.play(sample, time, gain).damp(dampedAt ?? Infinity);
      }
      const played = new Float32Array(exported.length);
      mixer.mix(played);
      const { abs } = Math;
      expect(exported.findIndex((frame, at) => !(abs(frame - played[at]) < 1e-6))).toBe(-1);
    }),
    { numRuns: 15 },
  );
});

test.each([
  ["2/4", 96, 2, 480_000],
  ["3/4", 97, 3, 1_068_866],
  ["4/4", 300, 16, 2_457_600],
  ["6/8", 70, 1, 329_143],
])("four bars of %s at %i bpm, looped %i times, are %i frames", (meter, tempo, repeats, frames) => {
  expect(plan(songIn("Am", "Am", { meter, tempo }), loop(repeats))).toMatchObject({
    frames,
    bars: 4 * repeats,
  });
});

test("a song rings on after its last bar", () => {
  const frames = render(songIn("Am", "Am", { bars: 1, tempo: 120 }), SONG, () => DRONE);
  expect(frames).toHaveLength(3.5 * SECOND);
  expect(frames[3 * SECOND]).toBeGreaterThan(0.5);
});

test("a loop starts on its own first bar, rings across repeats and fades at the very end", () => {
  const song = songIn("Am", "- Am", { tempo: 120, loop: { start: 1, end: 2 } });
  const frames = render({ ...song, patternLane: [] }, loop(2), () => DRONE);
  expect(frames[0]).toBeGreaterThan(0);
  expect(frames[SECOND]).toBeGreaterThan(4 * frames[0]);
  expect(frames.at(-SECOND / 100)).toBe(frames[1.5 * SECOND]);
  expect(frames.at(-1)).toBe(0);
});

describe("the audio", () => {
  const song = songIn("Am", "Am C E7 Am");
  const original = digest(render(song, SONG));

  test("is the same every time, and has no count-in", () => {
    expect(digest(render({ ...song, countIn: 2 }, SONG))).toEqual(original);
  });

  test("is the same for a duplicate of the song", () => {
    const { songs } = duplicateSong({ songs: [song] }, song, stamps()());
    const copy = songs.find(({ id }) => id !== song.id);
    expect(digest(render(copy, SONG))).toEqual(original);
  });

  test("is humanized differently in another song", () => {
    expect(digest(render(songIn("Am", "Am C E7 Am"), SONG))).not.toEqual(original);
  });
});

test("a range without a chord is empty, and hidden chords do not count", () => {
  const song = songIn("Am", "- - Am", { loop: { start: 0, end: 2 } });
  expect(plan(song, SONG).obstacle).toBeNull();
  expect(plan(song, loop(1)).obstacle).toBe("empty");
  expect(plan({ ...song, bars: 2 }, SONG).obstacle).toBe("empty");
});

test("an export may last an hour and no longer", () => {
  const song = songIn("Am", "Am", { bars: 225, tempo: 120 });
  expect(plan(song, loop(16))).toMatchObject({ frames: 3600 * SECOND, obstacle: null });
  expect(plan({ ...song, bars: 226 }, loop(16)).obstacle).toBe("tooLong");
});
