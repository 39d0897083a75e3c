import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { stepsPerBeat } from "../../lib/rhythm/meter";
import { ALL_COURSES, type Pattern, type Step, type Stroke } from "../../lib/rhythm/pattern";
import { useColors } from "../../themes/theme";

export const LINE_HEIGHT = 22;
const MIDDLE = 9;
const MOST_SHRUNK = 24;

/** Each sign is drawn from the middle of its step. They echo the editor's icons. */
const SIGNS: Record<Stroke, string> = {
  down: "m0 -6v12m-3.5 -3.5l3.5 3.5l3.5 -3.5",
  up: "m0 6v-12m-3.5 3.5l3.5 -3.5l3.5 3.5",
  repique: "m-3.5 -2l3.5 -3.5l3.5 3.5m-7 4l3.5 3.5l3.5 -3.5",
  chasquido: "m-3.5 -3.5l7 7m0 -7l-7 7",
  golpe: "h0.01m-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0",
  tapa: "m0 -5v6m-3.5 -4v4a3.5 3.5 0 0 0 7 0v-4",
  rest: "m-0.5 0h1",
};

const PARTIAL_SIGNS: Partial<Record<Stroke, string>> = {
  down: "m0 -6v7m-2.5 -2.5l2.5 2.5l2.5 -2.5",
  up: "m0 6v-7m-2.5 2.5l2.5 -2.5l2.5 2.5",
};

function signOf({ stroke, strings }: Step): string {
  return (strings !== ALL_COURSES && PARTIAL_SIGNS[stroke]) || SIGNS[stroke];
}

interface Props {
  readonly pattern: Pattern;
  readonly stepWidth: number;
  /** Scales down to the room that it has, and shows only the start of a very long pattern. */
  readonly shrinks?: boolean;
}

/** A pattern's strokes in miniature, with accents in bold and a rule under each beat. */
export const StrokeLine = memo(function StrokeLine({
  pattern,
  stepWidth,
  shrinks,
}: Props): ReactNode {
  const colors = useColors();
  const steps = shrinks ? pattern.steps.slice(0, MOST_SHRUNK) : pattern.steps;
  const width = steps.length * stepWidth;
  const beat = stepsPerBeat(pattern);
  const paths = { accented: "", plain: "", beats: "" };
  steps.forEach((step, index) => {
    const weight = step.accent && step.stroke !== "rest" ? "accented" : "plain";
    paths[weight] += `M${(index + 0.5) * stepWidth} ${MIDDLE}${signOf(step)}`;
    if (index % beat === 0) {
      paths.beats += `M${index * stepWidth + 2} ${LINE_HEIGHT - 2}H${Math.min(index + beat, steps.length) * stepWidth - 2}`;
    }
  });
  return (
    <Svg
      aria-hidden
      width={shrinks ? "100%" : width}
      height={LINE_HEIGHT}
      viewBox={`0 0 ${width} ${LINE_HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={paths.beats} stroke={colors.control} />
      <Path d={paths.plain} stroke={colors.muted} strokeWidth={1.3} />
      <Path d={paths.accented} stroke={colors.text} strokeWidth={2.2} />
    </Svg>
  );
});
