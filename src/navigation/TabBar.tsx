import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import AudioLines from "lucide-react-native/icons/audio-lines";
import ChartNoAxesGantt from "lucide-react-native/icons/chart-no-axes-gantt";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../components/ui/Icon";
import { Text } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import { useViewport } from "../hooks/useViewport";
import { useWords } from "../hooks/useWords";
import { layout } from "../themes/layout";
import { themed } from "../themes/theme";
import { RADIUS, SHADOW, SPACE, TOUCH } from "../themes/tokens";

const TABS = [
  ["palette", LayoutGrid],
  ["sequencer", ChartNoAxesGantt],
  ["patterns", AudioLines],
  ["songs", Library],
] as const;

/** It looks afloat but takes its own room, so nothing ever lies under it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { short } = useViewport();
  return (
    <View
      style={[
        styles.dock,
        { paddingBottom: Math.max(insets.bottom, short ? SPACE.tight : SPACE.gap) },
      ]}
    >
      <View role="tablist" style={styles.bar}>
        {TABS.map(([name, icon]) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? "text" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={[layout.center, styles.tab, short && styles.flat, selected && styles.selected]}
            >
              <Icon glyph={icon} size={21} tone={tone} />
              <Text variant="badge" tone={tone}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: { alignItems: "center", paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tight },
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 520,
    padding: 3,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: SHADOW,
  },
  tab: { flexGrow: 1, gap: 2, minWidth: 60, minHeight: 50, borderRadius: RADIUS.capsule },
  flat: { flexDirection: "row", gap: 6, minHeight: TOUCH },
  selected: { backgroundColor: colors.fill },
}));
