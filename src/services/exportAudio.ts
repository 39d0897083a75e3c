import { exportBytes, exportFileName, type ExportFormat } from "../lib/sound/export/format";
import type { AacEncoder } from "./aacEncoder";
import type { Files, FileType } from "./files";
import { writeWav, type Render } from "./writeWav";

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
    if (!(await hasRoom(files, job))) return "noSpace";
    await save(services, name, { ...job, onProgress: inWholePercents(job.onProgress) });
    if (job.signal.aborted) throw new Error("The export was aborted");
    await files.share(name, FILE_TYPES[job.format]);
    return "shared";
  } catch (error) {
    // What cannot be removed now goes at the next launch.
    await files.remove(name).catch(() => {});
    if (job.signal.aborted) return "cancelled";
    // The system's encoders fail without saying why, so the storage is asked as well.
    const full = files.isStorageFull(error) || !(await hasRoom(files, job).catch(() => true));
    return full ? "noSpace" : "failed";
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
  try {
    await files.remove(name);
    await saveWav(services, INTERMEDIATE_WAV, {
      ...render,
      onProgress: (fraction) => onProgress(fraction * RENDER_SHARE),
    });
    if (signal.aborted) return;
    await aacEncoder.encode({
      wavName: INTERMEDIATE_WAV,
      m4aName: name,
      signal,
      onProgress: (fraction) => onProgress(RENDER_SHARE + fraction * (1 - RENDER_SHARE)),
    });
    onProgress(1);
  } finally {
    await files.remove(INTERMEDIATE_WAV);
  }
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
