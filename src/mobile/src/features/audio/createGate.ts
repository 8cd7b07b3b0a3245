import { createDeferred } from '@/utils/createDeferred'
import type { RingBuffer } from './createRingBuffer'
import type { SampleClock } from './createSampleClock'
import type { AudioGate, AudioGateOptions } from './types'

export interface Gate extends AudioGate {
  isOpen(): boolean
  /** Passes the ring buffer's unread samples that lie between the start and the stop. */
  passSamples(): void
  interrupt(): void
}

export function createGate(
  ringBuffer: RingBuffer,
  clock: SampleClock,
  options: AudioGateOptions
): Gate {
  let startIndex = 0
  let passedCount = 0
  let stopTimeMs = Infinity
  let isOpen = true
  const closed = createDeferred()

  function markClosed(): void {
    isOpen = false
    closed.resolve()
  }

  function passSamples(): void {
    if (!isOpen) return
    // The start follows the clock until a sample has passed. From then on, audio is contiguous.
    if (passedCount === 0) {
      startIndex = Math.max(
        clock.getSampleIndex(options.startedAtMs),
        ringBuffer.getStartIndex()
      )
    }
    const stopIndex =
      stopTimeMs === Infinity ? Infinity : clock.getSampleIndex(stopTimeMs)
    const readIndex = startIndex + passedCount
    const endIndex = Math.min(stopIndex, ringBuffer.getEndIndex())
    if (stopIndex <= Math.max(readIndex, endIndex)) markClosed()
    if (endIndex <= readIndex) return
    passedCount += endIndex - readIndex
    options.onSamples(ringBuffer.readSamples(readIndex, endIndex))
  }

  return {
    isOpen: () => isOpen,
    passSamples,
    interrupt() {
      const wasRecording = isOpen && stopTimeMs === Infinity
      markClosed()
      if (wasRecording) options.onInterruption()
    },
    async close(stoppedAtMs) {
      // A timestamp from the future must not hold the gate open.
      stopTimeMs = Math.min(stopTimeMs, stoppedAtMs, Date.now())
      passSamples()
      await closed.promise
      const countBeforeStop = clock.getSampleIndex(stopTimeMs) - startIndex
      return Math.max(0, Math.min(passedCount, countBeforeStop))
    },
  }
}
