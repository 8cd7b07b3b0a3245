import type { Meeting } from '../meetingSchema'
import type { Job, JobOptions } from '../storage/createJobRepository'
import { finalizeRecording } from '../storage/recoverMeetings'
import type { ProcessorDependencies } from './types'

/** With `options`, stores a new job. Otherwise returns the stored job, or stores a default one. */
export async function openJob(
  { fileStore, jobRepository, repository }: ProcessorDependencies,
  { id, language, status }: Meeting,
  options?: JobOptions
): Promise<Job> {
  if (status !== 'ready') await finalizeRecording(repository, fileStore, id)
  if (options) return jobRepository.createJob(id, options)
  const jobs = await jobRepository.listJobs()
  return (
    jobs.find(({ meetingId }) => meetingId === id) ??
    jobRepository.createJob(id, {
      modelId: null,
      language,
      shouldReplaceNotes: status !== 'ready',
    })
  )
}
