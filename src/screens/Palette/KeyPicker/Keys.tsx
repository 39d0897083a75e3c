import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Chip } from "../../../components/ui/Chip";
import { SectionLabel } from "../../../components/ui/SectionLabel";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useViewport } from "../../../hooks/useViewport";
import { useWords } from "../../../hooks/useWords";
import { sameChord } from "../../../lib/music/chord";
import { degreeOf } from "../../../lib/music/degree";
import {
  type Key,
  KEYS,
  MODES,
  sameKey,
  signatureOf,
  tonicChord,
  triadsOf,
} from "../../../lib/music/key";
import { keySymbol } from "../../../lib/music/spelling";
import { layout } from "../../../themes/layout";
import { useColors } from "../../../themes/theme";
import { RADIUS, SPACE, tint, TOUCH } from "../../../themes/tokens";
import { centreOf, wedgePath } from "./geometry";

interface Props {
  readonly value: Key;
  readonly onChange: (key: Key) => void;
}

function testIdOf({ tonic, mode }: Key): string {
  return `key-${tonic}-${mode}`;
}

/** The circle of fifths, with the chosen key's own chords tinted by their roles. */
export function KeyCircle({ value, onChange }: Props): ReactNode {
  const colors = useColors();
  const { t, keyName } = useWords();
  const { narrow, short } = useViewport();
  const size = narrow || short ? 288 : 330;
  const { alteration } = signatureOf(value);

  function paint(key: Key): { fill: string; stroke: string } {
    if (sameKey(key, value)) return { fill: colors.text, stroke: colors.text };
    const chord = tonicChord(key);
    if (!triadsOf(value).some((triad) => sameChord(triad, chord)))
      return { fill: colors.card, stroke: colors.outline };
    const color = colors[degreeOf(chord, value).role];
    return { fill: tint(color), stroke: color };
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("key.title")}
      style={[layout.center, styles.circle, { width: size, height: size }]}
    >
      <Svg aria-hidden width={size} height={size} style={layout.overlay}>
        {KEYS.map((key) => (
          <Path key={testIdOf(key)} d={wedgePath(key, size)} {...paint(key)} />
        ))}
      </Svg>
      <Text variant="heading" centered>
        {keyName(value)}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {alteration === 0
          ? t("key.natural")
          : t(alteration > 0 ? "key.sharps" : "key.flats", { count: Math.abs(alteration) })}
      </Text>
      {KEYS.map((key) => {
        const { x, y } = centreOf(key, size);
        const chosen = sameKey(key, value);
        const reach = key.mode === "major" ? TOUCH + SPACE.inset : TOUCH;
        return (
          <Touchable
            key={testIdOf(key)}
            role="radio"
            aria-checked={chosen}
            aria-label={keyName(key)}
            testID={testIdOf(key)}
            onPress={() => onChange(key)}
            style={[
              layout.center,
              styles.key,
              { left: x - reach / 2, top: y - reach / 2, width: reach, height: reach },
            ]}
          >
            <Text
              variant={key.mode === "major" ? "heading" : "badge"}
              tone={chosen ? "page" : "text"}
              style={chosen && { backgroundColor: colors.text }}
            >
              {keySymbol(key)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function KeyGrid({ value, onChange }: Props): ReactNode {
  const { t, keyName } = useWords();
  return MODES.map((mode) => (
    <View key={mode} role="radiogroup" aria-label={t(`key.mode.${mode}`)} style={layout.stack}>
      <SectionLabel>{t(`key.mode.${mode}`)}</SectionLabel>
      <View style={styles.grid}>
        {KEYS.filter((key) => key.mode === mode).map((key) => (
          <View key={key.tonic} style={styles.cell}>
            <Chip
              label={keySymbol(key)}
              aria-label={keyName(key)}
              selected={sameKey(key, value)}
              testID={testIdOf(key)}
              onPress={() => onChange(key)}
              style={styles.tile}
            />
          </View>
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  circle: { alignSelf: "center" },
  key: { position: "absolute", borderRadius: RADIUS.capsule },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  cell: { width: "16.66%", padding: 2 },
  tile: { paddingHorizontal: 0, borderRadius: RADIUS.block },
});
