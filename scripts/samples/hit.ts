import type { Semitones } from "../../src/lib/music/pitch";
import {
  type Decibels,
  delay,
  endAt,
  fromAttack,
  mix,
  type Seconds,
  type Signal,
  withEnvelope,
  withPeak,
} from "./signal";
import type { Recording } from "./soundFont";
import { type Effect, filter, transpose } from "./sox";

/** One recording's part in a hit. */
interface Layer {
  readonly take: Recording;
  readonly shift?: Semitones;
  readonly tone?: readonly Effect[];
  /** The time in which it is damped by 60 dB, on top of its own decay. */
  readonly ring: Seconds;
  /** Its peak, against the loudest layer's. */
  readonly level?: Decibels;
  readonly after?: Seconds;
}

/** A short sound with no pitch to speak of. */
export interface Hit {
  readonly peak: Decibels;
  readonly layers: readonly Layer[];
}

export function renderHit({ peak, layers }: Hit): Signal {
  return withPeak(fromAttack(mix(layers.map(renderLayer))), peak);
}

function renderLayer({ take, shift = 0, tone = [], ring, level = 0, after = 0 }: Layer): Signal {
  const struck = fromAttack(filter(transpose(take.signal, take.rate, shift), tone));
  const damped = withEnvelope(struck, (time) => (-60 * time) / ring);
  return delay(withPeak(endAt(damped, ring), level), after);
}
