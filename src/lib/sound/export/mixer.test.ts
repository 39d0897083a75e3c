import fc from "fast-check";
import { cyclic } from "../../list";
import { SAMPLE_RATE } from "../samples";
import { DAMP_FADE } from "../sink";
import { createMixer } from "./mixer";

const LENGTH = 2000;
const wave = (length, step) => Float32Array.from({ length }, (_, i) => Math.cos(i * step) / 8);
const SAMPLES = {
  empty: wave(0, 1),
  blip: wave(1, 1),
  short: wave(200, 0.31),
  long: wave(1500, 0.07),
  ones: new Float32Array(LENGTH).fill(1),
};

const seconds = (frame) => frame / SAMPLE_RATE;
const newMixer = () => createMixer((id) => SAMPLES[id]);

function next(mixer, frames) {
  const block = new Float32Array(frames).fill(NaN);
  mixer.mix(block);
  return Array.from(block);
}

const anyNotes = fc.array(
  fc.record({
    id: fc.constantFrom("empty", "blip", "short", "long"),
    start: fc.nat(LENGTH),
    gain: fc.nat(100).map((percent) => percent / 100),
    held: fc.option(fc.integer({ min: -400, max: 1600 })),
  }),
  { maxLength: 40, size: "max" },
);

function play(mixer, { id, start, gain, held }) {
  const voice = mixer.play(id, seconds(start), gain);
  if (held !== null) voice.damp(seconds(start + held));
}

/** One frame of source → gain → destination, by the Web Audio formula for a linear ramp. */
function graphFrame(notes, frame) {
  return notes.reduce((sum, { id, start, gain, held }) => {
    const faded = held === null ? 0 : seconds(frame - start - held) / DAMP_FADE;
    return sum + (SAMPLES[id][frame - start] ?? 0) * gain * (1 - Math.min(1, Math.max(0, faded)));
  }, 0);
}

test("notes in any order sum as they do in an audio graph", () => {
  fc.assert(
    fc.property(anyNotes, (notes) => {
      const mixer = newMixer();
      for (const note of notes) play(mixer, note);
      const errors = next(mixer, LENGTH).map((value, i) => Math.abs(value - graphFrame(notes, i)));
      expect(Math.max(...errors)).toBeLessThan(1e-6);
    }),
  );
});

test("neither the block sizes nor how far ahead notes arrive changes a bit", () => {
  const anySizes = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1 });
  fc.assert(
    fc.property(anyNotes, anySizes, (notes, sizes) => {
      const waiting = notes.toSorted((a, b) => a.start - b.start);
      const whole = newMixer();
      for (const note of waiting) play(whole, note);

      const pieced = newMixer();
      const frames = [];
      for (let turn = 0; frames.length < LENGTH; turn++) {
        const size = cyclic(sizes, turn);
        while (waiting[0]?.start < frames.length + size) play(pieced, waiting.shift());
        frames.push(...next(pieced, size));
      }
      expect(frames.slice(0, LENGTH)).toEqual(next(whole, LENGTH));
    }),
  );
});

test("a voice damped in a later block fades in a straight line", () => {
  const mixer = newMixer();
  const voice = mixer.play("ones", 0);
  next(mixer, 100);
  voice.damp(seconds(100));
  const frames = next(mixer, 300);
  expect([0, 72, 144, 288, 299].map((i) => frames[i])).toEqual([1, 0.75, 0.5, 0, 0]);
});

test("a damp that is taken back leaves the voice ringing", () => {
  const mixer = newMixer();
  const voice = mixer.play("ones", 0);
  voice.damp(seconds(200));
  next(mixer, 100);
  voice.sustain();
  expect(new Set(next(mixer, 1000))).toEqual(new Set([1]));
});

test("a cancelled voice is not heard, and the others are", () => {
  const mixer = newMixer();
  mixer.play("ones", seconds(1), 0.5);
  mixer.play("ones", seconds(2)).cancel();
  expect(next(mixer, 4)).toEqual([0, 0.5, 0.5, 0.5]);
});

test("a note from before the first frame is heard from where it has got to", () => {
  const mixer = newMixer();
  mixer.play("short", seconds(-50));
  expect(next(mixer, 150)).toEqual(Array.from(SAMPLES.short.subarray(50)));
});

test("a missing sample gives no voice", () => {
  const mixer = newMixer();
  expect(mixer.play("missing", 0)).toBeNull();
  expect(next(mixer, 2)).toEqual([0, 0]);
});
