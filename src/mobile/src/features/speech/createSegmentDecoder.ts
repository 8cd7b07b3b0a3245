import { cleanTranscript } from '@/features/formatting/cleanTranscript'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { SampleRange } from '@/services/Transcriber'
import type { SpeechEngine } from './engine/createSpeechEngine'
import { joinSegments } from './joinSegments'
import { getEndSample, readRanges } from './segmentation/sampleRanges'
import type { Transcript, TranscriptionOptions } from './types'

interface DecodedSegment {
  ranges: SampleRange[]
  text: string
  language: string
  /** A provisional segment is decoded again together with the speech that follows it. */
  isProvisional: boolean
}

export interface SegmentDecoder {
  /** Replaces the provisional segment, if there is one. */
  decodeSegment(ranges: SampleRange[], isProvisional: boolean): Promise<void>
  getCommittedSampleCount(): number
  /** Includes the provisional segment. */
  getDecodedSampleCount(): number
  /** Drops every segment that holds audio past `sampleCount`. */
  truncate(sampleCount: number): void
  getTranscript(): Transcript
}

export function createSegmentDecoder(
  engine: SpeechEngine,
  { model, language, source, startSample = 0 }: TranscriptionOptions
): SegmentDecoder {
  let segments: DecodedSegment[] = []

  function getCommittedSegments(): DecodedSegment[] {
    return segments.filter((segment) => !segment.isProvisional)
  }

  function getSampleCountAfter(segment: DecodedSegment | undefined): number {
    return segment ? getEndSample(segment.ranges) : startSample
  }

  return {
    async decodeSegment(ranges, isProvisional) {
      const committedSegments = getCommittedSegments()
      const previous = committedSegments.filter(({ text }) => text).at(-1)
      const recognition = await engine.recognize(
        model,
        await readRanges(source, ranges),
        {
          language: previous?.language ?? language,
          precedingText: previous?.text ?? '',
        }
      )
      segments = committedSegments.concat({
        ranges,
        text: cleanTranscript(recognition.text),
        language: recognition.language ?? language,
        isProvisional,
      })
    },
    getCommittedSampleCount: () =>
      getSampleCountAfter(getCommittedSegments().at(-1)),
    getDecodedSampleCount: () => getSampleCountAfter(segments.at(-1)),
    truncate(sampleCount) {
      segments = segments.filter(
        ({ ranges }) => getEndSample(ranges) <= sampleCount
      )
    },
    getTranscript() {
      const spokenSegments = segments.filter(({ text }) => text)
      const timedSegments = spokenSegments.map(({ text, ranges }) => ({
        text,
        startSec: ranges[0].startSample / SAMPLE_RATE,
        endSec: getEndSample(ranges) / SAMPLE_RATE,
      }))
      return {
        text: joinSegments(timedSegments),
        segments: timedSegments,
        language: spokenSegments[0]?.language ?? language,
      }
    },
  }
}
