import { LIMITS } from "../limits";
import { nextId } from "../list";
import type { Shape } from "../music/shape";
import { Refusal } from "../refusal";
import type { Card, CardId, ChordCard, Song, Voicing } from "./song";
import { playsShape, voicingOfShape } from "./voicing";

function append(song: Song, card: Card): Song {
  if (song.cards.length >= LIMITS.cards) throw new Refusal("paletteFull");
  return { ...song, cards: [...song.cards, card] };
}

export function chordCard(id: CardId, voicing: Voicing): Card {
  return { id, type: "chord", ...voicing };
}

export function isOnPalette(song: Pick<Song, "cards" | "setup">, shape: Shape): boolean {
  return song.cards.some((card) => playsShape(card, shape, song.setup));
}

export function addShape(song: Song, shape: Shape): Song {
  if (isOnPalette(song, shape)) return song;
  return append(song, chordCard(nextId(song.cards), voicingOfShape(shape, song.setup)));
}

export function addMute(song: Song): Song {
  return append(song, { id: nextId(song.cards), type: "mute" });
}

/** The card keeps its place on the palette and in the sequence. */
export function revoice(song: Song, id: CardId, shape: Shape): Song {
  const revoiced = chordCard(id, voicingOfShape(shape, song.setup));
  return { ...song, cards: song.cards.map((card) => (card.id === id ? revoiced : card)) };
}

export function moveCard(song: Song, id: CardId, to: number): Song {
  const cards = song.cards.filter((card) => card.id !== id);
  cards.splice(to, 0, ...song.cards.filter((card) => card.id === id));
  return { ...song, cards };
}

/** How often the sequence plays the card. */
export function cardUses(song: Pick<Song, "chordLane">, id: CardId): number {
  return song.chordLane.filter(({ cardId }) => cardId === id).length;
}

/** Its places in the sequence become rests. */
export function removeCard(song: Song, id: CardId): Song {
  return {
    ...song,
    cards: song.cards.filter((card) => card.id !== id),
    chordLane: song.chordLane.filter(({ cardId }) => cardId !== id),
  };
}

/** The first chords of the sequence or, while nothing is sequenced, of the palette. */
export function openingCards({ cards, chordLane }: Song, count: number): ChordCard[] {
  const played = chordLane
    .filter(({ cardId }, index) => cardId !== chordLane[index - 1]?.cardId)
    .flatMap(({ cardId }) => cards.find(({ id }) => id === cardId) ?? []);
  return (played.length > 0 ? played : cards)
    .filter((card) => card.type === "chord")
    .slice(0, count);
}
