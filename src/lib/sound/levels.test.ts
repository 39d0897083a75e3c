import { readBank, readFlac } from "../../../scripts/samples/measure/bank";
import { fingered, looped, written } from "../../../test/rhythm";
import { cyclic, indices } from "../list";
import { BUILTIN_SHAPES } from "../music/builtinShapes";
import { INSTRUMENTS } from "../music/instrument";
import { beatTicks } from "../rhythm/meter";
import { cycleTicks } from "../rhythm/pattern";
import { PRESETS } from "../rhythm/presets";
import { createMixer } from "./export/mixer";
import { CLICKS, SAMPLE_RATE } from "./samples";
import { notesBetween } from "./score";
import { createStrings } from "./strings";
import { timeAt } from "./tempoMap";

const signals = new Map();

beforeAll(async () => {
  for (const { id, signal } of await readBank()) signals.set(id, signal);
  for (const [name, id] of Object.entries(CLICKS))
    signals.set(id, (await readFlac(`assets/clicks/${name}.flac`)).signal);
});

/** The peak of one cycle, in dBFS. */
function peakOf(pattern, tempo, fingering, click?) {
  const clickAt = (tick) => (tick % beatTicks(pattern.meter) === 0 ? click : null);
  const score = { ...looped(pattern, tempo, { fingering, seed: tempo }), clickAt };
  const seconds = timeAt(score.tempoMap, cycleTicks(pattern));
  const block = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const mixer = createMixer((id) => signals.get(id));
  createStrings(mixer).sound(notesBetween(score, 0, seconds));
  mixer.mix(block);
  let power = 0;
  for (const value of block) if (value * value > power) power = value * value;
  return 10 * Math.log10(power);
}

describe.each(INSTRUMENTS)("the %s", (instrument) => {
  it("peaks near −6 dBFS on the presets over open chords", () => {
    const peaks = ["20000", "00030", "02323", "12020"]
      .flatMap((frets) =>
        PRESETS.map((pattern) =>
          peakOf(pattern, pattern.tempo, fingered(frets, { instrument, capo: 0 })),
        ),
      )
      .sort((a, b) => a - b);
    expect(Math.abs(peaks[peaks.length / 2] + 6)).toBeLessThan(1.5);
    expect(peaks[0]).toBeGreaterThan(-12);
    expect(peaks.at(-1)).toBeLessThan(-3);
  });

  it("keeps a decibel in hand across shapes, capos and tempos, with the metronome", () => {
    const patterns = [...PRESETS, written("RRRR RRRR"), written("XGXD XGDX")];
    const peaks = indices(patterns.length * 3).map((index) => {
      const { frets } = cyclic(BUILTIN_SHAPES, index * 37);
      const fingering = { setup: { instrument, capo: index % 8 }, frets };
      return peakOf(
        cyclic(patterns, index),
        cyclic([110, 200, 300], index),
        fingering,
        cyclic(Object.values(CLICKS), index),
      );
    });
    expect(Math.max(...peaks)).toBeLessThan(-1);
  });
});
