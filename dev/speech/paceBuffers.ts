import { setTimeout } from 'node:timers/promises'
import { SAMPLE_RATE } from '@/services/Microphone'

const BUFFER_LENGTH = SAMPLE_RATE / 10

/** Splits `clips` into 100 ms buffers, and yields each when a microphone would, times `speedFactor`. */
export async function* paceBuffers(
  clips: Iterable<Int16Array>,
  speedFactor = 1
): AsyncGenerator<Int16Array> {
  let dueAtMs = performance.now()
  for (const samples of clips) {
    for (let offset = 0; offset < samples.length; offset += BUFFER_LENGTH) {
      const buffer = samples.subarray(offset, offset + BUFFER_LENGTH)
      dueAtMs += (1000 * buffer.length) / SAMPLE_RATE / speedFactor
      await setTimeout(Math.max(0, dueAtMs - performance.now()))
      yield buffer
    }
  }
}
