import { LIMITS } from "../limits";
import { nextId } from "../list";
import { sameChord } from "../music/chord";
import { intervalBetween, type Key, standardChords } from "../music/key";
import type { Shape } from "../music/shape";
import { Refusal } from "../refusal";
import { cardUses, chordCard } from "./palette";
import { type Card, chordOf, type Song } from "./song";
import { regrip, transposeCard, voicingOfChord } from "./voicing";

/** The sequence refers to cards, so it moves with the palette. */
export function transposeSong(song: Song, key: Key, shapes: readonly Shape[]): Song {
  const by = intervalBetween(song.key, key);
  return regrip({ ...song, key, cards: song.cards.map((card) => transposeCard(card, by)) }, shapes);
}

/** The key's standard cards, followed by any others that the sequence needs to sound the same. */
export function standardCards(song: Song, key: Key): Card[] {
  const played = song.cards.filter(({ id }) => cardUses(song, id) > 0);
  const firstId = nextId(song.cards);
  const standard = standardChords(key).map(
    (chord, index) =>
      [...played, ...song.cards].find((card) => sameChord(chordOf(card), chord)) ??
      chordCard(firstId + index, voicingOfChord(chord, song.setup)),
  );
  const kept = song.cards.filter(
    (card) => (card.type === "mute" || played.includes(card)) && !standard.includes(card),
  );
  return [...standard, ...kept];
}

export function replaceWithStandard(song: Song, key: Key): Song {
  const cards = standardCards(song, key);
  if (cards.length > LIMITS.cards) throw new Refusal("replaceOverflows");
  return { ...song, key, cards };
}
