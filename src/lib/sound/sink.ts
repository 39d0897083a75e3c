import type { Seconds } from "../rhythm/meter";
import type { SampleId } from "./samples";

/** Short enough to sound like a finger landing, long enough not to click. */
export const DAMP_FADE: Seconds = 0.006;

/** How early notes are queued: enough to ride out a busy screen, and few for a phone to hold. */
export const LOOK_AHEAD: Seconds = 0.25;

/** One scheduled sample. */
export interface Voice {
  /** Fades it out in a straight line, from `atTime` until `DAMP_FADE` later. */
  damp(atTime: Seconds): void;
  /** Takes back a damp that has not begun. A voice is damped again only after this. */
  sustain(): void;
  /** Withdraws a voice that has not begun. */
  cancel(): void;
}

/** Where notes end up: the live audio graph, or the mixer that renders an export. */
export interface Sink {
  /** Null when the sample is not to be had, so that only this note is skipped. */
  play(sampleId: SampleId, atTime: Seconds, gain?: number): Voice | null;
}
