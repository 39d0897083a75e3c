import { indices } from "../list";
import { type Chord, chordSet, essentialSet } from "./chord";
import {
  type Frets,
  HAND_SPAN,
  LAST_FRET,
  MUTED,
  soundingSet,
  spanOf,
  stoppedFrets,
} from "./frets";
import { type Course, COURSES, openPitch, withoutCapo } from "./instrument";
import { pitchSet } from "./pitch";

const CHARANGO = withoutCapo("charango");
const FINGERS = 4;

/** The index finger bars the lowest fret, unless it would have to lie across an open course. */
export function fingersFor(frets: Frets): number {
  const stopped = stoppedFrets(frets);
  const lowest = Math.min(...stopped);
  const canBarre = stopped.length > 0 && !frets.slice(frets.indexOf(lowest)).includes(0);
  return canBarre ? 1 + stopped.filter((fret) => fret > lowest).length : stopped.length;
}

/** Lower is easier. Muting costs most, since a charango is strummed across all five courses. */
export function effortOf(frets: Frets, chord: Chord): number {
  const muted = frets.filter((fret) => fret === MUTED).length;
  const incomplete = soundingSet(frets, CHARANGO) !== chordSet(chord);
  return (
    Math.max(...frets) +
    fingersFor(frets) +
    stoppedFrets(frets).length / 4 +
    Math.max(0, spanOf(frets) - 2) ** 2 / 2 +
    muted * 7 +
    (incomplete ? 3 : 0)
  );
}

/** The frets of a course that give a tone of the chord. Only the outer courses can be left out. */
function choicesOn(course: Course, chord: Chord): number[] {
  const frets = indices(LAST_FRET + 1).filter(
    (fret) => chordSet(chord) & pitchSet([openPitch("charango", course) + fret]),
  );
  return course === 1 || course === 5 ? [...frets, MUTED] : frets;
}

function gripsWithin(span: number, chord: Chord): Frets[] {
  let grips: Frets[] = [[]];
  for (const course of COURSES) {
    const choices = choicesOn(course, chord);
    grips = grips.flatMap((grip) =>
      choices
        .filter(
          (fret) => fret <= 0 || grip.every((held) => held <= 0 || Math.abs(fret - held) < span),
        )
        .map((fret) => [...grip, fret]),
    );
  }
  const voiced = [chordSet(chord), essentialSet(chord)];
  return grips.filter(
    (grip) => voiced.includes(soundingSet(grip, CHARANGO)) && fingersFor(grip) <= FINGERS,
  );
}

/**
 * Every grip that one hand can hold for this chord on a charango, easiest first. A few rare chords
 * have none, and get the least stretch instead: a card must sound its name in every key.
 */
export function easiestGrips(chord: Chord): Frets[] {
  let grips: Frets[] = [];
  for (let span = HAND_SPAN; span <= LAST_FRET && grips.length === 0; span++)
    grips = gripsWithin(span, chord);
  return grips.sort((a, b) => effortOf(a, chord) - effortOf(b, chord));
}
