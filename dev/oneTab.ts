import { type Repository, StorageError } from "../src/services/repository";

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 1000;

/** Resolves once this tab holds the lock, which it then keeps until it closes. */
function claimDatabase(): Promise<void> {
  return new Promise((claimed, refused) => {
    navigator.locks
      .request("kirki-database", { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        claimed();
        return new Promise(() => {});
      })
      .catch((cause: unknown) => refused(new StorageError("busy", cause)));
  });
}

/** A browser lets one tab open the database. Any other is told so before it tries. */
export function forOneTab(repository: Repository): Repository {
  let claimed = false;
  return {
    ...repository,
    async load() {
      if (!claimed) await claimDatabase();
      claimed = true;
      return repository.load();
    },
  };
}
