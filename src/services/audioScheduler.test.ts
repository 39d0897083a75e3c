import { DAMP_FADE } from "../lib/sound/sink";
import { createAudioScheduler } from "./audioScheduler";

/** A graph that keeps the library's rules on phones: the last stop counts, and none may come first. */
function phoneContext() {
  const sources = [];
  const node = (fields) => ({
    outputs: [],
    connect(to) {
      this.outputs.push(to);
    },
    ...fields,
  });
  const context = {
    state: "running",
    destination: "speaker",
    decodeAudioData: jest.fn(async (asset) => {
      if (asset === "broken") throw new Error("Not audio");
      return { duration: 2, getChannelData: () => Float32Array.of(0.5) };
    }),
    createBufferSource() {
      const source = node({
        playbackRate: { value: 1 },
        start: (time) => (source.startTime = time),
        stop(time) {
          if (source.startTime === undefined)
            throw new Error("Cannot call stop without calling start first");
          source.stopTime = time;
        },
      });
      sources.push(source);
      return source;
    },
    createGain() {
      const gain = {
        events: [],
        setValueAtTime: (value, time) => gain.events.push({ set: value, time }),
        linearRampToValueAtTime: (value, time) => gain.events.push({ ramp: value, time }),
        cancelScheduledValues: (from) =>
          (gain.events = gain.events.filter(({ time }) => time < from)),
      };
      return node({ gain });
    },
  };
  return { context, sources };
}

async function loaded() {
  const { context, sources } = phoneContext();
  const bank = (instrument) =>
    ["click", "broken", instrument].map((id) => ({ id, asset: () => id }));
  const scheduler = createAudioScheduler(context, bank);
  const progress = [];
  await scheduler.load("charango", (fraction) => progress.push(fraction));
  return { context, sources, scheduler, progress };
}

it("loads past a broken file, and skips only its note", async () => {
  const { scheduler, progress, sources } = await loaded();
  expect(progress).toEqual([1 / 3, 2 / 3, 1]);
  expect(scheduler.play("broken", 1)).toBeNull();
  expect(sources).toEqual([]);
  expect(scheduler.samplesOf("charango")).toEqual(Float32Array.of(0.5));
});

it("decodes a sample once for both instruments", async () => {
  const { scheduler, context } = await loaded();
  await scheduler.load("ronroco", () => {});
  expect(context.decodeAudioData.mock.calls.flat().filter((id) => id !== "broken")).toEqual([
    "click",
    "charango",
    "ronroco",
  ]);
});

it("gives each voice its own path to the speaker, with no fan-out", async () => {
  const { scheduler, sources } = await loaded();
  scheduler.play("charango", 1, 0.3);
  scheduler.play("charango", 2, 0.4, 1.01);
  expect(sources).toMatchObject([
    {
      startTime: 1,
      playbackRate: { value: 1 },
      outputs: [{ gain: { value: 0.3 }, outputs: ["speaker"] }],
    },
    {
      startTime: 2,
      playbackRate: { value: 1.01 },
      outputs: [{ gain: { value: 0.4 }, outputs: ["speaker"] }],
    },
  ]);
});

it("anchors a fade, and ends the voice with it", async () => {
  const { scheduler, sources } = await loaded();
  scheduler.play("charango", 1, 0.3).damp(1.5);
  expect(sources[0].outputs[0].gain.events).toEqual([
    { set: 0.3, time: 1.5 },
    { ramp: 0, time: 1.5 + DAMP_FADE },
  ]);
  expect(sources[0].stopTime).toBe(1.5 + DAMP_FADE);
});

it("takes back both the fade and the stop to let a voice ring", async () => {
  const { scheduler, sources } = await loaded();
  const voice = scheduler.play("charango", 1, 0.3);
  voice.damp(1.5);
  voice.sustain();
  expect(sources[0]).toMatchObject({ stopTime: 3, outputs: [{ gain: { events: [] } }] });
});

it("cancels with a stop before the start, which lets no frame through", async () => {
  const { scheduler, sources } = await loaded();
  scheduler.play("charango", 1).cancel();
  expect(sources[0].stopTime).toBeLessThan(sources[0].startTime);
});

test("waking lasts until the stream runs, which on Android is after resume resolves", async () => {
  const context = {
    state: "suspended",
    resume: async () => void setTimeout(() => (context.state = "running")),
  };
  const scheduler = createAudioScheduler(context, () => []);
  await scheduler.wake();
  expect(scheduler.isAwake()).toBe(true);
});
