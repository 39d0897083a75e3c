import type { ReactNode } from "react";
import { Labelled, Panel } from "../../components/ui/Row";
import { Segmented } from "../../components/ui/Segmented";
import { Sheet, type SheetProps } from "../../components/ui/Sheet";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { METERS } from "../../lib/rhythm/meter";
import { changeMeter } from "../../lib/song/bars";
import { COUNT_INS } from "../../lib/song/song";

/** The song's form: meter, length and count-in. */
export function FormSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const { arranger, library } = useStores();
  const current = useSong("meter", "bars", "countIn");
  return (
    <Sheet title={t("sequencer.form")} onClose={onClose}>
      <Panel>
        <Labelled label={t("sequencer.meter")}>
          <Segmented
            label={t("sequencer.meter")}
            options={METERS}
            value={current.meter}
            onChange={(meter) => arranger.arrange((song) => changeMeter(song, meter))}
            testID="meter"
          />
        </Labelled>
      </Panel>
      <Panel>
        <Labelled label={t("sequencer.bars")}>
          <Stepper
            label={t("sequencer.bars")}
            value={current.bars}
            range={LIMITS.bars}
            onChange={(bars) => arranger.arrange((song) => ({ ...song, bars }))}
            testID="bars"
          />
        </Labelled>
        <Text variant="caption" tone="muted">
          {t("sequencer.barsHint")}
        </Text>
      </Panel>
      <Panel>
        <Labelled label={t("sequencer.countIn")}>
          <Segmented
            label={t("sequencer.countIn")}
            options={COUNT_INS}
            value={current.countIn}
            onChange={(countIn) => library.editSong((song) => ({ ...song, countIn }))}
            labelOf={(count) =>
              count === 0 ? t("sequencer.noCountIn") : t("editor.bars", { count, length: count })
            }
            testID="count-in"
          />
        </Labelled>
      </Panel>
    </Sheet>
  );
}
