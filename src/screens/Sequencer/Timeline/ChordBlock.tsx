import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import { Text, variantToFit } from "../../../components/ui/Text";
import type { CardLook } from "../../../hooks/useCardLooks";
import { useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import { snapNearest } from "../../../lib/rhythm/meter";
import type { ChordEvent } from "../../../lib/song/song";
import { endOf } from "../../../lib/song/timeline";
import { themed, useColors } from "../../../themes/theme";
import { RADIUS, tint, TOUCH } from "../../../themes/tokens";
import { Draggable, type DropPlan } from "../Draggable";
import { useArranger } from "../useArranger";
import { blockStyle } from "./Block";
import { frameOf, type Stretch } from "./geometry";

interface Props {
  readonly stretch: Stretch;
  readonly event: ChordEvent;
  readonly looks: readonly CardLook[];
}

/**
 * Drag it to move it, in the roll also to another row. Once selected it no longer gives way to
 * scrolling, and its end can be dragged.
 */
export const ChordBlock = memo(function ChordBlock({ stretch, event, looks }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const { arranger } = useStores();
  const selected = useArranger(
    ({ selection }) => selection?.lane === "chord" && selection.tick === event.start,
  );
  const { bar, beat, rows } = stretch.geometry;
  const place = looks.findIndex(({ card }) => card.id === event.cardId);
  const look = looks[place];
  if (!look) return null;

  const row = rows > 0 ? place : null;
  const color = colors[look.tone];
  const { left, width } = frameOf(stretch, event);
  // A short chord keeps its middle free to be moved by.
  const handleInside = Math.min(TOUCH / 2, width / 3);
  const select = (): void => arranger.select({ lane: "chord", tick: event.start });
  const reshape = (changed: ChordEvent): void => {
    if (!shallow(changed, event)) arranger.reshape(changed);
  };

  const move: DropPlan = (to, from) => {
    const start = Math.max(0, event.start + snapNearest(to.tick - from.tick, beat));
    const moved = { ...event, start, cardId: looks[to.row ?? place]?.card.id ?? event.cardId };
    return { ...moved, lane: "chord", row: to.row, apply: () => reshape(moved) };
  };
  const resize: DropPlan = (to) => {
    const resized = { ...event, length: Math.max(beat, snapNearest(to.tick, beat) - event.start) };
    return { ...resized, lane: "chord", row, apply: () => reshape(resized) };
  };

  return (
    <>
      <Draggable
        setsOut={selected ? "anyWay" : "sideways"}
        plan={move}
        onTap={select}
        role="checkbox"
        aria-checked={selected}
        aria-label={t("sequencer.inBar", {
          name: look.title,
          bar: Math.floor(event.start / bar) + 1,
        })}
        testID="chord-event"
        style={[
          styles.block,
          { borderColor: `${color}80`, backgroundColor: tint(color) },
          selected && { borderWidth: 2, borderColor: colors.text },
          blockStyle(stretch, event, row),
        ]}
      >
        <Text variant={variantToFit(look.title, width - 4, "heading")} numberOfLines={2} centered>
          {look.title}
        </Text>
      </Draggable>
      {selected && endOf(event) <= stretch.to && (
        <Draggable
          setsOut="anyWay"
          plan={resize}
          onTap={select}
          aria-label={t("sequencer.resize")}
          testID="chord-resize"
          style={[
            blockStyle(stretch, event, row),
            styles.handle,
            { left: left + width - handleInside, paddingRight: TOUCH - 2 * handleInside },
          ]}
        >
          <View style={styles.grip} />
        </Draggable>
      )}
    </>
  );
});

const useStyles = themed((colors) => ({
  block: { borderWidth: 1 },
  handle: { width: TOUCH, zIndex: 1 },
  grip: {
    width: 12,
    height: 28,
    borderRadius: RADIUS.capsule,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
}));
