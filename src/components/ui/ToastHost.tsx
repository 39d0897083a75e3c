import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SHADOW, SPACE } from "../../themes/tokens";
import { Icon } from "./Icon";
import { useOverlays } from "./overlays";
import { Text } from "./Text";

const SHOWN_MS = { news: 2500, warning: 7000 };

/** At the top, where neither the keyboard nor a sheet hides it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useOverlays((overlays) => overlays.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      toast.warning ? SHOWN_MS.warning : SHOWN_MS.news,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[layout.overlay, layout.untouchable, styles.host, { top }]}>
      <View
        role={toast.warning ? "alert" : "status"}
        testID="toast"
        style={[layout.row, styles.toast]}
      >
        <View>
          <Icon glyph={toast.warning ? TriangleAlert : Check} tone="page" />
        </View>
        <Text variant="control" tone="page" style={layout.shrink}>
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  host: { alignItems: "center", padding: SPACE.gap },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.inset,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: SHADOW,
  },
}));
