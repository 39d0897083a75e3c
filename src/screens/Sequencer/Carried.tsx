import { Portal } from "@gorhom/portal";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SHADOW, SPACE, TOUCH } from "../../themes/tokens";
import { useDrag } from "./dragAndDrop";

function Capsule(): ReactNode {
  const styles = useStyles();
  const carried = useDrag((drag) => drag.carried);
  if (!carried) return null;
  return (
    <View
      style={[
        layout.untouchable,
        styles.capsule,
        { left: carried.x - TOUCH / 2, top: carried.y - TOUCH * 1.4 },
      ]}
    >
      <Text variant="control" tone="page" numberOfLines={1}>
        {carried.label}
      </Text>
    </View>
  );
}

/** What is being dragged from the tray, floating just above the finger. */
export function Carried(): ReactNode {
  return (
    <Portal>
      <Capsule />
    </Portal>
  );
}

const useStyles = themed((colors) => ({
  capsule: {
    position: "absolute",
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.text,
    boxShadow: SHADOW,
  },
}));
