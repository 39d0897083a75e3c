import FileMusic from "lucide-react-native/icons/file-music";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/ui/Button";
import { Notice } from "../../../components/ui/Notice";
import { ProgressBar } from "../../../components/ui/ProgressBar";
import { Labelled, Panel, RowText } from "../../../components/ui/Row";
import { Segmented } from "../../../components/ui/Segmented";
import { Sheet, type SheetProps } from "../../../components/ui/Sheet";
import { Stepper } from "../../../components/ui/Stepper";
import { Text } from "../../../components/ui/Text";
import { useLibrary } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import { LIMITS } from "../../../lib/limits";
import { openSong } from "../../../lib/song/library";
import { loopOf, wholeSong } from "../../../lib/song/timeline";
import {
  EXPORT_FORMATS,
  exportBytes,
  exportFileName,
  type ExportFormat,
} from "../../../lib/sound/export/format";
import { planRendering } from "../../../lib/sound/export/render";
import { SAMPLE_RATE } from "../../../lib/sound/samples";
import { layout } from "../../../themes/layout";
import { SUCCESS } from "../../../themes/tokens";
import { useExport } from "./useExport";

const RANGES = ["song", "loop"] as const;

function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

export function ExportSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const song = useLibrary(openSong);
  const patterns = useLibrary((library) => library.patterns);
  const [format, setFormat] = useState<ExportFormat>("wav");
  const [kind, setKind] = useState<(typeof RANGES)[number]>("song");
  const [repeats, setRepeats] = useState(1);

  const rendering = useMemo(
    () => planRendering(song, patterns, { kind, repeats }),
    [song, patterns, kind, repeats],
  );
  const { status, start, cancel } = useExport(song, rendering, format);
  const { obstacle } = rendering;
  const problem = obstacle || ((status === "noSpace" || status === "failed") && status);
  const busy = typeof status === "number";
  const facts = [
    t("editor.bars", { count: rendering.bars, length: rendering.bars }),
    clockTime(rendering.frames / SAMPLE_RATE),
    t("export.size", { megabytes: Math.max(0.1, exportBytes(rendering.frames, format) / 1e6) }),
  ];

  return (
    <Sheet title={t("export.title")} onClose={onClose}>
      <View style={[layout.stack, busy && layout.untouchable]}>
        <Segmented
          fills
          label={t("export.format")}
          options={EXPORT_FORMATS}
          value={format}
          onChange={setFormat}
          labelOf={(option) => option.toUpperCase()}
          detailOf={(option) => t(`export.${option}`)}
          testID="export"
        />
        <Segmented
          fills
          label={t("export.range")}
          options={RANGES}
          value={kind}
          onChange={setKind}
          labelOf={(option) => t(`export.${option}`)}
          detailOf={(option) => {
            const bars = option === "song" ? wholeSong(song) : loopOf(song);
            return t("export.bars", { first: bars.start + 1, last: bars.end });
          }}
          testID="export"
        />
        {kind === "loop" && (
          <Labelled label={t("export.repeats")}>
            <Stepper
              label={t("export.repeats")}
              value={repeats}
              range={LIMITS.repeats}
              onChange={setRepeats}
              testID="repeats"
            />
          </Labelled>
        )}
      </View>
      <Panel testID="export-summary" style={layout.row}>
        <RowText
          icon={FileMusic}
          title={exportFileName(song.name, format)}
          detail={facts.join(" · ")}
        />
        {status === "shared" && (
          <Text role="status" variant="control" tone={SUCCESS}>
            {t("export.done")}
          </Text>
        )}
      </Panel>
      {problem && (
        <Notice
          text={t(`export.problem.${problem}`, { minutes: LIMITS.exportMinutes })}
          testID="export-problem"
        />
      )}
      {busy ? (
        <View style={layout.row}>
          <ProgressBar label={t("export.title")} fraction={status} testID="export-progress" />
          <Button label={t("common.cancel")} testID="export-cancel" onPress={cancel} />
        </View>
      ) : (
        <Button
          icon={Share}
          label={t("export.start")}
          look="solid"
          disabled={obstacle !== null}
          testID="export-start"
          onPress={start}
        />
      )}
      <Text variant="caption" tone="muted" centered>
        {t("about.terms.text")}
      </Text>
    </Sheet>
  );
}
