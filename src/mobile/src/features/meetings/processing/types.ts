import type { JobRepository } from '../storage/createJobRepository'
import type { MeetingRepository } from '../storage/createMeetingRepository'
import type { MeetingDependencies } from '../types'

export type ProcessingErrorCode = 'noModel' | 'modelCorrupt' | 'engineFailed'

export interface JobProgress {
  phase: 'queued' | 'transcribing' | 'summarizing' | 'paused' | 'failed'
  /** The transcribed share of the recording, from 0 to 1. */
  fraction: number
  /** Set in the phase `failed`. */
  errorCode?: ProcessingErrorCode
}

/** One attempt to finish a job. */
export interface JobRun {
  signal: AbortSignal
  reportProgress(progress: JobProgress): void
}

export interface ProcessorDependencies extends MeetingDependencies {
  repository: MeetingRepository
  jobRepository: JobRepository
}

/** A failure that has its own message for the user. */
export class ProcessingError extends Error {
  override name = 'ProcessingError'
  readonly code: ProcessingErrorCode

  constructor(code: ProcessingErrorCode) {
    super(`processing failed with code ${code}`)
    this.code = code
  }
}

export function isJobRunning({ phase }: JobProgress): boolean {
  return phase !== 'paused' && phase !== 'failed'
}
