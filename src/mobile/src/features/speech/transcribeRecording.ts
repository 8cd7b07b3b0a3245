import type { RecordingState, RecordingStatus } from './createRecordingState'
import { createSegmentDecoder } from './createSegmentDecoder'
import type { DecodeScheduler } from './engine/createDecodeScheduler'
import type { SpeechEngine } from './engine/createSpeechEngine'
import { createSpeechScanner } from './segmentation/createSpeechScanner'
import {
  LEADING_PADDING,
  MAX_SEGMENT_LENGTH,
  planSegment,
} from './segmentation/planSegment'
import type { PendingAudio, SegmentPlan } from './segmentation/planSegment'
import {
  countSamples,
  getEndSample,
  toSampleCount,
} from './segmentation/sampleRanges'
import { TranscriptionCanceledError } from './types'
import type { Transcript, TranscriptionOptions } from './types'

/** Models mishear short fragments, so a shorter segment stays provisional. */
const MIN_COMMITTED_LENGTH = toSampleCount(8)

/** Two microphone buffers: a pause is noticed at most this late. */
const SCAN_INTERVAL_LENGTH = toSampleCount(0.19)

const SCHEDULER_RETRY_MS = 500

interface TranscriptionContext {
  engine: SpeechEngine
  scheduler: DecodeScheduler
  recording: RecordingState
}

/**
 * Alternates between scanning for speech and decoding until the recording is finished.
 * The backlog stays in `options.source`, so a slow engine only makes the segments longer.
 */
export async function transcribeRecording(
  { engine, scheduler, recording }: TranscriptionContext,
  options: TranscriptionOptions
): Promise<Transcript> {
  const { model, source, startSample = 0, priority = 'interactive' } = options
  const decoder = createSegmentDecoder(engine, options)
  const scanner = createSpeechScanner(source, startSample, (samples) =>
    engine.detectSpeech(model, samples)
  )

  function reportProgress(decodedSampleCount: number): void {
    const { phase, sampleCount } = recording.getStatus()
    if (phase === 'canceled' || decodedSampleCount > sampleCount) return
    options.onProgress({ ...decoder.getTranscript(), decodedSampleCount })
  }

  async function scanAudio(status: RecordingStatus): Promise<PendingAudio> {
    decoder.truncate(status.sampleCount)
    scanner.truncate(status.sampleCount)
    const committedCount = decoder.getCommittedSampleCount()
    if (
      countSamples(scanner.getPhrases(committedCount)) <= MAX_SEGMENT_LENGTH
    ) {
      await scanner.scanToward(status.sampleCount)
    }
    const endSample = scanner.getScannedSampleCount()
    return {
      startSample: committedCount,
      endSample,
      phrases: scanner.getPhrases(committedCount),
      isComplete:
        status.phase === 'finished' && endSample === status.sampleCount,
    }
  }

  function shouldDecode(plan: SegmentPlan, hasBacklog: boolean): boolean {
    if (plan.boundary === 'maxLength') return true
    if (getEndSample(plan.ranges) === decoder.getDecodedSampleCount())
      return false
    return (
      plan.boundary === 'end' || (priority === 'interactive' && !hasBacklog)
    )
  }

  async function decodePlan({ ranges, boundary }: SegmentPlan): Promise<void> {
    const { phase } = recording.getStatus()
    const sampleCount = countSamples(ranges)
    const isProvisional =
      boundary === 'pause' && sampleCount < MIN_COMMITTED_LENGTH
    const isDecoded = await scheduler.tryDecode(
      { priority, sampleCount, isProvisional },
      () => decoder.decodeSegment(ranges, isProvisional)
    )
    if (isDecoded) reportProgress(decoder.getDecodedSampleCount())
    else
      await recording.waitUntil(
        (next) => next.phase !== phase,
        SCHEDULER_RETRY_MS
      )
  }

  function waitForAudio(scannedSampleCount: number): Promise<void> {
    return recording.waitUntil(
      ({ phase, sampleCount }) =>
        phase !== 'recording' ||
        sampleCount >= scannedSampleCount + SCAN_INTERVAL_LENGTH
    )
  }

  while (recording.getStatus().phase !== 'canceled') {
    const status = recording.getStatus()
    const audio = await scanAudio(status)
    const hasBacklog = audio.endSample < status.sampleCount
    const plan = await planSegment(audio, source)

    if (plan && shouldDecode(plan, hasBacklog)) await decodePlan(plan)
    else if (audio.isComplete) return decoder.getTranscript()
    else if (!hasBacklog) await waitForAudio(audio.endSample)
    else if (audio.phrases.length === 0)
      reportProgress(audio.endSample - LEADING_PADDING)
  }
  throw new TranscriptionCanceledError()
}
