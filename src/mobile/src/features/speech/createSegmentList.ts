import { SAMPLE_RATE } from '@/services/Microphone'
import type { DecodedSegment } from './decodeSegment'
import { getEndSample } from './segmentation/sampleRanges'
import type { Transcript } from './types'

/**
 * The committed segments, followed by at most one provisional segment, whose audio is
 * decoded again if more speech follows.
 */
export interface SegmentList {
  /** Replaces the provisional segment. */
  addSegment(segment: DecodedSegment, isProvisional: boolean): void
  /** The last committed segment that has text. */
  getLastSpokenSegment(): DecodedSegment | undefined
  getCommittedSampleCount(): number
  /** Includes the provisional segment. */
  getDecodedSampleCount(): number
  /** Drops every segment that holds audio past `sampleCount`. */
  truncate(sampleCount: number): void
  getTranscript(): Transcript
}

function buildTranscript(
  segments: DecodedSegment[],
  defaultLanguage: string
): Transcript {
  const spokenSegments = segments.filter(({ text }) => text !== '')
  const texts = spokenSegments.map(
    ({ text }, index) => spokenSegments.at(index + 1)?.previousText ?? text
  )
  return {
    text: texts.join(''),
    segments: spokenSegments.map(({ ranges }, index) => ({
      text: texts[index].trim(),
      startSec: ranges[0].startSample / SAMPLE_RATE,
      endSec: getEndSample(ranges) / SAMPLE_RATE,
    })),
    language: spokenSegments.at(0)?.language ?? defaultLanguage,
  }
}

export function createSegmentList(
  startSample: number,
  language: string
): SegmentList {
  const segments: (DecodedSegment & { isProvisional: boolean })[] = []

  function countCommittedSegments(): number {
    return segments.length - (segments.at(-1)?.isProvisional ? 1 : 0)
  }

  function getSampleCount(segmentCount: number): number {
    return segmentCount === 0
      ? startSample
      : getEndSample(segments[segmentCount - 1].ranges)
  }

  return {
    addSegment(segment, isProvisional) {
      segments[countCommittedSegments()] = { ...segment, isProvisional }
    },
    getLastSpokenSegment: () =>
      segments
        .filter(({ text, isProvisional }) => text !== '' && !isProvisional)
        .at(-1),
    getCommittedSampleCount: () => getSampleCount(countCommittedSegments()),
    getDecodedSampleCount: () => getSampleCount(segments.length),
    truncate(sampleCount) {
      while (
        segments.length > 0 &&
        getSampleCount(segments.length) > sampleCount
      )
        segments.pop()
    },
    getTranscript: () => buildTranscript(segments, language),
  }
}
