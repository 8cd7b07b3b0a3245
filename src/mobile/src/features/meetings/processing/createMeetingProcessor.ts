import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { Meeting } from '../meetingSchema'
import type { Job, JobOptions } from '../storage/createJobRepository'
import { finalizeRecording } from '../storage/recoverMeetings'
import { loadStoredProgress } from './loadStoredProgress'
import { ProcessingError } from './ProcessingError'
import { runJob } from './runJob'
import type { JobProgress, JobRun, ProcessorDependencies } from './types'

interface ProcessorState {
  /** Has an entry for every meeting with unfinished work. */
  progressById: ReadonlyMap<string, JobProgress>
}

/** Transcribes and summarizes one meeting at a time. */
export interface MeetingProcessor {
  store: StoreApi<ProcessorState>
  /**
   * Continues where processing stopped or, with `options`, starts from the beginning.
   * Resolves when it ends; a failure is reported through `store`.
   */
  processMeeting(meetingId: string, options?: JobOptions): Promise<void>
  /** Keeps the progress. */
  pauseJob(meetingId: string): void
  /** Discards the progress. The meeting keeps the text that it had. */
  cancelJob(meetingId: string): Promise<void>
}

export async function createMeetingProcessor(
  dependencies: ProcessorDependencies
): Promise<MeetingProcessor> {
  const { errorReporter, fileStore, jobRepository, repository } = dependencies
  const storedProgress = await loadStoredProgress(dependencies)
  const store = createStore<ProcessorState>(() => ({
    progressById: storedProgress,
  }))
  const abortControllersById = new Map<string, AbortController>()
  const enqueue = createSerialQueue()

  /** Null removes the entry. */
  function updateProgress(
    meetingId: string,
    changes: (Partial<JobProgress> & Pick<JobProgress, 'phase'>) | null
  ): void {
    const progressById = new Map(store.getState().progressById)
    const fraction = progressById.get(meetingId)?.fraction ?? 0
    if (changes) progressById.set(meetingId, { fraction, ...changes })
    else progressById.delete(meetingId)
    store.setState({ progressById })
  }

  function abortRun(meetingId: string): void {
    abortControllersById.get(meetingId)?.abort()
    abortControllersById.delete(meetingId)
  }

  async function openJob(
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

  async function handleFailure(
    meetingId: string,
    error: unknown
  ): Promise<void> {
    const errorCode =
      error instanceof ProcessingError ? error.code : 'engineFailed'
    if (errorCode === 'engineFailed') errorReporter.reportError(error)
    abortControllersById.delete(meetingId)
    updateProgress(meetingId, { phase: 'failed', errorCode })
    await repository.markFailed(meetingId)
  }

  async function attemptJob(
    meetingId: string,
    signal: AbortSignal,
    options?: JobOptions
  ): Promise<void> {
    const run: JobRun = {
      signal,
      reportProgress(progress) {
        if (!signal.aborted) updateProgress(meetingId, progress)
      },
    }
    try {
      const meeting = await repository.getMeeting(meetingId)
      if (signal.aborted) return
      if (!meeting) throw new Error(`meeting ${meetingId} does not exist`)
      const result = await runJob(
        dependencies,
        await openJob(meeting, options),
        run
      )
      if (signal.aborted) return
      abortControllersById.delete(meetingId)
      await jobRepository.completeJob(meetingId, result)
      updateProgress(meetingId, null)
    } catch (error) {
      if (!signal.aborted) await handleFailure(meetingId, error)
    }
  }

  return {
    store,
    async processMeeting(meetingId, options) {
      abortRun(meetingId)
      const abortController = new AbortController()
      abortControllersById.set(meetingId, abortController)
      updateProgress(meetingId, { phase: 'queued' })
      await enqueue(() =>
        attemptJob(meetingId, abortController.signal, options)
      ).catch(errorReporter.reportError)
    },
    pauseJob(meetingId) {
      if (!abortControllersById.has(meetingId)) return
      abortRun(meetingId)
      updateProgress(meetingId, { phase: 'paused' })
    },
    async cancelJob(meetingId) {
      abortRun(meetingId)
      updateProgress(meetingId, null)
      await jobRepository.deleteJob(meetingId)
    },
  }
}
