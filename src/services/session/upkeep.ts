import { onAuthStateChanged } from 'firebase/auth';
import { AppState } from 'react-native';
import { Refusal } from '@core/refusal';
import type { User } from '@core/shop/records';
import { HOUR } from '@core/shop/time';
import { runtime } from '@/lib';
import { useConnection, useSession, type Ending } from '@/stores';
import { watchConnection } from '../connection';
import type { Queue } from '../queue';
import { checkIn, renewToken } from './checkIn';
import { hasExpired, writeSession } from './storedSession';

const standing = (user?: User | null) =>
  JSON.stringify([user?.roles, user?.workshopId, user?.stationId, user?.name]);

/** Keeps a session true to the server, and its queue moving, until stopped. */
export function keepUp(userId: string, queue: Queue, end: (why: Ending) => void): () => void {
  let stopped = false;

  async function renew() {
    const { session } = useSession.getState();
    if (stopped || !session) return;
    if (hasExpired(session)) return end('expired');
    queue.nudge();
    try {
      const renewed = await checkIn();
      if (stopped || renewed.user.id !== userId) return;
      useSession.setState({ session: renewed });
      await writeSession(renewed);
    } catch (error) {
      if (stopped || !(error instanceof Refusal)) return;
      end(error.reason === 'accountDisabled' ? error.reason : 'noUserRecord');
    }
  }

  function onRecord(user: User | null) {
    if (!user) return void renew();
    if (standing(user) === standing(useSession.getState().session?.user)) return;
    renewToken().then(renew, renew);
  }

  const hourly = setInterval(renew, HOUR);
  const foreground = AppState.addEventListener('change', state => state === 'active' && renew());
  const stops = [
    watchConnection(userId, onRecord),
    useConnection.subscribe(({ status }, before) => {
      if (status === 'online' && before.status !== 'online') void renew();
    }),
    onAuthStateChanged(runtime().auth, account => {
      useSession.setState({ tokenLost: account?.uid !== userId });
    }),
  ];

  return () => {
    stopped = true;
    clearInterval(hourly);
    foreground.remove();
    stops.forEach(stop => stop());
  };
}
