import type { Effect } from '../protocol'

/** The script engines have no timers, so the host runs them. */
export interface Timers {
  /** Replaces a pending timer with the same `timerId`. */
  start(timerId: string, delayMs: number, callback: () => void): void
  cancel(timerId: string): void
  /** Ignores a `timer` event that was already queued when its timer was canceled. */
  fire(timerId: string): void
}

export function createTimers(emitEffect: (effect: Effect) => void): Timers {
  const callbacks = new Map<string, () => void>()
  return {
    start(timerId, delayMs, callback) {
      callbacks.set(timerId, callback)
      emitEffect({ type: 'setTimer', timerId, delayMs })
    },
    cancel(timerId) {
      if (callbacks.delete(timerId))
        emitEffect({ type: 'cancelTimer', timerId })
    },
    fire(timerId) {
      const callback = callbacks.get(timerId)
      callbacks.delete(timerId)
      callback?.()
    },
  }
}
