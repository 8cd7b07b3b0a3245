import { SAMPLE_RATE } from '@/services/Microphone'

const SAMPLES_PER_MS = SAMPLE_RATE / 1000

/** About a second: long enough to include a low-latency buffer, too short for drift to accumulate. */
const ESTIMATE_COUNT = 10

/** Maps Unix time to sample indexes, from the times at which buffers arrive. */
export interface SampleClock {
  recordBuffer(sampleCount: number, arrivedAtMs: number): void
  /** The index of the first sample captured at or after `timeMs`; 0 before any buffer. */
  getSampleIndex(timeMs: number): number
}

/**
 * Each arrival gives an estimate of when sample 0 was captured. A buffer can be late
 * but never early, so the earliest recent estimate is the best one.
 */
export function createSampleClock(): SampleClock {
  const originEstimatesMs: number[] = []
  let totalSampleCount = 0
  let previousArrivalMs = -Infinity

  return {
    recordBuffer(sampleCount, arrivedAtMs) {
      // A blocked thread receives its backlog in a burst. The burst counts as one
      // estimate, or its late buffers would evict every low-latency estimate.
      const isInBurst =
        arrivedAtMs - previousArrivalMs < sampleCount / SAMPLES_PER_MS / 2
      if (isInBurst) originEstimatesMs.pop()
      previousArrivalMs = arrivedAtMs
      totalSampleCount += sampleCount
      originEstimatesMs.push(arrivedAtMs - totalSampleCount / SAMPLES_PER_MS)
      if (originEstimatesMs.length > ESTIMATE_COUNT) originEstimatesMs.shift()
    },
    getSampleIndex(timeMs) {
      const elapsedMs = timeMs - Math.min(...originEstimatesMs)
      return Math.max(0, Math.ceil(elapsedMs * SAMPLES_PER_MS))
    },
  }
}
