import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import type { Midi } from "../../lib/music/pitch";
import { pitchName } from "../../lib/music/spelling";
import type { PitchReading } from "../../lib/sound/tuner/strings";
import { signed } from "../../lib/text";
import { layout } from "../../themes/layout";
import { SPACE, SUCCESS, TYPE, WARNING } from "../../themes/tokens";
import { Dial } from "./Dial";

const IN_TUNE_CENTS = 3;

/** Advice goes by the string, even while the needle shows some other note on the way to it. */
export function adviceFor({ stringCents }: PitchReading): "inTune" | "up" | "down" {
  if (Math.abs(Math.round(stringCents)) <= IN_TUNE_CENTS) return "inTune";
  return stringCents < 0 ? "up" : "down";
}

export function printPitch(pitch: Midi): string {
  const { letter, octave } = pitchName(pitch);
  return letter + octave;
}

interface Props {
  readonly heard: (PitchReading & { readonly hz: number }) | null;
  /** Shown while nothing is heard. */
  readonly prompt: string;
}

export function Readout({ heard, prompt }: Props): ReactNode {
  const { t } = useWords();
  const { narrow, short } = useViewport();
  const advice = heard && adviceFor(heard);
  const tone = advice === "inTune" ? SUCCESS : WARNING;
  return (
    <View style={layout.center}>
      <Dial
        cents={heard?.cents ?? null}
        tone={heard ? tone : "control"}
        radius={narrow || short ? 128 : 190}
      />
      <View style={[layout.center, styles.words, !narrow && !short && styles.spacious]}>
        {heard && advice ? (
          <>
            <Text variant="display" testID="tuner-note">
              {pitchName(heard.note).letter}
              <Text variant="title" tone="muted" style={styles.octave}>
                {pitchName(heard.note).octave}
              </Text>
            </Text>
            <Text variant="heading" tone={tone} centered testID="tuner-cents" style={styles.digits}>
              {t("tuner.cents", { cents: signed(Math.round(heard.cents)) })} ·{" "}
              {t(`tuner.${advice}`, { note: printPitch(heard.string.pitch) })}
            </Text>
            <Text variant="caption" tone="muted" style={styles.digits}>
              {t("tuner.hz", { hz: heard.hz })}
            </Text>
          </>
        ) : (
          <Text tone="muted" centered testID="tuner-prompt">
            {prompt}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 128 },
  spacious: { marginTop: SPACE.section },
  // On Android, a nested text's line height is forced on the whole line.
  octave: { lineHeight: TYPE.display.lineHeight },
  digits: { fontVariant: ["tabular-nums"] },
});
