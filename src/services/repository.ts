import type { Library } from "../lib/song/library";

export interface Repository {
  /** Rejects with a `StorageError`, and then has changed nothing of the user's. */
  load(): Promise<Library>;
  /** Writes what differs, all or nothing. Call it again only once it has settled. */
  save(before: Library, after: Library): Promise<void>;
}

export type StorageProblem = "damaged" | "newer" | "busy" | "unwritable";

export class StorageError extends Error {
  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(`The database is ${problem}`, { cause });
  }
}
