import { createStore } from 'zustand/vanilla';
import type { Api } from '@api/client';
import { Refusal } from '@core/refusal';
import type { MediaStore } from '@/device/types';
import { readyToSend, type QueueItem } from './item';
import type { Shelf } from './shelf';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

export interface SenderNeeds {
  api: Api;
  media: Pick<MediaStore, 'put'>;
  /** False while there is surely no way to the server. What was never sent can still be edited. */
  worthTrying(): boolean;
  /** Hears of each failure that was not a refusal, after which the queue waits and tries again. */
  onStalled(error: unknown): void;
}

/** Sends a shelf's pending items in order, one at a time. */
export function createSender(shelf: Shelf, { api, media, worthTrying, onStalled }: SenderNeeds) {
  const activity = createStore(() => ({ syncing: false }));
  let running: Promise<void> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT_MS;
  let stopped = false;

  async function uploadItem({ call, input, hasPhoto }: QueueItem) {
    await api.call(call, input);
    const photo = hasPhoto && (await shelf.readPhoto(input.id));
    if (!photo) return;
    const { id, authorId } = input;
    await media.put({ record: 'inspections', id, field: 'photoKey', authorId }, photo);
    await shelf.removePhoto(input.id);
  }

  async function send(id: string) {
    // The doubt is stored first: the app may die at any moment after the request leaves.
    const item = await shelf.mark(id, { syncState: 'pending', inDoubt: true, refusal: null });
    if (!item || stopped) return;
    try {
      await uploadItem(item);
      await shelf.mark(id, { syncState: 'synced', inDoubt: false, refusal: null });
    } catch (error) {
      if (!(error instanceof Refusal) || stopped) throw error;
      const refusal = { reason: error.reason, facts: error.facts };
      await shelf.mark(id, { syncState: 'failed', inDoubt: false, refusal });
    }
  }

  const next = () => (stopped ? undefined : readyToSend(shelf.state.getState().items)[0]);

  async function sendAll(first: QueueItem) {
    clearTimeout(retry);
    activity.setState({ syncing: true });
    try {
      for (let item: QueueItem | undefined = first; item; item = next()) {
        await send(item.input.id);
        wait = FIRST_WAIT_MS;
      }
    } catch (error) {
      if (stopped) return;
      retry = setTimeout(nudge, wait);
      wait = Math.min(2 * wait, LONGEST_WAIT_MS);
      onStalled(error);
    } finally {
      running = null;
      activity.setState({ syncing: false });
    }
  }

  /** Resolves when all that can be sent is sent, or the server has stopped answering. */
  async function sync(): Promise<void> {
    const first = running ? undefined : next();
    if (first) running = sendAll(first);
    await running;
  }

  function nudge(): void {
    if (worthTrying()) void sync();
  }

  function stop(): void {
    stopped = true;
    clearTimeout(retry);
  }

  return { activity, sync, nudge, stop };
}
