import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { FlatList, ScrollViewProps, View } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useFrames } from "../../../hooks/useFrames";
import type { Size } from "../../../hooks/useSize";
import { usePlayer, useStores } from "../../../hooks/useStores";
import { clamp } from "../../../lib/limits";
import type { Ticks } from "../../../lib/rhythm/meter";
import { useDrag } from "../dragAndDrop";
import { type Geometry, NAMES_WIDTH, spotAt } from "./geometry";

interface Scrolling {
  readonly frame: RefObject<View | null>;
  readonly list: RefObject<FlatList<Ticks> | null>;
  readonly playhead: SharedValue<number>;
  readonly onScroll: Readonly<Record<"x" | "y", ScrollViewProps["onScroll"]>>;
}

/** Keeps the playhead and the cursor in view, and tells drags where the timeline has scrolled to. */
export function useScrolling(geometry: Geometry, room: Size): Scrolling {
  const { player, arranger } = useStores();
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Ticks>>(null);
  const scrolled = useRef({ x: 0, y: 0 });
  const playingStave = useRef(-1);
  const playhead = useSharedValue(-1);

  function reveal(tick: Ticks): void {
    const { rows, staveTicks, staveSize } = geometry;
    const [now, visible] =
      rows > 0 ? [scrolled.current.x, room.width - NAMES_WIDTH] : [scrolled.current.y, room.height];
    const start = Math.floor(tick / staveTicks) * staveSize;
    // A reader wants the next stave too, where there is room for it.
    const offset = clamp(now, { min: start + 2 * staveSize - visible, max: start });
    if (offset !== now)
      list.current?.scrollToOffset({ offset, animated: Math.abs(offset - now) <= visible });
  }

  useFrames(
    usePlayer(({ activity }) => activity === "song"),
    () => {
      const place = player.songPosition()?.place ?? -1;
      const stave = Math.floor(place / geometry.staveTicks);
      playhead.set(place);
      if (place >= 0 && stave !== playingStave.current) reveal(place);
      playingStave.current = stave;
    },
  );

  const revealCursor = useEffectEvent(() => reveal(arranger.getState().cursor));
  useEffect(
    () =>
      arranger.subscribe(({ cursor, mode, selection }, before) => {
        const stepped =
          cursor !== before.cursor &&
          selection === before.selection &&
          (mode === "step" || cursor === 0);
        // A frame later, the bar that the step added is there to scroll to.
        if (stepped) requestAnimationFrame(() => revealCursor());
      }),
    [arranger],
  );

  useEffect(() => {
    let origin = { x: 0, y: 0 };
    useDrag.setState({
      surface: {
        measure: () =>
          frame.current?.measure((_x, _y, _width, _height, x, y) => (origin = { x, y })),
        spotAt: (x, y) =>
          y < origin.y || y > origin.y + room.height
            ? null
            : spotAt(
                geometry,
                x - origin.x + scrolled.current.x,
                y - origin.y + scrolled.current.y,
              ),
      },
    });
    return () => useDrag.setState({ surface: null, drop: null, carried: null });
  }, [geometry, room]);

  return {
    frame,
    list,
    playhead,
    onScroll: {
      x: ({ nativeEvent }) => (scrolled.current.x = nativeEvent.contentOffset.x),
      y: ({ nativeEvent }) => (scrolled.current.y = nativeEvent.contentOffset.y),
    },
  };
}
