import type { AudioBuffer, AudioContext } from "react-native-audio-api";
import { indices } from "../lib/list";
import type { Instrument } from "../lib/music/instrument";
import type { SampleId } from "../lib/sound/samples";
import { DAMP_FADE } from "../lib/sound/sink";
import type { BundledSample } from "./sampleBank";
import type { Scheduler } from "./scheduler";

const DECODERS = 6;
const WAKE = { pollMs: 10, patienceMs: 500 };

export function createAudioScheduler(
  context: AudioContext,
  bank: (instrument: Instrument) => readonly BundledSample[],
): Scheduler {
  const buffers = new Map<SampleId, AudioBuffer>();

  async function decode({ id, asset }: BundledSample): Promise<void> {
    try {
      buffers.set(id, await context.decodeAudioData(asset()));
    } catch {
      // Its note is skipped, and the rest of the strum plays.
    }
  }

  return {
    now: () => context.currentTime,
    isAwake: () => context.state === "running",
    async wake() {
      await context.resume();
      // Android resolves once it has asked its stream to start, a little before that runs.
      for (
        let waited = 0;
        context.state !== "running" && waited < WAKE.patienceMs;
        waited += WAKE.pollMs
      ) {
        await new Promise<void>((resolve) => setTimeout(resolve, WAKE.pollMs));
      }
    },
    sleep: () => context.suspend(),
    samplesOf: (id) => buffers.get(id)?.getChannelData(0),

    every(period, task) {
      const timer = setInterval(task, period * 1000);
      return () => clearInterval(timer);
    },

    async load(instrument, onProgress) {
      const waiting = bank(instrument).filter(({ id }) => !buffers.has(id));
      const total = waiting.length;
      let done = 0;
      await Promise.all(
        indices(DECODERS).map(async () => {
          for (let sample = waiting.shift(); sample; sample = waiting.shift()) {
            await decode(sample);
            onProgress(++done / total);
          }
        }),
      );
    },

    play(id, atTime, gain = 1, rate = 1) {
      const buffer = buffers.get(id);
      if (!buffer) return null;
      const source = context.createBufferSource();
      const amplifier = context.createGain();
      const level = amplifier.gain;
      source.buffer = buffer;
      if (rate !== 1) source.playbackRate.value = rate;
      level.value = gain;
      source.connect(amplifier);
      amplifier.connect(context.destination);
      source.start(atTime);

      let dampedAt = atTime;
      return {
        damp(time) {
          dampedAt = time;
          level.setValueAtTime(gain, time);
          level.linearRampToValueAtTime(0, time + DAMP_FADE);
          source.stop(time + DAMP_FADE);
        },
        sustain() {
          level.cancelScheduledValues(dampedAt);
          source.stop(atTime + buffer.duration / rate);
        },
        // On phones, a stop at the very time of the start lets one frame through.
        cancel: () => source.stop(0),
      };
    },
  };
}
