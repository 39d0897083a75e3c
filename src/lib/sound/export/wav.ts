import { SAMPLE_RATE } from "../samples";

/** One channel of 24 bits. */
export const FRAME_BYTES = 3;

const HEADER_BYTES = 44;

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

/**
 * The 24 bits nearest to a value, held within full scale. It is raised above zero, where truncating
 * rounds it without a call to `Math.round`; flipping the top bit then gives two's complement.
 */
function pcm24(value: number): number {
  const raised = value * 0x800000 + (0x800000 + 0.5);
  return (raised < 0 ? 0 : raised > 0xffffff ? 0xffffff : raised) ^ 0x800000;
}

/** Writes the block into `bytes` from `offset` on, as 24-bit frames. */
export function encodePcm24(block: Float32Array, bytes: Uint8Array, offset = 0): void {
  const start = bytes.byteOffset + offset;
  // Four frames fill three words, which takes a quarter of the stores. Words have to be aligned.
  const inWords = start % 4 === 0 ? block.length - (block.length % 4) : 0;
  if (inWords > 0) fillWords(block, new Int32Array(bytes.buffer, start, (inWords / 4) * 3));
  for (let i = inWords; i < block.length; i++) {
    const frame = pcm24(block[i]!);
    const at = offset + i * FRAME_BYTES;
    bytes[at] = frame;
    bytes[at + 1] = frame >> 8;
    bytes[at + 2] = frame >> 16;
  }
}

/** WAV is little-endian, as is every processor that the app runs on. */
function fillWords(block: Float32Array, words: Int32Array): void {
  for (let i = 0, at = 0, { length } = words; at < length; i += 4, at += 3) {
    const a = pcm24(block[i]!);
    const b = pcm24(block[i + 1]!);
    const c = pcm24(block[i + 2]!);
    const d = pcm24(block[i + 3]!);
    words[at] = a | (b << 24);
    words[at + 1] = (b >> 8) | (c << 16);
    words[at + 2] = (c >> 16) | (d << 8);
  }
}
