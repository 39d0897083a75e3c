import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "./files";

const FOLDER = "exports";

/** A file system keeps some room for itself, so writes fail before the free space reads zero. */
const NEARLY_FULL_BYTES = 50_000_000;

/**
 * The name is escaped here because expo-file-system's own joining leaves "[", "]" and "^" as they
 * are, which Android's URI parser refuses.
 */
export function exportFile(name: string): File {
  return new File(`${Paths.join(Paths.cache, FOLDER)}/${encodeURIComponent(name)}`);
}

export function createPhoneFiles(): Files {
  return {
    freeBytes: async () => Paths.availableDiskSpace,

    async create(name) {
      const file = exportFile(name);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async remove(name) {
      const file = exportFile(name);
      if (file.exists) file.delete();
    },

    share: async (name, { mimeType, uti }) =>
      shareAsync(exportFile(name).uri, { mimeType, UTI: uti }),

    // Android names the cause. iOS words it in the user's language, so there the disk has to tell.
    isStorageFull: (error) =>
      String(error).includes("No space left on device") ||
      Paths.availableDiskSpace < NEARLY_FULL_BYTES,

    clearExports() {
      try {
        new Directory(Paths.cache, FOLDER).delete();
      } catch {
        // Nothing was exported, or the next launch will try again. Neither should stop this one.
      }
    },
  };
}
