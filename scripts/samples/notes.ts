import { OCTAVE_COURSE, openPitch } from "../../src/lib/music/instrument";
import type { Midi } from "../../src/lib/music/pitch";
import type { Direction } from "../../src/lib/sound/samples";
import type { NoteEntry } from "./manifest";
import { seededBy } from "./random";
import {
  amplify,
  type Decibels,
  endAt,
  frames,
  frequencyOf,
  fromAttack,
  peakLevel,
  rmsLevel,
  type Seconds,
  type Signal,
  withEnvelope,
} from "./signal";
import type { Recordings } from "./soundFont";
import { bell, type Effect, filter } from "./sox";
import { pair, pluck, takeFor } from "./strings";
import { type Voice, VOICES } from "./voices";

/** Two equally loud strings would beat all the way to silence. */
const SECOND_STRING: Record<"unison" | "octave", Decibels> = { unison: -7, octave: -3 };

/** An upstroke catches the strings more lightly, so it has less body and more nail. */
const TOUCH: Record<Direction, readonly Effect[]> = {
  down: [],
  up: [bell(400, -2, 2), bell(3000, 1, 2)],
};

/** A plucked string loses its first few decibels much faster than the rest. */
const EARLY_DROP: Decibels = 3;
const EARLY_TIME: Seconds = 0.08;

/** A file ends once its steady decay has come this far, since every frame costs memory. */
const KEPT_DECAY: Decibels = 29;

const PEAK: Decibels = -6;
const OPENING_RMS: Decibels = -19;
const OPENING = frames(0.25);

/** How much of an attack's excess or lack is corrected, and for how long. */
const ATTACK_EVENING = 0.6;
const ATTACK_TIME: Seconds = 0.03;

/** A whole course, struck once and left to ring. */
export function renderNote(recordings: Recordings, entry: NoteEntry): Signal {
  const between = seededBy(entry.id);
  const voice = VOICES[entry.instrument];
  const pitch = openPitch(entry.instrument, entry.course) + entry.fret;
  const decay = decayOf(voice, pitch);
  const duration = KEPT_DECAY / decay;

  const tuning = entry.course === OCTAVE_COURSE ? "octave" : "unison";
  const upper = tuning === "octave" ? pitch + 12 : pitch;
  // The louder string stays nearer the note, so that the pair is heard in tune.
  const detune = between(0.026, 0.034);
  const firstTake = takeFor(recordings, voice, pitch);
  const secondTake = takeFor(recordings, voice, upper, firstTake);
  const first = pluck(firstTake, voice, pitch + detune / 3, duration);
  const second = pluck(secondTake, voice, upper - (detune * 2) / 3, duration);
  const course = pair(first, amplify(second, SECOND_STRING[tuning]), frequencyOf(upper));

  const nail = bell(between(2000, 5000), between(-1.5, 1.5));
  const ringing = withEnvelope(
    filter(course, [...voice.body, ...TOUCH[entry.articulation], nail]),
    (time) => -decay * time - EARLY_DROP * (1 - Math.exp(-time / EARLY_TIME)),
  );
  return levelled(withEvenAttack(endAt(fromAttack(ringing), duration)));
}

/** Shorter strings die sooner: twice as fast two octaves up. */
function decayOf(voice: Voice, pitch: Midi): Decibels {
  return voice.decay * Math.sqrt(frequencyOf(pitch) / 440);
}

/** Takes differ in how far their attack stands out, which would show from one fret to the next. */
function withEvenAttack(note: Signal): Signal {
  const correction = (peakError(note) - rmsError(note)) * ATTACK_EVENING;
  return withEnvelope(note, (time) => correction * Math.exp(-time / ATTACK_TIME));
}

/** Splits what error is left between the peak and the loudness. */
function levelled(note: Signal): Signal {
  return amplify(note, (peakError(note) + rmsError(note)) / 2);
}

function peakError(note: Signal): Decibels {
  return PEAK - peakLevel(note);
}

function rmsError(note: Signal): Decibels {
  return OPENING_RMS - rmsLevel(note.subarray(0, OPENING));
}
