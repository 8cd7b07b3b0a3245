const STALL_TIMEOUT_MS = 2_000

/** After the thread was blocked, a timer can fire ahead of the buffers queued meanwhile. */
const CONFIRMATION_DELAY_MS = 200

export interface Watchdog {
  /** Restarts the timeout. */
  reset(): void
  stop(): void
}

export function createWatchdog(onStall: () => void): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined

  function confirmStall(): void {
    timer = setTimeout(onStall, CONFIRMATION_DELAY_MS)
  }

  return {
    reset() {
      clearTimeout(timer)
      timer = setTimeout(confirmStall, STALL_TIMEOUT_MS - CONFIRMATION_DELAY_MS)
    },
    stop: () => clearTimeout(timer),
  }
}
