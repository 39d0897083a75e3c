import { useState } from "react";
import { type Pattern, patternAt } from "../lib/rhythm/pattern";
import { openSong } from "../lib/song/library";
import { uniqueName } from "../lib/text";
import { useFrames } from "./useFrames";
import { useLibrary, usePlayer, useStores } from "./useStores";
import { useWords } from "./useWords";

export function useActivePattern(): Pattern {
  return useLibrary((library) => patternAt(library.patterns, openSong(library).activePattern));
}

/** Whether a card is held. An ordinary button misses a second finger, so it is then made `instant`. */
export function useHolding(): boolean {
  return usePlayer(({ activity }) => activity === "held");
}

/** The active pattern, except while a switch to it is waiting for the next bar. */
export function useSoundingPattern(): Pattern {
  const { player } = useStores();
  const [sounding, setSounding] = useState<Pattern | null>(null);
  const held = useHolding();
  useFrames(held, () => setSounding((held && player.groovePosition()?.pattern) || null));
  const active = useActivePattern();
  return sounding ?? active;
}

/** Numbers a name that a preset or one of the user's patterns already shows. */
export function useFreePatternName(): (wanted: string) => string {
  const { library } = useStores();
  const { patternName } = useWords();
  return (wanted) => uniqueName(wanted, library.getState().patterns.map(patternName));
}
