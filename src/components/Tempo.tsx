import Pointer from "lucide-react-native/icons/pointer";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useActivePattern, useHolding } from "../hooks/usePatterns";
import { useSong, useStores } from "../hooks/useStores";
import { useWords } from "../hooks/useWords";
import { LIMITS } from "../lib/limits";
import { type Bpm, isCompound, type Meter } from "../lib/rhythm/meter";
import { addTap, tappedTempo } from "../lib/rhythm/tapTempo";
import { layout } from "../themes/layout";
import { SPACE } from "../themes/tokens";
import { DottedQuarter, Quarter } from "./noteIcons";
import { Button } from "./ui/Button";
import { Sheet, type SheetProps } from "./ui/Sheet";
import { Slider } from "./ui/Slider";
import { Stepper } from "./ui/Stepper";
import { Text } from "./ui/Text";
import type { TouchableProps } from "./ui/Touchable";

function useTempo(): [Bpm, (tempo: Bpm) => void] {
  const { library } = useStores();
  return [useSong("tempo").tempo, (tempo) => library.editSong((song) => ({ ...song, tempo }))];
}

export function TempoStepper(): ReactNode {
  const { t } = useWords();
  const [tempo, setTempo] = useTempo();
  return (
    <Stepper
      onStage
      label={t("tempo.title")}
      unit={t("tempo.unit")}
      value={tempo}
      range={LIMITS.tempo}
      onChange={setTempo}
      testID="tempo"
    />
  );
}

interface Props {
  /** The meter whose beat the tempo counts here. */
  readonly meter: Meter;
}

function TempoSheet({ meter, onClose }: Props & SheetProps): ReactNode {
  const { t, patternName } = useWords();
  const { library } = useStores();
  const [tempo, setTempo] = useTempo();
  const pattern = useActivePattern();
  const suggested = pattern.meter === meter ? pattern.tempo : null;
  const holding = useHolding();
  const taps = useRef<number[]>([]);

  function tap(): void {
    taps.current = addTap(taps.current, Date.now());
    const tapped = tappedTempo(taps.current);
    if (tapped) setTempo(tapped);
  }

  return (
    <Sheet title={t("tempo.title")} onClose={onClose}>
      <View style={layout.center}>
        <TempoStepper />
        <Text variant="caption" tone="muted" centered>
          {t(isCompound(meter) ? "tempo.dottedQuarters" : "tempo.quarters")}
        </Text>
      </View>
      <Slider
        label={t("tempo.title")}
        value={tempo}
        range={LIMITS.tempo}
        onSlide={(value) => library.trySong((song) => ({ ...song, tempo: value }))}
        onChange={setTempo}
        testID="tempo-slider"
      />
      <Button
        instant
        icon={Pointer}
        label={t("tempo.tap")}
        look="solid"
        testID="tempo-tap"
        onPress={tap}
      />
      {suggested !== null && (
        <Button
          caption={t("tempo.suggestedFor", { name: patternName(pattern) })}
          label={t("tempo.value", { tempo: suggested })}
          instant={holding}
          testID="tempo-suggested"
          onPress={() => setTempo(suggested)}
        />
      )}
    </Sheet>
  );
}

/** A tempo beside the note that it counts. */
export function TempoCapsule({
  meter,
  tempo,
  ...props
}: Props & TouchableProps & { readonly tempo: Bpm }): ReactNode {
  return (
    <Button
      icon={isCompound(meter) ? DottedQuarter : Quarter}
      label={String(tempo)}
      style={styles.button}
      {...props}
    />
  );
}

/** Shows the song's tempo, and opens the ways to change it. */
export function TempoButton({ meter }: Props): ReactNode {
  const { t } = useWords();
  const [tempo] = useTempo();
  const holding = useHolding();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TempoCapsule
        meter={meter}
        tempo={tempo}
        aria-label={`${t("tempo.title")} ${t("tempo.value", { tempo })}`}
        instant={holding}
        testID="open-tempo"
        onPress={() => setOpen(true)}
      />
      {open && <TempoSheet meter={meter} onClose={() => setOpen(false)} />}
    </>
  );
}

// The note is narrower than its icon's box.
const styles = StyleSheet.create({ button: { columnGap: 0, paddingLeft: SPACE.tight } });
