import { type ReactNode, useEffect, useRef } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

/** A small spring each time `on` turns true. Reanimated leaves it out under reduced motion. */
export function Pop({ on, style, children }: ViewProps & { readonly on: boolean }): ReactNode {
  const scale = useSharedValue(1);
  const wasOn = useRef(on);
  useEffect(() => {
    if (on && !wasOn.current) {
      scale.set(
        withSequence(
          withTiming(0.92, { duration: 40 }),
          withSpring(1, { duration: 180, dampingRatio: 0.6 }),
        ),
      );
    }
    wasOn.current = on;
  }, [on, scale]);
  const popped = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, popped]}>{children}</Animated.View>;
}
