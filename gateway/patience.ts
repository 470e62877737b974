import { setTimeout as sleep } from 'node:timers/promises';
import { Unanswered } from '@api/unanswered';
import { DeliveryError } from './failure';

const RETRY_PAUSE_MS = 1_000;

/** Stops waiting when the signal aborts. The work itself may go on. */
export function unlessAborted<Result>(signal: AbortSignal, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(signal.reason);
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });
}

/** Asks until the server answers, or the signal aborts. A refusal is an answer. */
export async function untilAnswered<Result>(signal: AbortSignal, ask: () => Promise<Result>) {
  for (;;) {
    try {
      return await unlessAborted(signal, ask());
    } catch (error) {
      if (!(error instanceof Unanswered)) throw error;
      await sleep(RETRY_PAUSE_MS, undefined, { signal });
    }
  }
}

export interface TimeLimit {
  signal: AbortSignal;
  /** Throws once the time is up. */
  check(): void;
}

export function timeLimit(ms: number): TimeLimit {
  const signal = AbortSignal.timeout(Math.max(0, Math.floor(ms)));
  const endsAt = Date.now() + ms;
  return {
    signal,
    check() {
      // Timers stand still while a PC sleeps, and the clock can be set back, so both are asked.
      if (signal.aborted || Date.now() >= endsAt) {
        throw new DeliveryError('noAnswer', 'The time is up.');
      }
    },
  };
}
