import { createDeferred } from '@/utils/createDeferred'
import type { DictationHandle } from '../types'

export class CancellationError extends Error {
  override name = 'CancellationError'
}

/** Holds a stop or a cancellation until the session reaches a step that acts on it. */
export interface SessionControls extends Pick<
  DictationHandle,
  'stop' | 'cancel'
> {
  /** Resolves at the first stop or cancellation. */
  endRequest: Promise<void>
  isEndRequested(): boolean
  getStoppedAtMs(): number | null
  isCanceled(): boolean
  /** Settles as `task` does, or rejects with `CancellationError` at a cancellation. */
  raceCancellation<Result>(task: Promise<Result>): Promise<Result>
}

export function createSessionControls(): SessionControls {
  const endRequest = createDeferred()
  const cancellation = createDeferred()
  let stoppedAtMs: number | null = null
  let isCanceled = false

  return {
    endRequest: endRequest.promise,
    isEndRequested: () => isCanceled || stoppedAtMs !== null,
    getStoppedAtMs: () => stoppedAtMs,
    isCanceled: () => isCanceled,
    stop(timeMs) {
      stoppedAtMs ??= timeMs
      endRequest.resolve()
    },
    cancel() {
      isCanceled = true
      cancellation.resolve()
      endRequest.resolve()
    },
    async raceCancellation(task) {
      await Promise.race([task, cancellation.promise])
      if (isCanceled) throw new CancellationError()
      return task
    },
  }
}
