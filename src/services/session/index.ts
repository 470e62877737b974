import { signInWithEmailAndPassword } from 'firebase/auth';
import { within } from '@api/unanswered';
import { queryClient, runtime, storage } from '@/lib';
import { serverNow, useConnection, useSession, type Ending, type Session } from '@/stores';
import { reconnect } from '../connection';
import { openQueue, QueueError } from '../queue';
import { openCopies } from '../records';
import { AUTH_TIMEOUT_MS, checkIn, renewToken, wantsNewToken } from './checkIn';
import { hasExpired, readSession, removeSession, writeSession } from './storedSession';
import { keepUp } from './upkeep';

export { signInProblem } from './signInProblem';

let stopUpkeep = () => {};

async function open(session: Session): Promise<void> {
  const { api, auth, device, media } = runtime();
  const userId = session.user.id;
  const [queue] = await Promise.all([
    openQueue({
      userId,
      api,
      media,
      storage,
      files: device.files,
      clock: serverNow,
      worthTrying: () =>
        useConnection.getState().status === 'online' && auth.currentUser?.uid === userId,
      onStalled: error => (wantsNewToken(error) ? renewToken().catch(reconnect) : reconnect()),
    }),
    openCopies(userId),
  ]);
  useSession.setState({ session, queue, tokenLost: false, ended: null });
  stopUpkeep = keepUp(userId, queue, signOut);
}

/** Opens from our own record: on a connection that hangs, Firebase takes a minute to restore its user. */
export async function resumeSession(): Promise<void> {
  const session = await readSession();
  if (!session) return;
  if (!hasExpired(session)) return open(session);
  useSession.setState({ ended: { why: 'expired', email: session.user.email } });
}

export async function signIn(email: string, password: string): Promise<void> {
  const { auth } = runtime();
  await within(AUTH_TIMEOUT_MS, signInWithEmailAndPassword(auth, email, password));
  const session = await checkIn().catch(async error => {
    await auth.signOut();
    throw error;
  });
  await writeSession(session);
  await open(session);
}

/** The user's queue and copies stay on the device, for when they sign in again. */
export async function signOut(why?: Ending): Promise<void> {
  const { session, queue } = useSession.getState();
  stopUpkeep();
  try {
    await removeSession();
  } catch {
    // A restart would resume the stored session, so a manual sign-out must fail visibly.
    if (!why && session && queue) {
      stopUpkeep = keepUp(session.user.id, queue, signOut);
      throw new QueueError('notSaved');
    }
  }
  queue?.stop();
  const ended = why && session ? { why, email: session.user.email } : null;
  useSession.setState({ session: null, queue: null, ended });
  queryClient.clear();
  await runtime().auth.signOut();
}
