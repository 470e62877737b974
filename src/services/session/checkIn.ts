import { Unanswered, within } from '@api/unanswered';
import { runtime } from '@/lib';
import type { Session } from '@/stores';

export const AUTH_TIMEOUT_MS = 20_000;

export const wantsNewToken = (error: unknown) =>
  error instanceof Unanswered && error.code === 'functions/unauthenticated';

/** Fetches a token that holds the user's roles and workshop as they are now. */
export async function renewToken(): Promise<void> {
  const { currentUser } = runtime().auth;
  if (currentUser) await within(AUTH_TIMEOUT_MS, currentUser.getIdToken(true));
}

/** Asks the server whether it accepts whoever is signed in to Firebase. */
export async function checkIn(): Promise<Session> {
  const ask = () => runtime().api.call('checkIn', {});
  const { user, now } = await ask().catch(async error => {
    if (!wantsNewToken(error)) throw error;
    await renewToken();
    return ask();
  });
  return { user, acceptedAt: Date.now(), clockOffset: now - Date.now() };
}
