import { create } from "zustand";
import type { Ticks } from "../../lib/rhythm/meter";
import type { Span } from "../../lib/song/song";
import type { Selection } from "../../stores/arrangerStore";

/** A point on the timeline. */
export interface Spot {
  /** Not rounded. */
  readonly tick: Ticks;
  /** The row of the piano roll, when it is open. */
  readonly row: number | null;
}

/** What letting go would do, and where to show that. */
export interface Drop extends Span {
  readonly lane: Selection["lane"];
  readonly row?: number | null;
  apply(): void;
}

/** The timeline, as seen by a finger anywhere in the window. */
export interface Surface {
  /** Finds where the timeline is now. Call it as a finger lands. */
  measure(): void;
  spotAt(x: number, y: number): Spot | null;
}

interface Drag {
  readonly surface: Surface | null;
  readonly drop: Drop | null;
  /** A chord or pattern on its way from the tray. */
  readonly carried: { readonly label: string; readonly x: number; readonly y: number } | null;
}

/** The drag in progress. The song changes only when it ends. */
export const useDrag = create<Drag>(() => ({ surface: null, drop: null, carried: null }));
