import { readFileSync } from "node:fs";
import { type Sample, SoundFont2 } from "soundfont2";
import type { Midi } from "../../src/lib/music/pitch";
import type { Hertz, Signal } from "./signal";

/** The note names mislead: these are MIDI 55, 59, 64, 69, 71 and 76. */
export const NYLON = [
  "Nylon G4",
  "Nylon B4",
  "Nylon E5",
  "Nylon A5",
  "Nylon B6",
  "Nylon E6",
] as const;

const NAMES = [
  ...NYLON,
  "Bongo Rim",
  "Cabasa",
  "Clave",
  "Closed Slap",
  "High Woodblock",
  "Low Bongo",
  "Low Woodblock",
] as const;

type RecordingName = (typeof NAMES)[number];

export interface Recording {
  readonly signal: Signal;
  readonly rate: Hertz;
  /** As recorded, so usually a few cents off a whole note number. */
  readonly pitch: Midi;
  /** The frames of a few whole cycles near the end. */
  readonly loop: { readonly start: number; readonly end: number };
}

export type Recordings = Readonly<Record<RecordingName, Recording>>;

export function readRecordings(path: string): Recordings {
  const { samples } = new SoundFont2(readFileSync(path));
  const entries = NAMES.map((name) => {
    const sample = samples.find(({ header }) => header.name === name);
    if (!sample) throw new Error(`${path} has no sample named "${name}"`);
    return [name, recordingOf(sample)];
  });
  return Object.fromEntries(entries);
}

function recordingOf({ data, header }: Sample): Recording {
  return {
    signal: Float32Array.from(data, (value) => value / 2 ** 15),
    rate: header.sampleRate,
    pitch: header.originalPitch - header.pitchCorrection / 100,
    loop: { start: header.startLoop, end: header.endLoop },
  };
}
