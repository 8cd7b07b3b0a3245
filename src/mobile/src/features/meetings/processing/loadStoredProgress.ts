import { SAMPLE_RATE } from '@/services/Microphone'
import type { JobProgress, ProcessorDependencies } from './types'

/**
 * The meetings that an earlier launch left unfinished. They wait for Resume: a model that
 * exhausted the phone's memory would otherwise end every launch.
 */
export async function loadStoredProgress({
  repository,
  jobRepository,
}: ProcessorDependencies): Promise<Map<string, JobProgress>> {
  const jobs = await jobRepository.listJobs()
  const progressById = new Map<string, JobProgress>()
  for (const { id, status, durationSec } of await repository.listMeetings()) {
    const job = jobs.find(({ meetingId }) => meetingId === id)
    if (status === 'ready' && !job) continue
    const fraction = job
      ? job.decodedSampleCount / SAMPLE_RATE / durationSec
      : 0
    progressById.set(
      id,
      status === 'failed'
        ? { phase: 'failed', fraction, errorCode: 'engineFailed' }
        : { phase: 'paused', fraction }
    )
  }
  return progressById
}
