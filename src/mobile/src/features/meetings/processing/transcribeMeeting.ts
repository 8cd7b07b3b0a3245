import { openRecordingFile } from '@/features/audio/openRecordingFile'
import { resolveLanguage } from '@/features/dictation/dictationSettings'
import type { SelectedModel } from '@/features/models/types'
import type { Transcript, TranscriptionProgress } from '@/features/speech/types'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { Job } from '../storage/createJobRepository'
import { getMeetingAudioPath } from '../storage/meetingPaths'
import type { JobRun, ProcessorDependencies } from './types'

/** Returns a function that saves the segments that changed since its last successful save. */
function createCheckpointWriter(
  { jobRepository }: ProcessorDependencies,
  meetingId: string,
  earlierSegmentCount: number
): (progress: TranscriptionProgress) => Promise<void> {
  const enqueue = createSerialQueue()
  let savedCount = 0
  return ({ segments, language, decodedSampleCount }) =>
    enqueue(async () => {
      // A decode can revise the end of the segment before it.
      const changedIndex = Math.max(0, savedCount - 1)
      await jobRepository.saveCheckpoint(meetingId, {
        language,
        decodedSampleCount,
        startIndex: earlierSegmentCount + changedIndex,
        segments: segments.slice(changedIndex),
      })
      savedCount = segments.length
    })
}

/** Continues from the job's last checkpoint, and resolves with the whole transcript. */
export async function transcribeMeeting(
  dependencies: ProcessorDependencies,
  { meetingId, language, decodedSampleCount }: Job,
  model: SelectedModel,
  { signal, reportProgress }: JobRun
): Promise<Omit<Transcript, 'text'>> {
  const { fileStore, jobRepository, speechPipeline } = dependencies
  const file = await openRecordingFile(
    fileStore,
    getMeetingAudioPath(meetingId)
  )
  const sampleCount = file.getSampleCount()
  // An empty transcript of a missing file would replace the meeting's text.
  if (sampleCount === 0) throw new Error(`meeting ${meetingId} has no audio`)
  const earlierSegments = await jobRepository.getSegments(meetingId)
  const saveCheckpoint = createCheckpointWriter(
    dependencies,
    meetingId,
    earlierSegments.length
  )
  let lastSave = Promise.resolve()

  reportProgress({
    phase: 'transcribing',
    fraction: decodedSampleCount / sampleCount,
  })
  const transcription = speechPipeline.startTranscription({
    model,
    language: resolveLanguage(language, model),
    source: file,
    startSample: decodedSampleCount,
    priority: 'batch',
    onProgress(progress) {
      reportProgress({
        phase: 'transcribing',
        fraction: progress.decodedSampleCount / sampleCount,
      })
      // The next checkpoint includes the segments of one that failed.
      lastSave = saveCheckpoint(progress).catch(() => undefined)
    },
  })
  signal.addEventListener('abort', transcription.cancel)
  if (signal.aborted) transcription.cancel()

  const transcript = await transcription
    .finish(sampleCount)
    .finally(() => lastSave)
  return {
    language: transcript.language,
    segments: [...earlierSegments, ...transcript.segments],
  }
}
