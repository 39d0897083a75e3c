import type { Files } from "../src/services/files";

/** Exports keep to a folder of their own in the origin's file system, which SQLite also uses. */
const FOLDER = "exports";

async function exportFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(FOLDER, { create: true });
}

export async function readExport(name: string): Promise<File> {
  const folder = await exportFolder();
  return (await folder.getFileHandle(name)).getFile();
}

export async function writeExport(name: string): Promise<FileSystemWritableFileStream> {
  const folder = await exportFolder();
  return (await folder.getFileHandle(name, { create: true })).createWritable();
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** Files in a browser, where sharing is a download. */
export function createBrowserFiles(): Files {
  return {
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async create(name) {
      const writer = (await writeExport(name)).getWriter();
      return {
        write: (bytes) => writer.write(bytes),
        // After a failed write `close` only complains of the state, while `closed` holds the cause.
        close: () => writer.close().catch(() => writer.closed),
      };
    },

    async remove(name) {
      const folder = await exportFolder();
      await folder.removeEntry(name).catch((error: unknown) => {
        if (!isNamed(error, "NotFoundError")) throw error;
      });
    },

    async share(name, { mimeType }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([await readExport(name)], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    isStorageFull: (error) => isNamed(error, "QuotaExceededError"),

    clearExports() {
      navigator.storage
        .getDirectory()
        .then((root) => root.removeEntry(FOLDER, { recursive: true }))
        // Nothing was exported, or the next launch will try again.
        .catch(() => {});
    },
  };
}
