import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  isValidElement,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";
import { SectionLabel } from "./SectionLabel";

export interface Section<T> {
  readonly label: string | null;
  /** Shown between the label and the items. */
  readonly intro?: ReactElement;
  readonly items: readonly T[];
}

interface Props<T> {
  readonly sections: readonly Section<T>[];
  readonly renderItem: (item: T) => ReactNode;
  /** The list returns to its top whenever this changes. */
  readonly topic?: string;
}

/** About a row beyond each edge. */
const DRAW_DISTANCE = 100;

/** A list of any length under section labels. Empty sections are left out. */
export function List<T extends object>({ sections, renderItem, topic }: Props<T>): ReactNode {
  const list = useRef<FlashListRef<T | ReactElement>>(null);
  const scrolled = useRef(0);
  // A browser gives a covered screen no room, and FlashList would then draw every row to fill it.
  const [hasRoom, setHasRoom] = useState(true);
  useEffect(() => {
    if (topic !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);

  const rows = sections.flatMap<T | ReactElement>(({ label, intro, items }) => {
    const content = intro ? [intro, ...items] : items;
    return label && content.length > 0
      ? [<SectionLabel key="label">{label}</SectionLabel>, ...content]
      : content;
  });
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.width > 0)}
    >
      {hasRoom && (
        <FlashList
          drawDistance={DRAW_DISTANCE}
          onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
          onLoad={() => list.current?.scrollToOffset({ offset: scrolled.current, animated: false })}
          ref={list}
          data={rows}
          getItemType={(row) => (isValidElement(row) ? "element" : "item")}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <View style={[layout.column, styles.row]}>
              {isValidElement(item) ? item : renderItem(item)}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACE.gap },
  row: { paddingBottom: SPACE.gap },
});
