import { isDeepStrictEqual } from 'node:util';
import type { User } from '@core/shop/records';
import { store } from '@functions/store';
import { accountOf, passwordLink, saveAccount, type Account } from '@functions/store/accounts';
import { InputError, quoted } from '../csv';

/** Well under Firebase Authentication's limit of requests a second. */
const AT_ONCE = 10;

async function forEachUser<Result>(users: User[], work: (user: User) => Promise<Result>) {
  const results: Result[] = [];
  for (let start = 0; start < users.length; start += AT_ONCE) {
    results.push(...(await Promise.all(users.slice(start, start + AT_ONCE).map(work))));
  }
  return results;
}

/** Brings each user's account and claims in line with their record. */
export async function saveAccounts(users: User[], stored: Account[]) {
  const byId = new Map(stored.map(account => [account.id, account]));
  const outOfLine = users.filter(user => !isDeepStrictEqual(byId.get(user.id), accountOf(user)));
  await forEachUser(outOfLine, user => saveAccount(accountOf(user), !byId.has(user.id)));
}

export const passwordLinks = (users: User[]) =>
  forEachUser(users, async ({ email }) => ({ email, link: await passwordLink(email) }));

export async function newPasswordLink(typed: string) {
  const email = typed.trim().toLowerCase();
  const [user] = await store.list({ from: 'users', where: [['email', '==', email]] });
  if (!user?.active) throw new InputError(`No active user has the address ${quoted(email)}.`);
  return passwordLink(email);
}
