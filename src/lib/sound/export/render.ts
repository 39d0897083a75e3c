import { LIMITS } from "../../limits";
import { barTicks, type Seconds } from "../../rhythm/meter";
import type { Pattern } from "../../rhythm/pattern";
import type { Song } from "../../song/song";
import { loopOf, wholeSong, within } from "../../song/timeline";
import { SAMPLE_RATE, type SampleId } from "../samples";
import { notesBetween, type Score } from "../score";
import { createStrings } from "../strings";
import { startTake, takeScore } from "../take";
import { timeAt } from "../tempoMap";
import { createMixer } from "./mixer";
import { FADE_FRAMES } from "./tracks";

export type ExportRange =
  | { readonly kind: "song" }
  | { readonly kind: "loop"; readonly repeats: number };

export interface Rendering {
  readonly score: Score;
  readonly bars: number;
  readonly frames: number;
  /** Why it cannot be exported: no chord falls in the range, or it passes the limit. */
  readonly obstacle: "empty" | "tooLong" | null;
}

const RING_OUT: Seconds = 2.5;
const BLOCK_FRAMES = 8192;

/** The same take as playback, without clicks. A loop is exact to the frame, and a song rings out. */
export function planRendering(
  song: Song,
  patterns: readonly Pattern[],
  range: ExportRange,
): Rendering {
  const looping = range.kind === "loop";
  const { start, end } = looping ? loopOf(song) : wholeSong(song);
  const bar = barTicks(song.meter);
  const bars = (end - start) * (looping ? range.repeats : 1);
  const take = startTake({ song, patterns, looping, metronome: false }, start, 0, 0);
  const seconds = timeAt(take.tempoMap, bars * bar) + (looping ? 0 : RING_OUT);
  const frames = Math.round(seconds * SAMPLE_RATE);
  const empty = within(song.chordLane, start * bar, end * bar).length === 0;
  const tooLong = frames > LIMITS.exportMinutes * 60 * SAMPLE_RATE;
  return {
    score: takeScore(take, bars * bar),
    bars,
    frames,
    obstacle: (empty && "empty") || (tooLong && "tooLong") || null,
  };
}

function fadeEnd(block: Float32Array, framesLeft: number): void {
  for (let frame = Math.max(0, framesLeft - FADE_FRAMES); frame < block.length; frame++) {
    block[frame] = ((block[frame] ?? 0) * (framesLeft - frame - 1)) / FADE_FRAMES;
  }
}

/** Mixes as it is pulled, into one reused array, so memory stays flat for any length. */
export function* renderBlocks(
  { score, frames }: Rendering,
  sampleOf: (id: SampleId) => Float32Array | undefined,
): Generator<Float32Array> {
  const mixer = createMixer(sampleOf);
  const strings = createStrings(mixer);
  const buffer = new Float32Array(BLOCK_FRAMES);
  for (let done = 0; done < frames; done += BLOCK_FRAMES) {
    const block = buffer.subarray(0, frames - done);
    strings.sound(notesBetween(score, done / SAMPLE_RATE, (done + BLOCK_FRAMES) / SAMPLE_RATE));
    mixer.mix(block);
    fadeEnd(block, frames - done);
    yield block;
  }
}
