import type { Device } from '@/device/types';
import { useSwitches } from './switches';

const realFetch = window.fetch;
let line = new AbortController();

// Flipping the switch also breaks the requests that are under way, such as Firestore's stream.
useSwitches.subscribe(({ network }, before) => {
  if (network === before.network) return;
  line.abort(new TypeError('Failed to fetch'));
  line = new AbortController();
});

// All of Firebase's traffic goes through fetch, so the app meets a real failure, not a flag.
window.fetch = (input, options) => {
  const { network } = useSwitches.getState();
  const { signal } = line;
  if (network === 'none') return Promise.reject(new TypeError('Failed to fetch'));
  if (network === 'hanging') {
    return new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  }
  const request = new Request(input, options);
  return realFetch(request, { signal: AbortSignal.any([signal, request.signal]) });
};

export const watchNetwork: Device['watchNetwork'] = onChange => {
  const tell = () => onChange(useSwitches.getState().network !== 'none');
  tell();
  return useSwitches.subscribe(tell);
};
