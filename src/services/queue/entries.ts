import { z } from 'zod';
import { calls } from '@core/calls';
import { isReason } from '@core/refusal';
import { QUEUED_CALLS, type QueueItem } from './item';

const FORMAT = 1;
const PREFIX = 'queue/';

/** The part of AsyncStorage that the queue uses. */
export interface EntryStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const storedEntry = z
  .object({
    format: z.literal(FORMAT),
    call: z.enum(QUEUED_CALLS),
    input: z.unknown(),
    subject: z.string(),
    order: z.number(),
    savedAt: z.number(),
    syncState: z.enum(['pending', 'synced', 'failed']),
    inDoubt: z.boolean(),
    hasPhoto: z.boolean(),
    refusal: z.object({ reason: z.custom(isReason), facts: z.looseObject({}) }).nullable(),
  })
  .refine(({ call, input }) => calls[call].input.safeParse(input).success);

// One entry for each item: a save costs the same in a long queue, and damage stays in one item.
export const keyOf = ({ input }: QueueItem) => `${PREFIX}${input.authorId}/${input.id}`;

export const writeEntry = (storage: EntryStorage, item: QueueItem) =>
  storage.setItem(keyOf(item), JSON.stringify({ ...item, format: FORMAT }));

export interface Entry {
  key: string;
  authorId: string;
  /** Null when the entry cannot be read. It is left as it is until its author discards it. */
  item: QueueItem | null;
}

/** Every user's entries on this device. */
export async function readEntries(storage: EntryStorage): Promise<Entry[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  return Promise.all(
    keys.map(async key => {
      const [, authorId] = key.split('/');
      try {
        const item = storedEntry.parse(JSON.parse((await storage.getItem(key)) ?? ''));
        return { key, authorId, item: item as QueueItem };
      } catch {
        return { key, authorId, item: null };
      }
    }),
  );
}
