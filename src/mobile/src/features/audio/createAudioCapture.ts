import type { i18n as I18n } from 'i18next'
import type { ErrorReporter } from '@/services/ErrorReporter'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { Microphone, MicrophoneListener } from '@/services/Microphone'
import type { MicrophoneService } from '@/services/MicrophoneService'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { createAudioStream } from './createAudioStream'
import { createCaptureNotification } from './createCaptureNotification'
import { createWatchdog } from './createWatchdog'
import type {
  AudioCapture,
  CaptureLeaseOptions,
  CaptureLossReason,
} from './types'

/**
 * A restart has succeeded only after this much audio. During a call, Android starts
 * capture and delivers silence before it reports the next interruption.
 */
const RECOVERY_SAMPLE_COUNT = 3 * SAMPLE_RATE

interface AudioCaptureDependencies {
  microphone: Microphone
  microphoneService: MicrophoneService
  errorReporter: ErrorReporter
  i18n: I18n
}

export function createAudioCapture({
  microphone,
  microphoneService,
  errorReporter: { reportError },
  i18n,
}: AudioCaptureDependencies): AudioCapture {
  const leases = new Set<CaptureLeaseOptions>()
  const stream = createAudioStream()
  const notification = createCaptureNotification(microphoneService, i18n)
  const watchdog = createWatchdog(() => handleFailure('stalled'))
  // Native starts and stops must not overlap.
  const enqueue = createSerialQueue()
  let activeListener: MicrophoneListener | null = null
  let hasRestarted = false

  function updateNotification(): Promise<void> {
    return notification.showPurposes([...leases].map(({ purpose }) => purpose))
  }

  async function startMicrophone(): Promise<void> {
    // Events that were queued before a stop still arrive after it.
    const listener: MicrophoneListener = {
      onSamples(samples) {
        if (listener !== activeListener) return
        watchdog.reset()
        stream.writeSamples(samples)
        for (const lease of leases) lease.onBufferArrived?.()
      },
      onInterruption() {
        if (listener === activeListener) handleFailure('interrupted')
      },
    }
    activeListener = listener
    await microphone.start(listener)
    if (listener === activeListener) watchdog.reset()
  }

  function detachMicrophone(): void {
    activeListener = null
    watchdog.stop()
    stream.reset()
  }

  async function releaseLeases(
    releasedLeases: CaptureLeaseOptions[]
  ): Promise<void> {
    if (!releasedLeases.some((lease) => leases.has(lease))) return
    for (const lease of releasedLeases) leases.delete(lease)
    if (leases.size === 0) {
      detachMicrophone()
      await microphone.stop().catch(reportError)
    }
    await updateNotification().catch(reportError)
  }

  async function restartMicrophone(): Promise<boolean> {
    hasRestarted = true
    try {
      await microphone.stop()
      await startMicrophone()
      return true
    } catch {
      return false
    }
  }

  function handleFailure(reason: CaptureLossReason): void {
    const canRestart =
      !hasRestarted || stream.getSampleCount() >= RECOVERY_SAMPLE_COUNT
    detachMicrophone()
    enqueue(async () => {
      // Tasks earlier in the queue can have closed or reopened the microphone.
      if (leases.size === 0 || activeListener !== null) return
      if (canRestart && (await restartMicrophone())) return
      const lostLeases = [...leases]
      await releaseLeases(lostLeases)
      for (const lease of lostLeases) lease.onLost?.(reason)
    }).catch(reportError)
  }

  async function addLease(lease: CaptureLeaseOptions): Promise<void> {
    leases.add(lease)
    try {
      // Android gives audio to an app in the background only after its service has started.
      await updateNotification()
      if (leases.size > 1) return
      hasRestarted = false
      await startMicrophone()
    } catch (error) {
      await releaseLeases([lease])
      throw error
    }
  }

  microphoneService.subscribeToStopRequests(() => {
    for (const lease of leases) {
      if (lease.purpose === notification.getPurpose()) lease.onStopRequested()
    }
  })

  return {
    isGateOpen: stream.isGateOpen,
    async acquireLease(options) {
      const lease = { ...options }
      await enqueue(() => addLease(lease))
      return { release: () => enqueue(() => releaseLeases([lease])) }
    },
    openGate(options) {
      if (leases.size === 0) throw new Error('openGate needs a lease')
      return stream.openGate(options)
    },
  }
}
