import type { Seconds } from "../rhythm/meter";
import { notesBetween, type Score } from "./score";
import { LOOK_AHEAD } from "./sink";
import type { Strings } from "./strings";
import type { Note } from "./stroke";
import { timeAt } from "./tempoMap";

export interface Clock {
  /** The audio clock. */
  now(): Seconds;
  /** Calls `task` about this often, until the returned function is called. */
  every(period: Seconds, task: () => void): () => void;
}

export interface Transport {
  /** From this time on, plays the score in place of whatever was queued. Null stops. */
  perform(score: Score | null, from: Seconds): void;
}

const PERIOD: Seconds = 0.025;
const FIELDS = ["cue", "time", "course", "sample", "pitch", "gain"] as const;

/** The cue from which two runs of notes are no longer the same. */
function firstDifference(a: readonly Note[], b: readonly Note[]): Seconds {
  const differing = a.findIndex((note, at) =>
    FIELDS.some((field) => note[field] !== b[at]?.[field]),
  );
  const index = differing < 0 ? a.length : differing;
  return Math.min(a[index]?.cue ?? Infinity, b[index]?.cue ?? Infinity);
}

function cuedFrom(notes: readonly Note[], time: Seconds): Note[] {
  return notes.filter(({ cue }) => cue >= time);
}

export function createTransport(clock: Clock, strings: Strings, onEnd: () => void): Transport {
  let stopTimer: (() => void) | undefined;
  let queued: readonly Note[] = [];

  return {
    perform(score, from) {
      stopTimer?.();
      let queuedUntil = from + LOOK_AHEAD;
      const wanted = score ? notesBetween(score, from, queuedUntil) : [];
      // A cancelled voice keeps its place in a phone's queue, so notes that still hold are left there.
      const changed = firstDifference(cuedFrom(queued, from), wanted);
      strings.withdraw(changed);
      strings.sound(cuedFrom(wanted, changed));
      queued = [...cuedFrom(queued, clock.now()).filter(({ cue }) => cue < from), ...wanted];
      if (!score) return;

      stopTimer = clock.every(PERIOD, () => {
        const now = clock.now();
        if (now >= timeAt(score.tempoMap, score.end)) {
          stopTimer?.();
          onEnd();
        } else if (now + LOOK_AHEAD > queuedUntil) {
          // After a stall, what is already past is skipped rather than played in a burst.
          const notes = notesBetween(score, Math.max(queuedUntil, now), now + LOOK_AHEAD);
          strings.sound(notes);
          queued = [...cuedFrom(queued, now), ...notes];
          queuedUntil = now + LOOK_AHEAD;
        }
      });
    },
  };
}
