import { yieldToEventLoop } from '@/utils/timers'
import { BackupError } from './BackupError'

/** A timer can take a whole frame to fire, so yielding after every batch would leave the thread mostly idle. */
const YIELD_INTERVAL_MS = 50

export interface BackupProgress {
  /** `committing` is one transaction: it has no fraction, and cannot be canceled. */
  phase:
    | 'encrypting'
    | 'writing'
    | 'reading'
    | 'decrypting'
    | 'validating'
    | 'preparing'
    | 'committing'
  /** Of this phase, from 0 to 1. */
  fraction: number
}

/** Awaited between batches. It lets the screen respond, and rejects after a cancellation. */
export type ProgressReporter = (
  phase: BackupProgress['phase'],
  fraction: number
) => Promise<void>

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: BackupProgress) => void
): ProgressReporter {
  let reportedPhase: BackupProgress['phase'] | null = null
  let resumedAtMs = 0

  return async (phase, fraction) => {
    const elapsedMs = Date.now() - resumedAtMs
    if (phase !== reportedPhase || elapsedMs >= YIELD_INTERVAL_MS) {
      reportedPhase = phase
      onProgress({ phase, fraction })
      await yieldToEventLoop()
      resumedAtMs = Date.now()
    }
    if (signal.aborted) throw new BackupError('canceled')
  }
}
