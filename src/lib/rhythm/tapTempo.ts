import { clamp, LIMITS } from "../limits";
import type { Bpm } from "./meter";

const MINUTE_MS = 60_000;
const TAPS_COUNTED = 6;

/** The recent taps, in milliseconds. A pause slower than the slowest tempo starts a new count. */
export function addTap(taps: readonly number[], now: number): number[] {
  const paused = now - (taps.at(-1) ?? now) > MINUTE_MS / LIMITS.tempo.min;
  return paused ? [now] : [...taps, now].slice(-TAPS_COUNTED);
}

export function tappedTempo(taps: readonly number[]): Bpm | null {
  const span = (taps.at(-1) ?? 0) - (taps[0] ?? 0);
  return span > 0 ? clamp(Math.round((MINUTE_MS * (taps.length - 1)) / span), LIMITS.tempo) : null;
}
