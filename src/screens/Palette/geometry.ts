import type { Size } from "../../hooks/useSize";
import { clamp } from "../../lib/limits";
import type { Settings } from "../../lib/song/library";
import { SPACE } from "../../themes/tokens";

export interface GridLayout extends Size {
  readonly columns: number;
}

const STANDARD_CARDS = 10;

const SIZES = {
  S: { columns: 4, width: 108, leastHeight: 64 },
  M: { columns: 3, width: 132, leastHeight: 64 },
  L: { columns: 2, width: 220, leastHeight: 128 },
} as const;

/** Columns grow with the width, and cards give up height so that the standard chart fits the room. */
export function gridLayout(room: Size, size: Settings["diagramSize"]): GridLayout {
  const wanted = SIZES[size];
  // A tablet has the height for larger cards as well as more of them.
  const wide = room.width > 700;
  const scale = wide ? clamp(room.height / 330, { min: 1, max: 1.7 }) : 1;
  const columns = Math.max(
    wanted.columns + (wide ? 1 : 0),
    Math.round(room.width / (wanted.width * scale + SPACE.gap)),
  );
  const width = (room.width + SPACE.gap) / columns - SPACE.gap;
  const rows = Math.ceil(STANDARD_CARDS / columns);
  const height = Math.floor(
    clamp(room.height / rows - SPACE.gap, {
      min: wanted.leastHeight,
      max: Math.max(width, Math.min(124, width * 1.15)),
    }),
  );
  return { columns, width, height };
}
