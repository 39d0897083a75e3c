import fc from "fast-check";
import { cyclic } from "../src/lib/list";
import { barTicks, beatTicks, METERS } from "../src/lib/rhythm/meter";
import { PRESETS } from "../src/lib/rhythm/presets";
import {
  changeMeter,
  deleteBar,
  duplicateBars,
  insertBars,
  moveLoopEdge,
} from "../src/lib/song/bars";
import { placeChord, placePattern, placeRest, reshapeChord } from "../src/lib/song/sequence";
import { cardFor, preset, songIn } from "./songs";

/** A song in A minor whose chord lane reads as given, as in "Am@0+24 C@24+12". */
export const songWith = (chords, fields?) =>
  chords.split(" ").reduce(
    (song, event) => {
      const [symbol, start, length] = event.split(/[@+]/);
      return placeChord(song, cardFor(song, symbol).id, { start: +start, length: +length });
    },
    songIn("Am", "", fields),
  );

/** Switches to presets at bars counted from 0, as in { 2: "tinku-basic" }. */
export const withPatterns = (song, switches) =>
  Object.entries(switches).reduce(
    (switched, [bar, id]) => placePattern(switched, preset(id), bar * barTicks(song.meter)),
    song,
  );

export const switchesOf = ({ patternLane, meter }) =>
  Object.fromEntries(
    patternLane.map(({ start, pattern }) => [start / barTicks(meter), pattern.id]),
  );

const beats = ({ meter }, start, length) => ({
  start: (start % 24) * beatTicks(meter),
  length: ((length % 6) + 1) * beatTicks(meter),
});

const EDITS = [
  (song, a, b) => placeChord(song, cyclic(song.cards, a + b).id, beats(song, a, b)),
  (song, a, b) => placeChord(song, cyclic(song.cards, b).id, beats(song, a, 0)),
  (song, a, b) => placeRest(song, beats(song, a, b)),
  (song, a, b) =>
    song.chordLane.length > 0
      ? reshapeChord(song, { ...cyclic(song.chordLane, b), ...beats(song, a, b) })
      : song,
  (song, a, b) => placePattern(song, cyclic(PRESETS, b), (a % song.bars) * barTicks(song.meter)),
  (song, a) => insertBars(song, a % song.bars),
  (song, a) => deleteBar(song, a % song.bars),
  (song, a) => duplicateBars(song, { start: a % song.bars, end: (a % song.bars) + 1 }),
  (song, a) => changeMeter(song, cyclic(METERS, a)),
  (song, a, b) => moveLoopEdge(song, cyclic(["start", "end"], a), b % 10),
  (song, a) => ({ ...song, bars: (a % 10) + 1 }),
];

/** A song after any run of the Sequencer's edits. */
export const anyArrangement = fc
  .array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(999), fc.nat(999)), {
    maxLength: 25,
    size: "max",
  })
  .map((edits) =>
    edits.reduce((song, [edit, a, b]) => edit(song, a, b), songIn("Am", "Am C E7 Am")),
  );
