import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A search field's text, and the same once typing has paused, so that not every key costs a query. */
export function useSearch() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, settled: text && settled };
}
