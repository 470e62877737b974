import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import type { Claims, User } from '@core/shop/records';
import { adminApp } from './admin';

const MOST_PER_LOOKUP = 100;

/** What Firebase Authentication holds of a user. */
export interface Account {
  id: string;
  email: string;
  name: string;
  disabled: boolean;
  claims: Partial<Claims>;
}

const auth = () => getAuth(adminApp());

export const accountOf = ({ id, email, name, roles, active, workshopId }: User): Account => ({
  id,
  email,
  name,
  disabled: !active,
  claims: { roles, active, workshopId },
});

const fromRecord = (record: UserRecord): Account => ({
  id: record.uid,
  email: record.email ?? '',
  name: record.displayName ?? '',
  disabled: record.disabled,
  claims: record.customClaims ?? {},
});

/** The accounts that have the id or the address of any of these users. */
export async function findAccounts(users: User[]): Promise<Account[]> {
  const wanted = users.flatMap(({ id, email }): UserIdentifier[] => [{ uid: id }, { email }]);
  const accounts: Account[] = [];
  for (let start = 0; start < wanted.length; start += MOST_PER_LOOKUP) {
    const found = await auth().getUsers(wanted.slice(start, start + MOST_PER_LOOKUP));
    accounts.push(...found.users.map(fromRecord));
  }
  return accounts;
}

/** A new account has no password, so nobody can sign in before its owner has set one. */
export async function saveAccount({ id, email, name, disabled, claims }: Account, isNew: boolean) {
  const profile = { email, displayName: name, disabled };
  await (isNew ? auth().createUser({ uid: id, ...profile }) : auth().updateUser(id, profile));
  await auth().setCustomUserClaims(id, claims);
}

export const passwordLink = (email: string) => auth().generatePasswordResetLink(email);

/** Rejects when this computer has no administrator's credentials that Google accepts. */
export const checkCredentials = async () =>
  void (await adminApp().options.credential?.getAccessToken());
