import { MutationCache, QueryClient } from '@tanstack/react-query'

/** Every query that reads the database starts its key with this. */
export const RECORDS_QUERY_KEY = 'records'

/** `onUnhandledError` receives the error of a mutation that has no `onError` of its own. */
export function createQueryClient(
  onUnhandledError: (error: unknown) => void
): QueryClient {
  return new QueryClient({
    // The data is on the phone, so nothing waits for the network or retries.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.options.onError) onUnhandledError(error)
      },
    }),
  })
}
