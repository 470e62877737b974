import { getCountFromServer } from 'firebase/firestore';
import { Unanswered, within } from '@api/unanswered';
import type { Collection } from '@core/collections';
import type { Query } from '@core/query';
import { isOffline, useConnection } from '@/stores';
import { readCopy, readFromOtherCopies, saveCopy } from './copies';
import { compile, type Source } from './sources';

const READ_TIMEOUT_MS = 15_000;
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

/** Gives every answer of the server until stopped, and keeps the copy up to date. */
export function watch<Value>(source: Source<Value>, onAnswer: (value: Value) => void): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  const listen = () =>
    source.listen(
      value => {
        onAnswer(value);
        // A full disk must not stop a live screen. The job then just lacks its offline mark.
        saveCopy(source, value).catch(() => {});
      },
      () => {
        clearTimeout(retry);
        retry = setTimeout(() => {
          stop();
          stop = listen();
        }, RELISTEN_MS);
      },
    );
  let stop = listen();
  return () => {
    clearTimeout(retry);
    stop();
  };
}

export async function count<C extends Collection>(query: Query<C>): Promise<number> {
  return (await within(READ_TIMEOUT_MS, getCountFromServer(compile(query)))).data().count;
}
