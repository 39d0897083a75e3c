import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useLibrary, useSong, useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import { clamp } from "../../../lib/limits";
import { snapNearest, type Ticks } from "../../../lib/rhythm/meter";
import { fitsMeter, patternAt } from "../../../lib/rhythm/pattern";
import { openSong } from "../../../lib/song/library";
import { movePatternEvent } from "../../../lib/song/sequence";
import type { PatternEvent, Span } from "../../../lib/song/song";
import { latestAt, patternSpans, songTicks } from "../../../lib/song/timeline";
import { layout } from "../../../themes/layout";
import { themed } from "../../../themes/theme";
import { SPACE, tint, WARNING } from "../../../themes/tokens";
import { Draggable, type DropPlan } from "../Draggable";
import { blockStyle, DropMark } from "./Block";
import { frameOf, HEIGHT, overlaps, startsIn, type Stretch } from "./geometry";

const WIDTH_FOR_A_SENTENCE = 170;

function PatternBlock({
  stretch,
  span,
}: {
  readonly stretch: Stretch;
  readonly span: PatternEvent & Span;
}): ReactNode {
  const styles = useStyles();
  const { t, patternName } = useWords();
  const { meter } = useSong("meter");
  const pattern = useLibrary(({ patterns }) => patternAt(patterns, span.pattern));
  const name = patternName(pattern);
  const fits = fitsMeter(pattern, meter);
  const roomy = frameOf(stretch, span).width >= WIDTH_FOR_A_SENTENCE;
  return (
    <View
      testID={fits ? "pattern-event" : "fit-warning"}
      style={[blockStyle(stretch, span), styles.block, !fits && styles.misfit]}
    >
      {!fits && (
        <View>
          <Icon glyph={TriangleAlert} size={14} tone={WARNING} />
        </View>
      )}
      <Text
        variant="badge"
        tone={fits ? "text" : WARNING}
        numberOfLines={2}
        centered
        style={layout.shrink}
      >
        {fits
          ? name
          : t(roomy ? "sequencer.misfit.lane" : "sequencer.misfit.short", {
              name,
              own: pattern.meter,
              meter,
            })}
      </Text>
    </View>
  );
}

/**
 * Pressing a bar chooses the pattern from there on. Dragging moves the switch that covers it, but
 * only from the stave where that begins, so that a swipe never moves one that is out of sight.
 */
function PatternBar({
  stretch,
  tick,
  event,
}: {
  readonly stretch: Stretch;
  readonly tick: Ticks;
  readonly event: PatternEvent | undefined;
}): ReactNode {
  const { t } = useWords();
  const { arranger, library } = useStores();
  const { bar, tickWidth } = stretch.geometry;
  const choose = (): void => arranger.select({ lane: "pattern", tick });
  const props = {
    "aria-label": t("sequencer.patternFrom", { bar: tick / bar + 1 }),
    testID: `pattern-bar-${tick / bar + 1}`,
    style: { width: bar * tickWidth },
  };
  if (!event || event.start < stretch.from) return <Touchable onPress={choose} {...props} />;

  const move: DropPlan = (to, from) => {
    const bars = { min: 0, max: songTicks(openSong(library.getState())) - bar };
    const start = clamp(event.start + snapNearest(to.tick - from.tick, bar), bars);
    if (start === event.start) return null;
    return {
      lane: "pattern",
      start,
      length: bar,
      apply: () => arranger.arrange((song) => movePatternEvent(song, event, start)),
    };
  };
  return <Draggable setsOut="sideways" plan={move} onTap={choose} {...props} />;
}

export function PatternLane({ stretch }: { readonly stretch: Stretch }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { lane, end } = useLibrary(
    useShallow((library) => {
      const song = openSong(library);
      return { lane: song.patternLane, end: Math.min(songTicks(song), stretch.to + 1) };
    }),
  );
  const spans = patternSpans(lane, end).filter((span) => overlaps(stretch, span));
  const bare = { start: 0, length: Math.min(lane[0]?.start ?? end, end) };

  return (
    <View style={styles.lane}>
      {overlaps(stretch, bare) && (
        <View style={[styles.bare, blockStyle(stretch, bare)]}>
          <Text variant="fine" tone="muted" numberOfLines={2} centered>
            {t("sequencer.noPattern")}
          </Text>
        </View>
      )}
      {spans.map((span) => (
        <PatternBlock key={span.id} stretch={stretch} span={span} />
      ))}
      {startsIn(stretch, stretch.geometry.bar).map((tick) => (
        <PatternBar key={tick} stretch={stretch} tick={tick} event={latestAt(lane, tick)} />
      ))}
      <DropMark stretch={stretch} lane="pattern" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  lane: { flexDirection: "row", height: HEIGHT.patterns },
  block: {
    flexDirection: "row",
    gap: SPACE.tight,
    paddingHorizontal: SPACE.tight,
    backgroundColor: colors.fill,
  },
  misfit: { backgroundColor: tint(colors[WARNING]) },
  bare: { borderWidth: 1, borderColor: colors.outline },
}));
