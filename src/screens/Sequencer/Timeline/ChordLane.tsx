import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Icon } from "../../../components/ui/Icon";
import { Touchable } from "../../../components/ui/Touchable";
import type { CardLook } from "../../../hooks/useCardLooks";
import { useLibrary, useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import type { Ticks } from "../../../lib/rhythm/meter";
import { openSong } from "../../../lib/song/library";
import { gapsBetween, songTicks, within, writableTicks } from "../../../lib/song/timeline";
import { layout } from "../../../themes/layout";
import { themed } from "../../../themes/theme";
import { useArranger, useChordEntry } from "../useArranger";
import { blockStyle, DropMark } from "./Block";
import { ChordBlock } from "./ChordBlock";
import { HEIGHT, overlaps, startsIn, type Stretch } from "./geometry";

interface Props {
  readonly stretch: Stretch;
  readonly looks: readonly CardLook[];
}

/** The piano roll's grid: a tap places that row's chord. */
const RollCells = memo(function RollCells({
  stretch,
  looks,
  end,
}: Props & { readonly end: Ticks }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { unit, write } = useChordEntry();
  return looks.map(({ card, title }, row) =>
    startsIn(stretch, unit).map((start) => (
      <Touchable
        key={`${card.id} ${start}`}
        aria-label={t("sequencer.place", {
          name: title,
          bar: Math.floor(start / stretch.geometry.bar) + 1,
        })}
        testID={`roll-${row}-${start / unit}`}
        onPress={() => write(card, start)}
        style={[
          blockStyle(stretch, { start, length: unit }, row),
          start < end ? styles.vacant : styles.spare,
        ]}
      />
    )),
  );
});

/** Where step entry writes next. At the end of a full song it is a thin caret. */
function Cursor({ stretch }: Pick<Props, "stretch">): ReactNode {
  const styles = useStyles();
  const { unit } = useChordEntry();
  const isLast = useLibrary((library) => writableTicks(openSong(library)) === stretch.to);
  const start = useArranger(({ mode, cursor }) => {
    const here = cursor >= stretch.from && (cursor < stretch.to || isLast);
    return mode === "step" && here ? cursor : null;
  });
  if (start === null) return null;
  const place = blockStyle(stretch, { start, length: unit });
  return (
    <View
      testID="cursor"
      style={[place, layout.untouchable, start < stretch.to ? styles.cursor : styles.caret]}
    />
  );
}

/** It runs a spare bar past the end of the song, where writing a chord adds that bar. */
export function ChordLane({ stretch, looks }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { arranger } = useStores();
  const { rows, bar } = stretch.geometry;
  const end = useLibrary((library) => songTicks(openSong(library)));
  const stored = useLibrary(
    useShallow((library) =>
      openSong(library).chordLane.filter((event) => overlaps(stretch, event)),
    ),
  );
  const events = within(stored, 0, end).filter((event) => overlaps(stretch, event));

  return (
    <View style={{ height: rows > 0 ? rows * HEIGHT.rollRow : HEIGHT.chords }}>
      {rows > 0 ? (
        <RollCells stretch={stretch} looks={looks} end={Math.min(end, stretch.to)} />
      ) : (
        startsIn(stretch, bar)
          .flatMap((start) => gapsBetween(events, start, start + bar))
          .map((gap) => (
            <Touchable
              key={gap.start}
              aria-label={t("sequencer.inBar", {
                name: t("sequencer.rest"),
                bar: Math.floor(gap.start / bar) + 1,
              })}
              testID={gap.start < end ? "gap" : "spare-bar"}
              onPress={() =>
                arranger.setState({ mode: "step", cursor: gap.start, selection: null })
              }
              style={[blockStyle(stretch, gap), gap.start < end ? styles.vacant : styles.spare]}
            >
              <Icon glyph={Plus} size={16} tone="muted" />
            </Touchable>
          ))
      )}
      {events.map((event) => (
        <ChordBlock key={event.id} stretch={stretch} event={event} looks={looks} />
      ))}
      <Cursor stretch={stretch} />
      <DropMark stretch={stretch} lane="chord" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  vacant: { backgroundColor: colors.fill },
  spare: { borderWidth: 1, borderColor: colors.outline },
  cursor: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.muted },
  caret: { width: 4, backgroundColor: colors.muted },
}));
