import type { ReactNode } from "react";
import { View } from "react-native";
import { themed } from "../../themes/theme";
import { RADIUS } from "../../themes/tokens";

interface Props {
  readonly label: string;
  readonly fraction: number;
  readonly testID: string;
}

export function ProgressBar({ label, fraction, testID }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { flexGrow: 1, borderRadius: RADIUS.capsule, backgroundColor: colors.outline },
  done: { height: 6, borderRadius: RADIUS.capsule, backgroundColor: colors.text },
}));
