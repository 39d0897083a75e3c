import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { clamp } from "../../lib/limits";
import { indices } from "../../lib/list";
import { themed, useColors } from "../../themes/theme";
import { RADIUS, SUCCESS, type Tone } from "../../themes/tokens";

const SCALE = { min: -50, max: 50 };
const RADIANS_PER_CENT = 0.02;
const HUB = 16;

interface Props {
  /** Null lets the needle rest. */
  readonly cents: number | null;
  readonly tone: Tone;
  readonly radius: number;
}

export function Dial({ cents, tone, radius }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = 2 * radius * Math.sin(SCALE.max * RADIANS_PER_CENT) + HUB;
  const angle = clamp(cents ?? 0, SCALE) * RADIANS_PER_CENT;
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${angle}rad`, { duration: 120 }) }],
  }));

  const ticks = (marks: readonly number[], length: number): string =>
    marks
      .map((mark) => {
        const [x, y] = [Math.sin(mark * RADIANS_PER_CENT), Math.cos(mark * RADIANS_PER_CENT)];
        return `M${width / 2 + x * (radius - 3)} ${radius - y * (radius - 3)}l${-x * length} ${y * length}`;
      })
      .join("");

  return (
    <View aria-hidden style={[styles.dial, { width, height: radius + HUB / 2 }]}>
      <Svg width={width} height={radius} strokeLinecap="round">
        <Path
          d={ticks(
            indices(21).map((index) => SCALE.min + index * 5),
            11,
          )}
          stroke={colors.control}
          strokeWidth={2}
        />
        <Path d={ticks([-50, -25, 25, 50], 22)} stroke={colors.muted} strokeWidth={2} />
        <Path d={ticks([0], 22)} stroke={colors[SUCCESS]} strokeWidth={5} />
      </Svg>
      <Animated.View
        testID="tuner-needle"
        style={[styles.needle, { height: radius - 34, backgroundColor: colors[tone] }, turned]}
      />
      <View style={styles.hub} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  dial: { alignItems: "center" },
  needle: {
    position: "absolute",
    bottom: HUB / 2,
    width: 4,
    borderRadius: RADIUS.capsule,
    transformOrigin: "bottom",
  },
  hub: {
    position: "absolute",
    bottom: 0,
    width: HUB,
    height: HUB,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.text,
  },
}));
