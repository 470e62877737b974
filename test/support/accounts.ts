import { getAuth } from 'firebase-admin/auth';
import { PASSWORD } from '@dev/demo/cast';
import { accountOf } from '@functions/store/accounts';
import { adminApp } from '@functions/store/admin';

/** Gives a user of `aShop` an account on the Auth emulator, once, and returns its login. */
export async function loginOf(user) {
  const auth = getAuth(adminApp());
  const login = { email: user.email, password: PASSWORD };
  const { users: existing } = await auth.getUsers([{ uid: user.id }]);
  if (existing.length === 0) {
    await auth.createUser({ uid: user.id, disabled: !user.active, ...login });
    await auth.setCustomUserClaims(user.id, accountOf(user).claims);
  }
  return login;
}
