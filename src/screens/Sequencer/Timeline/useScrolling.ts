import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { FlatList, ScrollViewProps, View } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useFrames } from "../../../hooks/useFrames";
import type { Size } from "../../../hooks/useSize";
import { usePlayer, useStores } from "../../../hooks/useStores";
import { clamp } from "../../../lib/limits";
import type { Ticks } from "../../../lib/rhythm/meter";
import { openSong } from "../../../lib/song/library";
import { writableTicks } from "../../../lib/song/timeline";
import { useDrag } from "../dragAndDrop";
import { type Geometry, NAMES_WIDTH, spotAt } from "./geometry";

interface Scrolling {
  readonly frame: RefObject<View | null>;
  readonly list: RefObject<FlatList<Ticks> | null>;
  readonly playhead: SharedValue<number>;
  readonly onScroll: Readonly<Record<"x" | "y", ScrollViewProps["onScroll"]>>;
}

/**
 * Keeps the playhead and the cursor in view, and tells drags where the timeline has scrolled to.
 * It notes the first bar in view, and returns to it when the bars are laid out anew.
 */
export function useScrolling(geometry: Geometry, room: Size): Scrolling {
  const { player, arranger, library } = useStores();
  const { rows, bar, staveTicks, staveSize } = geometry;
  const axis = rows > 0 ? "x" : "y";
  const staveBars = staveTicks / bar;
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Ticks>>(null);
  const scrolled = useRef({ x: 0, y: 0 });
  const playingStave = useRef(-1);
  const playhead = useSharedValue(-1);

  function reveal(tick: Ticks): void {
    const now = scrolled.current[axis];
    const visible = axis === "x" ? room.width - NAMES_WIDTH : room.height;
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
      const stave = Math.floor(place / staveTicks);
      playhead.set(place);
      // The bars hold still under a finger that is aiming at one.
      if (useDrag.getState().drop) return;
      if (place >= 0 && stave !== playingStave.current) reveal(place);
      playingStave.current = stave;
    },
  );

  const seek = useEffectEvent(reveal);
  useEffect(
    () =>
      arranger.subscribe(({ sought }, before) => {
        // A frame later, the bar that a step added is there to scroll to.
        if (sought !== before.sought) requestAnimationFrame(() => seek(sought.tick));
      }),
    [arranger],
  );

  useEffect(() => {
    const offset = Math.floor(arranger.getState().firstBar / staveBars) * staveSize;
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset, animated: false }));
  }, [arranger, staveBars, staveSize]);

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
                writableTicks(openSong(library.getState())),
                x - origin.x + scrolled.current.x,
                y - origin.y + scrolled.current.y,
              ),
      },
    });
    return () => useDrag.setState({ surface: null, drop: null, carried: null });
  }, [geometry, room, library]);

  function noteScroll(along: "x" | "y", offset: number): void {
    scrolled.current[along] = offset;
    if (along !== axis) return;
    const firstBar = Math.max(0, Math.round(offset / staveSize)) * staveBars;
    if (firstBar !== arranger.getState().firstBar) arranger.setState({ firstBar });
  }

  return {
    frame,
    list,
    playhead,
    onScroll: {
      x: ({ nativeEvent }) => noteScroll("x", nativeEvent.contentOffset.x),
      y: ({ nativeEvent }) => noteScroll("y", nativeEvent.contentOffset.y),
    },
  };
}
