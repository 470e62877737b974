import { storage } from '@/lib';
import { DAY } from '@core/shop/time';
import type { Session } from '@/stores';

const KEY = 'session';
const FORMAT = 1;
const OFFLINE_ALLOWANCE = 7 * DAY;

/** Setting the phone's clock far back does not stretch the allowance. */
export const hasExpired = ({ acceptedAt }: Session) =>
  Math.abs(Date.now() - acceptedAt) > OFFLINE_ALLOWANCE;

/** A record that cannot be read costs only a new sign-in. */
export async function readSession(): Promise<Session | null> {
  try {
    const stored = JSON.parse((await storage.getItem(KEY)) ?? '');
    return stored.format === FORMAT ? stored.session : null;
  } catch {
    return null;
  }
}

/** So does one that cannot be written: a full phone must still let its user in to sync. */
export const writeSession = (session: Session) =>
  storage.setItem(KEY, JSON.stringify({ format: FORMAT, session })).catch(() => {});

export const removeSession = () => storage.removeItem(KEY);
