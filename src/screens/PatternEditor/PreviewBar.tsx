import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Chip } from "../../components/ui/Chip";
import { Sheet } from "../../components/ui/Sheet";
import { useCardLooks } from "../../hooks/useCardLooks";
import { usePatternPreview } from "../../hooks/usePatternPreview";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { keySymbol } from "../../lib/music/spelling";
import type { Pattern } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";

/** Loops the draft on one of the palette's cards, or on the tonic while the palette is empty. */
export function PreviewBar({ pattern }: { readonly pattern: Pattern }): ReactNode {
  const { t } = useWords();
  const { key } = useSong("key");
  const looks = useCardLooks();
  const [place, setPlace] = useState(0);
  const [playing, setPlaying] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const chosen = looks[place];
  usePatternPreview(playing ? pattern : null, chosen?.card, () => setPlaying(false));

  return (
    <View style={[layout.column, layout.row, styles.bar]}>
      <Button
        caption={t("editor.chord")}
        label={chosen?.title ?? keySymbol(key)}
        disabled={!chosen}
        testID="preview-chord"
        onPress={() => setChoosing(true)}
        style={layout.fill}
      />
      <Button
        icon={playing ? Square : Play}
        label={t(playing ? "common.stop" : "editor.preview")}
        look="solid"
        testID="preview"
        onPress={() => setPlaying(!playing)}
        style={layout.fill}
      />
      {choosing && (
        <Sheet title={t("editor.chord")} onClose={() => setChoosing(false)}>
          <View style={[layout.wrap, layout.center]}>
            {looks.map(({ card, title }, index) => (
              <Chip
                key={card.id}
                label={title}
                selected={index === place}
                testID="preview-option"
                onPress={() => {
                  setPlace(index);
                  setChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACE.gap } });
