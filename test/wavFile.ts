interface Wav {
  readonly channels: number;
  readonly rate: number;
  readonly bits: number;
  readonly frames: Float32Array;
}

/** Reads a 24-bit WAV file chunk by chunk, sharing nothing with the app's writer. */
export function readWav(bytes: Uint8Array): Wav {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tagAt = (at: number): string => String.fromCharCode(...bytes.subarray(at, at + 4));
  const sizeAt = (at: number): number => view.getUint32(at + 4, true);
  if (tagAt(0) !== "RIFF" || tagAt(8) !== "WAVE" || sizeAt(0) !== bytes.length - 8) {
    throw new Error("Not a whole WAV file");
  }
  const find = (tag: string, at = 12): number =>
    tagAt(at) === tag ? at : find(tag, at + 8 + sizeAt(at));
  const format = find("fmt ");
  const data = find("data");
  return {
    channels: view.getUint16(format + 10, true),
    rate: view.getUint32(format + 12, true),
    bits: view.getUint16(format + 22, true),
    frames: new Float32Array(sizeAt(data) / 3).map((_, frame) => {
      const at = data + 8 + frame * 3;
      return (view.getUint16(at, true) + view.getInt8(at + 2) * 2 ** 16) / 2 ** 23;
    }),
  };
}

export function largestDifference(a: Float32Array, b: Float32Array): number {
  return a.reduce((most, frame, at) => Math.max(most, Math.abs(frame - (b[at] ?? 0))), 0);
}
