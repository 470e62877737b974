import type { Logger } from 'pino';
import type { Dispatch } from '@core/dispatch/records';
import type { Cloud } from './cloud';
import { messageOf } from './failure';

const RECONNECT_AFTER_MS = 15_000;

/** Listens for dispatches for as long as the gateway runs, whatever becomes of the connection. */
export function startListener(cloud: Cloud, log: Logger, onActive: (active: Dispatch[]) => void) {
  let stopWatching = cloud.watch(onActive, tryLater);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastProblem: string | null = null;
  let stopped = false;

  function tryLater(error: unknown) {
    if (stopped) return;
    const problem = messageOf(error);
    if (problem !== lastProblem) log.error(`Cannot listen for dispatches: ${problem}`);
    lastProblem = problem;
    clearTimeout(timer);
    timer = setTimeout(reconnect, RECONNECT_AFTER_MS);
  }

  /** Signs in afresh, since the account may be what changed. */
  async function reconnect() {
    if (stopped) return;
    clearTimeout(timer);
    try {
      await cloud.signIn();
      if (stopped) return;
      stopWatching();
      stopWatching = cloud.watch(onActive, tryLater);
      lastProblem = null;
    } catch (error) {
      tryLater(error);
    }
  }

  return {
    reconnect,
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWatching();
    },
  };
}
