import { useQuery } from '@tanstack/react-query'
import { useIsOnline } from '@/features/downloads/hooks/useIsOnline'
import { useRuntime } from '@/runtime/RuntimeContext'
import { MalformedCatalogError } from '../api/fetchCatalog'

export type CatalogFailure = 'offline' | 'unreachable' | 'malformed'

export interface CatalogRefresh {
  /** Null while the catalog loads and once it has. */
  failure: CatalogFailure | null
  retryRefresh(): void
}

/** Refreshes the library's catalog on mount, and when the phone comes back online. */
export function useCatalogRefresh(): CatalogRefresh {
  const { modelLibrary } = useRuntime()
  const isOnline = useIsOnline()
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => modelLibrary.refreshCatalog(),
    enabled: isOnline,
  })

  function getFailure(): CatalogFailure | null {
    if (!isOnline) return 'offline'
    if (!error || isFetching) return null
    return error instanceof MalformedCatalogError ? 'malformed' : 'unreachable'
  }

  return { failure: getFailure(), retryRefresh: () => void refetch() }
}
