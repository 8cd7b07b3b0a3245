import { cleanTranscript } from '@/features/formatting/cleanTranscript'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { Recognition, SampleRange } from '@/services/Transcriber'
import type { SpeechEngine } from './engine/createSpeechEngine'
import { mergeAdjacentTexts, mergeOverlappingTexts } from './mergeSegmentTexts'
import type { MergedTexts } from './mergeSegmentTexts'
import {
  getEndSample,
  getTailRanges,
  readRanges,
  toSampleCount,
} from './segmentation/sampleRanges'
import type { Transcript, TranscriptionOptions } from './types'

/** About six words: enough to find two that both decodes agree on. */
const OVERLAP_LENGTH = toSampleCount(2.5)

interface DecodedSegment {
  ranges: SampleRange[]
  text: string
  /** The text of the preceding spoken segment, as this decode revised it. */
  previousText: string
  language: string
  /** A provisional segment is decoded again together with the speech that follows it. */
  isProvisional: boolean
}

type DecodedText = Pick<DecodedSegment, 'text' | 'previousText' | 'language'>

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

function buildTranscript(
  segments: DecodedSegment[],
  language: string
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
    language: spokenSegments.at(0)?.language ?? language,
  }
}

export function createSegmentDecoder(
  engine: SpeechEngine,
  options: TranscriptionOptions
): SegmentDecoder {
  let segments: DecodedSegment[] = []

  async function recognizeRanges(
    ranges: SampleRange[],
    language: string
  ): Promise<Recognition> {
    const samples = await readRanges(options.source, ranges)
    const recognition = await engine.recognize(options.model, samples, {
      language,
    })
    return { ...recognition, text: cleanTranscript(recognition.text) }
  }

  async function decodeFirstText(ranges: SampleRange[]): Promise<DecodedText> {
    const { text, language } = await recognizeRanges(ranges, options.language)
    return { text, previousText: '', language: language ?? options.language }
  }

  /** The model hears the end of `previous` again, so it punctuates across the cut. */
  async function decodeNextText(
    ranges: SampleRange[],
    previous: DecodedSegment
  ): Promise<DecodedText> {
    const { language } = previous
    const overlap = getTailRanges(previous.ranges, OVERLAP_LENGTH)
    const { text } = await recognizeRanges([...overlap, ...ranges], language)
    const { previousText, nextText }: MergedTexts =
      mergeOverlappingTexts(previous.text, text) ??
      mergeAdjacentTexts(
        previous.text,
        (await recognizeRanges(ranges, language)).text
      )
    return { text: nextText, previousText, language }
  }

  function getCommittedSegments(): DecodedSegment[] {
    return segments.filter((segment) => !segment.isProvisional)
  }

  function getSampleCountAfter(segment: DecodedSegment | undefined): number {
    return segment ? getEndSample(segment.ranges) : (options.startSample ?? 0)
  }

  return {
    async decodeSegment(ranges, isProvisional) {
      const committedSegments = getCommittedSegments()
      const previous = committedSegments
        .filter(({ text }) => text !== '')
        .at(-1)
      const decodedText = previous
        ? await decodeNextText(ranges, previous)
        : await decodeFirstText(ranges)
      segments = [
        ...committedSegments,
        { ...decodedText, ranges, isProvisional },
      ]
    },
    getCommittedSampleCount: () =>
      getSampleCountAfter(getCommittedSegments().at(-1)),
    getDecodedSampleCount: () => getSampleCountAfter(segments.at(-1)),
    truncate(sampleCount) {
      while (
        segments.length > 0 &&
        getSampleCountAfter(segments.at(-1)) > sampleCount
      )
        segments.pop()
    },
    getTranscript: () => buildTranscript(segments, options.language),
  }
}
