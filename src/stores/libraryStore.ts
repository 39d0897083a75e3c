import { createStore, type StoreApi } from "zustand/vanilla";
import { Refusal, type RefusalReason } from "../lib/refusal";
import { changeOpenSong, dateChanges, type Library, type Settings } from "../lib/song/library";
import type { Song } from "../lib/song/song";
import type { Services } from "../services/services";

export type EditProblem = RefusalReason | "saveFailed";

/** Each edit shows at once, and resolves to whether it was saved. If not, the user has been told. */
export interface LibraryStore extends StoreApi<Library> {
  edit(change: (library: Library) => Library): Promise<boolean>;
  editSong(change: (song: Song, library: Library) => Song): Promise<boolean>;
  editSettings(change: Partial<Settings>): Promise<boolean>;
  /** Shows and sounds a change while a finger is still down. The edit that follows saves it. */
  trySong(change: (song: Song) => Song): void;
}

export function createLibraryStore(
  { repository, stamp }: Pick<Services, "repository" | "stamp">,
  stored: Library,
  onProblem: (problem: EditProblem) => void,
): LibraryStore {
  const store = createStore(() => stored);
  let saved = stored;
  let lastWrite = Promise.resolve(true);
  let lastHasBegun = true;

  async function write(): Promise<boolean> {
    lastHasBegun = true;
    const shown = store.getState();
    try {
      await repository.save(saved, shown);
      saved = shown;
      return true;
    } catch {
      lastWrite = Promise.resolve(true);
      lastHasBegun = true;
      store.setState(saved, true);
      onProblem("saveFailed");
      return false;
    }
  }

  /** One write at a time. Edits made meanwhile go together in the next, or fall with a failed one. */
  function save(): Promise<boolean> {
    if (lastHasBegun) lastWrite = lastWrite.then((written) => written && write());
    lastHasBegun = false;
    return lastWrite;
  }

  async function edit(change: (library: Library) => Library): Promise<boolean> {
    try {
      store.setState((library) => dateChanges(library, change(library), stamp().now), true);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      onProblem(error.reason);
      return false;
    }
    return save();
  }

  return {
    ...store,
    edit,
    editSong: (change) =>
      edit((library) => changeOpenSong(library, (song) => change(song, library))),
    editSettings: (change) =>
      edit((library) => ({ ...library, settings: { ...library.settings, ...change } })),
    trySong: (change) => store.setState((library) => changeOpenSong(library, change), true),
  };
}
