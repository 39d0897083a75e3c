import { chord, grip, key } from "../../../test/music";
import { lane, ownShape, songIn, titles } from "../../../test/songs";
import { transposeSong } from "./keyChange";
import { revoice } from "./palette";
import { copyOfShape, deleteShape, placeSaved, saveShape, songsUsingShape } from "./userShapes";

const agudo = ownShape("Agudo", "99878", "Am");
const major = { ...agudo, frets: grip("99979"), chord: chord("A") };

/** The shape on the first card of a song, of that song a tone higher, and not in a third. */
function libraryWith(shape) {
  const plain = songIn("Am", "Am E7");
  const song = revoice(plain, plain.cards[0].id, shape);
  return { shapes: [shape], songs: [song, transposeSong(song, key("Bm"), [shape]), plain] };
}

const firstCards = ({ songs, shapes }) =>
  songs.map((song) => `${titles(song, shapes)[0]}: ${song.cards[0].frets.join(" ")}`);

test("a shape is in use wherever a card came from it, slid or not", () => {
  const library = libraryWith(agudo);
  expect(songsUsingShape(library, agudo.id)).toEqual(library.songs.slice(0, 2));
});

test("an edit reaches every card, as far transposed as it was, and no other song", () => {
  const library = libraryWith(agudo);
  const edited = saveShape(library, major);
  expect(firstCards(edited)).toEqual(["Agudo: 9 9 9 7 9", "B: 11 11 11 9 11", "Am: 2 0 0 0 0"]);
  expect(edited.songs[2]).toBe(library.songs[2]);
});

test("a new name shows on the cards without changing any song", () => {
  const library = libraryWith(agudo);
  const renamed = saveShape(library, { ...agudo, name: "Alto" });
  expect(renamed.songs).toBe(library.songs);
  expect(firstCards(renamed)[0]).toBe("Alto: 9 9 8 7 8");
});

test("filing a shape under the other instrument moves no card", () => {
  const refiled = saveShape(libraryWith(agudo), {
    ...agudo,
    instrument: "ronroco",
    chord: chord("Em"),
  });
  expect(firstCards(refiled).slice(0, 2)).toEqual(["Am: 9 9 8 7 8", "Bm: 11 11 10 9 10"]);
});

test("a copy has its own id, date and name", () => {
  expect(copyOfShape(libraryWith(agudo), agudo, { id: "copy", now: 7 })).toEqual({
    ...agudo,
    id: "copy",
    name: "Agudo (2)",
    savedAt: 7,
  });
});

describe("placing a shape that was just saved", () => {
  const [, transposed, plain] = libraryWith(agudo).songs;
  const cardId = plain.cards[0].id;

  test("adds a card, unless the song has one from it", () => {
    expect(titles(placeSaved(plain, agudo, {}, [agudo]), [agudo]).slice(10)).toEqual(["Agudo"]);
    expect(placeSaved(transposed, agudo, { original: agudo }, [agudo])).toBe(transposed);
  });

  test("revoices the built-in card that it was drawn from", () => {
    const { cards } = placeSaved(plain, agudo, { cardId }, [agudo]);
    expect([cards.length, cards[0].frets]).toEqual([10, agudo.frets]);
  });

  test("keeps a transposed card in its key when the shape is a copy", () => {
    const copy = { ...major, id: "copy" };
    const song = placeSaved(transposed, copy, { cardId, original: agudo }, [agudo, copy]);
    expect(lane(song)).toBe("B@0+24 F♯7@24+24");
    expect(song.cards[0]).toMatchObject({
      frets: grip("11 11 11 9 11"),
      origin: { shapeId: "copy" },
    });
  });
});

describe("deleting a shape", () => {
  test("leaves its cards their chords, on built-in grips", () => {
    const library = deleteShape(libraryWith(agudo), agudo.id);
    expect(library.shapes).toEqual([]);
    expect(firstCards(library)).toEqual(["Am: 2 0 0 0 0", "Bm: 4 2 2 2 2", "Am: 2 0 0 0 0"]);
    expect(lane(library.songs[0])).toBe("Am@0+24 E7@24+24");
  });

  test("that fits no chord removes its cards from palette and sequence", () => {
    const cluster = ownShape("Racimo", "x0x2x", null);
    const [song] = deleteShape(libraryWith(cluster), cluster.id).songs;
    expect([song.cards.length, lane(song)]).toEqual([9, "E7@24+24"]);
  });
});
