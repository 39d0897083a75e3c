import fc from "fast-check";
import { anyKey, chord, key, SETUPS, soundsAs } from "../../../test/music";
import { lane, ownShape, songIn, titles } from "../../../test/songs";
import { indices } from "../list";
import { KEYS } from "../music/key";
import { keySymbol } from "../music/spelling";
import { cardFace } from "./cardFace";
import { replaceWithStandard, transposeSong } from "./keyChange";
import { addMute, revoice } from "./palette";

test.each(SETUPS)("every card of every key sounds its label: $instrument, capo $capo", (setup) => {
  const cards = KEYS.flatMap((home) => {
    const song = songIn(keySymbol(home), "", { setup });
    return song.cards.map((card) => ({ frets: card.frets, face: cardFace(card, song, []) }));
  });
  const wrong = cards.filter(
    ({ frets, face }) =>
      !soundsAs(frets, setup, face.title) ||
      !soundsAs(frets, { ...setup, capo: 0 }, face.gripName ?? face.title),
  );
  expect(cards).toHaveLength(24 * 10);
  expect(wrong).toEqual([]);
});

describe("Transpose", () => {
  test("moves the palette and the sequence, and keeps Mute cards", () => {
    const song = transposeSong(addMute(songIn("C", "C F G")), key("D"), []);
    expect(titles(song).join(" ")).toBe("D Em F♯m G A Bm C♯dim E7 F♯7 C Mute");
    expect(lane(song)).toBe("D@0+24 G@24+24 A@48+24");
  });

  test("lands the chords in a key of the other mode", () => {
    expect(lane(transposeSong(songIn("C", "C Am"), key("Em"), []))).toBe("G@0+24 Em@24+24");
  });

  test.each(["C13", "Cm(maj9)"])("gives %s a new grip in each key", (symbol) => {
    const song = songIn("C");
    const rare = { ...song, cards: [{ ...song.cards[0], chord: chord(symbol) }] };
    const grips = KEYS.map((to) => transposeSong(rare, to, []).cards[0].frets.join());
    expect(new Set(grips).size).toBe(12);
  });
});

describe("Replace", () => {
  test("reuses the cards that match, and keeps the others that are played and the Mute cards", () => {
    const song = replaceWithStandard(addMute(songIn("C", "C F G")), key("D"));
    expect(titles(song).join(" ")).toBe("D Em F♯m G A Bm C♯dim E7 F♯7 C F Mute");
  });

  test("leaves the sequence sounding the same", () => {
    const plain = songIn("Am", "Am C E7 - F Dsus4");
    const song = revoice(plain, plain.cards[2].id, ownShape("Am agudo", "99878", "Am"));
    const played = ({ cards, chordLane }) =>
      chordLane.map((event) => [event, cards.find(({ id }) => id === event.cardId)]);
    fc.assert(
      fc.property(fc.array(anyKey, { minLength: 1, maxLength: 3 }), (keys) => {
        expect(played(keys.reduce(replaceWithStandard, song))).toEqual(played(song));
      }),
    );
  });

  test("is refused when the cards would not fit", () => {
    const full = indices(14).reduce(addMute, songIn("C", "C"));
    expect(() => replaceWithStandard(full, key("E"))).toThrow("replaceOverflows");
    expect(replaceWithStandard(full, key("G")).cards).toHaveLength(24);
  });
});

test("Replace reuses a matching card that the sequence does not play", () => {
  const shape = ownShape("Am agudo", "99878", "Am");
  const song = revoice(songIn("Am"), 1, shape);
  expect(titles(replaceWithStandard(song, key("G")), [shape]).slice(0, 3)).toEqual([
    "G",
    "Am agudo",
    "Bm",
  ]);
});
