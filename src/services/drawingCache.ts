import { createStore } from 'zustand/vanilla';
import type { MediaKey } from '@core/media/calls';
import type { FileStore, MediaStore } from '@/device/types';

const FOLDER = 'drawings';
const ORDER_FILE = 'drawing-order.txt';

export const MEGABYTE = 1024 * 1024;
export type DrawingCache = ReturnType<typeof createDrawingCache>;

/**
 * Keeps what the remote store gives, up to a limit, least recently used out first. Files are named
 * by their content, so a cached one is never stale.
 */
export function createDrawingCache(remote: MediaStore, files: FileStore, limitBytes: () => number) {
  /** Each file's size by its name, least recently used first. */
  const held = createStore(() => ({ sizes: new Map<string, number>() }));
  const pathOf = (content: string) => `${FOLDER}/${content}`;

  async function load() {
    const [stored, order] = await Promise.all([files.list(FOLDER), files.readText(ORDER_FILE)]);
    const places = new Map((order ?? '').split('\n').map((name, place) => [name, place]));
    stored.sort((a, b) => (places.get(a.name) ?? -1) - (places.get(b.name) ?? -1));
    held.setState({ sizes: new Map(stored.map(({ name, size }) => [name, size])) });
  }

  let lastChange = load();

  /** Changes go one at a time, and each ends within the limit. */
  function change(edit: (sizes: Map<string, number>) => unknown): Promise<void> {
    const apply = async () => {
      const sizes = new Map(held.getState().sizes);
      await edit(sizes);
      let total = totalBytes(sizes);
      for (const [content, size] of sizes) {
        if (total <= limitBytes()) break;
        await files.remove(pathOf(content));
        sizes.delete(content);
        total -= size;
      }
      held.setState({ sizes });
      await files.writeText(ORDER_FILE, [...sizes.keys()].join('\n'));
    };
    return (lastChange = lastChange.then(apply, apply));
  }

  async function fetchAndKeep(key: MediaKey) {
    const { content } = key;
    // An unreadable file is a cache miss.
    const cached = content ? await files.readBytes(pathOf(content)).catch(() => null) : null;
    const bytes = cached ?? (await remote.get(key));
    const kept = change(async sizes => {
      if (!content || bytes.length > limitBytes()) return;
      if (!sizes.delete(content) || !cached) await files.writeBytes(pathOf(content), bytes);
      sizes.set(content, bytes.length);
    });
    return { bytes, kept };
  }

  return {
    held,
    put: remote.put,
    async get(key: MediaKey) {
      const { bytes, kept } = await fetchAndKeep(key);
      // A full disk must not keep a drawing off the screen.
      kept.catch(() => {});
      return bytes;
    },
    /** Resolves once the file is on the device. */
    download: async (key: MediaKey) => (await fetchAndKeep(key)).kept,
    evict: ({ content }: MediaKey) =>
      change(async sizes => {
        if (content && sizes.delete(content)) await files.remove(pathOf(content));
      }),
    /** For when the limit was lowered. */
    trim: () => change(() => {}),
  };
}

export const totalBytes = (sizes: Map<string, number>) =>
  [...sizes.values()].reduce((sum, size) => sum + size, 0);
