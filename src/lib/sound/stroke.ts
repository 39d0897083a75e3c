import { indices } from "../list";
import { fretOf, type Frets, MUTED } from "../music/frets";
import { type Course, COURSES, openPitch, type Setup } from "../music/instrument";
import type { Midi } from "../music/pitch";
import type { Seconds } from "../rhythm/meter";
import { courseBit, type Step } from "../rhythm/pattern";
import type { Card } from "../song/song";
import { seededSpread } from "./random";
import {
  type Direction,
  LAST_SAMPLED_FRET,
  mutedSample,
  noteSample,
  type Percussion,
  percussionSample,
  type SampleId,
} from "./samples";

/** The left hand. With no frets it lies across the strings and mutes them all. */
export interface Fingering {
  readonly setup: Setup;
  readonly frets: Frets | null;
}

export function fingeringOf(card: Card, setup: Setup): Fingering {
  return { setup, frets: card.type === "chord" ? card.frets : null };
}

export interface TimedStroke {
  readonly step: Step;
  readonly fingering: Fingering;
  readonly time: Seconds;
  /** How long the hand has before its next stroke. */
  readonly room: Seconds;
  /** Whether that is an eighth note or more. */
  readonly roomy: boolean;
  readonly seed: number;
}

/** One thing that happens to one course, or to the body. */
export interface Note {
  /** When the sweep that it belongs to begins. A sweep that has begun always finishes. */
  readonly cue: Seconds;
  readonly time: Seconds;
  readonly course: Course | null;
  /** Null when the course is not struck. It then rings on only if it already sounds `pitch`. */
  readonly sample: SampleId | null;
  readonly pitch: Midi | null;
  readonly gain: number;
}

/** Puts ordinary strumming near −6 dBFS. There is no limiter after it. */
const LEVEL = 0.3;
const GAIN = {
  accent: 1.35,
  up: 0.72,
  borrowedUp: 0.85,
  repique: 0.8,
  choked: 0.75,
  variation: 0.1,
} as const;
/** From the first course to the last. */
const SWEEP = { plain: 0.022, accent: 0.014, quick: 0.011 } as const;
const CHOKE: Seconds = 0.045;
const REPIQUE_GAP: Seconds = 0.045;

const ORDER: Record<Direction, readonly Course[]> = { down: COURSES, up: [...COURSES].reverse() };

function pitchOn({ setup, frets }: Fingering, course: Course): Midi | null {
  const fret = frets ? fretOf(frets, course) : MUTED;
  return fret === MUTED ? null : openPitch(setup.instrument, course) + setup.capo + fret;
}

function soundOf(
  { setup, frets }: Fingering,
  course: Course,
  direction: Direction,
): Pick<Note, "sample" | "gain"> {
  const gain = direction === "up" ? GAIN.up : 1;
  if (!frets) return { sample: mutedSample(setup.instrument, course), gain };
  if (fretOf(frets, course) === MUTED) return { sample: null, gain: 0 };
  const fret = fretOf(frets, course) + setup.capo;
  return fret <= LAST_SAMPLED_FRET[direction]
    ? { sample: noteSample(setup.instrument, direction, course, fret), gain }
    : { sample: noteSample(setup.instrument, "down", course, fret), gain: gain * GAIN.borrowedUp };
}

/** The one function behind a tap, a held pattern, the sequencer and export. */
export function notesOf({ step, fingering, time, room, roomy, seed }: TimedStroke): Note[] {
  const spread = seededSpread(seed);
  const level = (): number =>
    LEVEL * (step.accent ? GAIN.accent : 1) * (1 + spread() * GAIN.variation);

  const leave = (course: Course, at: Seconds, pitch: Midi | null): Note => {
    return { cue: time, time: at, course, sample: null, pitch, gain: 0 };
  };
  const ringOn = (courses: readonly Course[]): Note[] =>
    courses.map((course) => leave(course, time, pitchOn(fingering, course)));
  const stopAll = (at: Seconds): Note[] => COURSES.map((course) => leave(course, at, null));
  const knock = (kind: Percussion): Note => {
    const sample = percussionSample(fingering.setup.instrument, kind);
    return { cue: time, time, course: null, sample, pitch: null, gain: level() };
  };

  const isStruck = (course: Course): boolean => (step.strings & courseBit(course)) !== 0;
  const sweep = (direction: Direction, cue: Seconds, length: Seconds, force = 1): Note[] =>
    ORDER[direction].filter(isStruck).map((course, index) => {
      const { sample, gain } = soundOf(fingering, course, direction);
      const at = cue + (index * length) / (COURSES.length - 1);
      return {
        cue,
        time: at,
        course,
        sample,
        pitch: pitchOn(fingering, course),
        gain: gain * force * level(),
      };
    });
  const unstruck = ringOn(COURSES.filter((course) => !isStruck(course)));

  switch (step.stroke) {
    case "down":
    case "up": {
      const length = Math.min(step.accent ? SWEEP.accent : SWEEP.plain, room / 2);
      return [...sweep(step.stroke, time, length), ...unstruck];
    }
    case "repique": {
      const count = roomy && room / 4 >= REPIQUE_GAP ? 4 : 2;
      const gap = room / count;
      const length = Math.min(SWEEP.quick, gap / 2);
      const run = indices(count).flatMap((index) =>
        sweep(index % 2 === 0 ? "down" : "up", time + index * gap, length, GAIN.repique),
      );
      return [...run, ...unstruck];
    }
    case "chasquido":
      return [
        knock("chasquido"),
        ...sweep("down", time, Math.min(SWEEP.quick, room / 2), GAIN.choked),
        // Always ahead of the next stroke, which would otherwise take the choke back.
        ...stopAll(time + Math.min(CHOKE, room * 0.9)),
      ];
    case "golpe":
      return [knock("golpe"), ...ringOn(COURSES)];
    case "tapa":
      return [knock("tapa"), ...stopAll(time)];
    case "rest":
      return ringOn(COURSES);
  }
}
