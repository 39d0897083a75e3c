import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../components/ui/Text";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { printFrets } from "../../lib/music/frets";
import type { Reading } from "../../lib/music/search";
import { chordName, noteName } from "../../lib/music/spelling";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";

/** Says how the query was understood. */
export function ReadingLine({ reading }: { readonly reading: Reading }): ReactNode {
  const { t } = useWords();
  const { key } = useSong("key");

  function sentences(): (string | false)[] {
    if (reading.as === "frets")
      return [t("search.read.frets", { frets: printFrets(reading.frets) })];
    if (reading.as === "notes")
      return [
        t("search.read.notes", {
          notes: reading.notes.map((note) => noteName(note, key)).join(" "),
        }),
      ];
    return [
      t("search.read.chord", { chord: chordName(reading.chords[0], key) }),
      reading.bassLeftOut && t("search.read.noBass"),
      reading.simplified && t("search.read.simplified"),
    ];
  }

  return (
    <Text
      variant="caption"
      tone="muted"
      aria-live="polite"
      testID="search-reading"
      style={[layout.column, styles.line]}
    >
      {sentences().filter(Boolean).join(" · ")}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: SPACE.gap } });
