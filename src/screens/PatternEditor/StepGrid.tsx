import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Chip } from "../../components/ui/Chip";
import { Strip } from "../../components/ui/Strip";
import { useGrooveMark } from "../../hooks/useGrooveMark";
import { useSize } from "../../hooks/useSize";
import { useWords } from "../../hooks/useWords";
import { indices } from "../../lib/list";
import { countOf } from "../../lib/rhythm/editPattern";
import { stepsPerBar, stepsPerBeat } from "../../lib/rhythm/meter";
import type { Pattern } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, tint, TOUCH } from "../../themes/tokens";
import { CELL_HEIGHT, StepCell } from "./StepCell";

interface Props {
  readonly pattern: Pattern;
  readonly selected: number;
  readonly onSelect: (index: number) => void;
  readonly onOffset: (index: number, offsetMs: number) => void;
}

/** The bar that holds the selected step, wrapped at whole beats so that cells stay a thumb wide. */
export function StepGrid({ pattern, selected, onSelect, onOffset }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const [size, onLayout] = useSize();
  const bar = stepsPerBar(pattern);
  const beat = stepsPerBeat(pattern);
  const room = size?.width ?? 0;
  const columns = [bar, beat * 2, beat].find((count) => count * TOUCH <= room) ?? 6;
  // A phone rounds the measured room up to a pixel, but wraps by the exact one.
  const width = Math.max(0, room - 0.5) / columns;
  const first = selected - (selected % bar);

  const sounding = useGrooveMark("step");
  const onStep = useAnimatedStyle(() => {
    const cell = sounding.get() - first;
    return {
      opacity: sounding.get() >= 0 && cell >= 0 && cell < bar ? 1 : 0,
      transform: [
        { translateX: (cell % columns) * width },
        { translateY: Math.floor((cell % bar) / columns) * CELL_HEIGHT },
      ],
    };
  });

  return (
    <>
      {pattern.steps.length > bar && (
        <Strip>
          {indices(Math.ceil(pattern.steps.length / bar)).map((index) => (
            <Chip
              key={index}
              label={t("sequencer.bar", { number: index + 1 })}
              selected={index * bar === first}
              testID="editor-bar"
              onPress={() => onSelect(index * bar)}
            />
          ))}
        </Strip>
      )}
      <View
        role="radiogroup"
        aria-label={t("editor.steps")}
        style={styles.grid}
        onLayout={onLayout}
      >
        <Animated.View style={[layout.untouchable, styles.playhead, { width }, onStep]} />
        {size &&
          pattern.steps
            .slice(first, first + bar)
            .map((step, cell) => (
              <StepCell
                key={cell}
                index={first + cell}
                count={countOf(pattern, cell)}
                step={step}
                width={width}
                selected={first + cell === selected}
                onSelect={onSelect}
                onOffset={onOffset}
              />
            ))}
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    minHeight: CELL_HEIGHT,
    marginHorizontal: -SPACE.tight - 1,
  },
  playhead: {
    position: "absolute",
    height: CELL_HEIGHT,
    borderRadius: RADIUS.block,
    backgroundColor: tint(colors.tonic),
  },
}));
