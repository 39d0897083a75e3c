import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import Copy from "lucide-react-native/icons/copy";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useCallback, useState } from "react";
import { Page, StackScreen } from "../../components/Screen";
import { Button, IconButton } from "../../components/ui/Button";
import { tell } from "../../components/ui/overlays";
import { Panes } from "../../components/ui/Panes";
import { Labelled } from "../../components/ui/Row";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Stepper } from "../../components/ui/Stepper";
import { TextField } from "../../components/ui/TextField";
import { useEditorExit } from "../../components/useEditorExit";
import { useDraft } from "../../hooks/useDraft";
import { useFreePatternName } from "../../hooks/usePatterns";
import { useLibrary, useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { cyclic } from "../../lib/list";
import { changeStep, copyOfPattern } from "../../lib/rhythm/editPattern";
import { savePattern } from "../../lib/song/library";
import { tidyName } from "../../lib/text";
import type { Routes } from "../../routes";
import { Feel } from "./Feel";
import { Frame } from "./Frame";
import { PreviewBar } from "./PreviewBar";
import { StepGrid } from "./StepGrid";
import { StepPanel } from "./StepPanel";

export function PatternEditorScreen({
  route,
}: NativeStackScreenProps<Routes, "PatternEditor">): ReactNode {
  const start = route.params.pattern;
  const { t, nameError } = useWords();
  const { library, services } = useStores();
  const songTempo = useSong("tempo").tempo;
  const stored = useLibrary(({ patterns }) => patterns.some(({ id }) => id === start.id));
  const freeName = useFreePatternName();
  const draft = useDraft(start);
  const { value: pattern, change } = draft;
  const [name, setName] = useState(start.name);
  const [wanted, select] = useState(0);
  const selected = Math.min(wanted, pattern.steps.length - 1);
  const { saving, saveAndLeave } = useEditorExit(pattern !== start || name !== start.name);

  const setOffset = useCallback(
    (index: number, offsetMs: number) =>
      change((current) => changeStep(current, index, { offsetMs })),
    [change],
  );

  async function save(as: "itself" | "copy"): Promise<void> {
    const error = nameError(name);
    if (error) return tell({ text: error, warning: true });
    const saved =
      as === "copy"
        ? copyOfPattern(pattern, services.stamp().id, freeName(name))
        : { ...pattern, name: tidyName(name) };
    await saveAndLeave(() => library.edit((state) => savePattern(state, saved)));
  }

  return (
    <StackScreen
      busy={saving}
      title={tidyName(name) || start.name}
      actions={
        <>
          <IconButton
            icon={Undo}
            label={t("common.undo")}
            disabled={!draft.canUndo}
            testID="undo"
            onPress={draft.undo}
          />
          <Button
            label={t("common.save")}
            look="solid"
            testID="pattern-save"
            onPress={() => save("itself")}
          />
        </>
      }
    >
      <Page>
        <Frame draft={draft} />
        <StepGrid pattern={pattern} selected={selected} onSelect={select} onOffset={setOffset} />
        <Panes
          first={
            <StepPanel
              index={selected}
              step={cyclic(pattern.steps, selected)}
              onChange={(step) => change((current) => changeStep(current, selected, step))}
            />
          }
        >
          <Feel draft={draft} />
          <Labelled label={t("editor.tempo")}>
            <Stepper
              label={t("editor.tempo")}
              value={pattern.tempo ?? songTempo}
              range={LIMITS.tempo}
              onChange={(tempo) => change((current) => ({ ...current, tempo }))}
              testID="pattern-bpm"
            />
          </Labelled>
          <SectionLabel>{t("name.label")}</SectionLabel>
          <TextField
            label={t("name.label")}
            value={name}
            error={nameError(name)}
            testID="pattern-name-input"
            onChangeText={setName}
          />
          {stored && (
            <Button
              icon={Copy}
              label={t("shape.saveCopy")}
              testID="pattern-save-copy"
              onPress={() => save("copy")}
            />
          )}
        </Panes>
      </Page>
      <PreviewBar pattern={pattern} />
    </StackScreen>
  );
}
