import type { Stamp } from "../lib/song/song";
import type { Direction } from "../lib/sound/samples";
import type { AacEncoder } from "./aacEncoder";
import type { AudioSession } from "./audioSession";
import type { Files } from "./files";
import type { Microphone } from "./microphone";
import type { Repository } from "./repository";
import type { Scheduler } from "./scheduler";

export interface CardKeys {
  /**
   * Watches the key for the card in this place, counted from 0, until the result is called. What
   * `onDown` returns is called when the key comes up.
   */
  watch(place: number, onDown: (side: Direction) => (() => void) | undefined): () => void;
}

/** Everything that the app needs from the device. Each entry point builds its own. */
export interface Services {
  readonly repository: Repository;
  readonly scheduler: Scheduler;
  readonly audioSession: AudioSession;
  readonly microphone: Microphone;
  readonly files: Files;
  readonly aacEncoder: AacEncoder;
  readonly stamp: () => Stamp;
  /** Only where there is a keyboard. */
  readonly cardKeys?: CardKeys;
}
