import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, TOUCH } from "../../themes/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  readonly label: string;
  readonly on: boolean;
  readonly onChange: (on: boolean) => void;
  readonly testID: string;
}

const KNOB = 26;
const TRAVEL = 20;

export function SwitchRow({ label, on, onChange, testID }: Props): ReactNode {
  const styles = useStyles();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(on ? TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      testID={testID}
      onPress={() => onChange(!on)}
      style={[layout.row, styles.row]}
    >
      <Text style={layout.fill}>{label}</Text>
      <View style={[styles.track, on && styles.on]}>
        <Animated.View style={[styles.knob, slid]} />
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: TOUCH },
  track: {
    width: KNOB + TRAVEL + 4,
    padding: 2,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.control,
  },
  on: { backgroundColor: colors.text },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.capsule, backgroundColor: colors.page },
}));
