import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";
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

/** Anything that can be pressed, and shows it. */
export function Touchable({ instant, ...props }: TouchableProps): ReactNode {
  if (instant) return <Instant {...props} />;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        props.style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.35 } });
