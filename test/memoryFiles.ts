import { exportBytes } from "../src/lib/sound/export/format";
import type { AacEncoder } from "../src/services/aacEncoder";
import type { Files, FileType } from "../src/services/files";

class StorageFull extends Error {}

interface MemoryFiles extends Files {
  /** The bytes that all files together may take. Lower it to fill the storage. */
  capacity: number;
  readonly stored: Map<string, Buffer>;
  readonly open: Set<string>;
  readonly shared: { name: string; type: FileType; bytes: Buffer }[];
}

export function createMemoryFiles(): MemoryFiles {
  const stored = new Map<string, Buffer>();
  const free = () =>
    [...stored.values()].reduce((left, { length }) => left - length, files.capacity);

  const files: MemoryFiles = {
    capacity: Infinity,
    stored,
    open: new Set(),
    shared: [],
    freeBytes: async () => free(),
    async create(name) {
      stored.set(name, Buffer.alloc(0));
      files.open.add(name);
      return {
        async write(bytes) {
          if (!files.open.has(name)) throw new Error(`${name} is closed`);
          if (bytes.length > free()) throw new StorageFull();
          stored.set(name, Buffer.concat([stored.get(name)!, bytes]));
        },
        async close() {
          files.open.delete(name);
        },
      };
    },
    async remove(name) {
      stored.delete(name);
    },
    async share(name, type) {
      const bytes = stored.get(name);
      if (!bytes || files.open.has(name)) throw new Error(`${name} is not a finished file`);
      files.shared.push({ name, type, bytes });
    },
    isStorageFull: (error) => error instanceof StorageFull,
    clearExports: () => stored.clear(),
  };
  return files;
}

/** Writes a file of zeros, as large as the real encoding would be. */
export function createMemoryAacEncoder(files: MemoryFiles): AacEncoder {
  return {
    async encode({ wavName, m4aName, signal, onProgress }) {
      const frames = files.stored.get(wavName)!.readUInt32LE(40) / 3;
      const writer = await files.create(m4aName);
      try {
        onProgress(0.5);
        if (signal.aborted) throw new Error("The encoding was aborted");
        await writer.write(new Uint8Array(exportBytes(frames, "m4a")));
      } finally {
        await writer.close();
      }
    },
  };
}
