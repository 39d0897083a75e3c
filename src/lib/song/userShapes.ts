import { upsert } from "../list";
import { transposeChord } from "../music/chord";
import { sameFrets } from "../music/frets";
import { withoutCapo } from "../music/instrument";
import { pitchClass } from "../music/pitch";
import { type Shape, shapeShift, type UserShape } from "../music/shape";
import { uniqueName } from "../text";
import { type Library, mapSongs } from "./library";
import { addShape, chordCard, removeCard, revoice } from "./palette";
import type { Card, CardId, ChordCard, Origin, Song, Stamp } from "./song";
import { regrip, voicingOfChord } from "./voicing";

function cameFrom(card: Card, shapeId: string): card is ChordCard & { origin: Origin } {
  return card.type === "chord" && card.origin?.shapeId === shapeId;
}

function usesShape(song: Song, shapeId: string): boolean {
  return song.cards.some((card) => cameFrom(card, shapeId));
}

export function songsUsingShape({ songs }: Pick<Library, "songs">, shapeId: string): Song[] {
  return songs.filter((song) => usesShape(song, shapeId));
}

export function copyOfShape({ shapes }: Library, shape: UserShape, { id, now }: Stamp): UserShape {
  const name = uniqueName(
    shape.name,
    shapes.map((other) => other.name),
  );
  return { ...shape, id, name, savedAt: now };
}

/** The card takes the edited shape's chord, as far transposed as it was. Its grip follows in `regrip`. */
function followEdit(card: Card, before: UserShape, shape: UserShape): Card {
  if (!cameFrom(card, before.id)) return card;
  // Filing a grip under the other instrument renames it. It does not move it along the neck.
  const refiled = shapeShift(before, withoutCapo(shape.instrument));
  const shift = pitchClass(card.origin.shift - refiled);
  const chord = shape.chord && transposeChord(shape.chord, shift);
  return { ...card, chord, origin: { shapeId: shape.id, shift } };
}

function soundsTheSame(a: Shape, b: Shape): boolean {
  return a.instrument === b.instrument && a.chord === b.chord && sameFrets(a.frets, b.frets);
}

/** Adds a shape, or updates it everywhere. */
export function saveShape(library: Library, shape: UserShape): Library {
  const before = library.shapes.find(({ id }) => id === shape.id);
  const saved = { ...library, shapes: upsert(library.shapes, shape) };
  if (!before || soundsTheSame(before, shape)) return saved;
  return mapSongs(saved, (song) => {
    if (!usesShape(song, shape.id)) return song;
    const cards = song.cards.map((card) => followEdit(card, before, shape));
    return regrip({ ...song, cards }, saved.shapes);
  });
}

/** What the editor was opened on: a card, one of the user's shapes, both or neither. */
interface Source {
  readonly cardId?: CardId;
  readonly original?: UserShape;
}

/** Puts a shape that was just saved on the card that it was edited from, or else on a new one. */
export function placeSaved(
  song: Song,
  shape: UserShape,
  { cardId, original }: Source,
  shapes: readonly Shape[],
): Song {
  if (usesShape(song, shape.id)) return song;
  if (cardId === undefined) return addShape(song, shape);
  if (!original) return revoice(song, cardId, shape);
  const cards = song.cards.map((card) =>
    card.id === cardId ? followEdit(card, original, shape) : card,
  );
  return regrip({ ...song, cards }, shapes);
}

/** A card keeps its chord on a built-in grip. One that no chord describes has to go. */
function release(song: Song, card: ChordCard): Song {
  if (!card.chord) return removeCard(song, card.id);
  const voicing = voicingOfChord(card.chord, song.setup);
  return { ...song, cards: upsert(song.cards, chordCard(card.id, voicing)) };
}

export function deleteShape(library: Library, id: string): Library {
  return {
    ...mapSongs(library, (song) =>
      song.cards.filter((card) => cameFrom(card, id)).reduce(release, song),
    ),
    shapes: library.shapes.filter((shape) => shape.id !== id),
  };
}
