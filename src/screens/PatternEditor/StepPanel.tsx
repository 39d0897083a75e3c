import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "../../components/ui/Chip";
import { tell } from "../../components/ui/overlays";
import { Labelled } from "../../components/ui/Row";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { COURSES, openPitch } from "../../lib/music/instrument";
import { pitchName } from "../../lib/music/spelling";
import { courseBit, crossesCourses, type Step, STROKES } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";
import { STROKE_ICONS } from "./strokeIcons";

interface Props {
  readonly index: number;
  readonly step: Step;
  readonly onChange: (change: Partial<Step>) => void;
}

/** The menu of the selected cell. */
export function StepPanel({ index, step, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { instrument } = useSong("setup").setup;
  const sounds = step.stroke !== "rest";
  return (
    <>
      <SectionLabel>{t("editor.step", { number: index + 1 })}</SectionLabel>
      <View style={layout.wrap}>
        {STROKES.map((stroke) => (
          <Chip
            key={stroke}
            icon={STROKE_ICONS[stroke]}
            label={t(`stroke.${stroke}.name`)}
            selected={stroke === step.stroke}
            testID={`stroke-${stroke}`}
            onPress={() => stroke !== step.stroke && onChange({ stroke })}
          />
        ))}
        <Chip
          role="switch"
          icon={ChevronRight}
          label={t("editor.accent")}
          selected={sounds && step.accent}
          disabled={!sounds}
          testID="step-accent"
          onPress={() => onChange({ accent: !step.accent })}
        />
      </View>
      <Text variant="caption" tone="muted" testID="stroke-help">
        {t(`stroke.${step.stroke}.help`)}
      </Text>
      {crossesCourses(step.stroke) && (
        <Labelled label={t("editor.courses")}>
          <View style={layout.row}>
            {COURSES.map((course) => {
              const strings = step.strings ^ courseBit(course);
              const note = pitchName(openPitch(instrument, course)).letter;
              return (
                <Chip
                  key={course}
                  role="checkbox"
                  label={note}
                  aria-label={t("editor.course", { course, note })}
                  selected={strings < step.strings}
                  testID={`course-${course}`}
                  onPress={() =>
                    strings === 0
                      ? tell({ text: t("editor.lastCourse"), warning: true })
                      : onChange({ strings })
                  }
                />
              );
            })}
          </View>
        </Labelled>
      )}
      {sounds && (
        <Labelled label={t("editor.offset")}>
          <Stepper
            label={t("editor.offset")}
            unit={t("editor.ms")}
            value={step.offsetMs}
            range={LIMITS.offsetMs}
            onChange={(offsetMs) => onChange({ offsetMs })}
            testID="offset"
          />
        </Labelled>
      )}
    </>
  );
}
