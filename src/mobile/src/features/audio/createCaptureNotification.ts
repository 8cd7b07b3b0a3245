import type { i18n as I18n } from 'i18next'
import type { MicrophoneService } from '@/services/MicrophoneService'
import type { CapturePurpose } from './types'

/**
 * Keyboard Mode precedes dictation, so that its notification does not change at every tap.
 * `voicePreview` runs only in the foreground, and needs no service.
 */
const PURPOSES_BY_PRIORITY = ['meeting', 'keyboardMode', 'dictation'] as const

export interface CaptureNotification {
  /** The purpose that the notification names; null while the service is stopped. */
  getPurpose(): CapturePurpose | null
  /** Starts, updates or stops the microphone service. */
  showPurposes(purposes: CapturePurpose[]): Promise<void>
}

export function createCaptureNotification(
  microphoneService: MicrophoneService,
  i18n: I18n
): CaptureNotification {
  let shownPurpose: CapturePurpose | null = null

  return {
    getPurpose: () => shownPurpose,
    async showPurposes(purposes) {
      const purpose =
        PURPOSES_BY_PRIORITY.find((value) => purposes.includes(value)) ?? null
      if (purpose === shownPurpose) return
      shownPurpose = purpose
      if (purpose === null) return microphoneService.stop()
      await microphoneService.start({
        title: i18n.t(`dictation:notification.${purpose}.title`),
        body: i18n.t(`dictation:notification.${purpose}.body`),
        stopLabel: i18n.t(`dictation:notification.${purpose}.stop`),
      })
    },
  }
}
