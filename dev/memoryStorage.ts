import type { FileStore } from '@/device/types';
import type { EntryStorage } from '@/services/queue';

/** An in-memory replacement for AsyncStorage, for running the queue under Node. */
export function createMemoryEntryStorage(): EntryStorage {
  const entries = new Map<string, string>();
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
  };
}

/** An in-memory replacement for the phone's file system. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, { bytes: Buffer; modifiedAt: number }>();

  async function writeFile(path: string, bytes: Buffer) {
    files.set(path, { bytes, modifiedAt: Date.now() });
  }

  return {
    readBytes: async path => files.get(path)?.bytes ?? null,
    readText: async path => files.get(path)?.bytes.toString() ?? null,
    writeBytes: (path, bytes) => writeFile(path, Buffer.from(bytes)),
    writeText: (path, text) => writeFile(path, Buffer.from(text)),

    async remove(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
    },

    async list(directory) {
      return [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { bytes, modifiedAt }]) => ({
          name: path.slice(directory.length + 1),
          size: bytes.length,
          modifiedAt,
        }));
    },
  };
}
