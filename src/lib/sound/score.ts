import { clamp, LIMITS } from "../limits";
import { cyclic } from "../list";
import { canSwing, EIGHTH, type Seconds, stepTicks, type Ticks } from "../rhythm/meter";
import type { Pattern, Step } from "../rhythm/pattern";
import { seededSpread } from "./random";
import type { SampleId } from "./samples";
import { LOOK_AHEAD } from "./sink";
import { type Fingering, type Note, notesOf } from "./stroke";
import { type TempoMap, tickAt, timeAt } from "./tempoMap";

/** A stroke as written, before feel moves it. */
export interface Hit {
  readonly step: Step;
  readonly fingering: Fingering;
  /** How late swing makes it, in fractions of a tick. */
  readonly swing: Ticks;
  readonly humanize: number;
}

/** Anything that can be played: a held pattern, a song, a loop. The music starts at tick 0. */
export interface Score {
  readonly tempoMap: TempoMap;
  /** A hit's randomness comes from this plus its tick. */
  readonly seed: number;
  readonly end: Ticks;
  hitAt(tick: Ticks): Hit | null;
  clickAt?(tick: Ticks): SampleId | null;
}

const HUMANIZE_MS = 0.2;
const CLICK_GAIN = 0.4;

/** The furthest that an offset and humanize together can move a stroke. */
const MOST_FEEL: Seconds = (LIMITS.offsetMs.max + LIMITS.feel.max * HUMANIZE_MS) / 1000;

/** Strokes further apart than two triplet eighths take no notice of each other. */
const REACH: Ticks = 8;

/** Under half the way to a neighbour, so that two strokes can never meet or swap. */
const LEEWAY = 0.45;

/** What the pattern plays this many ticks after it began. */
export function patternHit(pattern: Pattern, elapsed: Ticks, fingering: Fingering): Hit | null {
  const length = stepTicks(pattern);
  if (elapsed < 0 || elapsed % length !== 0) return null;
  const index = elapsed / length;
  const step = cyclic(pattern.steps, index);
  if (step.stroke === "rest") return null;
  const swung = canSwing(pattern) && index % 2 === 1;
  const swing = swung ? (pattern.swing / LIMITS.feel.max) * (length / 3) : 0;
  return { step, fingering, swing, humanize: pattern.humanize };
}

interface Placed {
  readonly tick: Ticks;
  readonly hit: Hit;
}

function neighbour(score: Score, from: Ticks, direction: 1 | -1): Placed | null {
  for (let tick = from + direction; Math.abs(tick - from) <= REACH; tick += direction) {
    const hit = score.hitAt(tick);
    if (hit) return { tick, hit };
  }
  return null;
}

function swungTime(score: Score, { tick, hit }: Placed): Seconds {
  return timeAt(score.tempoMap, tick + hit.swing);
}

function feltTime(score: Score, placed: Placed): Seconds {
  const { tick, hit } = placed;
  if (tick === 0) return timeAt(score.tempoMap, 0);
  const time = swungTime(score, placed);
  const leeway = (direction: 1 | -1): Seconds => {
    const other = neighbour(score, tick, direction);
    const edge = Math.max(0, tick + direction * REACH);
    return ((other ? swungTime(score, other) : timeAt(score.tempoMap, edge)) - time) * LEEWAY;
  };
  const drift = seededSpread(-(score.seed + tick))() * hit.humanize * HUMANIZE_MS;
  return time + clamp((hit.step.offsetMs + drift) / 1000, { min: leeway(-1), max: leeway(1) });
}

function strokeNotes(score: Score, placed: Placed): Note[] {
  const { tick, hit } = placed;
  const time = feltTime(score, placed);
  const next = neighbour(score, tick, 1);
  const room = (next ? feltTime(score, next) : timeAt(score.tempoMap, tick + EIGHTH)) - time;
  const roomy = !next || next.tick - tick >= EIGHTH;
  return notesOf({
    step: hit.step,
    fingering: hit.fingering,
    time,
    room,
    roomy,
    seed: score.seed + tick,
  });
}

/** Whether the stroke written at this tick has begun. Feel can bring it ahead of the tick. */
export function hasBegun(score: Score, tick: Ticks, time: Seconds): boolean {
  const hit = score.hitAt(tick);
  return hit !== null && feltTime(score, { tick, hit }) < time;
}

/** The first tick at which the pace can change without moving a note that is played or queued. */
export function firstFreeTick(score: Score, time: Seconds): Ticks {
  const tick = Math.ceil(tickAt(score.tempoMap, time + LOOK_AHEAD + MOST_FEEL));
  const last = neighbour(score, tick, -1);
  if (last?.hit.step.stroke !== "repique") return tick;
  // A run is spread over the time until the next stroke, so it finishes at the pace it began in.
  const next = neighbour(score, last.tick, 1);
  return Math.max(tick, next ? next.tick + next.hit.swing : last.tick + EIGHTH);
}

/**
 * The notes of every sweep cued from `from` until just before `to`. It keeps no state, so playback
 * and export may cut time into any windows and still get the same notes.
 */
export function notesBetween(score: Score, from: Seconds, to: Seconds): Note[] {
  const notes: Note[] = [];
  const first = Math.floor(tickAt(score.tempoMap, from - MOST_FEEL)) - REACH;
  const last = Math.min(tickAt(score.tempoMap, to + MOST_FEEL), score.end - 1);
  for (let tick = first; tick <= last; tick++) {
    const click = score.clickAt?.(tick);
    if (click) {
      const time = timeAt(score.tempoMap, tick);
      notes.push({ cue: time, time, course: null, sample: click, pitch: null, gain: CLICK_GAIN });
    }
    const hit = score.hitAt(tick);
    if (hit) notes.push(...strokeNotes(score, { tick, hit }));
  }
  return notes
    .filter(({ cue }) => cue >= from && cue < to)
    .sort((a, b) => a.cue - b.cue || a.time - b.time);
}
