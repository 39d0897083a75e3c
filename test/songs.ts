import { BUILTIN_SHAPES, shapesFor } from "../src/lib/music/builtinShapes";
import { sameChord } from "../src/lib/music/chord";
import { barTicks } from "../src/lib/rhythm/meter";
import { PRESETS } from "../src/lib/rhythm/presets";
import { cardFace } from "../src/lib/song/cardFace";
import { replaceWithStandard } from "../src/lib/song/keyChange";
import { addShape } from "../src/lib/song/palette";
import { placeChord } from "../src/lib/song/sequence";
import { chordOf, newSong } from "../src/lib/song/song";
import { chord, grip, key } from "./music";

const JANUARY_2027 = Date.UTC(2027, 0, 8);

/** Ids that look like UUIDs and a clock that ticks, both the same on every run. */
export function stamps(from = 0) {
  let count = from;
  return () => ({
    id: `${(Math.imul(++count, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0")}-${count}`,
    now: JANUARY_2027 + count * 1000,
  });
}

const stamp = stamps(1_000);

export const preset = (id, version?) =>
  PRESETS.find((each) => each.id === id && (version ? each.version === version : !each.hidden));

export const cardFor = (song, symbol) =>
  song.cards.find((card) => sameChord(chordOf(card), chord(symbol)));

/** A song with a key's standard palette and a chord in each bar. A dash is a bar's rest. */
export function songIn(home, progression = "", fields = {}) {
  let song = replaceWithStandard({ ...newSong("Song", stamp()), ...fields }, key(home));
  const bar = barTicks(song.meter);
  for (const [index, symbol] of progression.split(" ").entries()) {
    if (symbol === "" || symbol === "-") continue;
    if (!cardFor(song, symbol)) song = addShape(song, shapesFor(chord(symbol), song.setup)[0]);
    song = placeChord(song, cardFor(song, symbol).id, { start: index * bar, length: bar });
  }
  return song;
}

export function ownShape(name, frets, symbol, instrument = "charango") {
  const { id, now } = stamp();
  return {
    id,
    name,
    chord: symbol && chord(symbol),
    instrument,
    frets: grip(frets),
    builtin: false,
    savedAt: now,
  };
}

export const titles = (song, shapes = []) =>
  song.cards.map((card) => (card.type === "mute" ? "Mute" : cardFace(card, song, shapes).title));

/** The chord lane as "Am@0+24 C@24+12", in ticks. */
export const lane = (song) =>
  song.chordLane
    .map(
      ({ cardId, start, length }) =>
        `${titles(song)[song.cards.findIndex(({ id }) => id === cardId)]}@${start}+${length}`,
    )
    .join(" ");

export const manyShapes = (count) =>
  Array.from({ length: count }, (_, index) => {
    const { name, frets } = BUILTIN_SHAPES[(index * 37) % BUILTIN_SHAPES.length];
    const place = ["agudo", "Potosí", "de cueca", "abierto", "Oruro"][index % 5];
    return ownShape(`${name} ${place} ${index}`, frets.join(" "), name);
  });

export const longProgression = (bars) =>
  Array.from({ length: bars }, (_, bar) => "Am C E7 Am F G C E7".split(" ")[bar % 8]).join(" ");
