import { type ReactNode, useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton";
import { useWords } from "../../hooks/useWords";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SCRIM, SPACE } from "../../themes/tokens";
import { Button } from "./Button";
import {
  type Choice,
  closeDialog,
  type Question,
  type TextQuestion,
  useOverlays,
} from "./overlays";
import { Text } from "./Text";
import { TextField } from "./TextField";

interface FrameProps {
  readonly title: string;
  readonly choices: readonly Choice[];
  readonly children: ReactNode;
}

function Frame({ title, choices, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  useBackButton(closeDialog);
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.overlay, styles.scrim]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[layout.center, styles.page]}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          testID="dialog"
          style={styles.dialog}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
          <View style={choices.length > 1 ? styles.stacked : layout.wrap}>
            <Button
              label={t("common.cancel")}
              testID="dialog-cancel"
              onPress={closeDialog}
              style={styles.choice}
            />
            {choices.map((choice) => (
              <Button
                key={choice.label}
                look="solid"
                testID="dialog-confirm"
                style={styles.choice}
                {...choice}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function ChoiceDialog({ title, message, choices }: Question): ReactNode {
  const closing = choices.map((choice) => ({
    ...choice,
    onPress(): void {
      closeDialog();
      choice.onPress();
    },
  }));
  return (
    <Frame title={title} choices={closing}>
      <Text tone="muted">{message}</Text>
    </Frame>
  );
}

function TextDialog({ title, initial, inputMode, errorOf, submit }: TextQuestion): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const submitting = useRef(false);
  const error = errorOf(text);
  async function confirm(): Promise<void> {
    setTried(true);
    if (error || submitting.current) return;
    submitting.current = true;
    if ((await submit(text)) !== false) closeDialog();
    submitting.current = false;
  }
  return (
    <Frame title={title} choices={[{ label: t("common.ok"), onPress: confirm }]}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={title}
        inputMode={inputMode}
        value={text}
        error={tried ? error : null}
        testID="dialog-input"
        onChangeText={setText}
        onSubmitEditing={confirm}
      />
    </Frame>
  );
}

export function DialogHost(): ReactNode {
  const dialog = useOverlays((overlays) => overlays.dialog);
  if (!dialog) return null;
  return "choices" in dialog ? <ChoiceDialog {...dialog} /> : <TextDialog {...dialog} />;
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: SCRIM },
  page: { flexGrow: 1, padding: SPACE.gutter },
  dialog: {
    width: "100%",
    maxWidth: 380,
    gap: SPACE.inset,
    padding: 20,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
  },
  stacked: { flexDirection: "column-reverse", gap: SPACE.gap },
  choice: { flexGrow: 1 },
}));
