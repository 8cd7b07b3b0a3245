import type { RecordingState, RecordingStatus } from './createRecordingState'
import { createSegmentList } from './createSegmentList'
import type { SegmentList } from './createSegmentList'
import { decodeSegment } from './decodeSegment'
import type { DecodeScheduler } from './engine/createDecodeScheduler'
import type { SpeechEngine } from './engine/createSpeechEngine'
import { createSpeechScanner } from './segmentation/createSpeechScanner'
import type { SpeechScanner } from './segmentation/createSpeechScanner'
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
import type { Transcript, TranscriptionOptions } from './types'

/** Models mishear short fragments, so a shorter segment stays provisional. */
const MIN_COMMITTED_LENGTH = toSampleCount(8)

/** Two microphone buffers, even if they run slightly short. A pause is noticed at most this late. */
const SCAN_INTERVAL_LENGTH = toSampleCount(0.19)

/** Each report makes the caller format the whole text, so silence is reported sparingly. */
const SILENCE_REPORT_INTERVAL_LENGTH = toSampleCount(5)

const SCHEDULER_RETRY_MS = 500

interface TranscriptionRequest extends Required<TranscriptionOptions> {
  engine: SpeechEngine
  scheduler: DecodeScheduler
  recording: RecordingState
}

interface Job extends TranscriptionRequest {
  scanner: SpeechScanner
  segments: SegmentList
  reportedSampleCount: number
}

function reportProgress(job: Job, decodedSampleCount: number): void {
  const { phase, sampleCount } = job.recording.getStatus()
  if (phase === 'canceled' || decodedSampleCount > sampleCount) return
  job.reportedSampleCount = decodedSampleCount
  job.onProgress({ ...job.segments.getTranscript(), decodedSampleCount })
}

function reportSilence(job: Job, { phrases, endSample }: PendingAudio): void {
  const speechEndSample = phrases.at(-1)?.endSample ?? 0
  if (speechEndSample > job.segments.getDecodedSampleCount()) return

  const sampleCount = endSample - LEADING_PADDING
  if (sampleCount >= job.reportedSampleCount + SILENCE_REPORT_INTERVAL_LENGTH) {
    reportProgress(job, sampleCount)
  }
}

async function scanAudio(
  { scanner, segments }: Job,
  { phase, sampleCount }: RecordingStatus
): Promise<PendingAudio> {
  // A late stop shortens the recording.
  segments.truncate(sampleCount)
  scanner.truncate(sampleCount)

  const startSample = segments.getCommittedSampleCount()
  if (countSamples(scanner.getPhrases(startSample)) <= MAX_SEGMENT_LENGTH) {
    await scanner.scanToward(sampleCount)
  }
  const endSample = scanner.getScannedSampleCount()
  return {
    startSample,
    endSample,
    phrases: scanner.getPhrases(startSample),
    isComplete: phase === 'finished' && endSample === sampleCount,
  }
}

function shouldDecode(
  job: Job,
  { ranges, boundary }: SegmentPlan,
  hasBacklog: boolean
): boolean {
  if (getEndSample(ranges) === job.segments.getDecodedSampleCount())
    return false
  return boundary !== 'pause' || (job.priority === 'interactive' && !hasBacklog)
}

async function decodePlan(
  job: Job,
  { ranges, boundary }: SegmentPlan
): Promise<void> {
  const { priority, recording, segments } = job
  const { phase } = recording.getStatus()
  const sampleCount = countSamples(ranges)
  const isProvisional =
    boundary === 'pause' && sampleCount < MIN_COMMITTED_LENGTH
  const segment = await job.scheduler.tryDecode(
    { priority, sampleCount, isProvisional },
    () => decodeSegment({ ...job, ranges }, segments.getLastSpokenSegment())
  )
  if (segment) {
    segments.addSegment(segment, isProvisional)
    reportProgress(job, segments.getDecodedSampleCount())
  } else {
    await recording.waitUntil(
      (status) => status.phase !== phase,
      SCHEDULER_RETRY_MS
    )
  }
}

function waitForAudio({ recording, scanner }: Job): Promise<void> {
  const minSampleCount = scanner.getScannedSampleCount() + SCAN_INTERVAL_LENGTH
  return recording.waitUntil(
    ({ phase, sampleCount }) =>
      phase !== 'recording' || sampleCount >= minSampleCount
  )
}

/**
 * Alternates between scanning for speech and decoding until the recording is finished.
 * The backlog stays in `source`, so a slow engine only makes the segments longer.
 */
export async function transcribeRecording(
  request: TranscriptionRequest
): Promise<Transcript> {
  const { engine, model, recording, source, startSample } = request
  const job: Job = {
    ...request,
    scanner: createSpeechScanner(source, startSample, (samples) =>
      engine.detectSpeech(model, samples)
    ),
    segments: createSegmentList(startSample, request.language),
    reportedSampleCount: startSample,
  }

  for (;;) {
    const status = recording.getStatus()
    const audio = await scanAudio(job, status)
    const hasBacklog = audio.endSample < status.sampleCount
    const plan = await planSegment(audio, source)
    recording.throwIfCanceled()

    if (plan && shouldDecode(job, plan, hasBacklog)) {
      await decodePlan(job, plan)
    } else if (audio.isComplete) {
      return job.segments.getTranscript()
    } else {
      reportSilence(job, audio)
      if (!hasBacklog) await waitForAudio(job)
    }
  }
}
