import { useMemo } from "react";
import { useSong, useStores } from "../../hooks/useStores";
import { type SetupSuggestion, suggestSetup } from "../../lib/music/capo";
import type { Setup } from "../../lib/music/instrument";
import { type Key, sameKey, standardChords } from "../../lib/music/key";
import { paletteChords } from "../../lib/song/song";
import { changeSetup } from "../../lib/song/voicing";

interface SetupChoice extends SetupSuggestion {
  readonly setup: Setup;
  /** How many chords the suggestion counted. */
  readonly total: number;
  choose(setup: Setup): void;
}

/** The song's setup and the suggested one: for the palette, or for another key's standard chords. */
export function useSetup(key: Key): SetupChoice {
  const { library } = useStores();
  const song = useSong("key", "cards", "setup");
  return useMemo(() => {
    const own = paletteChords(song);
    const chords = own.length > 0 && sameKey(key, song.key) ? own : standardChords(key);
    return {
      ...suggestSetup(chords),
      setup: song.setup,
      total: chords.length,
      choose: (setup) =>
        library.editSong((current, { shapes }) => changeSetup(current, setup, shapes)),
    };
  }, [library, song, key]);
}
