import type { ErrorReporter } from '@/services/ErrorReporter'
import { createSerialQueue } from '@/utils/createSerialQueue'

/** Returns a function that schedules `task`. Runs never overlap, and at most one is waiting. */
export function createCoalescedTask(
  task: () => Promise<unknown>,
  errorReporter: ErrorReporter
): () => void {
  const enqueue = createSerialQueue()
  let isScheduled = false
  return () => {
    if (isScheduled) return
    isScheduled = true
    enqueue(() => {
      isScheduled = false
      return task()
    }).catch(errorReporter.reportError)
  }
}
