import { readFileSync } from "node:fs";
import loadFlac from "libflacjs";
import { Decoder } from "libflacjs/lib/decoder";
import type { SampleId } from "../../../src/lib/sound/samples";
import { BANK_FOLDER, type Entry, MANIFEST_PATH } from "../manifest";
import type { Hertz, Signal } from "../signal";

interface AudioFile {
  readonly signal: Signal;
  readonly rate: Hertz;
  readonly channels: number;
  readonly bytes: number;
}

export type Bank = readonly (Entry & AudioFile)[];

const flac = loadFlac();
const flacReady = new Promise((resolve) => flac.on("ready", resolve));

export async function readFlac(path: string): Promise<AudioFile> {
  await flacReady;
  const file = new Uint8Array(readFileSync(path));
  const decoder = new Decoder(flac, { verify: true });
  try {
    if (!decoder.decode(file) || decoder.metadata?.bitsPerSample !== 16) {
      throw new Error(`${path} is not a 16-bit FLAC file`);
    }
    const pcm = new Int16Array(decoder.getSamples(true).buffer);
    return {
      signal: new Float32Array(pcm).map((value) => value / 2 ** 15),
      rate: decoder.metadata.sampleRate,
      channels: decoder.metadata.channels,
      bytes: file.length,
    };
  } finally {
    decoder.destroy();
  }
}

/** The bank as the app gets it: whichever files the manifest names, however they were made. */
export function readBank(): Promise<Bank> {
  const entries: Entry[] = JSON.parse(readFileSync(MANIFEST_PATH, "utf8"));
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      ...(await readFlac(`${BANK_FOLDER}/${entry.file}`)),
    })),
  );
}

export function signalOf(bank: Bank, id: SampleId): Signal {
  const sample = bank.find((other) => other.id === id);
  if (!sample) throw new Error(`The bank has no sample "${id}"`);
  return sample.signal;
}
