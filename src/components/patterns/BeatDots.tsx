import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useGrooveMark } from "../../hooks/useGrooveMark";
import { indices } from "../../lib/list";
import { beatsPerBar, type Meter } from "../../lib/rhythm/meter";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE } from "../../themes/tokens";

const DOT = 8;

export function BeatDots({ meter }: { readonly meter: Meter }): ReactNode {
  const styles = useStyles();
  const beat = useGrooveMark("beat");
  const onBeat = useAnimatedStyle(() => ({
    opacity: beat.get() < 0 ? 0 : 1,
    transform: [{ translateX: beat.get() * (DOT + SPACE.tight) }],
  }));
  return (
    <View aria-hidden style={styles.dots}>
      {indices(beatsPerBar(meter)).map((index) => (
        <View key={index} style={styles.dot} />
      ))}
      <Animated.View testID="beat-mark" style={[styles.dot, styles.lit, onBeat]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  dots: { flexDirection: "row", gap: SPACE.tight },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.capsule, backgroundColor: colors.control },
  lit: { position: "absolute", backgroundColor: colors.text },
}));
