import MicOff from "lucide-react-native/icons/mic-off";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { InstrumentPicker } from "../../components/InstrumentPicker";
import { KeepAwake } from "../../components/KeepAwake";
import { StackScreen } from "../../components/Screen";
import { Button } from "../../components/ui/Button";
import { Chip } from "../../components/ui/Chip";
import { EmptyState } from "../../components/ui/EmptyState";
import { Panel } from "../../components/ui/Row";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { useLibrary, useSong, useStores } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { readPitch, tunerStrings } from "../../lib/sound/tuner/strings";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { SPACE, SUCCESS, tint, WARNING } from "../../themes/tokens";
import { adviceFor, printPitch, Readout } from "./Readout";
import { usePitch } from "./usePitch";
import { useReferenceNote } from "./useReferenceNote";

export function TunerScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { short, wide } = useViewport();
  const { library, services } = useStores();
  const referenceHz = useLibrary(({ settings }) => settings.referenceHz);
  const [instrument, setInstrument] = useState(useSong("setup").setup.instrument);
  const [locked, setLocked] = useState<number | null>(null);
  const [hz, setHz] = useState<number | null>(null);
  const reference = useReferenceNote();
  const { hearing, retry } = usePitch((heardHz) => setHz(reference.isSounding() ? null : heardHz));

  const strings = tunerStrings(instrument);
  const heard =
    hz === null
      ? null
      : { hz, ...readPitch(hz, referenceHz, strings, strings[locked ?? -1] ?? null) };

  return (
    <StackScreen
      title={t("tuner.title")}
      controls={
        <InstrumentPicker fills={!wide && !short} value={instrument} onChange={setInstrument} />
      }
    >
      <KeepAwake />
      <ScrollView
        contentContainerStyle={[layout.column, layout.padded, styles.page, short && layout.row]}
      >
        <View style={[styles.meter, short && layout.fill]}>
          {hearing === "denied" || hearing === "failed" ? (
            <EmptyState
              icon={MicOff}
              title={t(`tuner.${hearing}.title`)}
              message={t(`tuner.${hearing}.message`)}
            >
              {hearing === "failed" && (
                <Button label={t("common.retry")} testID="retry" onPress={retry} />
              )}
              <Button
                label={t("tuner.openSettings")}
                look="solid"
                testID="open-system-settings"
                onPress={services.microphone.openSettings}
              />
            </EmptyState>
          ) : (
            <Readout heard={heard} prompt={t(`tuner.${hearing}`)} />
          )}
        </View>
        <View style={[styles.settings, short && layout.fill]}>
          <View style={styles.strings}>
            {strings.map((string, index) => (
              <Chip
                key={index}
                role="switch"
                label={printPitch(string.pitch)}
                aria-label={t("editor.course", {
                  course: string.course,
                  note: printPitch(string.pitch),
                })}
                selected={index === locked}
                testID="tuner-string"
                onPress={() => {
                  if (index !== locked) reference.play(instrument, string, referenceHz);
                  setLocked(index === locked ? null : index);
                }}
                style={[
                  styles.string,
                  locked === null &&
                    heard?.string.pitch === string.pitch &&
                    (adviceFor(heard) === "inTune" ? styles.tuned : styles.nearest),
                ]}
              />
            ))}
          </View>
          <Text variant="caption" tone="muted" centered>
            {t(locked === null ? "tuner.hint" : "tuner.lockedHint")}
          </Text>
          <Panel style={layout.row}>
            <Text style={layout.fill}>{t("tuner.reference")}</Text>
            <Stepper
              label={t("tuner.reference")}
              unit={t("tuner.unit")}
              decimals={1}
              value={referenceHz}
              range={LIMITS.referenceHz}
              onChange={(value) => library.editSettings({ referenceHz: value })}
              testID="reference"
            />
          </Panel>
        </View>
      </ScrollView>
    </StackScreen>
  );
}

const useStyles = themed((colors) => ({
  page: { flexGrow: 1, gap: SPACE.inset },
  meter: { flexGrow: 1, justifyContent: "center" },
  settings: { gap: SPACE.inset },
  strings: { flexDirection: "row", justifyContent: "space-evenly" },
  string: { paddingHorizontal: 0 },
  nearest: { borderColor: colors[WARNING], backgroundColor: tint(colors[WARNING]) },
  tuned: { borderColor: colors[SUCCESS], backgroundColor: tint(colors[SUCCESS]) },
}));
