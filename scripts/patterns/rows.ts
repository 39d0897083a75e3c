import { stepsPerBar } from "../../src/lib/rhythm/meter";
import type { Pattern } from "../../src/lib/rhythm/pattern";
import { presetId, VARIANTS } from "../../src/lib/rhythm/variant";
import english from "../../src/locales/en.json";
import { readSteps } from "./notation";
import { PRESET_GROUPS, type PresetGroup } from "./presets";

const LIGHT_HUMANIZE = 15;

function patternsOf(group: PresetGroup): Pattern[] {
  const { genre, meter, tempo, grid = "16th", swing = 0, version = 1, hidden = false } = group;
  return VARIANTS.flatMap((variant) => {
    const line = group.lines[variant];
    if (!line) return [];
    const steps = readSteps(line, group.lean);
    if (steps.length % stepsPerBar({ meter, grid }) !== 0) {
      throw new Error(`"${line}" does not fill whole bars of ${meter}`);
    }
    const name = english.variant[variant].replace("{{genre}}", english.genre[genre]);
    const identity = { id: presetId(genre, variant), version, name, genre, builtin: true, hidden };
    return { ...identity, meter, grid, tempo, swing, humanize: LIGHT_HUMANIZE, steps };
  });
}

/** The rows of `patterns.json`. */
export function presetRows(): Pattern[] {
  return PRESET_GROUPS.flatMap(patternsOf);
}
