import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { usePatternGroups } from "../../components/patterns/usePatternGroups";
import { tell } from "../../components/ui/overlays";
import { Text } from "../../components/ui/Text";
import { useCardLooks } from "../../hooks/useCardLooks";
import { useSong, useStores } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { barTicks, snapDown } from "../../lib/rhythm/meter";
import { fitsMeter, type Pattern, samePattern } from "../../lib/rhythm/pattern";
import { placePattern } from "../../lib/song/sequence";
import { hasSlot } from "../../lib/song/songPatterns";
import { songTicks } from "../../lib/song/timeline";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, TOUCH } from "../../themes/tokens";
import { Draggable, type DropPlan } from "./Draggable";
import { useChordEntry } from "./useArranger";

interface Piece {
  readonly label: string;
  readonly plan: DropPlan;
  readonly onTap: () => void;
}

function Shelf({
  pieces,
  testID,
}: {
  readonly pieces: readonly Piece[];
  readonly testID: string;
}): ReactNode {
  const styles = useStyles();
  const { short } = useViewport();
  return (
    <View style={short && layout.fill}>
      <FlatList
        horizontal
        data={pieces}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.close}
        renderItem={({ item: { label, plan, onTap } }) => (
          <Draggable
            setsOut="vertically"
            carry={label}
            plan={plan}
            onTap={onTap}
            testID={testID}
            style={[layout.center, styles.piece]}
          >
            <Text variant="control" numberOfLines={1}>
              {label}
            </Text>
          </Draggable>
        )}
      />
    </View>
  );
}

/** The palette's chords and every pattern, likeliest first, to drag onto the lanes. */
export function DragTray(): ReactNode {
  const styles = useStyles();
  const { t, patternName } = useWords();
  const { arranger } = useStores();
  const { short } = useViewport();
  const song = useSong("meter", "bars", "activePattern", "focusSlots");
  const { unit, write, audition } = useChordEntry();
  const bar = barTicks(song.meter);

  const chords = useCardLooks().map<Piece>(({ card, title }) => ({
    label: title,
    onTap: () => audition(card),
    plan({ tick }) {
      const start = snapDown(tick, unit);
      return { lane: "chord", start, length: unit, apply: () => write(card, start) };
    },
  }));

  const rank = (pattern: Pattern): number =>
    [
      samePattern(pattern, song.activePattern),
      hasSlot(song, pattern),
      !pattern.builtin,
      fitsMeter(pattern, song.meter),
      true,
    ].indexOf(true);
  const patterns = usePatternGroups()
    .flatMap(({ items }) => items)
    .sort((a, b) => rank(a) - rank(b))
    .map<Piece>((pattern) => ({
      label: patternName(pattern),
      onTap: () => tell({ text: t("sequencer.empty.drag") }),
      plan({ tick }) {
        if (tick >= songTicks(song)) return null;
        const start = snapDown(tick, bar);
        return {
          lane: "pattern",
          start,
          length: bar,
          apply: () => arranger.arrange((current) => placePattern(current, pattern, start)),
        };
      },
    }));

  return (
    <View style={short ? layout.row : styles.close}>
      <Shelf pieces={chords} testID="entry-chord" />
      {short && <View style={styles.divider} />}
      <Shelf pieces={patterns} testID="entry-pattern" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  close: { gap: SPACE.tight },
  divider: { width: 1, height: TOUCH, backgroundColor: colors.control },
  piece: {
    minWidth: TOUCH,
    maxWidth: 220,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
}));
