import { SAMPLE_RATE } from '@/services/Microphone'
import { createGate } from './createGate'
import type { Gate } from './createGate'
import { createRingBuffer } from './createRingBuffer'
import { createSampleClock } from './createSampleClock'
import type { AudioCapture } from './types'

/** The longest delay between a tap and its request that loses no audio. */
export const RING_BUFFER_DURATION_MS = 1_000

/** The path from the microphone's buffers, through the ring buffer, to the gate. */
export interface AudioStream extends Pick<
  AudioCapture,
  'openGate' | 'isGateOpen'
> {
  writeSamples(samples: Int16Array): void
  /** The samples written since the last reset. */
  getSampleCount(): number
  /** Zeroes the ring buffer and interrupts the open gate. */
  reset(): void
}

export function createAudioStream(
  storage = new Int16Array((SAMPLE_RATE * RING_BUFFER_DURATION_MS) / 1000)
): AudioStream {
  let ringBuffer = createRingBuffer(storage)
  let clock = createSampleClock()
  let gate: Gate | null = null

  function isGateOpen(): boolean {
    return gate?.isOpen() ?? false
  }

  return {
    isGateOpen,
    getSampleCount: () => ringBuffer.getEndIndex(),
    openGate(options) {
      if (isGateOpen()) throw new Error('another gate is open')
      gate = createGate(ringBuffer, clock, options)
      return gate
    },
    writeSamples(samples) {
      clock.recordBuffer(samples.length, Date.now())
      // A new gate reads its backlog before the write overwrites any of it.
      gate?.passSamples()
      for (let offset = 0; offset < samples.length; offset += storage.length) {
        ringBuffer.writeSamples(
          samples.subarray(offset, offset + storage.length)
        )
        gate?.passSamples()
      }
    },
    reset() {
      storage.fill(0)
      ringBuffer = createRingBuffer(storage)
      clock = createSampleClock()
      gate?.interrupt()
    },
  }
}
