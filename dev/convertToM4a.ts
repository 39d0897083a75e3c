import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  BlobSource,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  WAVE,
} from "mediabunny";
import { AAC_BIT_RATE } from "../src/lib/sound/export/format";
import { wavBytes } from "../src/lib/sound/export/wav";
import { SAMPLE_RATE } from "../src/lib/sound/samples";
import type { AacJob } from "../src/services/aacEncoder";
import { readExport, writeExport } from "./browserFiles";

const BUFFER_BYTES = 2 ** 20;

/**
 * A plain M4A opens in more programs, but its index stays in memory until the end. Beyond a quarter
 * of an hour the file is written in fragments, each with an index of its own.
 */
const LARGEST_PLAIN_INPUT = wavBytes(15 * 60 * SAMPLE_RATE);

registerAacEncoder();

export async function convertToM4a({
  wavName,
  m4aName,
  signal,
  onProgress,
}: AacJob): Promise<void> {
  const wav = await readExport(wavName);
  const input = new Input({
    formats: [WAVE],
    source: new BlobSource(wav, { maxCacheSize: BUFFER_BYTES }),
  });
  const output = new Output({
    format: new Mp4OutputFormat({
      fastStart: wav.size > LARGEST_PLAIN_INPUT ? "fragmented" : false,
    }),
    target: new StreamTarget(await writeExport(m4aName), {
      chunked: true,
      chunkSize: BUFFER_BYTES,
    }),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      audio: { codec: "aac", quality: new Quality({ bitrate: AAC_BIT_RATE }) },
      // Without a date, the same song gives the same bytes.
      tags: { creationTime: null },
    });
    conversion.onProgress = (fraction) =>
      signal.aborted ? conversion.cancel() : onProgress(fraction);
    await conversion.execute();
  } finally {
    input.dispose();
  }
}
