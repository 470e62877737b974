import type { Work } from './item';
import { createSender, type SenderNeeds } from './sender';
import { openShelf, type ShelfNeeds } from './shelf';

export type { EntryStorage } from './entries';
export { isEditable, isUnsent, jobOf, readyToSend } from './item';
export type { QueuedCall, QueueItem, Work } from './item';
export { QueueError } from './shelf';

export type Queue = Awaited<ReturnType<typeof openQueue>>;

/** A user's queue of submissions. It imports nothing of React Native, so it runs under Node too. */
export async function openQueue(needs: ShelfNeeds & SenderNeeds) {
  const shelf = await openShelf(needs);
  const sender = createSender(shelf, needs);
  // Only tidying: it is tried again at the next start.
  shelf.forgetOldSynced().catch(() => {});

  return {
    ...sender,
    state: shelf.state,
    readPhoto: shelf.readPhoto,
    discardDamaged: shelf.discardDamaged,

    /** Resolves once the work is on the device. Saving under an unsent item's id edits that item. */
    async save(work: Work, photo?: Uint8Array | null) {
      await shelf.save(work, photo);
      sender.nudge();
    },
    async retry(id: string) {
      await shelf.mark(id, { syncState: 'pending', inDoubt: false, refusal: null });
      sender.nudge();
    },
    async discard(id: string) {
      await shelf.discard(id);
      sender.nudge();
    },
  };
}
