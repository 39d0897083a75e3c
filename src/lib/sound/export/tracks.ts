import { SAMPLE_RATE } from "../samples";
import { DAMP_FADE } from "../sink";

export const FADE_FRAMES = Math.round(DAMP_FADE * SAMPLE_RATE);

/** A voice as the mixer holds it, with its times in frames from the start of the file. */
export interface Track {
  readonly sample: Float32Array;
  readonly gain: number;
  readonly start: number;
  fadeStart: number;
}

/** As many as a chord has courses, so that a ringing chord takes one pass. */
const TRACKS_PER_PASS = 5;

/**
 * Adds tracks that hold their gain throughout the span, which begins at frame `now`. Reading and
 * writing the span costs more than the arithmetic, so each pass over it takes several tracks, and
 * the last is made up with silent ones.
 */
export function addSteady(span: Float32Array, now: number, tracks: readonly Track[]): void {
  for (let index = 0; index < tracks.length; index += TRACKS_PER_PASS) {
    const first = tracks[index]!;
    const mute = { ...first, gain: 0 };
    addFive(
      span,
      now,
      first,
      tracks[index + 1] ?? mute,
      tracks[index + 2] ?? mute,
      tracks[index + 3] ?? mute,
      tracks[index + 4] ?? mute,
    );
  }
}

function addFive(
  span: Float32Array,
  now: number,
  a: Track,
  b: Track,
  c: Track,
  d: Track,
  e: Track,
): void {
  const { length } = span;
  const framesA = framesOf(a, now, length);
  const framesB = framesOf(b, now, length);
  const framesC = framesOf(c, now, length);
  const framesD = framesOf(d, now, length);
  const framesE = framesOf(e, now, length);
  const gainA = a.gain;
  const gainB = b.gain;
  const gainC = c.gain;
  const gainD = d.gain;
  const gainE = e.gain;
  for (let i = 0; i < length; i++) {
    span[i]! +=
      framesA[i]! * gainA +
      framesB[i]! * gainB +
      framesC[i]! * gainC +
      framesD[i]! * gainD +
      framesE[i]! * gainE;
  }
}

/** Adds a track that is fading throughout the span, which begins at frame `now`. */
export function addFading(span: Float32Array, now: number, track: Track): void {
  const { length } = span;
  const frames = framesOf(track, now, length);
  const framesLeft = track.fadeStart + FADE_FRAMES - now;
  const slope = track.gain / FADE_FRAMES;
  for (let i = 0; i < length; i++) {
    span[i]! += frames[i]! * slope * (framesLeft - i);
  }
}

/** No longer than needed: on Hermes, making a view takes time in proportion to its length. */
function framesOf({ sample, start }: Track, now: number, length: number): Float32Array {
  return sample.subarray(now - start, now - start + length);
}
