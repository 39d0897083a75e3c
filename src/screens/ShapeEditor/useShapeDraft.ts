import { useState } from "react";
import { type Draft, useDraft } from "../../hooks/useDraft";
import { useLanguage } from "../../hooks/useLanguage";
import { useSong, useStores } from "../../hooks/useStores";
import { type Chord, sameChord } from "../../lib/music/chord";
import { ALL_OPEN, type Frets, sameFrets, soundingSet } from "../../lib/music/frets";
import { type Instrument, withoutCapo } from "../../lib/music/instrument";
import { type Key, transposeKey } from "../../lib/music/key";
import { type Naming, namesFor } from "../../lib/music/naming";
import type { PitchSet } from "../../lib/music/pitch";
import type { UserShape } from "../../lib/music/shape";
import { chordName } from "../../lib/music/spelling";
import { readChord } from "../../lib/music/typed/readChord";
import { nameProblem } from "../../lib/text";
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
  /** The tapped name, else the typed one if it fits, else the best. */
  readonly chord: Chord | null;
  readonly unsaved: boolean;
  setInstrument(instrument: Instrument): void;
  setName(name: string): void;
  pick(chord: Chord): void;
}

export function useShapeDraft(params: Routes["ShapeEditor"]): ShapeDraft {
  const { library } = useStores();
  const language = useLanguage();
  const { key, setup } = useSong("key", "setup");
  const [original] = useState(() =>
    library.getState().shapes.find(({ id }) => id === params.shapeId),
  );
  const start = original ?? {
    frets: params.frets ?? ALL_OPEN,
    instrument: setup.instrument,
    name: params.name ?? "",
    chord: null,
  };

  const frets = useDraft(start.frets);
  const [instrument, setInstrument] = useState(start.instrument);
  const [label, setLabel] = useState({ name: start.name, picked: start.chord });

  const gripKey = transposeKey(key, -setup.capo);
  const notes = soundingSet(frets.value, withoutCapo(instrument));
  const names = namesFor(notes, gripKey);
  const fits = (chord: Chord | null): boolean =>
    names.some((naming) => sameChord(naming.chord, chord));

  // A name that a tap filled in goes when the grip stops sounding it. The user's own words stay.
  const { picked } = label;
  const outdated = picked !== null && !fits(picked) && label.name === chordName(picked, gripKey);
  const name = outdated ? "" : label.name;
  const typed = nameProblem(name)
    ? []
    : [name, name.trim().split(/\s/)[0] ?? ""].flatMap(
        (text) => readChord(text, language)?.chords ?? [],
      );
  const chord = [picked, ...typed].find(fits) ?? names[0]?.chord ?? null;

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
      picked !== start.chord,
    setInstrument,
    setName: (text) => setLabel({ name: text, picked: outdated ? null : picked }),
    pick: (tapped) => setLabel({ name: chordName(tapped, gripKey), picked: tapped }),
  };
}
