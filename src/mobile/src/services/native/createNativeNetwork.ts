import NetInfo from '@react-native-community/netinfo'
import { createEmitter } from '@/utils/createEmitter'
import type { Network } from '../Network'

export function createNativeNetwork(): Network {
  const changes = createEmitter<boolean>()
  let isOnline = false

  // The default reachability check would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return
    isOnline = isConnected
    changes.emit(isOnline)
  })

  return { isOnline: () => isOnline, subscribe: changes.subscribe }
}
