type Filter = (sample: number) => number;

/** A second-order Butterworth section, which falls by 12 dB an octave beyond its corner. */
export function createFilter(
  kind: "lowPass" | "highPass",
  cornerHz: number,
  sampleRate: number,
): Filter {
  const k = Math.tan((Math.PI * cornerHz) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * k + k * k);
  const b0 = kind === "lowPass" ? k * k * scale : scale;
  const b1 = kind === "lowPass" ? 2 * b0 : -2 * b0;
  const a1 = 2 * (k * k - 1) * scale;
  const a2 = (1 - Math.SQRT2 * k + k * k) * scale;
  const carried = { next: 0, afterNext: 0 };

  return (sample) => {
    const output = b0 * sample + carried.next;
    carried.next = b1 * sample - a1 * output + carried.afterNext;
    carried.afterNext = b0 * sample - a2 * output;
    return output;
  };
}
