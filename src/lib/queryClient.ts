import { QueryClient } from '@tanstack/react-query';

// The services decide what a lost network means, so Query must neither pause nor retry for it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
