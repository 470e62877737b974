import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { DayRange } from '@core/reports/range';
import type { ReportType } from '@core/reports/records';
import type { ReportFilters } from '@core/reports/results';
import { runtime } from '@/lib';
import { useOffline } from '@/stores';
import type { Loadable } from './useSource';

/** A report is worked out on request, so unlike a list it is neither live nor kept on the phone. */
export const useReport = (reportType: ReportType, range: DayRange, filters: ReportFilters) =>
  useInfiniteQuery({
    queryKey: ['buildReport', reportType, range, filters],
    queryFn: ({ pageParam: after }) =>
      runtime().api.call('buildReport', { reportType, range, filters, after }),
    initialPageParam: null as string[] | null,
    getNextPageParam: page => page.next,
    enabled: !useOffline(),
    placeholderData: keepPreviousData,
  });

export const usePerformance = (month: string) =>
  useQuery({
    queryKey: ['myPerformance', month],
    queryFn: () => runtime().api.call('myPerformance', { month }),
    enabled: !useOffline(),
    placeholderData: keepPreviousData,
  });

type QueryState<Value> = Loadable<Value> & { isFetching: boolean; isPlaceholderData: boolean };

/** Drops data that belongs to the previous query key, or that is stale after a failed refetch. */
export function selectCurrentResult<Value>(query: QueryState<Value>): Loadable<Value> {
  const { data, error, refetch, isFetching, isPlaceholderData } = query;
  return {
    data: isPlaceholderData || error ? undefined : data,
    error: isFetching ? null : error,
    refetch,
  };
}
