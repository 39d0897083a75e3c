import type { Frets } from "./lib/music/frets";
import type { Pattern } from "./lib/rhythm/pattern";
import type { CardId } from "./lib/song/song";

export type Tabs = Record<"palette" | "sequencer" | "patterns" | "songs", undefined>;

export type Routes = {
  Tabs: undefined;
  Search: undefined;
  /** A saved shape to edit, or a start for a new one; and the card that it was opened from. */
  ShapeEditor: { shapeId?: string; frets?: Frets; name?: string; cardId?: CardId };
  Focus: undefined;
  /** One of the user's patterns, saved or not yet. */
  PatternEditor: { pattern: Pattern };
  Tuner: undefined;
  Settings: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
