import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would hold an offline request and send it later unasked. Failing
      // at once shows the offline banner, and leaves Publish to wait for another tap.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      // Mutation variables hold phrases and passwords, so they leave memory with their screen.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}
