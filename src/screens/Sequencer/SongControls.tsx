import Redo from "lucide-react-native/icons/redo-2";
import Share from "lucide-react-native/icons/share";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { Controls } from "../../components/Screen";
import { TempoButton } from "../../components/Tempo";
import { Button, IconButton } from "../../components/ui/Button";
import { Segmented } from "../../components/ui/Segmented";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { ENTRY_MODES } from "../../stores/arrangerStore";
import { layout } from "../../themes/layout";
import { ExportSheet } from "./Export";
import { FormSheet } from "./FormSheet";
import { useArranger } from "./useArranger";

export function SongControls(): ReactNode {
  const { t } = useWords();
  const { meter, bars, countIn } = useSong("meter", "bars", "countIn");
  const [sheet, setSheet] = useState<"form" | "export" | null>(null);
  const openForm = (): void => setSheet("form");
  return (
    <Controls>
      <TempoButton meter={meter} />
      <Button
        label={meter}
        aria-label={`${t("sequencer.meter")} ${meter}`}
        testID="open-meter"
        onPress={openForm}
      />
      <Button
        caption={t("sequencer.bars")}
        label={String(bars)}
        testID="open-bars"
        onPress={openForm}
      />
      <Button
        caption={t("sequencer.countIn")}
        label={String(countIn)}
        testID="open-count-in"
        onPress={openForm}
      />
      <IconButton
        icon={Share}
        label={t("export.title")}
        testID="open-export"
        onPress={() => setSheet("export")}
        style={layout.trailing}
      />
      {sheet === "form" && <FormSheet onClose={() => setSheet(null)} />}
      {sheet === "export" && <ExportSheet onClose={() => setSheet(null)} />}
    </Controls>
  );
}

export function EntryControls(): ReactNode {
  const { t } = useWords();
  const { arranger } = useStores();
  const mode = useArranger((state) => state.mode);
  const canUndo = useArranger(({ history }) => history.past.length > 0);
  const canRedo = useArranger(({ history }) => history.future.length > 0);
  return (
    <Controls>
      <Segmented
        label={t("sequencer.mode.label")}
        options={ENTRY_MODES}
        value={mode}
        onChange={(next) => arranger.setState({ mode: next })}
        labelOf={(option) => t(`sequencer.mode.${option}`)}
        testID="entry"
      />
      <IconButton
        icon={Undo}
        label={t("common.undo")}
        disabled={!canUndo}
        testID="undo"
        onPress={arranger.undo}
        style={layout.trailing}
      />
      <IconButton
        icon={Redo}
        label={t("common.redo")}
        disabled={!canRedo}
        testID="redo"
        onPress={arranger.redo}
      />
    </Controls>
  );
}
