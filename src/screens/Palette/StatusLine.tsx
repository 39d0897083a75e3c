import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { StrokeGuide } from "../../components/patterns/StrokeGuide";
import { Badge } from "../../components/ui/Badge";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { sameSetup } from "../../lib/music/instrument";
import { layout } from "../../themes/layout";
import { SPACE, TOUCH } from "../../themes/tokens";
import { useSetup } from "./useSetup";

function Suggestion(): ReactNode {
  const { t, setupName } = useWords();
  const { setup, best, total, choose } = useSetup(useSong("key").key);
  const text = (
    <Text variant="caption" tone="muted" testID="setup-suggestion" style={layout.shrink}>
      {t("setup.suggestion", { setup: setupName(best.setup) })} ·{" "}
      {t("setup.openCount", { open: best.open, total })}
    </Text>
  );
  if (sameSetup(best.setup, setup)) return text;
  return (
    <Touchable
      testID="accept-suggestion"
      onPress={() => choose(best.setup)}
      style={[layout.row, styles.offer]}
    >
      {text}
      <Badge label={t("common.use")} tone="tonic" />
    </Touchable>
  );
}

/** One line over the cards: the samples loading, the rhythm to follow, or the suggested setup. */
export function StatusLine(): ReactNode {
  const { t } = useWords();
  const { output, cardMode } = useStores();
  const { setup, cards } = useSong("setup", "cards");
  const loaded = useStore(output, (state) => Math.floor(state.loaded[setup.instrument] * 20) / 20);
  const mode = useStore(cardMode);

  function content(): ReactNode {
    if (loaded < 1) {
      return (
        <View style={layout.row}>
          <Text variant="caption" tone="muted">
            {t("palette.loading")}
          </Text>
          <ProgressBar label={t("palette.loading")} fraction={loaded} testID="sample-progress" />
        </View>
      );
    }
    if (mode === "pattern") return <StrokeGuide />;
    return cards.length > 0 && <Suggestion />;
  }
  return <View style={styles.line}>{content()}</View>;
}

const styles = StyleSheet.create({
  line: { minHeight: 34, justifyContent: "center", paddingHorizontal: SPACE.gutter },
  offer: { minHeight: TOUCH },
});
