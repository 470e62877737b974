import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { User } from '@core/shop/records';
import { isUnsent, type Queue, type QueuedCall, type QueueItem } from '@/services/queue';

/** A context, not the store, so that no screen renders once more with nobody signed in. */
export const SignedIn = createContext<{ user: User; queue: Queue } | null>(null);

function useSignedIn() {
  const signedIn = useContext(SignedIn);
  if (!signedIn) throw new Error('This screen needs a signed-in user.');
  return signedIn;
}

export const useUser = () => useSignedIn().user;
export const useQueue = () => useSignedIn().queue;

/** The user's queued work, oldest first, with what was synced in the last days. */
export const useQueueItems = () => useStore(useQueue().state, ({ items }) => items);

export function useQueued<Call extends QueuedCall>(call: Call): QueueItem<Call>[] {
  const items = useQueueItems();
  return useMemo(
    () => items.filter(item => item.call === call) as unknown as QueueItem<Call>[],
    [items, call],
  );
}

export const useUnsyncedCount = () =>
  useStore(
    useQueue().state,
    ({ items, damagedKeys }) => items.filter(isUnsent).length + damagedKeys.length,
  );
