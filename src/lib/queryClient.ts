import { QueryClient } from '@tanstack/react-query';

/** Unused data is dropped early, because the copy on disk restores it without the network. */
const UNUSED_DATA_LIFETIME_MS = 5_000;

// The services decide what a lost network means, so Query must neither pause nor retry for it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      gcTime: UNUSED_DATA_LIFETIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
