import fc from "fast-check";
import { anyChord, anyFrets, anyKey, anySetup, chord, heard, key } from "../../../test/music";
import { songIn } from "../../../test/songs";
import { cyclic } from "../list";
import { anyShapesFor, findShape } from "../music/builtinShapes";
import { INSTRUMENTS } from "../music/instrument";
import { namesFor } from "../music/naming";
import { pitchSet } from "../music/pitch";
import { cardFace } from "./cardFace";
import { replaceWithStandard, transposeSong } from "./keyChange";
import { mapSongs } from "./library";
import { addShape, revoice } from "./palette";
import { deleteShape, saveShape } from "./userShapes";
import { changeSetup } from "./voicing";

const chordsOf = (notes) => namesFor(pitchSet([...notes]), key("C")).map((naming) => naming.chord);
const asSaved = ({ frets, instrument }) => heard(frets, { instrument, capo: 0 });

/** So few ids that saving a shape often edits one in use. */
const anyId = fc.constantFrom("one", "two");
const anyOwnShape = fc
  .record({ id: anyId, frets: anyFrets, instrument: fc.constantFrom(...INSTRUMENTS) })
  .filter((shape) => asSaved(shape).size > 0)
  .chain((shape) => {
    const chords = chordsOf(asSaved(shape));
    return fc
      .constantFrom(...(chords.length > 0 ? chords : [null]))
      .map((picked) => ({ ...shape, name: "Mine", chord: picked, builtin: false, savedAt: 0 }));
  });

const inSong = (change) => (library) => mapSongs(library, (song) => change(song, library.shapes));

const anyEdit = fc.oneof(
  anyKey.map((to) => inSong((song, shapes) => transposeSong(song, to, shapes))),
  anyKey.map((to) => inSong((song) => ({ ...song, key: to }))),
  anyKey.map((to) => inSong((song) => replaceWithStandard(song, to))),
  anySetup.map((setup) => inSong((song, shapes) => changeSetup(song, setup, shapes))),
  fc
    .tuple(anyChord, fc.nat())
    .map(([wanted, rank]) =>
      inSong((song) => addShape(song, cyclic(anyShapesFor(wanted, song.setup), rank))),
    ),
  anyOwnShape.map(
    (shape) => (library) => mapSongs(saveShape(library, shape), (song) => addShape(song, shape)),
  ),
  anyOwnShape.map(
    (shape) => (library) =>
      mapSongs(saveShape(library, shape), (song) =>
        revoice(song, song.chordLane[0]?.cardId, shape),
      ),
  ),
  anyId.map((id) => (library) => deleteShape(library, id)),
);

const anyLibrary = fc
  .array(anyEdit, { minLength: 3, maxLength: 12 })
  .map((edits) =>
    edits.reduce((library, edit) => edit(library), { songs: [songIn("C", "C G")], shapes: [] }),
  );

test("after any edits, no card shows a name that it does not sound", () => {
  fc.assert(
    fc.property(anyLibrary, ({ songs: [song], shapes }) => {
      for (const card of song.cards) {
        const { title, own } = cardFace(card, song, shapes);
        const notes = heard(card.frets, song.setup);
        if (title === "Mine") expect(notes).toEqual(asSaved(own.shape));
        else if (card.chord) expect(chordsOf(notes)).toContainEqual(chord(title));
        else expect(notes).toEqual(new Set(title.split(" ").map((note) => chord(note).root)));
      }
    }),
    { numRuns: 300 },
  );
});

test("after any edits, no card refers to a shape that is gone", () => {
  fc.assert(
    fc.property(anyLibrary, ({ songs: [song], shapes }) => {
      expect(
        song.cards.filter(({ origin }) => origin && !findShape(origin.shapeId, shapes)),
      ).toEqual([]);
    }),
  );
});

test("any trip through keys, capos and instruments and back changes nothing", () => {
  const anyTrip = fc.array(fc.record({ key: anyKey, setup: anySetup }), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(anyLibrary, anyTrip, ({ songs: [home], shapes }, trip) => {
      const move = (song, to) => changeSetup(transposeSong(song, to.key, shapes), to.setup, shapes);
      expect([...trip, home].reduce(move, home)).toEqual(home);
    }),
  );
});
