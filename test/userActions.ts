import { cyclic } from "../src/lib/list";
import { BUILTIN_SHAPES } from "../src/lib/music/builtinShapes";
import { INSTRUMENTS } from "../src/lib/music/instrument";
import { KEYS } from "../src/lib/music/key";
import { copyOfPattern, LENGTHS, resize } from "../src/lib/rhythm/editPattern";
import { beatTicks, METERS } from "../src/lib/rhythm/meter";
import {
  changeMeter,
  deleteBar,
  duplicateBars,
  insertBars,
  moveLoopEdge,
} from "../src/lib/song/bars";
import { replaceWithStandard, transposeSong } from "../src/lib/song/keyChange";
import {
  createSong,
  deletePattern,
  deleteSong,
  duplicateSong,
  renameSong,
  savePattern,
} from "../src/lib/song/library";
import { addMute, addShape, moveCard, removeCard } from "../src/lib/song/palette";
import { placeChord, placePattern, removeChord } from "../src/lib/song/sequence";
import { choosePatternAndTempo, toggleSlot } from "../src/lib/song/songPatterns";
import { loopOf } from "../src/lib/song/timeline";
import { deleteShape, saveShape } from "../src/lib/song/userShapes";
import { changeSetup } from "../src/lib/song/voicing";

const NAMES = [
  "Untitled",
  "untitled",
  "Cueca (2)",
  "'); DROP TABLE songs; --",
  "007",
  "null",
  '["\\"]',
  "🎸".repeat(60),
];

/** Each kind of thing that a user can do to what is stored. Any two numbers choose its details. */
export function userActions({ library, arranger, services: { stamp } }, a, b) {
  const { edit, editSong } = library;
  const { arrange } = arranger;
  const { songs, shapes, patterns, openSongId } = library.getState();
  const { cards, chordLane, bars, meter } = songs.find(({ id }) => id === openSongId);
  const withOneOf = (items, act) => () => items.length > 0 && act(cyclic(items, a));

  const name = cyclic(NAMES, b);
  const pattern = cyclic(patterns, -1 - a);
  const ownPatterns = patterns.filter(({ builtin }) => !builtin);
  const start = (b % 12) * beatTicks(meter);
  const length = ((a % 5) + 1) * beatTicks(meter);
  const { frets, chord } = cyclic(BUILTIN_SHAPES, b);
  const shapeUnder = (id) => ({
    id,
    name,
    frets,
    chord: b % 3 === 0 ? null : chord,
    instrument: cyclic(INSTRUMENTS, a),
    builtin: false,
    savedAt: stamp().now,
  });

  return {
    "make a song": () => edit((all) => createSong(all, name, stamp())),
    "open a song": withOneOf(songs, ({ id }) => edit((all) => ({ ...all, openSongId: id }))),
    "rename a song": withOneOf(songs, (song) => edit((all) => renameSong(all, song, name))),
    "duplicate a song": withOneOf(songs, (song) =>
      edit((all) => duplicateSong(all, song, stamp())),
    ),
    "delete a song": withOneOf(songs, ({ id }) =>
      edit((all) => deleteSong(all, id, "Untitled", stamp())),
    ),

    "make a shape": () => edit((all) => saveShape(all, shapeUnder(stamp().id))),
    "edit a shape": withOneOf(shapes, ({ id }) => edit((all) => saveShape(all, shapeUnder(id)))),
    "delete a shape": withOneOf(shapes, ({ id }) => edit((all) => deleteShape(all, id))),

    "copy a pattern": () =>
      edit((all) => savePattern(all, copyOfPattern(pattern, stamp().id, name))),
    "edit a pattern": withOneOf(ownPatterns, (own) =>
      edit((all) => savePattern(all, resize(own, cyclic(LENGTHS, b)))),
    ),
    "delete a pattern": withOneOf(ownPatterns, (own) => edit((all) => deletePattern(all, own))),
    "choose a pattern": () => editSong((song) => choosePatternAndTempo(song, pattern)),
    "star a pattern": () => editSong((song) => toggleSlot(song, pattern)),

    "fill the palette": () => editSong((song) => replaceWithStandard(song, cyclic(KEYS, a))),
    transpose: () => editSong((song) => transposeSong(song, cyclic(KEYS, a), shapes)),
    "change the setup": () =>
      editSong((song) =>
        changeSetup(song, { instrument: cyclic(INSTRUMENTS, a), capo: b % 8 }, shapes),
      ),
    "add a built-in shape": withOneOf(BUILTIN_SHAPES, (shape) =>
      editSong((song) => addShape(song, shape)),
    ),
    "add an own shape": withOneOf(shapes, (shape) => editSong((song) => addShape(song, shape))),
    "add a Mute card": () => editSong(addMute),
    "move a card": withOneOf(cards, ({ id }) =>
      editSong((song) => moveCard(song, id, b % cards.length)),
    ),
    "remove a card": withOneOf(cards, ({ id }) => editSong((song) => removeCard(song, id))),

    "place a chord": withOneOf(cards.toReversed(), ({ id }) =>
      arrange((song) => placeChord(song, id, { start, length })),
    ),
    "remove a chord": withOneOf(chordLane, ({ id }) => arrange((song) => removeChord(song, id))),
    "place a pattern": () => arrange((song) => placePattern(song, pattern, start)),
    "insert a bar": () => arrange((song) => insertBars(song, a % bars)),
    "delete a bar": () => arrange((song) => deleteBar(song, a % bars)),
    "duplicate the loop": () => arrange((song) => duplicateBars(song, loopOf(song))),
    "move the loop": () =>
      arrange((song) => moveLoopEdge(song, cyclic(["start", "end"], a), b % 9)),
    "change the length": () => arrange((song) => ({ ...song, bars: (a % 256) + 1 })),
    "change the meter": () => arrange((song) => changeMeter(song, cyclic(METERS, a))),
    undo: arranger.undo,
    redo: arranger.redo,

    "change a setting": () => library.editSettings({ referenceHz: (4300 + (a % 201)) / 10 }),
  };
}
