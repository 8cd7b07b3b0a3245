import { useIsFocused } from '@react-navigation/native'
import { useEffect, useSyncExternalStore } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Loads the active model whenever the calling screen comes into view. */
export function useModelPreload(activeModelId: string | undefined): void {
  const { dictationController, services } = useRuntime()
  const { subscribeToForeground, isForeground } = services.lifecycle
  const isAppVisible = useSyncExternalStore(subscribeToForeground, isForeground)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isAppVisible && isFocused) dictationController.preloadModel('app')
  }, [activeModelId, dictationController, isAppVisible, isFocused])
}
