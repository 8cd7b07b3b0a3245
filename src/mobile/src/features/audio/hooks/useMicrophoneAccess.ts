import { useCallback } from 'react'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useServices } from '@/runtime/RuntimeContext'

/**
 * Returns a function that asks for the microphone and resolves with whether it is granted.
 * A refusal opens the MicrophoneDenied screen.
 */
export function useMicrophoneAccess(): () => Promise<boolean> {
  const { device, permissions } = useServices()
  const navigation = useAppNavigation()

  return useCallback(async () => {
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      navigation.navigate('MicrophoneDenied')
      return false
    }
    // Capture works without this one, but its notification and Stop action stay hidden.
    if (device.platform === 'android')
      await permissions.requestPermission('notifications')
    return true
  }, [device, navigation, permissions])
}
