import { execFileSync } from "node:child_process";
import type { Semitones } from "../../src/lib/music/pitch";
import { SAMPLE_RATE } from "../../src/lib/sound/samples";
import { amplify, type Decibels, type Hertz, type Signal } from "./signal";

/** A SoX effect with its arguments. */
export type Effect = readonly (string | number)[];

/** SoX clips at full scale between effects. Its 32 bits leave room to work well below that. */
const HEADROOM: Decibels = 30;

export function highPass(corner: Hertz): Effect {
  return ["highpass", corner];
}

export function lowPass(corner: Hertz): Effect {
  return ["lowpass", corner];
}

export function bell(centre: Hertz, gain: Decibels, octaves = 1): Effect {
  return ["equalizer", centre, `${octaves}o`, gain];
}

export function highShelf(corner: Hertz, gain: Decibels): Effect {
  return ["treble", gain, corner];
}

export function filter(signal: Signal, effects: readonly Effect[]): Signal {
  return convert(signal, SAMPLE_RATE, effects);
}

/** Plays a signal recorded at `rate` faster or slower, as a tape would. SoX keeps aliases out. */
export function transpose(signal: Signal, rate: Hertz, by: Semitones): Signal {
  return convert(signal, rate, [
    ["speed", 2 ** (by / 12)],
    ["rate", SAMPLE_RATE],
  ]);
}

export function writeFlac(path: string, signal: Signal): void {
  sox(signal, SAMPLE_RATE, ["--bits", 16, "--comment", "", path]);
}

function convert(signal: Signal, rate: Hertz, effects: readonly Effect[]): Signal {
  const bytes = sox(amplify(signal, -HEADROOM), rate, ["--type", "f32", "-", ...effects.flat()]);
  return amplify(new Float32Array(new Uint8Array(bytes).buffer), HEADROOM);
}

function sox(input: Signal, rate: Hertz, output: Effect): Buffer {
  // Dither is random, so it would change every file on every build.
  const args = ["--no-dither", "--type", "f32", "--rate", rate, "--channels", 1, "-", ...output];
  return execFileSync("sox", args.map(String), { input, maxBuffer: Infinity });
}
