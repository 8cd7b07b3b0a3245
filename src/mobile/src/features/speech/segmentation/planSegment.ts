import { MAX_RECOGNITION_SEC } from '@/services/Transcriber'
import type { SampleRange } from '@/services/Transcriber'
import type { AudioSource } from '../types'
import { MIN_PAUSE_LENGTH } from './createSpeechScanner'
import { findQuietestSample } from './findQuietestSample'
import {
  appendRange,
  clipRanges,
  countSamples,
  getEndSample,
  locateSample,
  toSampleCount,
} from './sampleRanges'

/** How much of a segment is decoded again with the next: enough for two words that both agree on. */
export const OVERLAP_LENGTH = toSampleCount(2.5)

export const MAX_SEGMENT_LENGTH =
  toSampleCount(MAX_RECOGNITION_SEC) - OVERLAP_LENGTH

/** The detector reports speech late, and misses soft first sounds. */
export const LEADING_PADDING = toSampleCount(0.5)

/** Equal to the shortest pause, so that a segment is complete the moment a pause is known. */
const TRAILING_PADDING = MIN_PAUSE_LENGTH

/** A gap up to this length is decoded as it is, since it may hold a soft word. A longer one is cut out. */
const MAX_DECODED_GAP = toSampleCount(1)

/** Speech with no pause is cut within this distance of the maximum length. */
const FORCED_CUT_WINDOW = toSampleCount(4)

export interface PendingAudio {
  /** The end of the last committed segment. */
  startSample: number
  /** The end of the scanned audio. */
  endSample: number
  phrases: SampleRange[]
  /** Whether the recording ends at `endSample`. */
  isComplete: boolean
}

export interface SegmentPlan {
  /** The audio to decode, in order. */
  ranges: SampleRange[]
  /** What ends the segment: the maximum length, the current pause or the end of the recording. */
  boundary: 'maxLength' | 'pause' | 'end'
}

function padPhrases(
  phrases: SampleRange[],
  audio: PendingAudio
): SampleRange[] {
  const ranges: SampleRange[] = []
  for (const phrase of phrases) {
    const paddedPhrase = {
      startSample: phrase.startSample - LEADING_PADDING,
      endSample: phrase.endSample + TRAILING_PADDING,
    }
    appendRange(ranges, paddedPhrase, MAX_DECODED_GAP)
  }
  return clipRanges(ranges, audio.startSample, audio.endSample)
}

/** The longest pause is the likeliest end of a sentence. */
function findLongestPause(
  phrases: SampleRange[],
  window: SampleRange
): number | null {
  let cutSample = null
  let maxPauseLength = 0
  for (let index = 1; index < phrases.length; index++) {
    const pauseStart = phrases[index - 1].endSample
    const pauseLength = phrases[index].startSample - pauseStart
    const sample = pauseStart + TRAILING_PADDING
    if (sample < window.startSample || sample > window.endSample) continue
    if (pauseLength >= maxPauseLength) {
      maxPauseLength = pauseLength
      cutSample = sample
    }
  }
  return cutSample
}

async function findCutSample(
  ranges: SampleRange[],
  phrases: SampleRange[],
  source: AudioSource
): Promise<number> {
  const middleSample = locateSample(ranges, MAX_SEGMENT_LENGTH / 2)
  const endSample = locateSample(ranges, MAX_SEGMENT_LENGTH)
  return (
    findLongestPause(phrases, { startSample: middleSample, endSample }) ??
    findQuietestSample(source, {
      startSample: endSample - FORCED_CUT_WINDOW,
      endSample,
    })
  )
}

/** The longest segment that can be decoded now; null in silence and in the middle of a phrase. */
export async function planSegment(
  audio: PendingAudio,
  source: AudioSource
): Promise<SegmentPlan | null> {
  const { phrases } = audio
  if (phrases.length === 0) return null

  const ranges = padPhrases(phrases, audio)
  if (countSamples(ranges) > MAX_SEGMENT_LENGTH) {
    const cutSample = await findCutSample(ranges, phrases, source)
    return { ranges: clipRanges(ranges, 0, cutSample), boundary: 'maxLength' }
  }
  if (audio.isComplete) return { ranges, boundary: 'end' }

  const isPaused = audio.endSample - getEndSample(phrases) >= MIN_PAUSE_LENGTH
  return isPaused ? { ranges, boundary: 'pause' } : null
}
