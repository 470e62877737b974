import type { Api } from '@api/client';
import type { User } from '@core/shop/records';
import type { Clock } from '@core/shop/time';
import { serve } from '@functions/serve';

/** Calls the real handlers in this process, as a user with a fresh token, at the clock's time. */
export function actAs(user: User, clock: Clock = Date.now): Api {
  const { id, roles, active, workshopId } = user;
  const auth = { uid: id, token: { roles, active, workshopId } };
  return { call: (name, data) => serve(name, { auth, data }, clock) };
}
