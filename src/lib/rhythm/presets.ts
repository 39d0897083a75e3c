import * as z from "zod/mini";
import bundled from "../../data/patterns.json";
import type { Pattern } from "./pattern";
import { patternSchema } from "./schema";

export const PRESETS: readonly Pattern[] = z.array(patternSchema).parse(bundled);
