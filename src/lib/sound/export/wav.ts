import { SAMPLE_RATE } from "../samples";

/** One channel of 24 bits. */
export const FRAME_BYTES = 3;

const HEADER_BYTES = 44;
const FULL_SCALE = 2 ** 23;

/** What follows the last frame: RIFF pads a chunk of odd length with one zero. */
export function wavPadding(frames: number): Uint8Array<ArrayBuffer> {
  return new Uint8Array((frames * FRAME_BYTES) % 2);
}

/** The size of the whole file. */
export function wavBytes(frames: number): number {
  return HEADER_BYTES + frames * FRAME_BYTES + wavPadding(frames).length;
}

function tag(text: string): number[] {
  return Array.from(text, (letter) => letter.charCodeAt(0));
}

function uint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function uint32(value: number): number[] {
  return [...uint16(value), ...uint16(value >>> 16)];
}

export function wavHeader(frames: number): Uint8Array<ArrayBuffer> {
  return Uint8Array.from([
    ...tag("RIFF"),
    ...uint32(wavBytes(frames) - 8), // The rest of the file
    ...tag("WAVE"),
    ...tag("fmt "),
    ...uint32(16), // The rest of this chunk
    ...uint16(1), // Integer PCM
    ...uint16(1), // Channels
    ...uint32(SAMPLE_RATE),
    ...uint32(SAMPLE_RATE * FRAME_BYTES),
    ...uint16(FRAME_BYTES),
    ...uint16(FRAME_BYTES * 8),
    ...tag("data"),
    ...uint32(frames * FRAME_BYTES),
  ]);
}

/** Writes the block to the start of `bytes`, rounded to 24 bits and held within full scale. */
export function encodePcm24(block: Float32Array, bytes: Uint8Array): void {
  for (let i = 0, at = 0, { length } = block; i < length; i++, at += 3) {
    const raised = block[i]! * FULL_SCALE + (FULL_SCALE + 0.5);
    const level = (raised < 0 ? 0 : raised > 0xffffff ? 0xffffff : raised) ^ FULL_SCALE;
    bytes[at] = level;
    bytes[at + 1] = level >> 8;
    bytes[at + 2] = level >> 16;
  }
}
