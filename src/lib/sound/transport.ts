import type { Seconds } from "../rhythm/meter";
import { notesBetween, type Score } from "./score";
import type { Strings } from "./strings";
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

/** Long enough to ride out a busy screen, and short enough for a phone's queue of voices. */
const LOOK_AHEAD: Seconds = 0.25;
const PERIOD: Seconds = 0.025;

export function createTransport(clock: Clock, strings: Strings, onEnd: () => void): Transport {
  let stopTimer: (() => void) | undefined;

  return {
    perform(score, from) {
      stopTimer?.();
      strings.withdraw(from);
      if (!score) return;

      let queuedUntil = from + LOOK_AHEAD;
      strings.sound(notesBetween(score, from, queuedUntil));
      stopTimer = clock.every(PERIOD, () => {
        const now = clock.now();
        if (now >= timeAt(score.tempoMap, score.end)) {
          stopTimer?.();
          onEnd();
        } else if (now + LOOK_AHEAD > queuedUntil) {
          // After a stall, what is already past is skipped rather than played in a burst.
          strings.sound(notesBetween(score, Math.max(queuedUntil, now), now + LOOK_AHEAD));
          queuedUntil = now + LOOK_AHEAD;
        }
      });
    },
  };
}
