import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../themes/tokens";
import { Text } from "./Text";

export function SectionLabel({ children }: { readonly children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" tone="muted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACE.gap } });
