import fc from "fast-check";
import { mix, noise, plucked, render, silence, TIMBRES, tone } from "../../../../test/signals";
import { createToneMicrophone } from "../../../../test/toneMicrophone";
import { indices } from "../../list";
import { centsFrom } from "./cents";
import { createPitchTracker } from "./tuner";

/** What the needle shows after each hundredth of a second. */
function track(signal, seconds, sampleRate = 48_000) {
  const tracker = createPitchTracker();
  const length = sampleRate / 100;
  return indices(seconds * 100).map((index) =>
    tracker.hear(render(signal, sampleRate, length, index * length), sampleRate),
  );
}

const shown = (readings) => readings.filter((hz) => hz !== null);

function expectAllNear(readings, hz, cents) {
  expect(readings).not.toHaveLength(0);
  expect(readings).not.toContain(null);
  expect(Math.max(...readings.map((heard) => Math.abs(centsFrom(hz, heard))))).toBeLessThan(cents);
}

describe.each([48_000, 44_100, 16_000])("at %d Hz", (sampleRate) => {
  test.each(Object.entries(TIMBRES))("a steady tone is read within a cent: %s", (_, harmonics) => {
    const anyHz = fc.integer({ min: 17_000, max: 110_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(fc.noBias(anyHz), (hz) => {
        expectAllNear(shown(track(tone(hz, harmonics), 0.2, sampleRate)), hz, 1);
      }),
      { numRuns: 30, examples: [[170], [1100]] },
    );
  });
});

test.each([
  ["a very quiet input", tone(329.63, [0.001]), 1],
  ["a DC offset", mix(tone(329.63, [0.05]), () => 0.5), 1],
  ["clipping", (time) => Math.tanh(8 * tone(329.63)(time)), 1],
  ["no fundamental at all", tone(329.63, [0, 0.3, 0.2, 0.1]), 1],
  ["a loud, sharp overtone", mix(tone(329.63, [0.2]), tone(662, [0.3])), 1],
  ["hiss", mix(tone(329.63, [0.1]), noise(0.02)), 3],
  ["hum as loud as itself", mix(tone(329.63, [0.1]), tone(60, [0.1, 0.03, 0.02])), 3],
])("a note is read despite %s", (_, signal, cents) => {
  expectAllNear(track(signal, 1).slice(20), 329.63, cents);
});

test.each([
  ["silence", silence],
  ["a DC offset", () => 0.5],
  ["noise", noise(0.5)],
  ["50 Hz hum", tone(50, [0.2, 0.1, 0.1, 0.05, 0.05])],
  ["60 Hz hum with a strong third harmonic", tone(60, [0.2, 0, 0.1])],
  ["a low voice", tone(110, [0.1, 0.2])],
  ["a whistle", tone(2000)],
  ["all the open strings", mix(...[392, 523.25, 329.63, 440, 659.26].map((hz) => tone(hz, [0.1])))],
])("the needle rests in %s", (_, signal) => {
  expect(shown(track(signal, 2))).toEqual([]);
});

test("two strings of a course that disagree read as one note between them", () => {
  const pair = mix(tone(439, [0.2, 0.1]), tone(441, [0.2, 0.1]));
  expectAllNear(track(pair, 2).slice(20), 440, centsFrom(440, 441));
});

test("the body's thump an octave below is never shown", () => {
  const pluck = mix(plucked(tone(392, [0.1]), 0.5, 0.1), plucked(tone(196), 0.02, 0.1));
  expectAllNear(shown(track(pluck, 1)), 392, 1);
});

test.each([
  ["its overtone outlasts it", plucked(tone(784, [0.2]), 0.5)],
  ["another string rings along", tone(590, [0.004])],
])("a dying note keeps its octave when %s", (_, rest) => {
  expectAllNear(shown(track(mix(plucked(tone(392), 0.14), rest), 1)), 392, 3);
});

test("a new pluck an octave up is a new note, however soft", () => {
  const pair = mix(plucked(tone(329.63), 0.08), plucked(tone(659.26, [0.05]), 0.3, 0.7));
  const readings = track(pair, 1.2);
  expectAllNear(readings.slice(20, 70), 329.63, 1);
  expectAllNear(readings.slice(90), 659.26, 1);
});

test("a brief stray sound does not move the needle", () => {
  const interrupted = (time) => tone(time > 0.5 && time < 0.55 ? 620 : 440)(time);
  expectAllNear(track(interrupted, 1).slice(20), 440, 1);
});

test("the needle keeps up with a peg that turns a semitone a second", () => {
  const growth = Math.LN2 / 12;
  const rising = (time) => tone(400)(Math.expm1(growth * time) / growth);
  expectAllNear(track(rising, 1).slice(-1), 400 * Math.exp(growth), 12);
});

test("corrupt samples do no lasting harm", () => {
  const corrupt = (time) => (time < 0.01 ? Number.NaN : tone(440)(time));
  expectAllNear(track(corrupt, 0.5).slice(20), 440, 1);
});

test("the rate may change from one buffer to the next", () => {
  const tracker = createPitchTracker();
  const readings = [48_000, 16_000].map((rate) =>
    tracker.hear(render(tone(440), rate, rate / 4), rate),
  );
  expectAllNear(readings, 440, 1);
});

test.each([1, 128, 441, 4800])(
  "in buffers of %d it follows, holds and rests",
  async (bufferLength) => {
    const microphone = createToneMicrophone({ bufferLength });
    const tracker = createPitchTracker();
    let hz = null;
    await microphone.listen((samples, sampleRate) => {
      hz = tracker.hear(samples, sampleRate);
    });

    microphone.play(440, 0.2);
    expectAllNear([hz], 440, 1);
    microphone.play(523.25, 0.15);
    expectAllNear([hz], 523.25, 1);
    microphone.play(null, 0.4);
    expectAllNear([hz], 523.25, 1);
    microphone.play(null, 0.4);
    expect(hz).toBeNull();
  },
);
