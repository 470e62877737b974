import { createStore } from 'zustand/vanilla';
import { calls } from '@core/calls';
import { DAY, type Clock } from '@core/shop/time';
import type { FileStore } from '@/device/types';
import { keyOf, readEntries, writeEntry, type EntryStorage } from './entries';
import { isEditable, isUnsent, jobOf, type QueueItem, type Work } from './item';

/** A saved job may predate a synced report for as long as a session can stay offline. */
const SYNCED_KEPT_FOR = 7 * DAY;

/** The queue could not make a change, and is as it was before. */
export class QueueError extends Error {
  readonly why: 'notSaved' | 'alreadySent';

  constructor(why: QueueError['why']) {
    super(why);
    this.why = why;
  }
}

export interface ShelfNeeds {
  userId: string;
  storage: EntryStorage;
  files: FileStore;
  clock: Clock;
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

/** One user's queued work on the device. Its state changes only once the device has the change. */
export async function openShelf({ userId, storage, files, clock }: ShelfNeeds) {
  const entries = await readEntries(storage);
  const mine = entries.filter(entry => entry.authorId === userId);
  const state = createStore(() => ({
    items: mine.flatMap(({ item }) => item ?? []).sort((a, b) => a.order - b.order),
    damagedKeys: mine.filter(({ item }) => !item).map(({ key }) => key),
    /** All that this user learns of the others' work. */
    othersJobIds: entries.flatMap(({ authorId, item }) =>
      authorId !== userId && item && isUnsent(item) ? (jobOf(item) ?? []) : [],
    ),
  }));

  const photoPath = (id: string) => `users/${userId}/photos/${id}`;
  const find = (id: string) => state.getState().items.find(item => item.input.id === id);

  // Changes go one at a time, so that an edit cannot cross the sending of the same item.
  let lastChange: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const done = lastChange.then(change, change).catch(error => {
      throw error instanceof QueueError ? error : new QueueError('notSaved');
    });
    return (lastChange = done);
  }

  async function put(item: QueueItem) {
    await writeEntry(storage, item);
    const before = find(item.input.id);
    state.setState(({ items }) => ({
      items: before ? items.map(other => (other === before ? item : other)) : [...items, item],
    }));
    return item;
  }

  async function remove(item: QueueItem) {
    await storage.removeItem(keyOf(item));
    state.setState(({ items }) => ({ items: items.filter(other => other !== item) }));
    if (item.hasPhoto) await files.remove(photoPath(item.input.id));
  }

  return {
    state,
    readPhoto: (id: string) => files.readBytes(photoPath(id)),
    removePhoto: (id: string) => files.remove(photoPath(id)),

    /** Adds work, or replaces the item of the same id, which then keeps its place. */
    async save(work: Work, photo?: Uint8Array | null): Promise<void> {
      // What the server's schema would not take could not be read back after a restart either.
      calls[work.call].input.parse(work.input);
      await inTurn(async () => {
        const before = find(work.input.id);
        if (before && !isEditable(before)) throw new QueueError('alreadySent');
        if (photo) await files.writeBytes(photoPath(work.input.id), photo);
        await put({
          ...work,
          order: before?.order ?? (state.getState().items.at(-1)?.order ?? 0) + 1,
          savedAt: clock(),
          syncState: 'pending',
          inDoubt: false,
          hasPhoto: Boolean(photo),
          refusal: null,
        });
        if (before?.hasPhoto && !photo) await files.remove(photoPath(work.input.id));
      });
    },

    /** Gives the item as it now stands, or nothing if it was discarded meanwhile. */
    mark: (id: string, marks: Pick<QueueItem, 'syncState' | 'inDoubt' | 'refusal'>) =>
      inTurn(async () => {
        const item = find(id);
        return item && put({ ...item, ...marks });
      }),

    discard: (id: string) =>
      inTurn(async () => {
        const item = find(id);
        if (item && !isUnsent(item)) throw new QueueError('alreadySent');
        if (item) await remove(item);
      }),

    discardDamaged: (key: string) =>
      inTurn(async () => {
        await storage.removeItem(key);
        state.setState(({ damagedKeys }) => ({
          damagedKeys: damagedKeys.filter(other => other !== key),
        }));
      }),

    forgetOldSynced: () =>
      inTurn(async () => {
        for (const item of state.getState().items) {
          if (!isUnsent(item) && clock() - item.savedAt > SYNCED_KEPT_FOR) await remove(item);
        }
      }),
  };
}
