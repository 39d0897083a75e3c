import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useViewport } from "../../hooks/useViewport";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";

/** Two groups, side by side where there is room and stacked where there is not. */
export function Panes({
  first,
  children,
}: {
  readonly first: ReactNode;
  readonly children: ReactNode;
}): ReactNode {
  const { wide } = useViewport();
  const pane = [layout.stack, wide && layout.fill];
  return (
    <View style={wide ? styles.beside : layout.stack}>
      <View style={pane}>{first}</View>
      <View style={pane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: "row", gap: SPACE.gutter } });
