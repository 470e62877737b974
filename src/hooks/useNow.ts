import { useEffect, useState } from 'react';
import { serverNow } from '@/stores';

/** The server's time, renewed at an interval. */
export function useNow(everyMs: number) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
