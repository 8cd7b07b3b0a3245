import type { JobRepository } from '../storage/createJobRepository'
import type { MeetingRepository } from '../storage/createMeetingRepository'
import type { MeetingDependencies } from '../types'
import type { ProcessingErrorCode } from './ProcessingError'

export interface JobProgress {
  phase: 'queued' | 'transcribing' | 'summarizing' | 'paused' | 'failed'
  /** The transcribed fraction of the recording, from 0 to 1. */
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

export function isJobRunning({ phase }: JobProgress): boolean {
  return phase !== 'paused' && phase !== 'failed'
}
