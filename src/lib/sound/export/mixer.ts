import type { Seconds } from "../../rhythm/meter";
import { SAMPLE_RATE, type SampleId } from "../samples";
import type { Sink } from "../sink";
import { addFading, addSteady, FADE_FRAMES, type Track } from "./tracks";

export interface Mixer extends Sink {
  /** Overwrites the block with the next frames. */
  mix(block: Float32Array): void;
}

function frameAt(time: Seconds): number {
  return Math.round(time * SAMPLE_RATE);
}

function endOf({ sample, start, fadeStart }: Track): number {
  return Math.min(start + sample.length, fadeStart + FADE_FRAMES);
}

/** The first frame after `now` at which an unfinished track starts, begins to fade or ends. */
function nextChange(track: Track, now: number): number {
  if (now < track.start) return track.start;
  return now < track.fadeStart ? Math.min(track.fadeStart, endOf(track)) : endOf(track);
}

/**
 * A sink that renders mono audio block by block, with times counted from its first frame.
 *
 * Blocks are cut into spans in which no track changes. A frame is therefore always the same sum in
 * the same order, and comes out the same to the bit wherever the blocks begin.
 */
export function createMixer(sampleOf: (id: SampleId) => Float32Array | undefined): Mixer {
  let tracks: Track[] = [];
  let now = 0;

  /** Mixes as far as the next change, into a block that begins at frame `first`. */
  function mixSpan(block: Float32Array, first: number): void {
    const steady: Track[] = [];
    const fading: Track[] = [];
    let end = first + block.length;
    tracks = tracks.filter((track) => now < endOf(track));
    for (const track of tracks) {
      end = Math.min(end, nextChange(track, now));
      if (track.start <= now) (now < track.fadeStart ? steady : fading).push(track);
    }
    const span = block.subarray(now - first, end - first);
    addSteady(span, now, steady);
    for (const track of fading) addFading(span, now, track);
    now = end;
  }

  return {
    play(sampleId, atTime, gain = 1) {
      const sample = sampleOf(sampleId);
      if (!sample) return null;
      const track: Track = { sample, gain, start: frameAt(atTime), fadeStart: Infinity };
      tracks.push(track);
      return {
        damp(dampTime) {
          track.fadeStart = frameAt(dampTime);
        },
        sustain() {
          track.fadeStart = Infinity;
        },
        cancel() {
          tracks = tracks.filter((other) => other !== track);
        },
      };
    },

    mix(block) {
      const first = now;
      block.fill(0);
      while (now < first + block.length) mixSpan(block, first);
    },
  };
}
