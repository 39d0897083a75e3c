import {
  barTicks,
  beatsPerBar,
  beatTicks,
  type Bpm,
  type Seconds,
  secondsPerTick,
  snapDown,
  stepTicks,
  type Ticks,
} from "../rhythm/meter";
import { type Pattern, samePattern } from "../rhythm/pattern";
import { firstFreeTick, hasBegun, patternHit, type Score } from "./score";
import type { Fingering } from "./stroke";
import { steadyTempo, type TempoMap, tickAt, withPace } from "./tempoMap";

/** What to loop. */
export interface GrooveWish {
  readonly pattern: Pattern;
  readonly tempo: Bpm;
  readonly fingering: Fingering;
}

interface Section {
  readonly pattern: Pattern;
  readonly start: Ticks;
}

/** A pattern looping on one chord, in the pattern's own beat and bar. */
export interface Groove {
  readonly tempoMap: TempoMap;
  readonly seed: number;
  readonly fingering: Fingering;
  readonly playing: Section;
  /** A switch that waits for its bar line. */
  readonly next: Section | null;
}

function sectionAt({ playing, next }: Groove, tick: Ticks): Section {
  return next && tick >= next.start ? next : playing;
}

export function startGroove(
  { pattern, tempo, fingering }: GrooveWish,
  time: Seconds,
  seed: number,
): Groove {
  const tempoMap = steadyTempo(0, time, secondsPerTick(tempo, pattern.meter));
  return { tempoMap, seed, fingering, playing: { pattern, start: 0 }, next: null };
}

/** A bar whose downbeat was played early has begun, and a switch to it would strike twice. */
function nextBar(groove: Groove, time: Seconds): Ticks {
  const tick = tickAt(groove.tempoMap, time);
  const { pattern, start } = sectionAt(groove, tick);
  const bar = barTicks(pattern.meter);
  const line = start + snapDown(tick - start, bar) + bar;
  return hasBegun(grooveScore(groove), line, time) ? line + bar : line;
}

/**
 * Keeps the beat. Chord and edits apply at once, a tempo after the strokes that are queued, and
 * another pattern at the next bar.
 */
export function steerGroove(
  groove: Groove,
  { pattern, tempo, fingering }: GrooveWish,
  time: Seconds,
): Groove {
  const current = sectionAt(groove, tickAt(groove.tempoMap, time));
  const stays = samePattern(current.pattern, pattern);
  const playing = stays ? { ...current, pattern } : current;
  const next = stays ? null : { pattern, start: nextBar(groove, time) };

  // A switch that was still waiting takes the pace of its meter away with it.
  const waiting = groove.next === current ? null : groove.next;
  const from = Math.min(firstFreeTick(grooveScore(groove), time), waiting?.start ?? Infinity);
  const paced = withPace(groove.tempoMap, from, secondsPerTick(tempo, playing.pattern.meter));
  const tempoMap = next ? withPace(paced, next.start, secondsPerTick(tempo, pattern.meter)) : paced;
  return { ...groove, tempoMap, fingering, playing, next };
}

export function grooveScore(groove: Groove): Score {
  return {
    tempoMap: groove.tempoMap,
    seed: groove.seed,
    end: Infinity,
    hitAt(tick) {
      const { pattern, start } = sectionAt(groove, tick);
      const hit = patternHit(pattern, tick - start, groove.fingering);
      // A pattern comes in exactly on its bar line, so it can be asked for until the last moment.
      return hit && tick === start
        ? { ...hit, humanize: 0, step: { ...hit.step, offsetMs: 0 } }
        : hit;
    },
  };
}

/** Where the hand is. */
export interface GroovePosition {
  readonly pattern: Pattern;
  readonly step: number;
  readonly beat: number;
}

export function groovePosition(groove: Groove, time: Seconds): GroovePosition {
  const tick = tickAt(groove.tempoMap, time);
  const { pattern, start } = sectionAt(groove, tick);
  const elapsed = Math.max(0, tick - start);
  return {
    pattern,
    step: Math.floor(elapsed / stepTicks(pattern)) % pattern.steps.length,
    beat: Math.floor(elapsed / beatTicks(pattern.meter)) % beatsPerBar(pattern.meter),
  };
}
