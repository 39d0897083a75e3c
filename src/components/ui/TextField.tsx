import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { layout } from "../../themes/layout";
import { themed, useColors } from "../../themes/theme";
import { RADIUS, SPACE, TOUCH, TYPE, WARNING } from "../../themes/tokens";
import { MOST_TEXT_SCALE, Text } from "./Text";

interface Props extends Omit<TextInputProps, "style"> {
  readonly label: string;
  readonly error?: string | null;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[layout.row, styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          placeholderTextColor={muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      {error && <FieldError text={error} />}
    </View>
  );
}

export function FieldError({ text }: { readonly text: string }): ReactNode {
  return (
    <Text role="alert" variant="caption" tone={WARNING}>
      {text}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  field: { gap: SPACE.tight },
  box: { paddingLeft: SPACE.inset, borderRadius: RADIUS.card, backgroundColor: colors.fill },
  focused: { boxShadow: `0 0 0 1px ${colors.muted}` },
  wrong: { boxShadow: `0 0 0 1px ${colors[WARNING]}` },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
