import { useCallback } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { useStores } from "../../hooks/useStores";
import { openSong } from "../../lib/song/library";
import type { Card } from "../../lib/song/song";
import type { Direction } from "../../lib/sound/samples";
import { fingeringOf } from "../../lib/sound/stroke";
import type { CardMode } from "../../stores/stores";

interface CardPress {
  /** Sounds the card and lights it. Call the result on release. */
  readonly press: (side: Direction) => () => void;
  readonly light: Readonly<Record<Direction, SharedValue<number>>>;
}

const FADE = { duration: 260 };

export function useCardPress(card: Card, mode: CardMode): CardPress {
  const { player, library } = useStores();
  const up = useSharedValue(0);
  const down = useSharedValue(0);

  const press = useCallback(
    (side: Direction) => {
      const fingering = fingeringOf(card, openSong(library.getState()).setup);
      const release =
        mode === "pattern"
          ? player.hold(card.id)
          : player.strum(fingering, mode === "play" ? side : "down");
      const halves = mode === "play" ? [{ up, down }[side]] : [up, down];
      for (const half of halves) half.set(1);
      return () => {
        release?.();
        for (const half of halves) half.set(withTiming(0, FADE));
      };
    },
    [player, library, card, mode, up, down],
  );
  return { press, light: { up, down } };
}
