import { useEffect, useRef, useState } from "react";
import { useStores } from "../../../hooks/useStores";
import type { Song } from "../../../lib/song/song";
import type { ExportFormat } from "../../../lib/sound/export/format";
import { renderBlocks, type Rendering } from "../../../lib/sound/export/render";
import { exportAudio, type ExportOutcome } from "../../../services/exportAudio";

interface Export {
  /** The share done while it runs, how it ended afterwards, and null before. */
  readonly status: number | ExportOutcome | null;
  start(song: Song, rendering: Rendering, format: ExportFormat): Promise<void>;
  cancel(): void;
}

/** One export at a time. Closing the sheet cancels it. */
export function useExport(): Export {
  const { services, output, player } = useStores();
  const [status, setStatus] = useState<Export["status"]>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    status,
    cancel: () => running.current?.abort(),
    async start(song, rendering, format) {
      running.current = new AbortController();
      const { signal } = running.current;
      player.stop();
      setStatus(0);
      await output.load(song.setup.instrument);
      const blocks = renderBlocks(rendering, services.scheduler.samplesOf);
      setStatus(
        await exportAudio(services, {
          songName: song.name,
          format,
          frames: rendering.frames,
          blocks,
          signal,
          onProgress: setStatus,
        }),
      );
    },
  };
}
