import type { Network } from '@/services/Network'
import { createEmitter } from '@/utils/createEmitter'

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void
}

export function createFakeNetwork({ isOnline = true } = {}): FakeNetwork {
  const changes = createEmitter<boolean>()
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value
      changes.emit(value)
    },
  }
}
