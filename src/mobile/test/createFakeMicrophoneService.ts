import type {
  MicrophoneNotification,
  MicrophoneService,
} from '@/services/MicrophoneService'
import { createEmitter } from '@/utils/createEmitter'

export interface FakeMicrophoneService extends MicrophoneService {
  /** Null while the service is stopped. */
  getNotification(): MicrophoneNotification | null
  emitStopRequest(): void
}

export function createFakeMicrophoneService(): FakeMicrophoneService {
  const stopRequests = createEmitter()
  let shownNotification: MicrophoneNotification | null = null
  return {
    async start(notification) {
      shownNotification = notification
    },
    async stop() {
      shownNotification = null
    },
    subscribeToStopRequests: stopRequests.subscribe,
    getNotification: () => shownNotification,
    emitStopRequest: stopRequests.emit,
  }
}
