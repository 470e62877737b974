import { randomUUID } from 'node:crypto';
import { deleteApp, type FirebaseError } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { collection, onSnapshot, query, where } from 'firebase/firestore';
import type { Api } from '@api/client';
import { connect } from '@api/connect';
import { Unanswered } from '@api/unanswered';
import type { Dispatch } from '@core/dispatch/records';
import { ACTIVE_STATUSES } from '@core/dispatch/rules';
import type { Claims } from '@core/shop/records';
import type { GatewayConfig } from './config';

/** The company's Firebase project, as a gateway uses it. */
export interface Cloud {
  api: Api;
  /** Rejects with `Unanswered` when the network is at fault, and not the account. */
  signIn(): Promise<void>;
  /** Tells of the workshop's active dispatches whenever they change. Returns what stops it. */
  watch(onActive: (active: Dispatch[]) => void, onError: (error: Error) => void): () => void;
  close(): Promise<void>;
}

const WRONG_LOGIN = 'The email or password under "login" is wrong.';

const SIGN_IN_PROBLEMS: Record<string, string | undefined> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/user-disabled': "The gateway's account is disabled.",
};

function explain({ code }: FirebaseError): never {
  if (code === 'auth/network-request-failed') throw new Unanswered(code);
  throw new Error(SIGN_IN_PROBLEMS[code] ?? `Signing in failed (${code}).`);
}

export function openCloud({ project, login }: Pick<GatewayConfig, 'project' | 'login'>): Cloud {
  const { app, auth, db, api } = connect(project, inMemoryPersistence, randomUUID());
  let claims: Partial<Claims> = {};

  return {
    api,
    async signIn() {
      const { email, password } = login;
      const { user } = await signInWithEmailAndPassword(auth, email, password).catch(explain);
      claims = (await user.getIdTokenResult()).claims as Partial<Claims>;
      if (!claims.roles?.includes('gateway')) throw new Error(`${email} is not a gateway account.`);
    },
    watch(onActive, onError) {
      const active = query(
        collection(db, 'dispatches'),
        where('workshopId', '==', claims.workshopId),
        where('status', 'in', ACTIVE_STATUSES),
      );
      return onSnapshot(
        active,
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          if (!metadata.fromCache) onActive(docs.map(dispatch => dispatch.data() as Dispatch));
        },
        onError,
      );
    },
    close: () => deleteApp(app),
  };
}
