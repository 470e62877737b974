import { getCountFromServer } from 'firebase/firestore';
import { Unanswered, within } from '@api/unanswered';
import type { Collection } from '@core/collections';
import type { Query } from '@core/query';
import { isOffline, useConnection } from '@/stores';
import { probeConnection } from '../connection';
import { readCopy, readFromOtherCopies, saveCopy } from './copies';
import { compile, type Source } from './sources';

const READ_TIMEOUT_MS = 15_000;
const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;
const RELISTEN_MS = 10_000;

/**
 * Resolves with the first server snapshot of `source`. With `failWhenOffline` it rejects as soon as
 * the connection status is `offline`; otherwise only after READ_TIMEOUT_MS.
 */
async function fetchFromServer<Value>(source: Source<Value>, { failWhenOffline = false } = {}) {
  const unsubscribers: (() => void)[] = [];
  const snapshot = new Promise<Value>((resolve, reject) => {
    unsubscribers.push(source.listen(resolve, error => reject(new Unanswered(error.code))));
    if (!failWhenOffline) return;
    const rejectIfOffline = () => isOffline() && reject(new Unanswered('offline'));
    unsubscribers.push(useConnection.subscribe(rejectIfOffline));
    rejectIfOffline();
  });
  try {
    return await within(READ_TIMEOUT_MS, snapshot);
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
}

/** The stored copy at once, else the server's answer, else what other copies can tell. */
export async function read<Value>(source: Source<Value>): Promise<Value> {
  const copy = await readCopy(source);
  if (copy !== undefined) return copy;
  try {
    return await fetchFromServer(source, { failWhenOffline: true });
  } catch (error) {
    const found = await readFromOtherCopies(source);
    if (found === undefined) throw error;
    return found;
  }
}

/** The server's answer, once its copy is on the device. */
export async function download<Value>(source: Source<Value>): Promise<Value> {
  const value = await fetchFromServer(source);
  await saveCopy(source, value);
  return value;
}

/** Passes each server snapshot to `onValue` and saves its copy. Returns the unsubscribe function. */
export function watchSource<Value>(
  source: Source<Value>,
  onValue: (value: Value) => void,
): () => void {
  const probeTimer = setTimeout(probeConnection, FIRST_SNAPSHOT_TIMEOUT_MS);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSnapshot(value: Value) {
    clearTimeout(probeTimer);
    onValue(value);
    // A full disk must not stop a live screen. The job then just lacks its offline mark.
    saveCopy(source, value).catch(() => {});
  }

  function handleError() {
    clearTimeout(probeTimer);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = source.listen(handleSnapshot, handleError);
    }, RELISTEN_MS);
  }

  let unsubscribe = source.listen(handleSnapshot, handleError);
  return () => {
    clearTimeout(probeTimer);
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

export async function count<C extends Collection>(query: Query<C>): Promise<number> {
  return (await within(READ_TIMEOUT_MS, getCountFromServer(compile(query)))).data().count;
}
