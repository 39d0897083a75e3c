import type { ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useLibrary, useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import { clamp } from "../../../lib/limits";
import { moveLoopEdge } from "../../../lib/song/bars";
import { openSong } from "../../../lib/song/library";
import type { BarRange } from "../../../lib/song/song";
import { loopOf } from "../../../lib/song/timeline";
import { themed } from "../../../themes/theme";
import { RADIUS, SPACE, tint, TOUCH } from "../../../themes/tokens";
import { Draggable, type DropPlan } from "../Draggable";
import { useArranger } from "../useArranger";
import { blockStyle, DropMark } from "./Block";
import { HEIGHT, overlaps, startsIn, type Stretch } from "./geometry";

const BAND = 26;
/** Keeps a handle at the edge of the song within the screen's gutter. */
const INSET = 6;

function LoopHandle({
  stretch,
  edge,
  tick,
}: {
  readonly stretch: Stretch;
  readonly edge: keyof BarRange;
  readonly tick: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { arranger, library } = useStores();
  const { bar, tickWidth } = stretch.geometry;
  const plan: DropPlan = (to) => {
    const song = openSong(library.getState());
    const line = Math.min(Math.round(to.tick / bar), song.bars);
    if (line * bar === tick) return null;
    const { start, end } = loopOf(moveLoopEdge(song, edge, line));
    return {
      lane: "bar",
      start: start * bar,
      length: (end - start) * bar,
      apply: () => arranger.arrange((current) => moveLoopEdge(current, edge, line)),
    };
  };
  return (
    <Draggable
      setsOut="anyWay"
      plan={plan}
      onTap={() => arranger.select({ lane: "bar", tick: edge === "start" ? tick : tick - bar })}
      aria-label={t(`sequencer.loopEdge.${edge}`)}
      testID={`loop-${edge}`}
      style={[
        styles.handle,
        {
          left: (tick - stretch.from) * tickWidth - TOUCH / 2 + (edge === "start" ? INSET : -INSET),
        },
      ]}
    >
      <View style={styles.grip} />
    </Draggable>
  );
}

/** Bar numbers, and the loop with its two handles. Pressing a bar selects it. */
export function Ruler({ stretch }: { readonly stretch: Stretch }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { arranger, player } = useStores();
  const { from, to, geometry } = stretch;
  const { bar, tickWidth } = geometry;
  // Clamped to just outside the stave, so that moving a far-off edge does not redraw this one.
  const { start, end } = useLibrary(
    useShallow((library) => {
      const loop = loopOf(openSong(library));
      const nearby = { min: from - 1, max: to + 1 };
      return { start: clamp(loop.start * bar, nearby), end: clamp(loop.end * bar, nearby) };
    }),
  );
  const selected = useArranger(({ selection }) =>
    selection?.lane === "bar" ? selection.tick : null,
  );
  const band = { start, length: end - start };

  return (
    <View style={styles.ruler}>
      {overlaps(stretch, band) && <View style={[blockStyle(stretch, band), styles.band]} />}
      {startsIn(stretch, bar).map((tick) => (
        <Touchable
          key={tick}
          role="checkbox"
          aria-checked={tick === selected}
          aria-label={t("sequencer.bar", { number: tick / bar + 1 })}
          testID={`bar-${tick / bar + 1}`}
          onPress={() => {
            if (player.getState().activity === "song") player.playSong(tick / bar);
            arranger.select({ lane: "bar", tick });
          }}
          style={[styles.bar, { width: bar * tickWidth }]}
        >
          <Text
            variant="badge"
            tone={tick === selected ? "page" : "muted"}
            style={[styles.number, tick === selected && styles.selected]}
          >
            {tick / bar + 1}
          </Text>
        </Touchable>
      ))}
      {start >= from && start < to && <LoopHandle stretch={stretch} edge="start" tick={start} />}
      {end > from && end <= to && <LoopHandle stretch={stretch} edge="end" tick={end} />}
      <DropMark stretch={stretch} lane="bar" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  ruler: { flexDirection: "row", height: HEIGHT.ruler },
  band: { top: HEIGHT.ruler - BAND - 1, backgroundColor: tint(colors.tonic) },
  bar: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    paddingLeft: SPACE.gap,
    paddingBottom: 5,
  },
  number: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    overflow: "hidden",
  },
  selected: { backgroundColor: colors.text },
  handle: {
    position: "absolute",
    width: TOUCH,
    height: HEIGHT.ruler,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  grip: { width: 7, height: BAND + 2, borderRadius: RADIUS.capsule, backgroundColor: colors.tonic },
}));
