import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Collection } from '@core/collections';
import { queryClient } from '@/lib';
import { read, recordSource, watchSource, type Source } from '@/services/records';

/** What a screen knows of something that it asked for. With neither data nor error, it is loading. */
export interface Loadable<Value> {
  data: Value | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** One listener for each source, however many parts of the screen read it. */
const feeds = new Map<string, { readers: number; stop(): void }>();

function feedCache(source: Source<unknown>): () => void {
  const { key } = source;
  const feed = feeds.get(key) ?? {
    readers: 0,
    stop: watchSource(source, value => queryClient.setQueryData([key], value)),
  };
  feeds.set(key, feed);
  feed.readers++;
  return () => {
    if (--feed.readers > 0) return;
    feed.stop();
    feeds.delete(key);
  };
}

/** Listens to sources while mounted, which keeps the cache and their copies up to date. */
export function useKeptFresh(sources: Source<unknown>[]): void {
  const follow = useEffectEvent(() => sources.map(feedCache));
  const keys = sources.map(source => source.key).join();
  useEffect(() => {
    const stops = follow();
    return () => stops.forEach(stop => stop());
  }, [keys]);
}

/** Reads a source and follows it live. Null reads nothing yet. */
export function useSource<Value>(source: Source<Value> | null, { keepPrevious = false } = {}) {
  const queryKey = [source?.key];
  useKeptFresh(source ? [source] : []);

  return useQuery({
    queryKey,
    queryFn: source
      ? async () => {
          const value = await read(source);
          // The listener may have answered while the stored copy was being read.
          const live = queryClient.getQueryData<Value>(queryKey);
          return live === undefined ? value : live;
        }
      : skipToken,
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export const useRecord = <C extends Collection>(from: C, id: string | null | undefined) =>
  useSource(id ? recordSource(from, id) : null);
