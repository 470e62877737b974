import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import type { User } from '@core/shop/records';
import { runtime } from '@/lib';
import { isOffline, useConnection } from '@/stores';

/** How long the server may stay silent before the app says that it is offline. */
const PATIENCE_MS = 5_000;
const RECONNECT_EVERY_MS = 20_000;

/**
 * Makes Firestore connect afresh. By itself it can take minutes to notice a dead connection, and
 * a minute to try again.
 */
export function reconnect(): void {
  const { db } = runtime();
  void disableNetwork(db).then(() => enableNetwork(db));
}

let lastProbeTime = 0;

/**
 * Reconnects after a request went unanswered while the status was `online`. Wi-Fi can fail without
 * closing the stream, and only a new connection attempt reveals that.
 */
export function probeConnection(): void {
  if (isOffline() || Date.now() - lastProbeTime < RECONNECT_EVERY_MS) return;
  lastProbeTime = Date.now();
  reconnect();
}

/**
 * Judges the connection by a listener on the user's own record. `onRecord` gets the record, or
 * null when the server would not give it.
 */
export function watchConnection(userId: string, onRecord: (user: User | null) => void): () => void {
  const { db, device } = runtime();
  let silence: ReturnType<typeof setTimeout> | undefined;
  let listenerDied = false;
  let hadNetwork = true;

  const settle = (status: 'online' | 'offline') => {
    clearTimeout(silence);
    silence = undefined;
    useConnection.setState({ status });
  };
  const doubt = () => (silence ??= setTimeout(() => settle('offline'), PATIENCE_MS));

  const listen = () =>
    onSnapshot(
      doc(db, 'users', userId),
      { includeMetadataChanges: true },
      snapshot => {
        if (snapshot.metadata.fromCache) return doubt();
        settle('online');
        onRecord(snapshot.data() as User);
      },
      () => {
        listenerDied = true;
        doubt();
        onRecord(null);
      },
    );

  function tryAgain() {
    if (listenerDied) stopListening = listen();
    listenerDied = false;
    reconnect();
  }

  useConnection.setState({ status: 'connecting' });
  doubt();
  let stopListening = listen();
  const retries = setInterval(() => isOffline() && tryAgain(), RECONNECT_EVERY_MS);
  const stopWatchingNetwork = device.watchNetwork(connected => {
    if (!connected) settle('offline');
    if (connected !== hadNetwork) tryAgain();
    hadNetwork = connected;
  });

  return () => {
    clearTimeout(silence);
    clearInterval(retries);
    stopListening();
    stopWatchingNetwork();
  };
}
