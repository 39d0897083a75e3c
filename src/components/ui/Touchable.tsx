import { type ReactNode, useRef, useState } from "react";
import {
  type NativeTouchEvent,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from "react-native";
import { TouchArea } from "./TouchArea";

export interface TouchableProps extends Omit<ViewProps, "hitSlop"> {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /** Acts on touch-down, also under a second finger while a card is held. */
  readonly instant?: boolean;
}

function Instant({
  onPress,
  disabled,
  style,
  ...props
}: Omit<TouchableProps, "instant">): ReactNode {
  const [pressed, setPressed] = useState(false);
  const press = (): void => (disabled ? undefined : onPress());
  return (
    <TouchArea
      onFinger={() => {
        press();
        setPressed(true);
        return () => setPressed(false);
      }}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={press}
      aria-disabled={disabled}
      style={[style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

/** A tap that moves further than this is a scroll. */
const TAP_SLOP = 12;

/** Pressable gives up on a tap while another finger is down, as one is on a held card. This does not. */
function useSecondFinger(onPress: () => void): PressableProps {
  const landed = useRef<NativeTouchEvent>(undefined);
  return {
    onPress: () => landed.current ?? onPress(),
    onTouchStart({ nativeEvent: { touches, changedTouches } }) {
      landed.current = touches.length > 1 ? changedTouches[0] : undefined;
    },
    onTouchEnd({ nativeEvent: { changedTouches } }) {
      const [from, to] = [landed.current, changedTouches[0]];
      if (from && to && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) < TAP_SLOP)
        onPress();
      landed.current = undefined;
    },
  };
}

/** Anything that can be pressed, and shows it. */
export function Touchable({ instant, ...props }: TouchableProps): ReactNode {
  const handlers = useSecondFinger(() => props.disabled || props.onPress());
  if (instant) return <Instant {...props} />;
  return (
    <Pressable
      role="button"
      {...props}
      {...handlers}
      style={({ pressed }) => [
        props.style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.35 } });
