import { type ReactNode, useMemo } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { Text, variantToFit } from "../../../components/ui/Text";
import { useCardLooks } from "../../../hooks/useCardLooks";
import type { Size } from "../../../hooks/useSize";
import { useSong } from "../../../hooks/useStores";
import { indices } from "../../../lib/list";
import { songTicks, writableTicks } from "../../../lib/song/timeline";
import { layout } from "../../../themes/layout";
import { SPACE } from "../../../themes/tokens";
import { chartGeometry, HEIGHT, NAMES_WIDTH, rollGeometry } from "./geometry";
import { Stave } from "./Stave";
import { useScrolling } from "./useScrolling";

interface Props {
  readonly room: Size;
  readonly asRoll: boolean;
}

/** Only the staves near the screen exist, so 256 bars cost what 16 do. */
export function Timeline({ room, asRoll }: Props): ReactNode {
  const song = useSong("bars", "meter");
  const looks = useCardLooks();
  const { meter } = song;
  const rows = looks.length;
  const geometry = useMemo(
    () => (asRoll ? rollGeometry(meter, rows) : chartGeometry(meter, room.width)),
    [asRoll, meter, rows, room.width],
  );
  const { frame, list, playhead, onScroll } = useScrolling(geometry, room);
  const { staveTicks, staveSize } = geometry;
  const end = writableTicks(song);

  const staves = (
    <FlatList
      ref={list}
      testID="timeline"
      horizontal={asRoll}
      data={indices(Math.ceil(end / staveTicks)).map((index) => index * staveTicks)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: staveSize, offset: index * staveSize })}
      renderItem={({ item: from }) => (
        <Stave
          geometry={geometry}
          from={from}
          to={Math.min(end, from + staveTicks)}
          end={Math.min(songTicks(song), from + staveTicks)}
          looks={looks}
          playhead={playhead}
        />
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={asRoll ? onScroll.x : onScroll.y}
      contentContainerStyle={asRoll ? styles.roll : styles.chart}
    />
  );

  return (
    <View ref={frame} collapsable={false} style={layout.fill}>
      {asRoll ? (
        <ScrollView
          scrollEventThrottle={16}
          onScroll={onScroll.y}
          contentContainerStyle={styles.pinned}
        >
          <View style={styles.names}>
            {looks.map(({ card, title, tone }) => (
              <View key={card.id} style={[layout.center, styles.name]}>
                <Text
                  variant={variantToFit(title, NAMES_WIDTH - SPACE.gap, "control")}
                  tone={tone}
                  numberOfLines={2}
                  centered
                >
                  {title}
                </Text>
              </View>
            ))}
          </View>
          {staves}
        </ScrollView>
      ) : (
        staves
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACE.gutter },
  roll: { paddingRight: SPACE.gutter },
  pinned: { flexDirection: "row", paddingBottom: SPACE.gap },
  names: { width: NAMES_WIDTH, paddingTop: HEIGHT.ruler + HEIGHT.patterns },
  name: { height: HEIGHT.rollRow, paddingHorizontal: SPACE.tight },
});
