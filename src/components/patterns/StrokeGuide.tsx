import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useGrooveMark } from "../../hooks/useGrooveMark";
import { useSoundingPattern } from "../../hooks/usePatterns";
import { useSize } from "../../hooks/useSize";
import { clamp } from "../../lib/limits";
import { stepsPerBeat } from "../../lib/rhythm/meter";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, tint } from "../../themes/tokens";
import { BeatDots } from "./BeatDots";
import { LINE_HEIGHT, StrokeLine } from "./StrokeLine";

const STEP_WIDTH = { min: 10, max: 36 };

/** The beat and the current stroke, for a learner's hand to follow. A long pattern turns its pages. */
export function StrokeGuide(): ReactNode {
  const styles = useStyles();
  const pattern = useSoundingPattern();
  const step = useGrooveMark("step");
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const stepWidth = clamp(Math.floor(width / pattern.steps.length), STEP_WIDTH);
  const beat = stepsPerBeat(pattern);
  const fitting = Math.floor(width / stepWidth);
  const page =
    fitting >= pattern.steps.length ? fitting : Math.max(beat, fitting - (fitting % beat));

  const turned = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.floor(Math.max(0, step.get()) / page) * page * stepWidth }],
  }));
  const onStep = useAnimatedStyle(() => ({
    opacity: step.get() < 0 ? 0 : 1,
    transform: [{ translateX: step.get() * stepWidth }],
  }));

  return (
    <View style={layout.row} testID="stroke-guide">
      <View style={styles.window} onLayout={onLayout}>
        <Animated.View style={turned}>
          <Animated.View testID="stroke-mark" style={[styles.mark, { width: stepWidth }, onStep]} />
          <StrokeLine pattern={pattern} stepWidth={stepWidth} />
        </Animated.View>
      </View>
      <BeatDots meter={pattern.meter} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  window: { flex: 1, height: LINE_HEIGHT, overflow: "hidden" },
  mark: {
    position: "absolute",
    height: LINE_HEIGHT,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.tonic,
    backgroundColor: tint(colors.tonic),
  },
}));
