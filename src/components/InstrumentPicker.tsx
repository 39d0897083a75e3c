import type { ReactNode } from "react";
import { useWords } from "../hooks/useWords";
import { type Instrument, INSTRUMENTS } from "../lib/music/instrument";
import { tuningName } from "../lib/music/spelling";
import { Segmented } from "./ui/Segmented";

interface Props {
  readonly value: Instrument;
  readonly fills?: boolean;
  readonly onChange: (instrument: Instrument) => void;
}

/** Ronrocos are tuned in several ways, so the tuning stands under each name. */
export function InstrumentPicker(props: Props): ReactNode {
  const { t } = useWords();
  return (
    <Segmented
      fills
      label={t("setup.instrument")}
      options={INSTRUMENTS}
      labelOf={(instrument) => t(`instrument.${instrument}`)}
      detailOf={tuningName}
      testID="instrument"
      {...props}
    />
  );
}
