import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSong, useStores } from "../hooks/useStores";
import { useViewport } from "../hooks/useViewport";
import { useWords } from "../hooks/useWords";
import { printFrets, soundingSet } from "../lib/music/frets";
import { type Shape, soundingChord } from "../lib/music/shape";
import { chordName, shapeTitle, spellNotes } from "../lib/music/spelling";
import { layout } from "../themes/layout";
import { SPACE } from "../themes/tokens";
import { ChordDiagram } from "./ChordDiagram";
import { Badge } from "./ui/Badge";
import { Row } from "./ui/Row";
import { Text } from "./ui/Text";

interface Props {
  readonly shape: Shape;
  readonly footnote?: string;
  readonly actions: ReactNode;
}

/** A shape as it sounds on the song's instrument and capo. Pressing it plays that exact fingering. */
export function ShapeRow({ shape, footnote, actions }: Props): ReactNode {
  const { t } = useWords();
  const { player } = useStores();
  const { narrow } = useViewport();
  const { key, setup } = useSong("key", "setup");
  const chord = soundingChord(shape, setup);
  const notes = spellNotes(soundingSet(shape.frets, setup), chord, key);
  return (
    <Row
      testID="result"
      actions={actions}
      onPress={() => player.strum({ setup, frets: shape.frets })}
    >
      <ChordDiagram frets={shape.frets} style={narrow ? styles.smallDiagram : styles.diagram} />
      <View style={[layout.fill, styles.lines]}>
        <View style={[layout.wrap, styles.name]}>
          <Text variant="heading" testID="result-name" style={layout.shrink}>
            {shapeTitle(shape, setup, key)}
          </Text>
          {!shape.builtin && <Badge label={t("search.badge.mine")} tone="own" />}
          {shape.open && <Badge label={t("search.badge.open")} tone="subdominant" />}
        </View>
        <Text variant="caption" tone="muted">
          {chord && !shape.builtin ? `${chordName(chord, key)} · ${notes}` : notes}
        </Text>
        <Text variant="caption" tone="muted" testID="result-frets">
          {printFrets(shape.frets)}
        </Text>
        {footnote && (
          <Text variant="caption" tone="muted" testID="result-usage">
            {footnote}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  diagram: { width: 100, height: 66 },
  smallDiagram: { width: 70, height: 48 },
  lines: { gap: 2 },
  name: { gap: SPACE.tight },
});
