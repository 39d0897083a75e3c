import type { Seconds, Ticks } from "../rhythm/meter";

interface Anchor {
  readonly tick: Ticks;
  readonly time: Seconds;
  /** Seconds a tick, from here on. */
  readonly pace: Seconds;
}

/**
 * Where ticks fall on a clock, latest anchor first. Every time is one multiplication away from an
 * anchor, so nothing accumulates and nothing drifts.
 */
export type TempoMap = readonly [Anchor, ...Anchor[]];

/** Enough to reach back past any stroke still sounding while a tempo slider is dragged. */
const ANCHORS_KEPT = 64;

export function steadyTempo(tick: Ticks, time: Seconds, pace: Seconds): TempoMap {
  return [{ tick, time, pace }];
}

function anchorFor(map: TempoMap, axis: "tick" | "time", value: number): Anchor {
  return map.reduce((later, earlier) => (later[axis] <= value ? later : earlier));
}

export function timeAt(map: TempoMap, tick: Ticks): Seconds {
  const anchor = anchorFor(map, "tick", tick);
  return anchor.time + (tick - anchor.tick) * anchor.pace;
}

/** Fractional between ticks. */
export function tickAt(map: TempoMap, time: Seconds): Ticks {
  const anchor = anchorFor(map, "time", time);
  return anchor.tick + (time - anchor.time) / anchor.pace;
}

/** The same music up to the tick, and a new pace after it. */
export function withPace(map: TempoMap, tick: Ticks, pace: Seconds): TempoMap {
  const earlier = map.filter((anchor) => anchor.tick < tick).slice(0, ANCHORS_KEPT);
  return [{ tick, time: timeAt(map, tick), pace }, ...earlier];
}
