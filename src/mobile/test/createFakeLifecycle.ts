import type { Lifecycle } from '@/services/Lifecycle'
import { createEmitter } from '@/utils/createEmitter'

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void
  emitMemoryWarning(): void
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundChanges = createEmitter<boolean>()
  const memoryWarnings = createEmitter()
  let isForeground = true
  return {
    isForeground: () => isForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    subscribeToMemoryWarnings: memoryWarnings.subscribe,
    runBackgroundTask: (task) => task(),
    hideSplashScreen: async () => {},
    setForeground(value) {
      isForeground = value
      foregroundChanges.emit(value)
    },
    emitMemoryWarning: memoryWarnings.emit,
  }
}
