import { TranscriptionCanceledError } from './types'

/** What the caller has reported about a recording, for the loop that transcribes it. */
export interface RecordingStatus {
  sampleCount: number
  phase: 'recording' | 'finished' | 'canceled'
}

export interface RecordingState {
  getStatus(): RecordingStatus
  updateStatus(changes: Partial<RecordingStatus>): void
  throwIfCanceled(): void
  /** Resolves once `predicate` holds, or after `timeoutMs`. One waiter at a time. */
  waitUntil(
    predicate: (status: RecordingStatus) => boolean,
    timeoutMs?: number
  ): Promise<void>
}

export function createRecordingState(sampleCount: number): RecordingState {
  let status: RecordingStatus = { sampleCount, phase: 'recording' }
  let notifyWaiter = (): void => {}

  return {
    getStatus: () => status,
    updateStatus(changes) {
      status = { ...status, ...changes }
      notifyWaiter()
    },
    throwIfCanceled() {
      if (status.phase === 'canceled') {
        throw new TranscriptionCanceledError('transcription was canceled')
      }
    },
    waitUntil: (predicate, timeoutMs) =>
      new Promise((resolve) => {
        const timer =
          timeoutMs === undefined ? undefined : setTimeout(resolve, timeoutMs)
        notifyWaiter = () => {
          if (!predicate(status)) return
          clearTimeout(timer)
          resolve()
        }
        notifyWaiter()
      }),
  }
}
