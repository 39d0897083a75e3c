import { nativeAacEncoder } from "../../modules/aac-encoder";
import { AAC_BIT_RATE } from "../lib/sound/export/format";
import type { AacEncoder } from "./aacEncoder";
import { exportFile } from "./phoneFiles";

export function createPhoneAacEncoder(): AacEncoder {
  return {
    async encode({ wavName, m4aName, signal, onProgress }) {
      const wav = exportFile(wavName);
      // The native side stops as soon as its input is gone.
      const stop = (): void => wav.delete();
      const progress = nativeAacEncoder.addListener("onEncodeProgress", ({ fraction }) =>
        onProgress(fraction),
      );
      signal.addEventListener("abort", stop);
      try {
        await nativeAacEncoder.encode(wav.uri, exportFile(m4aName).uri, AAC_BIT_RATE);
      } finally {
        signal.removeEventListener("abort", stop);
        progress.remove();
      }
    },
  };
}
