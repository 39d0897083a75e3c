import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useWords } from "../../hooks/useWords";
import { clamp, LIMITS } from "../../lib/limits";
import { COURSES } from "../../lib/music/instrument";
import { courseBit, crossesCourses, type Step } from "../../lib/rhythm/pattern";
import { signed } from "../../lib/text";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS } from "../../themes/tokens";
import { STROKE_ICONS } from "./strokeIcons";

export const CELL_HEIGHT = 124;

interface Props {
  readonly index: number;
  readonly count: string;
  readonly step: Step;
  readonly width: number;
  readonly selected: boolean;
  readonly onSelect: (index: number) => void;
  readonly onOffset: (index: number, offsetMs: number) => void;
}

/** Dragging a stroke sideways moves it by a millisecond a point. */
export const StepCell = memo(function StepCell({
  index,
  count,
  step,
  width,
  selected,
  onSelect,
  onOffset,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const [dragged, setDragged] = useState(0);
  const sounds = step.stroke !== "rest";
  const accent = sounds && step.accent;
  const offsetAfter = (distance: number): number =>
    clamp(Math.round(step.offsetMs + distance), LIMITS.offsetMs);
  const offset = sounds ? offsetAfter(dragged) : 0;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(sounds)
    .activeOffsetX([-4, 4])
    .onStart(() => onSelect(index))
    .onUpdate(({ translationX }) => setDragged(translationX))
    .onEnd(({ translationX }) => onOffset(index, offsetAfter(translationX)))
    .onFinalize(() => setDragged(0));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable
          role="radio"
          aria-checked={selected}
          aria-label={[
            t("editor.step", { number: index + 1 }),
            t(`stroke.${step.stroke}.name`),
            accent && t("editor.accent"),
          ]
            .filter(Boolean)
            .join(", ")}
          testID="step"
          onPress={() => onSelect(index)}
          style={[styles.cell, { width }]}
        >
          <Text variant="caption" tone="muted" centered>
            {count}
          </Text>
          <View
            style={[
              layout.center,
              styles.pad,
              sounds && styles.stroke,
              accent && styles.accent,
              selected && styles.selected,
              { transform: [{ translateX: offset / 14 }] },
            ]}
          >
            <View style={styles.accentMark}>
              {accent && <Icon glyph={ChevronRight} size={14} tone="page" />}
            </View>
            {sounds && (
              <Icon glyph={STROKE_ICONS[step.stroke]} size={20} tone={accent ? "page" : "text"} />
            )}
            <View style={styles.courses}>
              {crossesCourses(step.stroke) &&
                COURSES.map((course) => (
                  <View
                    key={course}
                    style={[
                      styles.course,
                      accent && styles.onAccent,
                      !(step.strings & courseBit(course)) && styles.skipped,
                    ]}
                  />
                ))}
            </View>
          </View>
          <Text variant="fine" tone="muted" centered testID="step-offset" style={styles.offset}>
            {offset === 0 ? "" : signed(offset)}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = themed((colors) => ({
  cell: { height: CELL_HEIGHT, gap: 3, paddingHorizontal: 2 },
  pad: {
    flex: 1,
    gap: 5,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  stroke: { borderColor: colors.control, backgroundColor: colors.card },
  accent: { borderColor: colors.text, backgroundColor: colors.text },
  selected: { borderColor: colors.page, boxShadow: `0 0 0 2px ${colors.tonic}` },
  accentMark: { height: 14 },
  courses: { flexDirection: "column-reverse", justifyContent: "space-between", height: 20 },
  course: { width: 20, height: 2, backgroundColor: colors.text },
  onAccent: { backgroundColor: colors.page },
  skipped: { opacity: 0.2 },
  offset: { minHeight: 16 },
}));
