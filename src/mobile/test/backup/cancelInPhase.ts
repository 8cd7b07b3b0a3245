import { createProgressReporter } from '@/features/backup/createProgressReporter'
import type { BackupProgress } from '@/features/backup/createProgressReporter'

/** A reporter whose user presses Cancel as soon as `canceledPhase` is shown. */
export function cancelInPhase(canceledPhase: BackupProgress['phase']) {
  const controller = new AbortController()
  return createProgressReporter(controller.signal, ({ phase }) => {
    if (phase === canceledPhase) controller.abort()
  })
}
