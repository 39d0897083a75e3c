import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector, type GestureTouchEvent } from "react-native-gesture-handler";

interface Props extends ViewProps {
  /** Called as each finger lands. What it returns is called when that finger leaves. */
  readonly onFinger: (x: number) => () => void;
  /** Whether a drag that starts here may scroll the page. */
  readonly scrollable?: boolean;
}

/** Reacts on touch-down, to every finger, whatever other fingers are doing elsewhere. */
export function TouchArea({ onFinger, scrollable, ...props }: Props): ReactNode {
  const [fingers] = useState(() => new Map<number, () => void>());
  useEffect(() => () => fingers.forEach((leave) => leave()), [fingers]);

  const gesture = useMemo(() => {
    const lift = (id: number): void => {
      fingers.get(id)?.();
      fingers.delete(id);
    };
    const liftChanged = ({ changedTouches }: GestureTouchEvent): void =>
      changedTouches.forEach(({ id }) => lift(id));
    return Gesture.Manual()
      .runOnJS(true)
      .onTouchesDown(({ changedTouches }) => {
        for (const { id, x } of changedTouches) {
          lift(id);
          fingers.set(id, onFinger(x));
        }
      })
      .onTouchesUp(liftChanged)
      .onTouchesCancelled(liftChanged)
      .onFinalize(() => fingers.forEach((_, id) => lift(id)));
  }, [fingers, onFinger]);

  return (
    <GestureDetector gesture={gesture} touchAction={scrollable ? "pan-y" : "none"}>
      <View accessible role="button" collapsable={false} {...props} />
    </GestureDetector>
  );
}
