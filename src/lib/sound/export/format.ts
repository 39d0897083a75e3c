import { SAMPLE_RATE } from "../samples";
import { wavBytes } from "./wav";

export const EXPORT_FORMATS = ["wav", "m4a"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Bits a second. For one channel this is as generous as 256 kbit/s is for two. */
export const AAC_BIT_RATE = 128_000;

const AAC_PACKET_FRAMES = 1024;
const M4A_HEADER_BYTES = 700;
const M4A_INDEX_BYTES_PER_PACKET = 4;

/** The size of an export: exact for WAV, and an estimate for M4A, whose encoders vary their rate. */
export function exportBytes(frames: number, format: ExportFormat): number {
  if (format === "wav") return wavBytes(frames);
  const audio = Math.ceil((frames * AAC_BIT_RATE) / (8 * SAMPLE_RATE));
  const index = Math.ceil(frames / AAC_PACKET_FRAMES) * M4A_INDEX_BYTES_PER_PACKET;
  return M4A_HEADER_BYTES + index + audio;
}

const NAME_BYTES = 255;

// A shared file travels, so its name has to suit every common file system.
const FORBIDDEN = /[<>:"/\\|?*\p{Cc}\p{Cs}]/u;
const HIDING_DOTS = /^\.+/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|(com|lpt)[1-9¹²³]) *(\.|$)/i;

function utf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, "%").length;
}

export function exportFileName(songName: string, format: ExportFormat): string {
  const extension = `.${format}`;
  const allowed = Array.from(songName, (character) => (FORBIDDEN.test(character) ? "_" : character))
    .join("")
    .replace(HIDING_DOTS, (dots) => "_".repeat(dots.length))
    .replace(WINDOWS_DEVICE, "_$&");
  let stem = "";
  for (const character of allowed || "_") {
    if (utf8Bytes(stem + character + extension) > NAME_BYTES) break;
    stem += character;
  }
  return stem + extension;
}
