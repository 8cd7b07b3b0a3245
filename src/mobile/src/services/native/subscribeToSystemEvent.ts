import type { Unsubscribe } from '@/utils/createEmitter'
import NativeSystem from '../../../specs/NativeOrbquillSystem'

type SystemEventName =
  'memoryWarning' | 'microphoneSilenced' | 'microphoneStopRequested'

export function subscribeToSystemEvent(
  name: SystemEventName,
  listener: () => void
): Unsubscribe {
  const subscription = NativeSystem.onSystemEvent((eventName) => {
    if (eventName === name) listener()
  })
  return () => subscription.remove()
}
