import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Collection, Collections } from '@core/collections';
import type { Query } from '@core/query';
import { MINUTE } from '@core/shop/time';
import { count, listSource, PAGE_SIZE } from '@/services/records';
import { useOffline } from '@/stores';
import { useSource, type Loadable } from './useSource';

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

/**
 * A live list that grows as it is scrolled. It stays one query, so a record that moves can leave no
 * gap between pages; doubling it keeps the reads under twice what is shown.
 */
export function usePaged<C extends Collection>(query: Query<C> | null): Paged<Collections[C]> {
  const key = JSON.stringify(query);
  const [grown, setGrown] = useState({ key, limit: PAGE_SIZE });
  const limit = grown.key === key ? grown.limit : PAGE_SIZE;
  const { data, error, refetch, isPlaceholderData } = useSource(
    query && listSource({ ...query, limit }),
    { keepPrevious: limit > PAGE_SIZE },
  );
  const full = data?.length === limit;
  return {
    data,
    error,
    refetch,
    hasMore: full || isPlaceholderData,
    loadMore: () => full && setGrown({ key, limit: 2 * limit }),
  };
}

/** A live count. The first page tells it, unless that is full; then the server counts. */
export function useCount<C extends Collection>(query: Query<C> | null): number | undefined {
  const offline = useOffline();
  const page = useSource(query && listSource({ ...query, limit: PAGE_SIZE }));
  const full = page.data?.length === PAGE_SIZE;
  const total = useQuery({
    queryKey: ['count', query, page.data?.map(record => record.id)],
    queryFn: () => query && count(query),
    enabled: full && !offline,
    refetchInterval: MINUTE,
    placeholderData: keepPreviousData,
  });
  return (full && total.data) || page.data?.length;
}
