import type { ReactNode } from "react";
import { View } from "react-native";
import { useViewport } from "../../hooks/useViewport";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, TOUCH } from "../../themes/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<T> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly T[];
  readonly value: T;
  readonly onChange: (value: T) => void;
  readonly labelOf?: (option: T) => string;
  readonly detailOf?: (option: T) => string;
  /** Each option's test id is this, a hyphen and the option. */
  readonly testID: string;
  /** Shares out the full width. Not for use in a row, all of which it would take on a phone. */
  readonly fills?: boolean;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  labelOf = String,
  detailOf,
  testID,
  fills,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const { narrow } = useViewport();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          testID={`${testID}-${option}`}
          onPress={() => option !== value && onChange(option)}
          style={[
            styles.segment,
            fills && styles.filling,
            narrow && styles.snug,
            option === value && styles.selected,
          ]}
        >
          <Text variant="control" tone={option === value ? "text" : "muted"} centered>
            {labelOf(option)}
          </Text>
          {detailOf && (
            <Text variant="caption" tone="muted" centered>
              {detailOf(option)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.card, backgroundColor: colors.fill },
  segment: {
    flexShrink: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  filling: { flexGrow: 1 },
  snug: { paddingHorizontal: SPACE.tight },
  selected: { backgroundColor: colors.page, boxShadow: `inset 0 0 0 1px ${colors.control}` },
}));
