import { useEffect, useRef, useState } from "react";
import { useStores } from "../../../hooks/useStores";
import type { Song } from "../../../lib/song/song";
import type { ExportFormat } from "../../../lib/sound/export/format";
import { renderBlocks, type Rendering } from "../../../lib/sound/export/render";
import { exportAudio, type ExportOutcome } from "../../../services/exportAudio";

interface Export {
  /** The share done while it runs, how it ended afterwards, and null before. */
  readonly status: number | ExportOutcome | null;
  start(): Promise<void>;
  cancel(): void;
}

interface Report extends Pick<Export, "status"> {
  readonly rendering: Rendering;
  readonly format: ExportFormat;
}

/** A cancelled export outlives its sheet while it cleans up, and would take the next one's files. */
let lastExport: Promise<ExportOutcome> | undefined;

/** One export at a time. Closing the sheet cancels it. */
export function useExport(song: Song, rendering: Rendering, format: ExportFormat): Export {
  const { services, output, player } = useStores();
  const [report, setReport] = useState<Report>({ rendering, format, status: null });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const setStatus = (status: Export["status"]): void => setReport({ rendering, format, status });
  const sameChoices = report.rendering === rendering && report.format === format;

  return {
    status: sameChoices || typeof report.status === "number" ? report.status : null,
    cancel: () => running.current?.abort(),
    async start() {
      running.current = new AbortController();
      const { signal } = running.current;
      player.stop();
      setStatus(0);
      await Promise.all([output.load(song.setup.instrument), lastExport]);
      lastExport = exportAudio(services, {
        songName: song.name,
        format,
        frames: rendering.frames,
        blocks: renderBlocks(rendering, services.scheduler.samplesOf),
        signal,
        onProgress: setStatus,
      });
      setStatus(await lastExport);
    },
  };
}
