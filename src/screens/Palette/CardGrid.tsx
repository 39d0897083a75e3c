import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { useStore } from "zustand";
import { ChordCard } from "../../components/ChordCard";
import { IconButton } from "../../components/ui/Button";
import { Measured } from "../../components/ui/Measured";
import { Text } from "../../components/ui/Text";
import { type CardLook, useCardLooks } from "../../hooks/useCardLooks";
import type { Size } from "../../hooks/useSize";
import { useLibrary, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { moveCard } from "../../lib/song/palette";
import type { CardId } from "../../lib/song/song";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";
import { AddTile } from "./AddTile";
import { CardMenu } from "./CardMenu";
import { gridLayout } from "./geometry";

const LONG_PRESS_MS = 400;

function Grid({ room }: { readonly room: Size }): ReactNode {
  const { t } = useWords();
  const { library, cardMode } = useStores();
  const mode = useStore(cardMode);
  const looks = useCardLooks();
  const size = useLibrary(({ settings }) => settings.diagramSize);
  const [menuFor, setMenuFor] = useState<CardId | null>(null);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useRef(0);

  const { columns, width, height } = gridLayout(
    { ...room, width: room.width - 2 * SPACE.gutter },
    size,
  );
  const rowHeight = height + SPACE.gap;
  const editing = mode === "edit";
  const overflows = Math.ceil(looks.length / columns) * rowHeight > room.height;
  const menuLook = looks.find(({ card }) => card.id === menuFor);

  const renderCard = useCallback<SortableGridRenderItem<CardLook>>(
    ({ item, index }) => (
      <ChordCard
        look={item}
        place={index}
        mode={mode}
        width={width}
        height={height}
        onMenu={mode === "edit" ? setMenuFor : undefined}
      />
    ),
    [mode, width, height],
  );
  const turnPage = (by: 1 | -1): void => {
    const rows = Math.max(1, Math.floor(room.height / rowHeight) - 1);
    scroller.current?.scrollTo({ y: Math.max(0, scrolled.current + by * rows * rowHeight) });
  };

  // The tile takes the free place in the last row, or starts a new one.
  const lastRow = looks.length % columns;
  return (
    <>
      <Animated.ScrollView
        ref={scroller}
        testID="palette-scroll"
        scrollEnabled={editing}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.content}
      >
        <Sortable.Grid
          data={looks}
          columns={columns}
          rowGap={SPACE.gap}
          columnGap={SPACE.gap}
          keyExtractor={keyOf}
          renderItem={renderCard}
          sortEnabled={editing}
          dragActivationDelay={LONG_PRESS_MS}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          scrollableRef={scroller}
          // It runs on every frame for as long as it is enabled.
          autoScrollEnabled={editing && overflows}
          onDragEnd={({ key, fromIndex, toIndex }) =>
            fromIndex === toIndex
              ? setMenuFor(Number(key))
              : library.editSong((song) => moveCard(song, Number(key), toIndex))
          }
        />
        {editing && (
          <>
            <AddTile
              style={{
                width,
                height,
                marginLeft: lastRow * (width + SPACE.gap),
                marginTop: lastRow > 0 ? -height : SPACE.gap,
              }}
            />
            <Text variant="caption" tone="muted" centered style={styles.hint}>
              {t("palette.hint")}
            </Text>
          </>
        )}
      </Animated.ScrollView>
      {!editing && overflows && (
        <View style={[layout.row, styles.content, styles.pager]}>
          <IconButton
            icon={ChevronUp}
            label={t("palette.scrollUp")}
            look="soft"
            testID="page-up"
            onPress={() => turnPage(-1)}
            style={layout.fill}
          />
          <IconButton
            icon={ChevronDown}
            label={t("palette.scrollDown")}
            look="soft"
            testID="page-down"
            onPress={() => turnPage(1)}
            style={layout.fill}
          />
        </View>
      )}
      {menuLook && <CardMenu look={menuLook} onClose={() => setMenuFor(null)} />}
    </>
  );
}

function keyOf({ card }: CardLook): string {
  return String(card.id);
}

export function CardGrid(): ReactNode {
  return <Measured>{(room) => <Grid room={room} />}</Measured>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  pager: { paddingTop: SPACE.gap },
  hint: { marginTop: SPACE.gap },
});
