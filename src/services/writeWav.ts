import { encodePcm24, FRAME_BYTES, wavHeader, wavPadding } from "../lib/sound/export/wav";
import type { FileWriter } from "./files";

export interface Render {
  readonly frames: number;
  /** Rendered as they are pulled. A block is good only until the next, which may reuse its array. */
  readonly blocks: Iterable<Float32Array>;
  readonly signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Each write has a fixed cost, so blocks are gathered into chunks of about five seconds. */
const CHUNK_FRAMES = 2 ** 18;

/** How long rendering keeps the thread before touches and drawing get their turn. */
const SLICE_MS = 12;

interface Slice {
  readonly deadline: number;
  readonly nextTask: Promise<void>;
}

/** The timer is set before the work, so its minimum delay has passed by the time it is awaited. */
function startSlice(): Slice {
  return {
    deadline: Date.now() + SLICE_MS,
    nextTask: new Promise((resolve) => setTimeout(resolve, 0)),
  };
}

/** React Native's signals lack the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The export was aborted");
}

/** Streams a render into a WAV file through one chunk of memory. Rejects when it is aborted. */
export async function writeWav(
  writer: FileWriter,
  { frames, blocks, signal, onProgress }: Render,
): Promise<void> {
  const chunk = new Uint8Array(CHUNK_FRAMES * FRAME_BYTES);
  let done = 0;

  await writer.write(wavHeader(frames));
  let slice = startSlice();
  for (const block of blocks) {
    for (let taken = 0; taken < block.length;) {
      const gathered = done % CHUNK_FRAMES;
      const part = block.subarray(taken, taken + CHUNK_FRAMES - gathered);
      encodePcm24(part, chunk, gathered * FRAME_BYTES);
      taken += part.length;
      done += part.length;
      if (done % CHUNK_FRAMES === 0) await writer.write(chunk);
    }
    onProgress(done / frames);
    if (Date.now() >= slice.deadline) {
      await slice.nextTask;
      slice = startSlice();
    }
    throwIfAborted(signal);
  }
  if (done !== frames) throw new RangeError(`Rendered ${done} frames for a file of ${frames}`);
  await writer.write(chunk.subarray(0, (done % CHUNK_FRAMES) * FRAME_BYTES));
  await writer.write(wavPadding(frames));
}
