import { useEffect, useEffectEvent } from "react";
import { bestGrip } from "../lib/music/builtinShapes";
import { tonicChord } from "../lib/music/key";
import type { Pattern } from "../lib/rhythm/pattern";
import type { Card } from "../lib/song/song";
import { fingeringOf } from "../lib/sound/stroke";
import { useSong, useStores } from "./useStores";

/**
 * Loops the pattern for as long as one is given, following every change to it. With no card it plays
 * the key's tonic chord. `onStopped` is called when something else takes the sound.
 */
export function usePatternPreview(
  pattern: Pattern | null,
  card: Card | undefined,
  onStopped: () => void,
): void {
  const { player } = useStores();
  const { key, setup, tempo } = useSong("key", "setup", "tempo");
  const previewing = pattern !== null;

  useEffect(() => {
    if (!pattern) return;
    const tonic = { setup, frets: bestGrip(tonicChord(key), setup) ?? null };
    player.preview({
      pattern,
      tempo: pattern.tempo ?? tempo,
      fingering: card ? fingeringOf(card, setup) : tonic,
    });
  }, [player, pattern, card, key, setup, tempo]);

  const stopped = useEffectEvent(onStopped);
  useEffect(() => {
    if (!previewing) return;
    const unsubscribe = player.subscribe((now, before) => {
      if (before.activity === "preview" && now.activity !== "preview") stopped();
    });
    return () => {
      unsubscribe();
      const { activity } = player.getState();
      if (activity !== "held" && activity !== "song") player.stop();
    };
  }, [player, previewing]);
}
