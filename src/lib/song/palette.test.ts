import { CHARANGO, chord, grip, key } from "../../../test/music";
import { cardFor, lane, ownShape, songIn, titles } from "../../../test/songs";
import { indices } from "../list";
import { shapesFor } from "../music/builtinShapes";
import { transposeSong } from "./keyChange";
import {
  addMute,
  addShape,
  isOnPalette,
  moveCard,
  openingCards,
  removeCard,
  revoice,
} from "./palette";

const agudo = ownShape("Am agudo", "99878", "Am");

test("a shape is placed once, though its chord may be there in another voicing", () => {
  const song = songIn("C");
  const [first, second] = shapesFor(chord("Am"), CHARANGO);
  expect(addShape(song, first)).toBe(song);
  const added = [second, agudo, second, agudo].reduce(addShape, song);
  expect(titles(added, [agudo]).slice(10)).toEqual(["Am", "Am agudo"]);
});

test("a shape that has slid away can be placed again as drawn", () => {
  const song = addShape(songIn("C"), agudo);
  expect(isOnPalette(song, agudo)).toBe(true);
  expect(isOnPalette(transposeSong(song, key("D"), [agudo]), agudo)).toBe(false);
});

test("a twenty-fifth card is refused", () => {
  const full = indices(14).reduce(addMute, songIn("C"));
  expect(() => addMute(full)).toThrow("paletteFull");
  expect(() => addShape(full, agudo)).toThrow("paletteFull");
});

test("a new voicing keeps the card's place on the palette and in the sequence", () => {
  const song = songIn("C", "C Am");
  const { id } = cardFor(song, "Am");
  const revoiced = revoice(song, id, agudo);
  expect(revoiced.cards[5]).toMatchObject({ id, frets: grip("99878") });
  expect(lane(revoiced)).toBe(lane(song));
});

test.each([
  ["C", 2, "Dm Em C F"],
  ["F", 0, "F C Dm Em"],
])("moving %s to place %i gives %s", (symbol, to, order) => {
  const song = songIn("C");
  expect(
    titles(moveCard(song, cardFor(song, symbol).id, to))
      .slice(0, 4)
      .join(" "),
  ).toBe(order);
});

test("a removed card leaves rests in the sequence", () => {
  const song = songIn("C", "C F C G");
  expect(lane(removeCard(song, cardFor(song, "C").id))).toBe("F@24+24 G@72+24");
});

test.each([
  ["G G Am G F", "G Am G"],
  ["", "C Dm Em"],
])("a song in C that plays '%s' opens with %s", (progression, opening) => {
  const song = songIn("C", progression);
  expect(titles({ ...song, cards: openingCards(song, 3) }).join(" ")).toBe(opening);
});
