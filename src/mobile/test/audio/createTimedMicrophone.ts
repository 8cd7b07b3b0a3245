import { SAMPLE_RATE } from '@/services/Microphone'
import { createFakeMicrophone } from '../createFakeMicrophone'

export const BUFFER_MS = 100
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000

export interface MicrophoneSignal {
  /** The value of the samples captured during the millisecond at `timeMs`. */
  getSampleValue?(timeMs: number): number
  /** How long after its last sample a buffer is delivered. */
  getDelayMs?(bufferIndex: number): number
}

export function createBuffer(
  startMs: number,
  getSampleValue: (timeMs: number) => number
) {
  const samples = new Int16Array(BUFFER_MS * SAMPLES_PER_MS)
  for (let offsetMs = 0; offsetMs < BUFFER_MS; offsetMs++) {
    const index = offsetMs * SAMPLES_PER_MS
    samples.fill(
      getSampleValue(startMs + offsetMs),
      index,
      index + SAMPLES_PER_MS
    )
  }
  return samples
}

/** A fake microphone that delivers buffers on a timer while it is open. */
export function createTimedMicrophone({
  getSampleValue = () => 1000,
  getDelayMs = () => 0,
}: MicrophoneSignal = {}) {
  const microphone = createFakeMicrophone()
  const { start, stop } = microphone
  let timer: ReturnType<typeof setTimeout>

  function scheduleBuffer(startMs: number, bufferIndex: number) {
    const deliveryMs = startMs + BUFFER_MS + getDelayMs(bufferIndex)
    timer = setTimeout(
      () => {
        scheduleBuffer(startMs + BUFFER_MS, bufferIndex + 1)
        microphone.emitSamples(createBuffer(startMs, getSampleValue))
      },
      Math.max(0, deliveryMs - Date.now())
    )
  }

  microphone.start = async (listener) => {
    await start(listener)
    scheduleBuffer(Date.now(), 0)
  }
  microphone.stop = () => {
    clearTimeout(timer)
    return stop()
  }
  return microphone
}
