import { useNavigation } from "@react-navigation/native";
import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ChordCard } from "../../components/ChordCard";
import { KeepAwake } from "../../components/KeepAwake";
import { StrokeGuide } from "../../components/patterns/StrokeGuide";
import { TempoStepper } from "../../components/Tempo";
import { IconButton } from "../../components/ui/Button";
import { Measured } from "../../components/ui/Measured";
import { useCardLooks } from "../../hooks/useCardLooks";
import { useSilenceOnLeaving } from "../../hooks/useSilenceOnLeaving";
import { useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";
import { fittedCard } from "./geometry";
import { SlotButtons } from "./SlotButtons";

export function FocusScreen(): ReactNode {
  const { t } = useWords();
  const { goBack } = useNavigation();
  const { cardMode } = useStores();
  const looping = useStore(cardMode) === "pattern";
  const looks = useCardLooks();
  useSilenceOnLeaving();

  return (
    <SafeAreaView testID="focus" style={styles.screen}>
      <KeepAwake />
      <View style={[layout.row, styles.top]}>
        <IconButton icon={X} label={t("focus.exit")} look="soft" testID="back" onPress={goBack} />
        <TempoStepper />
        <IconButton
          icon={Repeat}
          label={t("palette.pattern")}
          role="switch"
          aria-checked={looping}
          look={looping ? "solid" : "outline"}
          testID="focus-pattern"
          onPress={() => cardMode.setState(looping ? "play" : "pattern")}
        />
      </View>
      {/* Also the margin that keeps a strum away from the exit. */}
      <View style={styles.guide}>{looping && <StrokeGuide />}</View>
      <Measured>
        {(room) => (
          <View style={layout.wrap}>
            {looks.map((look, place) => (
              <ChordCard
                key={look.card.id}
                look={look}
                place={place}
                mode={looping ? "pattern" : "play"}
                {...fittedCard(room, looks.length)}
              />
            ))}
          </View>
        )}
      </Measured>
      <SlotButtons />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    overflow: "hidden",
  },
  top: { justifyContent: "space-between", gap: 0 },
  guide: { minHeight: SPACE.gap },
});
