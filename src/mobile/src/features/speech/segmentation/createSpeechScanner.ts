import type { SampleRange } from '@/services/Transcriber'
import type { AudioSource } from '../types'
import { appendRange, clipRanges, toSampleCount } from './sampleRanges'

/** A shorter gap is part of a word or lies between two words of a phrase. */
export const MIN_PAUSE_LENGTH = toSampleCount(0.2)

/** The detector keeps no state, and with under a second of history it misses speech. */
const HISTORY_LENGTH = toSampleCount(1.5)

/** Bounds the memory of one scan when a backlog has built up. */
const MAX_SCAN_LENGTH = toSampleCount(30)

export interface SpeechScanner {
  /** Scans the next window of unscanned audio, which ends at `endSample` or earlier. */
  scanToward(endSample: number): Promise<void>
  getScannedSampleCount(): number
  /** The stretches of speech between pauses, from `startSample` on. */
  getPhrases(startSample: number): SampleRange[]
  truncate(sampleCount: number): void
}

export function createSpeechScanner(
  source: AudioSource,
  firstSample: number,
  detectSpeech: (samples: Int16Array) => Promise<SampleRange[]>
): SpeechScanner {
  let phrases: SampleRange[] = []
  let scannedSampleCount = firstSample

  return {
    async scanToward(endSample) {
      if (endSample <= scannedSampleCount) return
      const windowStart = Math.max(0, scannedSampleCount - HISTORY_LENGTH)
      const windowEnd = Math.min(
        endSample,
        scannedSampleCount + MAX_SCAN_LENGTH
      )
      const samples = await source.readSamples(windowStart, windowEnd)
      const ranges = (await detectSpeech(samples)).map((range) => ({
        startSample: windowStart + range.startSample,
        endSample: windowStart + range.endSample,
      }))
      for (const range of clipRanges(ranges, scannedSampleCount, windowEnd)) {
        appendRange(phrases, range, MIN_PAUSE_LENGTH - 1)
      }
      scannedSampleCount = windowEnd
    },
    getScannedSampleCount: () => scannedSampleCount,
    getPhrases: (startSample) =>
      clipRanges(phrases, startSample, scannedSampleCount),
    truncate(sampleCount) {
      if (sampleCount >= scannedSampleCount) return
      phrases = clipRanges(phrases, 0, sampleCount)
      scannedSampleCount = sampleCount
    },
  }
}
