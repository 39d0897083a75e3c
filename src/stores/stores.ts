import { createStore, type StoreApi } from "zustand/vanilla";
import { withOpenSong } from "../lib/song/library";
import { StorageError } from "../services/repository";
import type { Services } from "../services/services";
import { type ArrangerStore, createArrangerStore } from "./arrangerStore";
import { createLibraryStore, type EditProblem, type LibraryStore } from "./libraryStore";
import { createOutputStore, type OutputStore } from "./outputStore";
import { createPlayerStore, type PlayerStore } from "./playerStore";

/** What a press on a card does: a downstroke, a stroke by its side, or the pattern while held. */
export type CardMode = "edit" | "play" | "pattern";

export interface Stores {
  readonly services: Services;
  readonly library: LibraryStore;
  readonly output: OutputStore;
  readonly player: PlayerStore;
  readonly arranger: ArrangerStore;
  readonly cardMode: StoreApi<CardMode>;
}

/** Opens the library, with a first song called `untitled` if it has none. */
export async function openStores(
  services: Services,
  untitled: string,
  onProblem: (problem: EditProblem) => void,
): Promise<Stores> {
  const loaded = await services.repository.load();
  const opened = withOpenSong(loaded, untitled, services.stamp());
  if (opened !== loaded) {
    await services.repository.save(loaded, opened).catch((cause: unknown) => {
      throw new StorageError("unwritable", cause);
    });
  }

  const library = createLibraryStore(services, opened, onProblem);
  const output = createOutputStore(services);
  return {
    services,
    library,
    output,
    player: createPlayerStore(services.scheduler, output, library),
    arranger: createArrangerStore(library),
    cardMode: createStore<CardMode>(() => "edit"),
  };
}
