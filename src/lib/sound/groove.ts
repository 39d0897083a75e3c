import {
  barTicks,
  beatsPerBar,
  beatTicks,
  type Bpm,
  type Seconds,
  secondsPerTick,
  stepTicks,
  type Ticks,
} from "../rhythm/meter";
import { type Pattern, samePattern } from "../rhythm/pattern";
import { MOST_FEEL, patternHit, type Score } from "./score";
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
  readonly fingering: Fingering;
  readonly playing: Section;
  /** A switch that waits for its bar line. */
  readonly next: Section | null;
}

function sectionAt({ playing, next }: Groove, tick: Ticks): Section {
  return next && tick >= next.start ? next : playing;
}

export function startGroove({ pattern, tempo, fingering }: GrooveWish, time: Seconds): Groove {
  const tempoMap = steadyTempo(0, time, secondsPerTick(tempo, pattern.meter));
  return { tempoMap, fingering, playing: { pattern, start: 0 }, next: null };
}

/** Keeps the beat. Chord, tempo and edits apply at once, and another pattern at the next bar. */
export function steerGroove(
  groove: Groove,
  { pattern, tempo, fingering }: GrooveWish,
  time: Seconds,
): Groove {
  const tick = tickAt(groove.tempoMap, time);
  const current = sectionAt(groove, tick);
  const playing = samePattern(current.pattern, pattern) ? { ...current, pattern } : current;
  // Strokes that may already have been played early keep their time.
  const unplayed = tickAt(groove.tempoMap, time + MOST_FEEL);
  const tempoMap = withPace(
    groove.tempoMap,
    unplayed,
    secondsPerTick(tempo, playing.pattern.meter),
  );
  if (playing.pattern === pattern) return { tempoMap, fingering, playing, next: null };

  const bar = barTicks(playing.pattern.meter);
  const start = playing.start + (Math.floor((tick - playing.start) / bar) + 1) * bar;
  return {
    tempoMap: withPace(tempoMap, start, secondsPerTick(tempo, pattern.meter)),
    fingering,
    playing,
    next: { pattern, start },
  };
}

export function grooveScore(groove: Groove, seed: number): Score {
  return {
    tempoMap: groove.tempoMap,
    seed,
    end: Infinity,
    hitAt(tick) {
      const { pattern, start } = sectionAt(groove, tick);
      return patternHit(pattern, tick - start, groove.fingering);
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
