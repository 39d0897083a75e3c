import { CHARANGO, grip, key, RONROCO } from "../../../test/music";
import { ownShape, songIn } from "../../../test/songs";
import { cardFace } from "./cardFace";
import { transposeSong } from "./keyChange";
import { addShape } from "./palette";
import { changeSetup } from "./voicing";

const SHAPES = [
  ownShape("Agudo", "99878", "Am"),
  ownShape("Potosí", "00105", "Fadd9"),
  ownShape("Tenso", "01010", "Gdim7"),
  ownShape("Racimo", "x0x2x", null),
];
const CAPO_2 = { ...CHARANGO, capo: 2 };

test.each([
  ["Agudo", "C", CHARANGO, "Agudo", "99878", "exact"],
  ["Agudo", "C", { ...RONROCO, capo: 5 }, "Agudo", "99878", "exact"],
  ["Agudo", "D", CHARANGO, "Bm", "11 11 10 9 10", "shifted"],
  ["Agudo", "F", CHARANGO, "Dm", "22101", "shifted"],
  ["Agudo", "D", CAPO_2, "Bm", "99878", "shifted"],
  ["Agudo", "C", CAPO_2, "Am", "77656", "shifted"],
  ["Agudo", "G", RONROCO, "Em", "99878", "shifted"],
  ["Potosí", "G", CHARANGO, "Cadd9", "7 7 8 7 12", "shifted"],
  ["Tenso", "Eb", CHARANGO, "B♭dim7", "01010", "shifted"],
  ["Agudo", "F#", CAPO_2, "D♯m", "11040", "replaced"],
  ["Racimo", "D", CHARANGO, "C♯ D", "x2x4x", "shifted"],
  ["Racimo", "B", CHARANGO, "Racimo", "x0x2x", "stuck"],
  ["Racimo", "Db", CAPO_2, "D♭ D", "x0x2x", "stuck"],
])("%s, taken from C to %s on %j, shows %s and plays %s", (name, to, setup, title, frets, fit) => {
  const placed = addShape(
    songIn("C"),
    SHAPES.find((shape) => shape.name === name),
  );
  const song = changeSetup(transposeSong(placed, key(to), SHAPES), setup, SHAPES);
  const card = song.cards.at(-1);
  expect(card.frets).toEqual(grip(frets));
  expect(cardFace(card, song, SHAPES)).toMatchObject({ title, own: { fit } });
});

test("under a capo a card gives its sounding chord, its degree and the name of its grip", () => {
  const song = songIn("Bm", "", { setup: CAPO_2 });
  expect(cardFace(song.cards[0], song, [])).toEqual({
    title: "Bm",
    degree: { label: "i", role: "tonic" },
    gripName: "Am",
    own: null,
  });
});
