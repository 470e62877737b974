import { create } from 'zustand';
import type { User } from '@core/shop/records';
import type { Instant } from '@core/shop/time';
import type { Queue } from '@/services/queue';

export interface Session {
  user: User;
  /** When the server last accepted the user, by the phone's clock. */
  acceptedAt: Instant;
  /** The server's time less the phone's. */
  clockOffset: number;
}

export type Ending = 'expired' | 'tokenLost' | 'accountDisabled' | 'noUserRecord';

interface SessionState {
  session: Session | null;
  queue: Queue | null;
  /** Firebase dropped the sign-in. Saved data still opens, but nothing syncs until a new one. */
  tokenLost: boolean;
  /** Why the last session ended without its user asking. */
  ended: { why: Ending; email: string } | null;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  queue: null,
  tokenLost: false,
  ended: null,
}));

/** The time now, corrected by what the server last said. */
export const serverNow = (): Instant =>
  Date.now() + (useSession.getState().session?.clockOffset ?? 0);
