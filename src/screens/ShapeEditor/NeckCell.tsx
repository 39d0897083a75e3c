import X from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useWords } from "../../hooks/useWords";
import { MUTED } from "../../lib/music/frets";
import type { Course } from "../../lib/music/instrument";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, TOUCH } from "../../themes/tokens";

interface Props {
  readonly course: Course;
  readonly fret: number;
  readonly note: string;
  readonly held: boolean;
  /** Given the fret that the course should now have: pressing a held cell opens the course. */
  readonly onFret: (course: Course, fret: number) => void;
}

export const NeckCell = memo(function NeckCell({
  course,
  fret,
  note,
  held,
  onFret,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const tone = held ? "page" : "muted";
  return (
    <Touchable
      role="radio"
      aria-checked={held}
      aria-label={
        fret === MUTED ? t("shape.muteCourse", { course }) : t("shape.cell", { course, fret, note })
      }
      testID={`fret-${course}-${fret === MUTED ? "x" : fret}`}
      onPress={() => onFret(course, held ? 0 : fret)}
      style={[layout.center, styles.cell, fret > 0 && styles.wire]}
    >
      <View
        style={[layout.center, styles.note, held && (fret === MUTED ? styles.muted : styles.held)]}
      >
        {fret === MUTED ? (
          <Icon glyph={X} size={14} tone={tone} />
        ) : (
          <Text variant={held ? "control" : "caption"} tone={tone}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const DOT = { width: 32, height: 32, borderRadius: RADIUS.capsule };

const useStyles = themed((colors) => ({
  cell: { flexGrow: 1, width: TOUCH, height: TOUCH },
  wire: { borderRightWidth: 1, borderColor: colors.control },
  note: { paddingHorizontal: 3, backgroundColor: colors.page },
  held: { ...DOT, backgroundColor: colors.own },
  muted: { ...DOT, backgroundColor: colors.text },
}));
