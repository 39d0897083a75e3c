import { StyleSheet } from "react-native";
import { COLUMN, SPACE } from "./tokens";

/** The arrangements that every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.gap },
  wrap: { flexDirection: "row", alignItems: "center", gap: SPACE.gap, flexWrap: "wrap" },
  stack: { gap: SPACE.gap },
  trailing: { marginLeft: "auto" },
  column: { width: "100%", maxWidth: COLUMN, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  padded: { paddingVertical: SPACE.inset },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  untouchable: { pointerEvents: "none" },
});
