import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { useServices } from '@/runtime/RuntimeContext'

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices()
  const isFocused = useIsFocused()
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground
  )
  return isFocused && isForeground
}
