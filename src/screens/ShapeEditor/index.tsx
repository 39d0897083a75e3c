import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Eraser from "lucide-react-native/icons/eraser";
import Play from "lucide-react-native/icons/play";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { InstrumentPicker } from "../../components/InstrumentPicker";
import { Controls, Page, StackScreen } from "../../components/Screen";
import { Button, IconButton } from "../../components/ui/Button";
import { tell } from "../../components/ui/overlays";
import { Panes } from "../../components/ui/Panes";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { Text } from "../../components/ui/Text";
import { FieldError, TextField } from "../../components/ui/TextField";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { type Frets, slide } from "../../lib/music/frets";
import { chordName } from "../../lib/music/spelling";
import type { Routes } from "../../routes";
import { TYPE } from "../../themes/tokens";
import { Neck } from "./Neck";
import { Remarks } from "./Remarks";
import { Suggestions } from "./Suggestions";
import { useFretsField } from "./useFretsField";
import { useSaveShape } from "./useSaveShape";
import { useShapeDraft } from "./useShapeDraft";

export function ShapeEditorScreen({
  route,
}: NativeStackScreenProps<Routes, "ShapeEditor">): ReactNode {
  const { t, nameError } = useWords();
  const { player } = useStores();

  const { capo } = useSong("setup").setup;
  const { cardId } = route.params;
  const draft = useShapeDraft(route.params);
  const { frets, instrument, chord, gripKey } = draft;
  const field = useFretsField(frets);
  const [place, setPlace] = useState(true);
  const { saving, save } = useSaveShape(draft, place, cardId);

  const strum = (grip: Frets): void => player.strum({ setup: { instrument, capo }, frets: grip });
  const slideButton = (by: 1 | -1): ReactNode => {
    const slid = slide(frets.value, by);
    return (
      <IconButton
        icon={by > 0 ? ChevronsRight : ChevronsLeft}
        label={t(by > 0 ? "shape.slideUp" : "shape.slideDown")}
        disabled={!slid}
        testID={by > 0 ? "slide-up" : "slide-down"}
        onPress={() => {
          if (!slid) return;
          strum(slid);
          frets.change(() => slid);
        }}
      />
    );
  };

  return (
    <StackScreen
      busy={saving}
      title={t(draft.original ? "shape.edit" : "shape.new")}
      actions={
        <>
          <IconButton
            icon={Undo}
            label={t("common.undo")}
            disabled={!frets.canUndo}
            testID="undo"
            onPress={frets.undo}
          />
          <Button
            label={t("common.save")}
            look="solid"
            testID="shape-save"
            onPress={() => (field.error ? tell({ text: field.error, warning: true }) : save())}
          />
        </>
      }
      controls={
        <Controls>
          <View style={styles.frets}>
            <TextField
              label={t("shape.frets")}

              autoCapitalize="none"
              keyboardType="numbers-and-punctuation"
              placeholder={t("shape.frets")}
              trailing={
                <IconButton
                  icon={Eraser}
                  label={t("shape.clear")}
                  look="soft"
                  testID="shape-clear"
                  onPress={() => field.type("")}
                />
              }
              value={field.text}
              testID="frets-input"
              onChangeText={field.type}
            />
          </View>
          {slideButton(-1)}
          {slideButton(1)}
          <IconButton
            icon={Play}
            label={t("shape.strum")}
            testID="shape-strum"
            onPress={() => strum(frets.value)}
          />
        </Controls>
      }
    >
      <Page>
        <View style={styles.help}>
          {field.error ? (
            <FieldError text={field.error} />
          ) : (
            <Text variant="caption" tone="muted">
              {t("shape.fretsHint")}
            </Text>
          )}
        </View>
        <Neck frets={frets} setup={{ instrument, capo }} chord={chord} gripKey={gripKey} />
        <Panes first={<Suggestions draft={draft} />}>
          <SectionLabel>{t("name.label")}</SectionLabel>
          <TextField
            label={t("name.label")}
            placeholder={chord ? chordName(chord, gripKey) : t("shape.namePlaceholder")}
            value={draft.name}
            error={draft.name.trim() === "" ? null : nameError(draft.name)}
            testID="shape-name-input"
            onChangeText={draft.setName}
          />
          <Remarks draft={draft} />
          <SwitchRow
            label={t(cardId === undefined ? "shape.addToPalette" : "shape.useOnCard")}
            on={place}
            onChange={setPlace}
            testID="shape-place"
          />
          <InstrumentPicker value={instrument} onChange={draft.setInstrument} />
        </Panes>
      </Page>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The error takes the hint's place, so that the board stays still while frets are typed.
  help: { minHeight: 2 * TYPE.caption.lineHeight },
  frets: { flexShrink: 1, width: 250 },
});
