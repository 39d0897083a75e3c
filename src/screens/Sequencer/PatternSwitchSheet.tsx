import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { PatternPicker } from "../../components/patterns/PatternPicker";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { useLibrary, useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { barTicks, type Ticks } from "../../lib/rhythm/meter";
import { fitsMeter, patternAt } from "../../lib/rhythm/pattern";
import { placePattern, removePatternEvent } from "../../lib/song/sequence";
import { latestAt } from "../../lib/song/timeline";

/** Chooses the pattern from a bar on, or removes the switch that covers the bar. */
export function PatternSwitchSheet({ tick }: { readonly tick: Ticks }): ReactNode {
  const { t, patternName } = useWords();
  const { arranger } = useStores();
  const { meter, patternLane } = useSong("meter", "patternLane");
  const event = latestAt(patternLane, tick);
  const current = useLibrary(({ patterns }) => (event ? patternAt(patterns, event.pattern) : null));
  const barOf = (start: Ticks): number => start / barTicks(meter) + 1;
  const close = (): void => arranger.setState({ selection: null });

  return (
    <PatternPicker
      title={t("sequencer.patternFrom", { bar: barOf(tick) })}
      current={current}
      onPick={(pattern) => arranger.arrange((song) => placePattern(song, pattern, tick))}
      onClose={close}
    >
      {current && !fitsMeter(current, meter) && (
        <Notice
          text={t("sequencer.misfit.why", {
            name: patternName(current),
            own: current.meter,
            meter,
          })}
        />
      )}
      {event && (
        <Button
          icon={Trash}
          label={t("sequencer.removeSwitch", { bar: barOf(event.start) })}
          testID="pattern-remove"
          onPress={() => {
            arranger.arrange((song) => removePatternEvent(song, event.id));
            close();
          }}
        />
      )}
    </PatternPicker>
  );
}
