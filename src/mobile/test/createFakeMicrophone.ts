import type { Microphone, MicrophoneListener } from '@/services/Microphone'

export interface FakeMicrophone extends Microphone {
  /** While false, `start` rejects. */
  isAvailable: boolean
  startCount: number
  isOpen(): boolean
  emitSamples(samples: Int16Array): void
  emitInterruption(): void
}

export function createFakeMicrophone(): FakeMicrophone {
  let activeListener: MicrophoneListener | null = null
  const microphone: FakeMicrophone = {
    isAvailable: true,
    startCount: 0,
    async start(listener) {
      microphone.startCount++
      if (!microphone.isAvailable) throw new Error('microphone is unavailable')
      activeListener = listener
    },
    async stop() {
      activeListener = null
    },
    isOpen: () => activeListener !== null,
    emitSamples: (samples) => activeListener?.onSamples(samples),
    emitInterruption: () => activeListener?.onInterruption(),
  }
  return microphone
}
