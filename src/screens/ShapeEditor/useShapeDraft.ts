import { useState } from "react";
import { type Draft, useDraft } from "../../hooks/useDraft";
import { useLanguage } from "../../hooks/useLanguage";
import { useSong, useStores } from "../../hooks/useStores";
import { type Chord, sameChord, transposeChord } from "../../lib/music/chord";
import { ALL_OPEN, type Frets, sameFrets, soundingSet } from "../../lib/music/frets";
import { type Instrument, withoutCapo } from "../../lib/music/instrument";
import { type Key, transposeKey } from "../../lib/music/key";
import { type Naming, namesFor } from "../../lib/music/naming";
import type { PitchSet } from "../../lib/music/pitch";
import type { Shape, UserShape } from "../../lib/music/shape";
import { type Label, retype, settleLabel } from "../../lib/music/shapeLabel";
import { chordName } from "../../lib/music/spelling";
import { openSong } from "../../lib/song/library";
import { chordOf, type Song } from "../../lib/song/song";
import type { Routes } from "../../routes";

export interface ShapeDraft {
  /** The saved shape that is being edited. */
  readonly original: UserShape | undefined;
  readonly frets: Draft<Frets>;
  readonly instrument: Instrument;
  readonly name: string;
  /** What the grip sounds with no capo, and the song's key as that grip sees it. */
  readonly notes: PitchSet;
  readonly gripKey: Key;
  readonly names: readonly Naming[];
  readonly chord: Chord | null;
  readonly unsaved: boolean;
  setInstrument(instrument: Instrument): void;
  setName(name: string): void;
  pick(chord: Chord): void;
}

type Start = Pick<Shape, "frets" | "instrument" | "name" | "chord">;

/** A new shape drawn from a card starts as that card's chord, since 00000 is both Am7 and C6. */
function newShape({ setup, cards }: Song, params: Routes["ShapeEditor"]): Start {
  const card = cards.find(({ id }) => id === params.cardId);
  const sounding = card ? chordOf(card) : null;
  return {
    frets: params.frets ?? ALL_OPEN,
    instrument: setup.instrument,
    name: params.name ?? "",
    chord: sounding && transposeChord(sounding, -setup.capo),
  };
}

export function useShapeDraft(params: Routes["ShapeEditor"]): ShapeDraft {
  const { library } = useStores();
  const language = useLanguage();
  const { key, setup } = useSong("key", "setup");
  const [original] = useState(() =>
    library.getState().shapes.find(({ id }) => id === params.shapeId),
  );
  const [start] = useState(() => original ?? newShape(openSong(library.getState()), params));

  const frets = useDraft(start.frets);
  const [instrument, setInstrument] = useState(start.instrument);
  const [label, setLabel] = useState<Label>({
    name: start.name,
    chord: start.chord,
    tapped: false,
  });

  const gripKey = transposeKey(key, -setup.capo);
  const notes = soundingSet(frets.value, withoutCapo(instrument));
  const names = namesFor(notes, gripKey);
  // A saved shape's chord was settled with its name, and stands for as long as that name does.
  const settled = label.tapped || label.name === original?.name;
  const { name, chord } = settleLabel({ ...label, tapped: settled }, names, language);

  return {
    original,
    frets,
    instrument,
    name,
    notes,
    gripKey,
    names,
    chord,
    unsaved:
      !sameFrets(frets.value, start.frets) ||
      instrument !== start.instrument ||
      name !== start.name ||
      (label.tapped && !sameChord(chord, start.chord)),
    setInstrument,
    setName: (text) => setLabel(retype(label, text, names)),
    pick: (tapped) => setLabel({ name: chordName(tapped, gripKey), chord: tapped, tapped: true }),
  };
}
