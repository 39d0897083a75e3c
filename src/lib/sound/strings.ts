import type { Course } from "../music/instrument";
import type { Seconds } from "../rhythm/meter";
import { SAMPLE_RATE } from "./samples";
import { LOOK_AHEAD, type Sink, type Voice } from "./sink";
import type { Note } from "./stroke";

/** The instrument: each course has one voice, and a new note on it fades the one before. */
export interface Strings {
  sound(notes: readonly Note[]): void;
  /** Takes back every sweep cued from this time on, and lets ring what they would have stopped. */
  withdraw(from: Seconds): void;
}

interface Sounded {
  readonly note: Note;
  readonly voice: Voice | null;
}

/** On whole frames, the audio graph and the export mixer give the same samples. */
function onFrame(time: Seconds): Seconds {
  return Math.round(time * SAMPLE_RATE) / SAMPLE_RATE;
}

function takeBack(history: Sounded[], unwanted: (note: Note) => boolean): void {
  for (let last = history.at(-1); last && unwanted(last.note); last = history.at(-1)) {
    history.pop();
    last.voice?.cancel();
    if (last.note.course !== null) history.at(-1)?.voice?.sustain();
  }
}

/** On a phone each voice holds a copy of its sample, so those that cannot ring again are let go. */
function forgetFinished(history: Sounded[], latestCue: Seconds): void {
  while ((history[1]?.note.time ?? Infinity) < latestCue - LOOK_AHEAD) history.shift();
}

export function createStrings(sink: Sink): Strings {
  const histories: Record<Course | "body", Sounded[]> = {
    1: [],
    2: [],
    3: [],
    4: [],
    5: [],
    body: [],
  };

  function soundOne(note: Note): void {
    const history = histories[note.course ?? "body"];
    // A second finger can land while the first one's sweep is still on its way to this course.
    if (note.course !== null) takeBack(history, (queued) => queued.time > note.time);
    const ringing = note.course === null ? undefined : history.at(-1);
    if (note.sample === null && note.pitch === (ringing?.note.pitch ?? null)) return;

    const time = onFrame(note.time);
    history.push({
      note,
      voice: note.sample === null ? null : sink.play(note.sample, time, note.gain),
    });
    ringing?.voice?.damp(time);
    forgetFinished(history, note.cue);
  }

  return {
    sound: (notes) => notes.forEach(soundOne),
    withdraw(from) {
      for (const history of Object.values(histories)) takeBack(history, ({ cue }) => cue >= from);
    },
  };
}
