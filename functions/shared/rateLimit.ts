import { HttpsError } from 'firebase-functions/https';
import { LIMITS } from '@core/fields';
import { MINUTE, type Clock } from '@core/shop/time';

/** Stops a runaway client before it costs a read. Each running instance counts for itself. */
export function createRateLimit(clock: Clock) {
  const callsByUser = new Map<string, number>();
  let since = clock();

  return (userId: string) => {
    if (clock() - since >= MINUTE) {
      callsByUser.clear();
      since = clock();
    }
    const count = (callsByUser.get(userId) ?? 0) + 1;
    callsByUser.set(userId, count);
    if (count > LIMITS.callsPerMinute) {
      throw new HttpsError('resource-exhausted', 'Too many calls. Try again in a minute.');
    }
  };
}
