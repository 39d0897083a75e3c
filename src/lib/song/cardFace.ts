import { transposeChord } from "../music/chord";
import { type Degree, degreeOf } from "../music/degree";
import { sameFrets, slide, soundingSet } from "../music/frets";
import { transposeKey } from "../music/key";
import { type Shape, shapeShift, type UserShape } from "../music/shape";
import { chordName, spellNotes } from "../music/spelling";
import type { ChordCard, Song } from "./song";
import { wantedNotes } from "./voicing";

/**
 * How a card relates to the user's shape that it came from: played as saved; shifted by a capo,
 * the instrument or a slide; replaced by a built-in grip; or stuck where it could not follow.
 */
type Fit = "exact" | "shifted" | "replaced" | "stuck";

/** What is printed on a chord card. It always describes what the card really sounds. */
export interface CardFace {
  readonly title: string;
  readonly degree: Degree | null;
  /** Under a capo, the chord that the grip gives without one. */
  readonly gripName: string | null;
  readonly own: { readonly shape: UserShape; readonly fit: Fit } | null;
}

type Context = Pick<Song, "key" | "setup">;

function fitOf(card: ChordCard, shape: Shape, { setup }: Context): Fit {
  if (soundingSet(card.frets, setup) === wantedNotes(shape, card.origin?.shift ?? 0)) {
    const asDrawn = sameFrets(card.frets, shape.frets);
    if (asDrawn && shapeShift(shape, setup) === 0 && card.origin?.shift === 0) return "exact";
    if (isSlideOf(card, shape)) return "shifted";
  }
  return card.chord ? "replaced" : "stuck";
}

function isSlideOf(card: ChordCard, shape: Shape): boolean {
  const by = Math.max(...card.frets) - Math.max(...shape.frets);
  const slid = slide(shape.frets, by);
  return slid !== null && sameFrets(slid, card.frets);
}

function soundName({ chord, frets }: ChordCard, { key, setup }: Context): string {
  return chord ? chordName(chord, key) : spellNotes(soundingSet(frets, setup), null, key);
}

export function cardFace(
  card: ChordCard,
  song: Context,
  userShapes: readonly UserShape[],
): CardFace {
  const { key, setup } = song;
  const { chord, origin } = card;
  const shape = origin && userShapes.find(({ id }) => id === origin.shapeId);
  const own = shape ? { shape, fit: fitOf(card, shape, song) } : null;
  const soundsAsSaved =
    own?.fit === "exact" || (own?.fit === "stuck" && shapeShift(own.shape, setup) === 0);
  const gripKey = transposeKey(key, -setup.capo);
  return {
    title: soundsAsSaved ? own.shape.name : soundName(card, song),
    degree: chord && degreeOf(chord, key),
    gripName:
      chord && setup.capo > 0 ? chordName(transposeChord(chord, -setup.capo), gripKey) : null,
    own,
  };
}
