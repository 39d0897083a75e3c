import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, type Tone, TOUCH } from "../../themes/tokens";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

/** A flat outlined card. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.outline, styles.padded, style]} {...props} />;
}

interface RowProps extends TouchableProps {
  readonly selected?: boolean;
  /** Buttons of their own, beside the part that `onPress` belongs to. */
  readonly actions?: ReactNode;
}

/** An outlined row of a list. */
export function Row({ selected, actions, style, testID, ...props }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID={actions ? testID : undefined}
      style={[styles.outline, styles.row, selected && styles.selected, style]}
    >
      <Touchable
        testID={actions ? undefined : testID}
        style={[layout.row, styles.padded, styles.main, Boolean(actions) && styles.beside]}
        {...props}
      />
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

interface RowTextProps {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: Glyph;
  readonly trailingIcon?: Glyph;
  readonly tone?: Tone;
}

export function RowText({ title, detail, icon, trailingIcon, tone }: RowTextProps): ReactNode {
  return (
    <>
      {icon && <Icon glyph={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text variant="row" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailingIcon && <Icon glyph={trailingIcon} />}
    </>
  );
}

/** A label at the left and its control at the right, or under it where they do not fit. */
export function Labelled({
  label,
  children,
}: {
  readonly label: string;
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.wrap, styles.labelled]}>
      <Text style={layout.shrink}>{label}</Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  outline: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: "row" },
  selected: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  main: { flex: 1, minHeight: TOUCH + SPACE.tight, gap: SPACE.inset },
  beside: { paddingRight: SPACE.tight },
  actions: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.gap },
  labelled: { justifyContent: "space-between", minHeight: TOUCH },
}));
