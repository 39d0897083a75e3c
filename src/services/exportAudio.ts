import { exportBytes, exportFileName, type ExportFormat } from "../lib/sound/export/format";
import type { AacEncoder } from "./aacEncoder";
import type { Files, FileType } from "./files";
import { throwIfAborted, writeWav, type Render } from "./writeWav";

export type ExportOutcome = "shared" | "cancelled" | "noSpace" | "failed";

interface ExportServices {
  readonly files: Files;
  readonly aacEncoder: AacEncoder;
}

interface ExportJob extends Render {
  readonly songName: string;
  readonly format: ExportFormat;
}

const FILE_TYPES: Record<ExportFormat, FileType> = {
  wav: { mimeType: "audio/wav", uti: "com.microsoft.waveform-audio" },
  m4a: { mimeType: "audio/mp4", uti: "com.apple.m4a-audio" },
};

/** What the AAC encoder reads. No export has this name, since none begins with a dot. */
const INTERMEDIATE_WAV = ".render.wav";

/** How much of an M4A's progress is the render, before the encoder takes over. */
const RENDER_SHARE = 0.3;

/** Renders a song to a file and opens the share sheet. Only a file that got that far is kept. */
export async function exportAudio(
  services: ExportServices,
  job: ExportJob,
): Promise<ExportOutcome> {
  const { files } = services;
  const name = exportFileName(job.songName, job.format);
  const save = job.format === "wav" ? saveWav : saveM4a;
  try {
    // An earlier export of the song would be replaced anyway, and its room may be needed.
    await files.remove(name);
    if (!(await hasRoom(files, job))) return "noSpace";
    await save(services, name, { ...job, onProgress: inWholePercents(job.onProgress) });
    throwIfAborted(job.signal);
    await files.share(name, FILE_TYPES[job.format]);
    return "shared";
  } catch (error) {
    const storageFull = files.isStorageFull(error);
    // What cannot be removed now goes at the next launch.
    await Promise.allSettled([files.remove(name), files.remove(INTERMEDIATE_WAV)]);
    if (job.signal.aborted) return "cancelled";
    return storageFull ? "noSpace" : "failed";
  }
}

async function hasRoom(files: Files, { frames, format }: ExportJob): Promise<boolean> {
  const intermediate = format === "m4a" ? exportBytes(frames, "wav") : 0;
  return (await files.freeBytes()) >= intermediate + exportBytes(frames, format);
}

async function saveWav({ files }: ExportServices, name: string, render: Render): Promise<void> {
  const writer = await files.create(name);
  try {
    await writeWav(writer, render);
  } finally {
    await writer.close();
  }
}

async function saveM4a(services: ExportServices, name: string, render: Render): Promise<void> {
  const { files, aacEncoder } = services;
  const { signal, onProgress } = render;
  await saveWav(services, INTERMEDIATE_WAV, {
    ...render,
    onProgress: (fraction) => onProgress(fraction * RENDER_SHARE),
  });
  throwIfAborted(signal);
  await aacEncoder.encode({
    wavName: INTERMEDIATE_WAV,
    m4aName: name,
    signal,
    onProgress: (fraction) => onProgress(RENDER_SHARE + fraction * (1 - RENDER_SHARE)),
  });
  await files.remove(INTERMEDIATE_WAV);
  onProgress(1);
}

/** Each report redraws the sheet, so only those that change the figure get through. */
function inWholePercents(report: (fraction: number) => void): (fraction: number) => void {
  let reported = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent > reported) {
      reported = percent;
      report(percent / 100);
    }
  };
}
