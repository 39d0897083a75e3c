import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type Drop, type Spot, useDrag } from "./dragAndDrop";

/** Says what a drop at `to` would do, for a drag that began at `from`. */
export type DropPlan = (to: Spot, from: Spot) => Drop | null;

interface Props extends ViewProps {
  readonly plan: DropPlan;
  readonly onTap: () => void;
  /** The way that a drag has to set out. A finger that goes the other way scrolls instead. */
  readonly setsOut: keyof typeof WAYS;
  /** The label to float above the finger. */
  readonly carry?: string;
}

const SLOP = 6;

const WAYS = {
  sideways: { touchAction: "pan-y", pan: () => Gesture.Pan().activeOffsetX([-SLOP, SLOP]) },
  vertically: { touchAction: "pan-x", pan: () => Gesture.Pan().activeOffsetY([-SLOP, SLOP]) },
  anyWay: { touchAction: "none", pan: () => Gesture.Pan().minDistance(SLOP) },
} as const;

export function Draggable({ plan, onTap, setsOut, carry, style, ...props }: Props): ReactNode {
  const { pan, touchAction } = WAYS[setsOut];
  const drag = pan()
    .runOnJS(true)
    .onBegin(() => useDrag.getState().surface?.measure())
    .onUpdate(({ absoluteX: x, absoluteY: y, translationX, translationY }) => {
      const { surface } = useDrag.getState();
      const to = surface?.spotAt(x, y);
      const from = surface?.spotAt(x - translationX, y - translationY);
      useDrag.setState({
        drop: to ? plan(to, from ?? to) : null,
        carried: carry === undefined ? null : { label: carry, x, y },
      });
    })
    .onEnd((_, released) => {
      const { drop } = useDrag.getState();
      useDrag.setState({ drop: null, carried: null });
      if (released) drop?.apply();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP * 2)
    .maxDuration(10_000)
    .onStart(() => onTap());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction={touchAction}>
      <View
        accessible
        role="button"
        collapsable={false}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onTap}
        // In a browser the detector applies its `touchAction` once, and misses a change.
        style={[style, { touchAction }]}
        {...props}
      />
    </GestureDetector>
  );
}
