import { HEARTBEAT_TIMEOUT_MS, isRecent } from '@orbquill/contracts/handoff'
import type { HandoffRequest } from '@orbquill/contracts/handoff'
import type { KeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import { USER_ACTION_TIMEOUT_MS } from './documents'

/** Far more requests than fit in the time for which one is accepted. */
const MAX_HANDLED_ID_COUNT = 128

/** Rejects replayed and expired requests. */
interface RequestFilter {
  addHandledIds(requestIds: string[]): void
  canStartRequest(request: HandoffRequest): boolean
}

export function createRequestFilter(keyboardMode: KeyboardMode): RequestFilter {
  let handledIds: string[] = []

  return {
    addHandledIds(requestIds) {
      const uniqueIds = new Set([...handledIds, ...requestIds])
      handledIds = [...uniqueIds].slice(-MAX_HANDLED_ID_COUNT)
    },
    canStartRequest({ type, requestId, startedAt }) {
      if (handledIds.includes(requestId)) return false
      if (type === 'translation')
        return isRecent(startedAt, Date.now(), USER_ACTION_TIMEOUT_MS)
      // A request never opens the microphone: it must have been made during this Keyboard Mode.
      const modeStartedAt = keyboardMode.store.getState().startedAt ?? Infinity
      return (
        startedAt >= modeStartedAt &&
        isRecent(startedAt, Date.now(), HEARTBEAT_TIMEOUT_MS)
      )
    },
  }
}
