import type { ReactNode } from "react";
import { useViewport } from "../../hooks/useViewport";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, tint, type Tone, TOUCH, WARNING } from "../../themes/tokens";
import { type Glyph, Icon } from "./Icon";
import { Text, variantToFit } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Look = "outline" | "solid" | "soft" | "bare" | "warning";

const INK: Record<Look, Tone> = {
  outline: "text",
  solid: "page",
  soft: "text",
  bare: "text",
  warning: WARNING,
};

/** On a phone, a longer label that shares its capsule is set smaller. */
const LABEL_ROOM = 80;

export interface ButtonProps extends TouchableProps {
  readonly label: string;
  /** Quiet words before and after the label. Short of room, the parts stack. */
  readonly caption?: string;
  readonly detail?: string;
  readonly icon?: Glyph;
  readonly look?: Look;
}

/** A capsule as wide as its text. */
export function Button({
  label,
  caption,
  detail,
  icon,
  look = "outline",
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { narrow, short, wide } = useViewport();
  const twoParts = Boolean(caption ?? detail);
  const stacked = twoParts && (narrow || short);
  const quiet = (text?: string): ReactNode =>
    text ? (
      <Text
        variant={stacked ? "fine" : "caption"}
        tone={look === "solid" ? "page" : "muted"}
        numberOfLines={1}
      >
        {text}
      </Text>
    ) : null;
  return (
    <Touchable
      style={[
        styles.base,
        styles.capsule,
        (narrow || short) && styles.snug,
        stacked && [styles.stacked, narrow && styles.squeezed],
        styles[look],
        twoParts && layout.shrink,
        style,
      ]}
      {...props}
    >
      {icon && <Icon glyph={icon} size={16} tone={INK[look]} />}
      {quiet(caption)}
      <Text
        variant={detail && !wide ? variantToFit(label, LABEL_ROOM, "control") : "control"}
        tone={INK[look]}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </Text>
      {quiet(detail)}
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  readonly icon: Glyph;
  /** Read out, not shown. */
  readonly label: string;
  readonly look?: Look;
}

export function IconButton({
  icon,
  label,
  look = "outline",
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, styles[look], style]} {...props}>
      <Icon glyph={icon} size={look === "bare" ? 22 : 18} tone={INK[look]} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  base: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: "transparent",
  },
  capsule: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: 5,
    paddingHorizontal: SPACE.inset,
  },
  snug: { paddingHorizontal: SPACE.gap },
  stacked: { flexDirection: "column", flexWrap: "nowrap", paddingHorizontal: 10 },
  // On the smallest phones the padding is whatever room the row has left.
  squeezed: { flexGrow: 1, paddingHorizontal: 6 },
  outline: { borderColor: colors.control, backgroundColor: colors.card },
  solid: { backgroundColor: colors.text },
  soft: { backgroundColor: colors.fill },
  bare: {},
  warning: { backgroundColor: tint(colors[WARNING]) },
}));
