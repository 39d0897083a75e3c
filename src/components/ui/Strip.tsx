import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";

/** A row of capsules that scrolls sideways, out to the edges of the screen. */
export function Strip({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.row, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  content: { paddingHorizontal: SPACE.gutter },
});
