import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "./files";

const FOLDER = "exports";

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

    isStorageFull: (error) => /No space left on device/.test(String(error)),

    clearExports() {
      try {
        new Directory(Paths.cache, FOLDER).delete();
      } catch {
        // Nothing was exported, or the next launch will try again. Neither should stop this one.
      }
    },
  };
}
