import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // "always": offline, a request fails at once with a message instead of pausing indefinitely.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: 30_000},
      mutations: {networkMode: 'always'},
    },
  });
}
