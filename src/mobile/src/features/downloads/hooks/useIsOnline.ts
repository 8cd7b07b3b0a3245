import { useSyncExternalStore } from 'react'
import { useServices } from '@/runtime/RuntimeContext'

export function useIsOnline(): boolean {
  const { network } = useServices()
  return useSyncExternalStore(network.subscribe, network.isOnline)
}
