import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useColors } from "../../themes/theme";
import { type Tone, TYPE } from "../../themes/tokens";

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
  readonly centered?: boolean;
}

/** Larger system text is followed this far, beyond which a chord chart no longer fits a screen. */
export const MOST_TEXT_SCALE = 1.4;

export function Text({
  variant = "body",
  tone = "text",
  centered,
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[styles[variant], { color }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const BOLD_VARIANTS = ["title", "large", "heading", "control", "badge"] as const;
type BoldVariant = (typeof BOLD_VARIANTS)[number];

/** Inter's bold letters average about this share of their size in width. */
const LETTER_WIDTH = 0.62;
/** From here on come kana, kanji and emoji, which are as wide as they are tall. */
const FIRST_SQUARE = "\u3000";

/** The largest bold style in which a short name is likely to fit on one line. */
export function variantToFit(
  name: string,
  width: number,
  largest: BoldVariant,
  smallest: BoldVariant = "badge",
): BoldVariant {
  const ems = Array.from(name).reduce(
    (sum, sign) => sum + (sign < FIRST_SQUARE ? LETTER_WIDTH : 1),
    0,
  );
  const fits = (variant: BoldVariant): boolean => ems * TYPE[variant].fontSize <= width;
  return (
    BOLD_VARIANTS.slice(BOLD_VARIANTS.indexOf(largest), BOLD_VARIANTS.indexOf(smallest)).find(
      fits,
    ) ?? smallest
  );
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: "center" } });
