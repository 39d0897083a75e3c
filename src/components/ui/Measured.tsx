import type { ReactNode } from "react";
import { View } from "react-native";
import { type Size, useSize } from "../../hooks/useSize";
import { layout } from "../../themes/layout";

/** Takes the free room, and draws its content once that room is known. */
export function Measured({
  children,
}: {
  readonly children: (room: Size) => ReactNode;
}): ReactNode {
  const [room, onLayout] = useSize();
  return (
    <View style={layout.fill} onLayout={onLayout}>
      {room && children(room)}
    </View>
  );
}
