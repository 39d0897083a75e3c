import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { clamp, type Range } from "../../lib/limits";
import { readNumber } from "../../lib/text";
import { layout } from "../../themes/layout";
import { SPACE, TOUCH, TYPE } from "../../themes/tokens";
import { IconButton } from "./Button";
import { askText } from "./overlays";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  readonly label: string;
  readonly value: number;
  readonly range: Range;
  readonly onChange: (value: number) => void;
  readonly unit?: string;
  /** How many decimals a typed value keeps. */
  readonly decimals?: number;
  /** Large, and working under a second finger. */
  readonly onStage?: boolean;
  readonly testID: string;
}

/** A number between minus and plus. Pressing the number lets the user type it. */
export function Stepper({
  label,
  value,
  range,
  onChange,
  unit,
  decimals = 0,
  onStage,
  testID,
}: Props): ReactNode {
  const { t } = useWords();
  const variant = onStage ? "title" : "row";
  const rounded = (number: number): number => Number(number.toFixed(decimals));
  const type = (): void =>
    askText({
      title: label,
      initial: String(value),
      // The decimal keypad has no minus.
      inputMode: range.min < 0 ? undefined : "decimal",
      errorOf(text) {
        const typed = readNumber(text);
        return typed !== null && typed === clamp(typed, range)
          ? null
          : t("number.range", { ...range });
      },
      submit: (text) => onChange(rounded(readNumber(text) ?? value)),
    });
  const button = (way: "less" | "more"): ReactNode => {
    const next = clamp(rounded(way === "less" ? value - 1 : value + 1), range);
    return (
      <IconButton
        icon={way === "less" ? Minus : Plus}
        label={t(`number.${way}`, { label })}
        look="soft"
        instant={onStage}
        disabled={next === value}
        testID={`${testID}-${way}`}
        onPress={() => onChange(next)}
      />
    );
  };

  return (
    <View style={styles.stepper}>
      {button("less")}
      <Touchable
        aria-label={t("number.type", { label, value })}
        testID={`${testID}-value`}
        onPress={type}
        style={[layout.center, styles.value, onStage && styles.staged]}
      >
        <Text variant={variant} style={styles.digits}>
          {t("number.plain", { value })}
          {unit && (
            <Text
              variant="caption"
              tone="muted"
              style={[styles.unit, { lineHeight: TYPE[variant].lineHeight }]}
            >{` ${unit}`}</Text>
          )}
        </Text>
      </Touchable>
      {button("more")}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 60, minHeight: TOUCH, paddingHorizontal: SPACE.gap },
  staged: { minWidth: 104 },
  digits: { fontVariant: ["tabular-nums"] },
  unit: { letterSpacing: 0 },
});
