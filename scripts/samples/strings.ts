import { indices } from "../../src/lib/list";
import type { Midi } from "../../src/lib/music/pitch";
import { SAMPLE_RATE } from "../../src/lib/sound/samples";
import {
  amplify,
  type Decibels,
  delay,
  frames,
  frequencyOf,
  fromAttack,
  type Hertz,
  mix,
  rmsLevel,
  type Seconds,
  type Signal,
} from "./signal";
import { NYLON, type Recording, type Recordings } from "./soundFont";
import { bell, filter, highPass, highShelf, transpose } from "./sox";
import { sustain } from "./sustain";
import type { Voice } from "./voices";

/** Covers the silence that is trimmed from the start of a recording. */
const SPARE: Seconds = 0.02;

/** A string stopped high up has few overtones, but a recording sped up keeps all of its own. */
const DULLING_PER_SEMITONE: Decibels = 0.5;

/** The nylon recording that suits `pitch` best, other than one that is already `taken`. */
export function takeFor(
  recordings: Recordings,
  voice: Voice,
  pitch: Midi,
  taken?: Recording,
): Recording {
  const distance = (take: Recording): number => Math.abs(take.pitch + voice.shrink - pitch);
  return NYLON.map((name) => recordings[name])
    .filter((take) => take !== taken)
    .reduce((a, b) => (distance(b) < distance(a) ? b : a));
}

/** One string plucked at `pitch` and held at 0 dB RMS for at least `duration`. */
export function pluck(take: Recording, voice: Voice, pitch: Midi, duration: Seconds): Signal {
  const shift = pitch - take.pitch;
  const held = sustain(take, duration * 2 ** (shift / 12) + SPARE);
  const fundamental = frequencyOf(pitch);
  const dulling = DULLING_PER_SEMITONE * Math.max(0, shift - voice.shrink);
  const string = filter(transpose(held, take.rate, shift), [
    // The thump of the guitar's body rises with the shift, until it is heard as a second note.
    highPass(fundamental / 2),
    bell(fundamental, dulling),
    highShelf(fundamental * 2, -dulling),
  ]);
  return fromAttack(amplify(string, -rmsLevel(string)));
}

/** The nail reaches a course's second string 2 to 3 ms after its first. */
const LAGS: readonly Seconds[] = indices(21).map((step) => 0.002 + step * 0.000_05);
const OPENING = frames(0.08);

/**
 * Two strings as one course. At the wrong lag they would cancel the partial that they share, so the
 * second takes the lag and the polarity that leave it strongest.
 */
export function pair(first: Signal, second: Signal, shared: Hertz): Signal {
  const trials = [second, second.map((value) => -value)].flatMap((string) =>
    LAGS.map((lag) => {
      const opening = mix([first.subarray(0, OPENING), delay(string.subarray(0, OPENING), lag)]);
      return { string, lag, strength: strengthAt(opening, shared) };
    }),
  );
  const best = trials.reduce((a, b) => (b.strength > a.strength ? b : a));
  return mix([first, delay(best.string, best.lag)]);
}

function strengthAt(signal: Signal, frequency: Hertz): number {
  const turn = (2 * Math.PI * frequency) / SAMPLE_RATE;
  return Math.hypot(
    signal.reduce((sum, value, frame) => sum + value * Math.cos(turn * frame), 0),
    signal.reduce((sum, value, frame) => sum + value * Math.sin(turn * frame), 0),
  );
}
