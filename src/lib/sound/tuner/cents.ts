/** Hundredths of a semitone: positive is sharp. */
export type Cents = number;

export function centsFrom(targetHz: number, hz: number): Cents {
  return 1200 * Math.log2(hz / targetHz);
}
