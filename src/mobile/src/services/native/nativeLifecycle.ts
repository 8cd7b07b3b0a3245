import { AppState } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { Lifecycle } from '../Lifecycle'
import { subscribeToSystemEvent } from './subscribeToSystemEvent'

export const nativeLifecycle: Lifecycle = {
  // `inactive` is on screen, under a system prompt or Control Center.
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
  subscribeToMemoryWarnings: (listener) =>
    subscribeToSystemEvent('memoryWarning', listener),
  async runBackgroundTask(task) {
    const taskId = await NativeSystem.beginBackgroundTask()
    try {
      return await task()
    } finally {
      NativeSystem.endBackgroundTask(taskId)
    }
  },
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
}
