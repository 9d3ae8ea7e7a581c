import { QueryClient } from '@tanstack/react-query'

/** `networkMode: 'always'` keeps TanStack Query from queueing an action that is tried offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        retry: false
      },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })
}
