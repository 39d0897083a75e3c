import type { AacEncoder } from "../src/services/aacEncoder";

/** The encoder is large and seldom needed, so it loads with the first M4A export. */
export function createBrowserAacEncoder(): AacEncoder {
  return {
    async encode(job) {
      const { convertToM4a } = await import("./convertToM4a");
      await convertToM4a(job);
    },
  };
}
