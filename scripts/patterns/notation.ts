import { ALL_COURSES, type CourseMask, type Step, type Stroke } from "../../src/lib/rhythm/pattern";

const LOW_COURSES: CourseMask = 0b11100;
const HIGH_COURSES: CourseMask = 0b00111;

const SIGNS: Record<string, readonly [Stroke, CourseMask]> = {
  d: ["down", ALL_COURSES],
  u: ["up", ALL_COURSES],
  l: ["down", LOW_COURSES],
  h: ["up", HIGH_COURSES],
  r: ["repique", ALL_COURSES],
  x: ["chasquido", ALL_COURSES],
  g: ["golpe", ALL_COURSES],
  t: ["tapa", ALL_COURSES],
  ".": ["rest", ALL_COURSES],
};

/** Reads a line of `presets.ts`. `lean` gives each step of a beat its offset in milliseconds. */
export function readSteps(line: string, lean: readonly number[] = [0]): Step[] {
  return Array.from(line.replaceAll(/[ |]/g, ""), (sign, index) => {
    const meaning = SIGNS[sign.toLowerCase()];
    if (!meaning)
      throw new Error(`"${sign}" in "${line}" is not one of ${Object.keys(SIGNS).join(" ")}`);
    const [stroke, strings] = meaning;
    const offsetMs = stroke === "rest" ? 0 : (lean[index % lean.length] ?? 0);
    return { stroke, strings, accent: sign !== sign.toLowerCase(), offsetMs };
  });
}
