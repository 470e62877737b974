import type { Api } from '@api/client';
import type { User } from '@core/shop/records';
import type { Instant } from '@core/shop/time';
import { store } from '@functions/store';
import { actAs } from '../actAs';
import { addressOf } from './cast';
import type { BookedJob } from './jobs';
import type { Person } from './people';

export type Actor = Person | 'gateway.w1' | 'gateway.w2';

/** Someone of the demo shop, calling the real handlers at that time. */
export type Casting = (actor: Actor, at: Instant) => Api & { user: User };

export interface Story extends BookedJob {
  as: Casting;
  /** A time on the job's day, from 0 to 1 through the shift. */
  during: (share: number) => Instant;
  crew: Record<'gateway' | 'welder' | 'supervisor', Actor>;
  stations: Record<'cutting' | 'welding' | 'assembly' | 'store', string>;
  /** The ids of the slips by which the parts travel. */
  slips: Record<'toWelding' | 'toStore', string>;
}

export async function loadCasting(): Promise<Casting> {
  const users = Object.fromEntries(
    (await store.list({ from: 'users' })).map(user => [user.email, user]),
  );
  return (actor, at) => {
    const user = users[addressOf(actor)];
    return { ...actAs(user, () => at), user };
  };
}
