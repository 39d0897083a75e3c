import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../../themes/theme";
import { RADIUS, tint, type Tone } from "../../themes/tokens";
import { Text } from "./Text";

interface Props {
  readonly label: string;
  readonly tone: Tone;
  readonly testID?: string;
}

export function Badge({ label, tone, testID }: Props): ReactNode {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <Text variant="badge" tone={tone} testID={testID} style={[styles.badge, { backgroundColor }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    overflow: "hidden",
  },
});
