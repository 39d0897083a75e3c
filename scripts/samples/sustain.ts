import { indices } from "../../src/lib/list";
import { type Decibels, ease, gainOf, rmsLevel, type Seconds, type Signal } from "./signal";
import type { Recording } from "./soundFont";

/** How often the level is read. The first step holds the attack, which is left as recorded. */
const LEVEL_STEP: Seconds = 0.04;

/**
 * A plucked string that holds its level for `duration`, at the recording's own rate. Transposing
 * speeds a recorded decay up, so it is taken out here and the instrument's own is put on later.
 */
export function sustain(recording: Recording, duration: Seconds): Signal {
  const { start, end } = recording.loop;
  const level = withoutDecay(recording);
  const loop = seamless(level, start, end);
  return new Float32Array(Math.ceil(duration * recording.rate)).map(
    (_, frame) => (frame < start ? level[frame] : loop[(frame - start) % loop.length]) ?? 0,
  );
}

function withoutDecay({ signal, rate }: Recording): Signal {
  const step = Math.round(LEVEL_STEP * rate);
  const levels = indices(Math.floor(signal.length / step)).map((index) =>
    rmsLevel(signal.subarray(index * step, (index + 2) * step)),
  );
  const attack = interpolate(levels, 0);
  return signal.map(
    (value, frame) => value * gainOf(attack - interpolate(levels, frame / step - 1)),
  );
}

function interpolate(levels: readonly Decibels[], position: number): Decibels {
  const within = Math.min(Math.max(position, 0), levels.length - 1);
  const before = levels[Math.floor(within)] ?? 0;
  const after = levels[Math.ceil(within)] ?? 0;
  return before + (after - before) * (within % 1);
}

/** Blends the loop into the cycles that lead up to it. A step at the seam would buzz. */
function seamless(signal: Signal, start: number, end: number): Signal {
  const length = end - start;
  const leadUp = signal.subarray(start - length, start);
  return signal
    .subarray(start, end)
    .map((value, frame) => value + ((leadUp[frame] ?? 0) - value) * ease(frame / length));
}
