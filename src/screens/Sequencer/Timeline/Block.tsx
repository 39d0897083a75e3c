import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Span } from "../../../lib/song/song";
import { endOf } from "../../../lib/song/timeline";
import { layout } from "../../../themes/layout";
import { useColors } from "../../../themes/theme";
import { RADIUS, tint } from "../../../themes/tokens";
import { type Drop, useDrag } from "../dragAndDrop";
import { frameOf, HEIGHT, overlaps, type Stretch } from "./geometry";

/** Places a span in its lane or its row of the roll. An end that runs on into another stave is square. */
export function blockStyle(
  stretch: Stretch,
  span: Span,
  row?: number | null,
): StyleProp<ViewStyle> {
  return [
    styles.block,
    frameOf(stretch, span),
    typeof row === "number" && { top: row * HEIGHT.rollRow + 2, height: HEIGHT.rollRow - 3 },
    span.start < stretch.from && styles.continued,
    endOf(span) > stretch.to && styles.continues,
  ];
}

/** Where the thing being dragged would land. */
export function DropMark({
  stretch,
  lane,
}: {
  readonly stretch: Stretch;
  readonly lane: Drop["lane"];
}): ReactNode {
  const { text } = useColors();
  const drop = useDrag((drag) =>
    drag.drop?.lane === lane && overlaps(stretch, drag.drop) ? drag.drop : null,
  );
  if (!drop) return null;
  return (
    <View
      testID="drop-mark"
      style={[
        blockStyle(stretch, drop, drop.row),
        layout.untouchable,
        styles.mark,
        { borderColor: text, backgroundColor: tint(text) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    top: 2,
    bottom: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.block,
  },
  continued: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0, borderLeftWidth: 0 },
  continues: { borderTopRightRadius: 0, borderBottomRightRadius: 0, borderRightWidth: 0 },
  mark: { borderWidth: 2, borderStyle: "dashed" },
});
