import Delete from "lucide-react-native/icons/delete";
import Space from "lucide-react-native/icons/space";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../components/ui/Button";
import { useCardLooks } from "../../hooks/useCardLooks";
import { useStores } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { clearChords, placeRest } from "../../lib/song/sequence";
import { endOf, stepFrom, stepUpTo } from "../../lib/song/timeline";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";
import { useArranger, useChordEntry } from "./useArranger";

/** Each chord writes itself at the cursor. Rest skips a place, and back takes the last one away. */
export function StepTray(): ReactNode {
  const { t } = useWords();
  const { arranger } = useStores();
  const { narrow, wide } = useViewport();
  const looks = useCardLooks();
  const { unit, write } = useChordEntry();
  const atStart = useArranger(({ cursor }) => cursor === 0);
  // On most phones the standard ten chords are all in reach in two rows.
  const half = narrow || wide ? looks.length : Math.ceil(looks.length / 2);
  const rows = [looks.slice(0, half), looks.slice(half)].filter((row) => row.length > 0);

  function rest(): void {
    const step = stepFrom(arranger.getState().cursor, unit);
    arranger.arrange((song) => placeRest(song, step), endOf(step));
  }
  function back(): void {
    const step = stepUpTo(arranger.getState().cursor, unit);
    arranger.arrange((song) => clearChords(song, step), step.start);
  }

  return (
    <View style={layout.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chords}
      >
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(({ card, title }) => (
              <Button
                key={card.id}
                label={title}
                testID="entry-chord"
                onPress={() => write(card, arranger.getState().cursor)}
                style={styles.chord}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={rows.length > 1 ? styles.stacked : styles.row}>
        <IconButton
          icon={Space}
          label={t("sequencer.rest")}
          look="soft"
          testID="entry-rest"
          onPress={rest}
        />
        <IconButton
          icon={Delete}
          label={t("sequencer.stepBack")}
          look="soft"
          disabled={atStart}
          testID="entry-back"
          onPress={back}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chords: { flexDirection: "column", flexGrow: 1, gap: SPACE.tight },
  row: { flexDirection: "row", gap: SPACE.tight },
  stacked: { flexDirection: "column-reverse", gap: SPACE.tight },
  chord: { flexGrow: 1, maxWidth: 200 },
});
