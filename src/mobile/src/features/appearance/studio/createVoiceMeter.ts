import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { computeLevel } from '@/features/audio/computeLevel'
import type { AudioCapture } from '@/features/audio/types'
import type { DictationController } from '@/features/dictation/createDictationController'
import type { Lifecycle } from '@/services/Lifecycle'

/** Measures the microphone's level and keeps no audio. */
export interface VoiceMeter {
  store: StoreApi<{ isListening: boolean }>
  /** From 0 to 1. */
  getLevel(): number
  /** The caller has the permission. Rejects when the microphone is unavailable or recording. */
  start(): Promise<void>
  stop(): void
}

interface VoiceMeterDependencies {
  audioCapture: AudioCapture
  dictationController: Pick<DictationController, 'store'>
  lifecycle: Lifecycle
}

export function createVoiceMeter({
  audioCapture,
  dictationController,
  lifecycle,
}: VoiceMeterDependencies): VoiceMeter {
  const store = createStore(() => ({ isListening: false }))
  let level = 0
  /** Undoes the current start. Null while stopped. */
  let activeCleanups: (() => unknown)[] | null = null

  function stop(): void {
    activeCleanups?.forEach((cleanup) => cleanup())
    activeCleanups = null
    level = 0
    store.setState({ isListening: false })
  }

  async function openMicrophone(cleanups: (() => unknown)[]): Promise<void> {
    const lease = await audioCapture.acquireLease({
      purpose: 'voicePreview',
      onLost: stop,
      onStopRequested: stop,
    })
    if (cleanups !== activeCleanups) return lease.release()
    cleanups.push(lease.release)
    const startedAtMs = Date.now()
    const gate = audioCapture.openGate({
      startedAtMs,
      onSamples: (samples) => (level = computeLevel(samples)),
      onInterruption: stop,
    })
    // A stop at the start time waits for no samples, so the gate is free when `stop` returns.
    cleanups.push(() => gate.close(startedAtMs))
  }

  async function start(): Promise<void> {
    if (activeCleanups) return
    const cleanups = [
      // There is one gate, and a dictation announces itself here before it opens it.
      dictationController.store.subscribe(({ progressById }) => {
        if (
          [...progressById.values()].some(({ status }) => status === 'starting')
        )
          stop()
      }),
      lifecycle.subscribeToForeground((isForeground) => {
        if (!isForeground) stop()
      }),
    ]
    activeCleanups = cleanups
    store.setState({ isListening: true })
    try {
      await openMicrophone(cleanups)
    } catch (error) {
      stop()
      throw error
    }
  }

  return { store, getLevel: () => level, start, stop }
}
