import { AppRegistry } from 'react-native'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { MicrophoneService } from '../MicrophoneService'
import { subscribeToSystemEvent } from './subscribeToSystemEvent'

export function createNativeMicrophoneService(): MicrophoneService {
  let isRunning = false
  let finishHeadlessTask: (() => void) | undefined

  // With no Activity, Android runs JavaScript timers only while a headless task is pending.
  AppRegistry.registerHeadlessTask(
    'OrbquillMicrophone',
    () => () =>
      new Promise((resolve) => {
        finishHeadlessTask?.()
        finishHeadlessTask = resolve
        // The service starts its task asynchronously, so `stop` can come first.
        if (!isRunning) resolve()
      })
  )

  return {
    start({ title, body, stopLabel }) {
      isRunning = true
      return NativeSystem.startMicrophoneService(title, body, stopLabel)
    },
    stop() {
      isRunning = false
      finishHeadlessTask?.()
      return NativeSystem.stopMicrophoneService()
    },
    subscribeToStopRequests: (listener) =>
      subscribeToSystemEvent('microphoneStopRequested', listener),
  }
}
