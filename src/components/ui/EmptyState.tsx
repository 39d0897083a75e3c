import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useViewport } from "../../hooks/useViewport";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE } from "../../themes/tokens";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  readonly icon: Glyph;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  readonly children?: ReactNode;
}

/** Fills a screen that has nothing to show, or cannot show it. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  const { short } = useViewport();
  return (
    <ScrollView
      testID="empty-state"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.center, styles.content]}
    >
      {!short && (
        <View style={[layout.center, styles.medallion]}>
          <Icon glyph={icon} size={28} />
        </View>
      )}
      <Text role="heading" variant="large" centered>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
      <View style={[layout.wrap, layout.center]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  content: { flexGrow: 1, gap: SPACE.gap, padding: SPACE.gutter },
  medallion: {
    width: 64,
    height: 64,
    marginBottom: SPACE.tight,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  message: { maxWidth: 340, marginBottom: SPACE.gap },
}));
