import { mapChanged } from "../list";
import { bestGrip, findShape } from "../music/builtinShapes";
import { type Chord, sameChord, transposeChord } from "../music/chord";
import { type Frets, LAST_FRET, sameFrets, slide, soundingSet } from "../music/frets";
import { type Setup, withoutCapo } from "../music/instrument";
import { pitchClass, type PitchSet, type Semitones, transposeSet } from "../music/pitch";
import { type Shape, shapeShift, soundingChord } from "../music/shape";
import type { Card, Song, Voicing } from "./song";

/** A shape played exactly as drawn on this setup. */
export function voicingOfShape(shape: Shape, setup: Setup): Voicing {
  return {
    chord: soundingChord(shape, setup),
    frets: shape.frets,
    origin: shape.id === null ? null : { shapeId: shape.id, shift: shapeShift(shape, setup) },
  };
}

export function voicingOfChord(chord: Chord, setup: Setup): Voicing {
  return { chord, frets: bestGrip(chord, setup), origin: null };
}

/** Whether the card already plays this shape as drawn. */
export function playsShape(card: Card, shape: Shape, setup: Setup): boolean {
  if (card.type !== "chord" || !sameFrets(card.frets, shape.frets)) return false;
  return shape.builtin
    ? sameChord(card.chord, soundingChord(shape, setup))
    : card.origin?.shapeId === shape.id;
}

/** The notes that a card made from this shape is meant to sound. */
export function wantedNotes(shape: Shape, shift: Semitones): PitchSet {
  return transposeSet(soundingSet(shape.frets, withoutCapo(shape.instrument)), shift);
}

/** The shape as drawn if that sounds right, or else the user's shape at its nearest slide. */
function heldAt(shape: Shape, shift: Semitones, setup: Setup): Frets | undefined {
  const wanted = wantedNotes(shape, shift);
  const reach = shape.builtin ? 0 : LAST_FRET;
  for (let distance = 0; distance <= reach; distance++) {
    for (const frets of [slide(shape.frets, -distance), slide(shape.frets, distance)]) {
      if (frets && soundingSet(frets, setup) === wanted) return frets;
    }
  }
  return undefined;
}

/**
 * A card's grip depends only on its chord, its origin and the setup, never on how it got there.
 * That is why going back always restores the user's shape.
 */
function gripFor({ chord, frets, origin }: Voicing, setup: Setup, shapes: readonly Shape[]): Frets {
  const shape = origin && findShape(origin.shapeId, shapes);
  return (
    (shape && heldAt(shape, origin.shift, setup)) ??
    (chord && bestGrip(chord, setup)) ??
    shape?.frets ??
    frets
  );
}

/** Gives every card the grip for its chord on the song's setup. */
export function regrip(song: Song, shapes: readonly Shape[]): Song {
  const cards = mapChanged(song.cards, (card) => {
    if (card.type !== "chord") return card;
    const frets = gripFor(card, song.setup, shapes);
    return sameFrets(frets, card.frets) ? card : { ...card, frets };
  });
  return { ...song, cards };
}

/** Moves what the card should sound. Its grip follows in `regrip`. */
export function transposeCard(card: Card, by: Semitones): Card {
  if (card.type !== "chord") return card;
  const { chord, origin } = card;
  return {
    ...card,
    chord: chord && transposeChord(chord, by),
    origin: origin && { ...origin, shift: pitchClass(origin.shift + by) },
  };
}

/** The chords stay, and the grips change. */
export function changeSetup(song: Song, setup: Setup, shapes: readonly Shape[]): Song {
  return regrip({ ...song, setup }, shapes);
}
