import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSize } from "../../hooks/useSize";
import { clamp, type Range } from "../../lib/limits";
import { themed } from "../../themes/theme";
import { RADIUS, SHADOW, TOUCH } from "../../themes/tokens";

interface Props {
  readonly label: string;
  readonly value: number;
  readonly range: Range;
  /** While the finger moves. */
  readonly onSlide: (value: number) => void;
  /** When it lifts. */
  readonly onChange: (value: number) => void;
  readonly testID: string;
}

const THUMB = 34;

export function Slider({ label, value, range, onSlide, onChange, testID }: Props): ReactNode {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const travel = Math.max(1, (size?.width ?? 0) - THUMB);
  const extent = range.max - range.min;
  const valueAt = (x: number): number =>
    clamp(Math.round(range.min + ((x - THUMB / 2) / travel) * extent), range);
  const left = ((value - range.min) / extent) * travel;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .onUpdate(({ x }) => valueAt(x) !== value && onSlide(valueAt(x)))
    .onEnd(({ x }) => onChange(valueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => onChange(valueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(clamp(value + (nativeEvent.actionName === "increment" ? 5 : -5), range))
        }
        testID={testID}
        onLayout={onLayout}
        style={styles.area}
      >
        <View style={styles.track}>
          <View style={[styles.track, styles.filled, { width: left + THUMB / 2 }]} />
        </View>
        <View style={[styles.thumb, { left }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  area: { flexGrow: 1, height: TOUCH, justifyContent: "center" },
  track: { height: 6, borderRadius: RADIUS.capsule, backgroundColor: colors.outline },
  filled: { backgroundColor: colors.muted },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: 26,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
    boxShadow: SHADOW,
  },
}));
