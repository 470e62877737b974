import { setTimeout as sleep } from 'node:timers/promises';

/** Tries until `check` stops throwing, and gives its result. */
export async function eventually(check, withinMs = 20_000) {
  const giveUpAt = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}
