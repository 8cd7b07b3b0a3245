import { cleanTranscript } from '@/features/formatting/cleanTranscript'
import type { Recognition, SampleRange } from '@/services/Transcriber'
import type { SpeechEngine } from './engine/createSpeechEngine'
import { mergeAdjacentTexts, mergeOverlappingTexts } from './mergeSegmentTexts'
import type { MergedTexts } from './mergeSegmentTexts'
import { OVERLAP_LENGTH } from './segmentation/planSegment'
import { getTailRanges, readRanges } from './segmentation/sampleRanges'
import type { AudioSource, ModelFiles } from './types'

interface SegmentRequest {
  engine: SpeechEngine
  model: ModelFiles
  language: string
  source: AudioSource
  ranges: SampleRange[]
}

export interface DecodedSegment {
  ranges: SampleRange[]
  /** Empty when the audio held no words. */
  text: string
  /** The text of the preceding spoken segment, as this decode revised it. */
  previousText: string
  language: string
}

async function recognizeAlone({
  engine,
  model,
  language,
  source,
  ranges,
}: SegmentRequest): Promise<Recognition> {
  const samples = await readRanges(source, ranges)
  // Given only noise, Whisper invents a phrase such as "Thank you."
  if (!(await engine.hasClearSpeech(model, samples)))
    return { text: '', language }

  const recognition = await engine.recognize(model, samples, { language })
  return { ...recognition, text: cleanTranscript(recognition.text) }
}

/** The model hears the end of `previous` again, so it punctuates across the cut. */
async function recognizeWithOverlap(
  { engine, model, language, source, ranges }: SegmentRequest,
  previous: DecodedSegment
): Promise<MergedTexts | null> {
  const overlap = getTailRanges(previous.ranges, OVERLAP_LENGTH)
  const samples = await readRanges(source, [...overlap, ...ranges])
  const { text } = await engine.recognize(model, samples, { language })
  const merged = mergeOverlappingTexts(previous.text, cleanTranscript(text))
  // Whisper sometimes stops after the overlap, so only a separate decode shows that nothing was said.
  return merged?.nextText ? merged : null
}

/** `previous` is the last committed segment that has text. Its language replaces `auto`. */
export async function decodeSegment(
  request: SegmentRequest,
  previous: DecodedSegment | undefined
): Promise<DecodedSegment> {
  const { ranges } = request
  if (!previous) {
    const { text, language } = await recognizeAlone(request)
    return {
      ranges,
      text,
      previousText: '',
      language: language ?? request.language,
    }
  }

  const { language } = previous
  const nextRequest = { ...request, language }
  const { previousText, nextText } =
    (await recognizeWithOverlap(nextRequest, previous)) ??
    mergeAdjacentTexts(previous.text, (await recognizeAlone(nextRequest)).text)
  return { ranges, text: nextText, previousText, language }
}
