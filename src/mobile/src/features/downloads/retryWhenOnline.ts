import type { Network } from '@/services/Network'
import type { Unsubscribe } from '@/utils/createEmitter'
import { hasErrorCode } from './DownloadError'

/** Long enough in total for a handover between Wi-Fi and mobile data. */
const RETRY_DELAYS_MS = [500, 2000, 8000]

export interface RetryOptions {
  network: Network
  signal: AbortSignal
  retryDelaysMs?: number[]
}

/**
 * Runs `sendRequest` when the phone is online. Waiting for a connection has no
 * timeout; a connection or server error while online gets one retry for each delay.
 */
export async function retryWhenOnline<Result>(
  sendRequest: () => Promise<Result>,
  { network, signal, retryDelaysMs = RETRY_DELAYS_MS }: RetryOptions
): Promise<Result> {
  const remainingDelaysMs = [...retryDelaysMs]
  while (!signal.aborted) {
    if (!network.isOnline()) {
      await waitForEvent((listener) => network.subscribe(listener), signal)
      continue
    }
    try {
      return await sendRequest()
    } catch (error) {
      if (signal.aborted || !isTransient(error)) throw error
      if (!network.isOnline()) continue
      const delayMs = remainingDelaysMs.shift()
      if (delayMs === undefined) throw error
      await waitForDelayOrAbort(delayMs, signal)
    }
  }
  throw new Error('request was canceled')
}

function isTransient(error: unknown): boolean {
  return hasErrorCode(error, 'connection') || hasErrorCode(error, 'server')
}

function waitForDelayOrAbort(
  delayMs: number,
  signal: AbortSignal
): Promise<void> {
  return waitForEvent((listener) => {
    const timer = setTimeout(listener, delayMs)
    return () => clearTimeout(timer)
  }, signal)
}

/** Resolves at the first event, or when `signal` aborts. */
function waitForEvent(
  subscribe: (listener: () => void) => Unsubscribe,
  signal: AbortSignal
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribe(stopWaiting)
    signal.addEventListener('abort', stopWaiting)

    function stopWaiting(): void {
      unsubscribe()
      signal.removeEventListener('abort', stopWaiting)
      resolve()
    }
  })
}
