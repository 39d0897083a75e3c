import Hand from "lucide-react-native/icons/hand";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { PatternPicker } from "../../components/patterns/PatternPicker";
import { Controls } from "../../components/Screen";
import { TempoButton, TempoCapsule } from "../../components/Tempo";
import { Button } from "../../components/ui/Button";
import { Chip } from "../../components/ui/Chip";
import { useActivePattern, useHolding } from "../../hooks/usePatterns";
import { useStores } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { choosePattern, choosePatternAndTempo } from "../../lib/song/songPatterns";
import { layout } from "../../themes/layout";

export function PlayControls(): ReactNode {
  const { t, patternLabel, patternName } = useWords();
  const { cardMode, library } = useStores();
  const { narrow, short } = useViewport();
  const mode = useStore(cardMode);
  const holding = useHolding();
  const active = useActivePattern();
  const [picking, setPicking] = useState(false);
  const icons = !narrow && !short;

  return (
    <Controls>
      <Chip
        role="switch"
        icon={icons ? Hand : undefined}
        label={t("palette.play")}
        selected={mode !== "edit"}
        testID="toggle-play"
        onPress={() => cardMode.setState(mode === "edit" ? "play" : "edit")}
      />
      <Chip
        role="switch"
        icon={icons ? Repeat : undefined}
        label={t("palette.pattern")}
        selected={mode === "pattern"}
        testID="toggle-pattern"
        onPress={() => cardMode.setState(mode === "pattern" ? "play" : "pattern")}
      />
      <Button
        {...patternLabel(active)}
        aria-label={t("palette.choosePattern", { name: patternName(active) })}
        instant={holding}
        testID="open-patterns"
        onPress={() => setPicking(true)}
        style={layout.shrink}
      />
      <View style={layout.trailing}>
        <TempoButton meter={active.meter} />
      </View>
      {picking && (
        <PatternPicker
          title={t("patterns.title")}
          current={active}
          onPick={(pattern) => library.editSong((song) => choosePattern(song, pattern))}
          onClose={() => setPicking(false)}
          actionFor={(pattern) =>
            pattern.tempo !== null && (
              <TempoCapsule
                meter={pattern.meter}
                tempo={pattern.tempo}
                aria-label={t("patterns.useAt", { tempo: pattern.tempo })}
                instant={holding}
                testID="pattern-tempo"
                onPress={() => {
                  void library.editSong((song) => choosePatternAndTempo(song, pattern));
                  setPicking(false);
                }}
              />
            )
          }
        />
      )}
    </Controls>
  );
}
