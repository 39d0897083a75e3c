import { memo, type ReactNode, useCallback } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import type { CardLook } from "../../hooks/useCardLooks";
import type { Size } from "../../hooks/useSize";
import { useWords } from "../../hooks/useWords";
import { printFrets } from "../../lib/music/frets";
import type { CardId } from "../../lib/song/song";
import type { CardMode } from "../../stores/stores";
import { layout } from "../../themes/layout";
import { themed, useColors } from "../../themes/theme";
import { RADIUS, tint } from "../../themes/tokens";
import { TouchArea } from "../ui/TouchArea";
import { Face } from "./Face";
import { useCardKey } from "./useCardKey";
import { useCardPress } from "./useCardPress";

interface Props extends Size {
  readonly look: CardLook;
  readonly place: number;
  readonly mode: CardMode;
  /** How a screen reader reaches what a long press opens. */
  readonly onMenu?: (id: CardId) => void;
}

function Light({
  level,
  style,
}: {
  readonly level: Pick<SharedValue<number>, "get">;
  readonly style: StyleProp<ViewStyle>;
}): ReactNode {
  return <Animated.View style={[style, useAnimatedStyle(() => ({ opacity: level.get() }))]} />;
}

export const ChordCard = memo(function ChordCard({
  look,
  place,
  mode,
  width,
  height,
  onMenu,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { card, title, degree, notes } = look;
  const color = useColors()[look.tone];
  const { press, light } = useCardPress(card, mode);
  const { up, down } = light;
  const either = useDerivedValue(() => Math.max(up.get(), down.get()));
  const onFinger = useCallback((x: number) => press(x > width / 2 ? "down" : "up"), [press, width]);
  useCardKey(place, press);

  const wash = [layout.fill, { backgroundColor: tint(color) }];
  return (
    <TouchArea
      testID="card"
      aria-label={[title, degree?.label, ...notes, card.type === "chord" && printFrets(card.frets)]
        .filter(Boolean)
        .join(", ")}
      accessibilityActions={[
        { name: "activate" },
        ...(onMenu ? [{ name: "menu", label: t("card.options") }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "menu" ? onMenu?.(card.id) : press("down")()
      }
      scrollable={mode === "edit"}
      onFinger={onFinger}
      style={[styles.card, { width, height }]}
    >
      <View style={[layout.overlay, styles.halves]}>
        <Light level={up} style={wash} />
        <Light level={down} style={wash} />
      </View>
      <Face look={look} sides={mode === "play"} width={width} height={height} />
      <Light level={either} style={[layout.overlay, styles.ring, { borderColor: color }]} />
    </TouchArea>
  );
});

const useStyles = themed((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  halves: { flexDirection: "row" },
  ring: { borderWidth: 2, borderRadius: RADIUS.card - 1 },
}));
