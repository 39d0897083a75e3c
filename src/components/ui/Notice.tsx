import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, tint, WARNING } from "../../themes/tokens";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  readonly text: string;
  readonly icon?: Glyph;
  readonly testID?: string;
  readonly children?: ReactNode;
}

/** Something to know that stops nothing. */
export function Notice({ text, icon = TriangleAlert, testID, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" testID={testID} style={[layout.row, styles.notice]}>
      <Icon glyph={icon} size={16} tone={WARNING} />
      <Text variant="caption" tone={WARNING} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  notice: {
    paddingLeft: SPACE.inset,
    borderRadius: RADIUS.block,
    backgroundColor: tint(colors[WARNING]),
  },
  text: { flex: 1, paddingVertical: SPACE.gap, paddingRight: SPACE.gap },
}));
