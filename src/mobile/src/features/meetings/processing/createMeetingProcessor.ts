import type { StoreApi } from 'zustand/vanilla'
import { createProgressTracker } from '@/utils/createProgressTracker'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { JobOptions } from '../storage/createJobRepository'
import { loadStoredProgress } from './loadStoredProgress'
import { openJob } from './openJob'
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
  const { errorReporter, jobRepository, repository } = dependencies
  const { store, getProgress, setProgress } = createProgressTracker(
    await loadStoredProgress(dependencies)
  )
  const abortControllersById = new Map<string, AbortController>()
  // Options stay here until their job is stored, so that a pause in the queue keeps them.
  const pendingOptionsById = new Map<string, JobOptions>()
  const enqueue = createSerialQueue()

  function setPhase(
    meetingId: string,
    progress: Omit<JobProgress, 'fraction'>
  ): void {
    const fraction = getProgress(meetingId)?.fraction ?? 0
    setProgress(meetingId, { ...progress, fraction })
  }

  function abortRun(meetingId: string): void {
    abortControllersById.get(meetingId)?.abort()
    abortControllersById.delete(meetingId)
  }

  async function handleFailure(
    meetingId: string,
    error: unknown
  ): Promise<void> {
    const errorCode =
      error instanceof ProcessingError ? error.code : 'engineFailed'
    if (errorCode === 'engineFailed') errorReporter.reportError(error)
    abortControllersById.delete(meetingId)
    setPhase(meetingId, { phase: 'failed', errorCode })
    await repository.markFailed(meetingId)
  }

  async function attemptJob(
    meetingId: string,
    signal: AbortSignal
  ): Promise<void> {
    const run: JobRun = {
      signal,
      reportProgress(progress) {
        if (!signal.aborted) setProgress(meetingId, progress)
      },
    }
    try {
      const meeting = await repository.getMeeting(meetingId)
      if (signal.aborted) return
      if (!meeting) throw new Error(`meeting ${meetingId} does not exist`)
      const options = pendingOptionsById.get(meetingId)
      pendingOptionsById.delete(meetingId)
      const job = await openJob(dependencies, meeting, options)
      const result = await runJob(dependencies, job, run)
      if (signal.aborted) return
      abortControllersById.delete(meetingId)
      await jobRepository.completeJob(meetingId, result)
      setProgress(meetingId, null)
    } catch (error) {
      if (!signal.aborted) await handleFailure(meetingId, error)
    }
  }

  return {
    store,
    async processMeeting(meetingId, options) {
      abortRun(meetingId)
      if (options) pendingOptionsById.set(meetingId, options)
      const abortController = new AbortController()
      abortControllersById.set(meetingId, abortController)
      setPhase(meetingId, { phase: 'queued' })
      await enqueue(() => attemptJob(meetingId, abortController.signal)).catch(
        errorReporter.reportError
      )
    },
    pauseJob(meetingId) {
      if (!abortControllersById.has(meetingId)) return
      abortRun(meetingId)
      setPhase(meetingId, { phase: 'paused' })
    },
    async cancelJob(meetingId) {
      abortRun(meetingId)
      pendingOptionsById.delete(meetingId)
      setProgress(meetingId, null)
      await jobRepository.deleteJob(meetingId)
    },
  }
}
