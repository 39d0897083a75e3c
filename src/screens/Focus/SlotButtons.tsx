import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSoundingPattern } from "../../hooks/usePatterns";
import { useLibrary, useSong, useStores } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { patternAt, samePattern } from "../../lib/rhythm/pattern";
import { choosePattern } from "../../lib/song/songPatterns";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, TOUCH } from "../../themes/tokens";

/** The song's registered patterns. A switch is drawn dashed until its bar comes. */
export function SlotButtons(): ReactNode {
  const styles = useStyles();
  const { t, patternLabel, patternName } = useWords();
  const { library, cardMode } = useStores();
  const { short, wide } = useViewport();
  const { focusSlots, activePattern } = useSong("focusSlots", "activePattern");
  const patterns = useLibrary((state) => state.patterns);
  const looping = useStore(cardMode) === "pattern";
  const sounding = useSoundingPattern();

  if (focusSlots.length === 0)
    return (
      <Text variant="caption" tone="muted" centered>
        {t("focus.noSlots")}
      </Text>
    );
  return (
    <View role="radiogroup" aria-label={t("patterns.title")} style={layout.wrap}>
      {focusSlots.map((slot) => {
        const pattern = patternAt(patterns, slot);
        const { label, detail } = patternLabel(pattern);
        const chosen = looping && samePattern(slot, activePattern);
        const playing = looping && samePattern(slot, sounding);
        const note = chosen && !playing ? t("focus.nextBar") : detail;
        return (
          <Touchable
            key={`${slot.id} ${slot.version}`}
            instant
            role="radio"
            aria-checked={chosen}
            aria-label={patternName(pattern)}
            testID="focus-slot"
            onPress={() => {
              void library.editSong((song) => choosePattern(song, pattern));
              cardMode.setState("pattern");
            }}
            style={[
              layout.center,
              styles.slot,
              (short || wide) && styles.inOneRow,
              chosen && !playing && styles.pending,
              playing && styles.playing,
            ]}
          >
            <Text variant="control" tone={playing ? "page" : "text"} numberOfLines={1}>
              {label}
            </Text>
            {note && (
              <Text variant="caption" tone={playing ? "page" : "muted"} numberOfLines={1}>
                {note}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  slot: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: TOUCH + SPACE.tight,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  inOneRow: { flexBasis: "12%" },
  pending: { borderStyle: "dashed", borderColor: colors.text },
  playing: { borderColor: colors.text, backgroundColor: colors.text },
}));
