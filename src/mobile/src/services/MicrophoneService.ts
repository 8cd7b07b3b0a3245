import type { Unsubscribe } from '@/utils/createEmitter'

export interface MicrophoneNotification {
  title: string
  body: string
  stopLabel: string
}

/**
 * Android's foreground service, which keeps capture and JavaScript timers running
 * with no screen visible. iOS needs none, so there every method has no effect.
 */
export interface MicrophoneService {
  /** Updates the notification when the service is already running. */
  start(notification: MicrophoneNotification): Promise<void>
  stop(): Promise<void>
  /** The user tapped the notification's action. */
  subscribeToStopRequests(listener: () => void): Unsubscribe
}
