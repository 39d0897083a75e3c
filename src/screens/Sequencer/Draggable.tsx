import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type Drop, type Spot, useDrag } from "./dragAndDrop";

/** Says what a drop at `to` would do, for a drag that began at `from`. */
export type DropPlan = (to: Spot, from: Spot) => Drop | null;

interface Props extends ViewProps {
  readonly plan: DropPlan;
  readonly onTap: () => void;
  /** Given for what is lifted out of the tray, which scrolls sideways. Lanes scroll up and down. */
  readonly carry?: string;
}

const SLOP = 6;

export function Draggable({ plan, onTap, carry, ...props }: Props): ReactNode {
  const pan = Gesture.Pan().runOnJS(true);
  const drag = (
    carry === undefined ? pan.activeOffsetX([-SLOP, SLOP]) : pan.activeOffsetY([-SLOP, SLOP])
  )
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
    <GestureDetector
      gesture={Gesture.Race(drag, tap)}
      touchAction={carry === undefined ? "pan-y" : "pan-x"}
    >
      <View
        accessible
        role="button"
        collapsable={false}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onTap}
        {...props}
      />
    </GestureDetector>
  );
}
