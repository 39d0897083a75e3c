import { indices } from "../../../src/lib/list";
import { fretOf, type Frets } from "../../../src/lib/music/frets";
import { COURSES, type Instrument } from "../../../src/lib/music/instrument";
import { type Direction, noteSample } from "../../../src/lib/sound/samples";
import {
  amplify,
  type Decibels,
  delay,
  endAt,
  frames,
  mix,
  rmsLevel,
  type Seconds,
  type Signal,
} from "../signal";
import { type Bank, signalOf } from "./bank";
import { octaveShares } from "./spectrum";

/** Am, F, G, C and E7 on the charango, as in many a huayno. */
const PROGRESSION: readonly Frets[] = [
  [2, 0, 0, 0, 0],
  [2, 0, 1, 0, 1],
  [0, 2, 3, 2, 3],
  [0, 0, 0, 3, 0],
  [1, 2, 0, 2, 0],
];

/** The share of power in each octave band: the median of five public clips labelled as charango. */
const REFERENCE = [
  { centre: 250, share: -10.7 },
  { centre: 500, share: -1.6 },
  { centre: 1000, share: -9.7 },
  { centre: 2000, share: -14.0 },
  { centre: 4000, share: -15.8 },
  { centre: 8000, share: -22.1 },
] as const;

const BETWEEN_COURSES: Seconds = 0.004;
const BETWEEN_STROKES: Seconds = 0.2;
const STROKES: readonly Direction[] = ["down", "up", "down", "up"];
const STROKE_LEVEL: Record<Direction, Decibels> = { down: 0, up: -3 };
const LEVEL_WINDOW: Seconds = 0.05;
const LEVEL_STEP: Seconds = 0.01;

function strum(bank: Bank, instrument: Instrument, direction: Direction, frets: Frets): Signal {
  const courses = direction === "down" ? COURSES : COURSES.toReversed();
  const notes = courses.map((course, order) => {
    const id = noteSample(instrument, direction, course, fretOf(frets, course));
    return delay(signalOf(bank, id), order * BETWEEN_COURSES);
  });
  return amplify(mix(notes), STROKE_LEVEL[direction]);
}

/** For each chord, the last moment at which it is within 20 dB of its loudest. */
export function ringTimes(bank: Bank, instrument: Instrument): Seconds[] {
  return PROGRESSION.map((frets) => {
    const chord = strum(bank, instrument, "down", frets);
    const levels = indices(Math.floor(chord.length / frames(LEVEL_STEP))).map((step) =>
      rmsLevel(chord.subarray(frames(step * LEVEL_STEP), frames(step * LEVEL_STEP + LEVEL_WINDOW))),
    );
    const loudest = Math.max(...levels);
    return levels.findLastIndex((level) => level > loudest - 20) * LEVEL_STEP;
  });
}

/** The progression strummed down and up, each stroke ending the one before. */
export function strummed(bank: Bank, instrument: Instrument): Signal {
  const strokes = PROGRESSION.flatMap((frets) =>
    STROKES.map((direction) => endAt(strum(bank, instrument, direction, frets), BETWEEN_STROKES)),
  );
  return mix(strokes.map((stroke, index) => delay(stroke, index * BETWEEN_STROKES)));
}

/** The shares of `REFERENCE`'s bands in the strummed charango. */
export function strummedShares(bank: Bank): Decibels[] {
  const centres = REFERENCE.map(({ centre }) => centre);
  return octaveShares(strummed(bank, "charango"), centres);
}

/** The root mean square of the bands' differences from `REFERENCE`. */
export function distanceFromReference(shares: readonly Decibels[]): Decibels {
  const differences = REFERENCE.map(({ share }, band) => share - (shares[band] ?? -Infinity));
  return Math.hypot(...differences) / Math.sqrt(differences.length);
}
