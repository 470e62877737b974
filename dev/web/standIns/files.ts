import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '@/device/types';

// In a browser this is IndexedDB, so the files survive a reload.
const disk = createAsyncStorage('files');

const read = (path: string) => disk.getItem(`data/${path}`);
const write = (path: string, content: string, size: number) =>
  disk.setMany({
    [`data/${path}`]: content,
    [`meta/${path}`]: JSON.stringify({ name: path.split('/').pop(), size, modifiedAt: Date.now() }),
  });

export const files: FileStore = {
  readText: read,
  writeText: (path, text) => write(path, text, text.length),
  writeBytes: (path, bytes) => write(path, fromByteArray(bytes), bytes.length),

  async readBytes(path) {
    const base64 = await read(path);
    return base64 === null ? null : toByteArray(base64);
  },

  async remove(path) {
    const isUnder = (key: string) => `${key}/`.startsWith(`${path}/`, 'data/'.length);
    await disk.removeMany((await disk.getAllKeys()).filter(isUnder));
  },

  async list(folder) {
    const isIn = (key: string) => key.slice(0, key.lastIndexOf('/')) === `meta/${folder}`;
    const found = await disk.getMany((await disk.getAllKeys()).filter(isIn));
    return Object.values(found).flatMap(meta => (meta ? JSON.parse(meta) : []));
  },
};
