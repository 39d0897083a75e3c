import { useStore } from "zustand";
import { useSong, useStores } from "../../hooks/useStores";
import { barTicks, beatTicks, type Ticks } from "../../lib/rhythm/meter";
import { openSong } from "../../lib/song/library";
import { placeChord } from "../../lib/song/sequence";
import type { Card } from "../../lib/song/song";
import { endOf, stepFrom } from "../../lib/song/timeline";
import { fingeringOf } from "../../lib/sound/stroke";
import type { ArrangerState } from "../../stores/arrangerStore";

export function useArranger<T>(select: (state: ArrangerState) => T): T {
  return useStore(useStores().arranger, select);
}

interface ChordEntry {
  /** How long a new chord is. */
  readonly unit: Ticks;
  /** Strums the card, unless that would stop the song. */
  audition(card: Card): void;
  /** Writes the chord and puts the cursor after it. */
  write(card: Card, start: Ticks): void;
}

export function useChordEntry(): ChordEntry {
  const { arranger, player, library } = useStores();
  const { meter } = useSong("meter");
  const unit = useArranger((state) => state.unit) === "bar" ? barTicks(meter) : beatTicks(meter);
  function audition(card: Card): void {
    if (player.getState().activity === null)
      player.strum(fingeringOf(card, openSong(library.getState()).setup));
  }
  return {
    unit,
    audition,
    write(card, start) {
      audition(card);
      const step = stepFrom(start, unit);
      arranger.arrange((song) => placeChord(song, card.id, step), endOf(step));
    },
  };
}
