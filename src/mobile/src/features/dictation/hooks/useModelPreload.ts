import { useEffect } from 'react'
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Loads the active model whenever the calling screen comes into view. */
export function useModelPreload(activeModelId: string | undefined): void {
  const { dictationController } = useRuntime()
  const isVisible = useIsScreenVisible()

  useEffect(() => {
    if (isVisible) dictationController.preloadModel('app')
  }, [activeModelId, dictationController, isVisible])
}
