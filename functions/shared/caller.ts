import { HttpsError } from 'firebase-functions/https';
import type { CallDefinition } from '@core/callTable';
import { Refusal } from '@core/refusal';
import { hasRole, isPerson } from '@core/shop/access';
import type { Claims, User } from '@core/shop/records';
import { store } from '../store';

export interface Credentials {
  uid: string;
  token: Partial<Claims>;
}

/** It has no reason, so queued work waits for a better token and does not fail. */
export const needsNewToken = (why: string) => new HttpsError('unauthenticated', why);

/** A token outlives a change by an hour, so the user's record must agree with it. */
export async function checkCaller(
  credentials: Credentials | undefined,
  callers: CallDefinition['callers'],
): Promise<User> {
  if (!credentials) throw needsNewToken('Sign in first.');
  const user = await store.get('users', credentials.uid);
  if (!user) throw new Refusal('noUserRecord');
  if (!user.active) throw new Refusal('accountDisabled');

  const admits = (someone: User) =>
    callers.some(role => (role === 'everyone' ? isPerson(user) : hasRole(someone, role)));
  if (!admits(user)) throw new Refusal('notAllowed');

  const { active, workshopId, roles = [] } = credentials.token;
  const caller = { ...user, roles: user.roles.filter(role => roles.includes(role)) };
  if (!active || workshopId !== user.workshopId || !admits(caller)) {
    throw needsNewToken('This sign-in is older than a change to the account.');
  }
  return caller;
}
