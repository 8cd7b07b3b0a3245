import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useIsOnline } from '@/features/downloads/hooks/useIsOnline'
import { useRuntime } from '@/runtime/RuntimeContext'
import { listPackItems } from '../listPackItems'
import type { PackItem } from '../listPackItems'

export interface PackList {
  items: PackItem[]
  isLoading: boolean
  /** Why the list could not be refreshed. */
  failure: 'offline' | 'unavailable' | null
  retryRefresh(): void
}

/** Refreshes the list on mount, and when the phone comes back online. */
export function usePackList(): PackList {
  const { packLibrary } = useRuntime().translation
  const { packs } = useStore(packLibrary.catalogStore)
  const installState = useStore(packLibrary.store)
  const isOnline = useIsOnline()
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['languagePacks'],
    queryFn: () => packLibrary.refreshCatalog(),
    enabled: isOnline,
  })
  const onlineFailure = isError && !isFetching ? 'unavailable' : null
  return {
    items: listPackItems(packs, installState),
    isLoading: isFetching && packs.length === 0,
    failure: isOnline ? onlineFailure : 'offline',
    retryRefresh: () => void refetch(),
  }
}
