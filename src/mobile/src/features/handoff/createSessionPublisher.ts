import { isProgressResponse, isRecent } from '@orbquill/contracts/handoff'
import type {
  HandoffResponse,
  LevelDocument,
  SessionDocument,
} from '@orbquill/contracts/handoff'
import { createDocumentPublisher } from './documents'
import type { HandoffDependencies } from './types'

export const HEARTBEAT_INTERVAL_MS = 1_000
/** Text that no keyboard takes is erased from the container after this long. It remains on Home. */
export const RESULT_TIMEOUT_MS = 5 * 60_000

/** The only writer of the `session` and `level` documents. */
export interface SessionPublisher {
  /** Null erases the response. */
  publishResponse(response: HandoffResponse | null): void
  /** Has no effect unless the response says `recording`. */
  publishLevel(level: number): void
  publishHeartbeat(): void
}

export function createSessionPublisher(
  dependencies: HandoffDependencies
): SessionPublisher {
  const { keyboardMode, sharedContainer } = dependencies
  const writeSession = createDocumentPublisher<SessionDocument>(
    dependencies,
    'session'
  )
  const writeLevel = createDocumentPublisher<LevelDocument>(
    dependencies,
    'level'
  )
  let response: HandoffResponse | null = null
  let heartbeatAt = 0
  let resultTimer: ReturnType<typeof setTimeout> | undefined

  function publishSession(): Promise<boolean> {
    const { status, startedAt } = keyboardMode.store.getState()
    heartbeatAt = Date.now()
    return writeSession({
      version: 1,
      on: status === 'on',
      startedAt,
      heartbeatAt,
      response,
    })
  }

  async function publishKeyboardMode(): Promise<void> {
    await publishSession()
    sharedContainer.reloadWidgets()
  }

  function publishHeartbeat(): void {
    if (!isRecent(heartbeatAt, Date.now(), HEARTBEAT_INTERVAL_MS))
      void publishSession()
  }

  function publishResponse(newResponse: HandoffResponse | null): void {
    response = newResponse
    void publishSession()
    if (response?.status !== 'recording') void writeLevel(null)
    clearTimeout(resultTimer)
    if (response && !isProgressResponse(response)) {
      resultTimer = setTimeout(() => publishResponse(null), RESULT_TIMEOUT_MS)
    }
  }

  keyboardMode.subscribeToBuffers(publishHeartbeat)
  keyboardMode.store.subscribe(({ status }) => {
    if (status !== 'starting') void publishKeyboardMode()
  })
  // A killed process leaves its text, its level and a control that shows on.
  void publishKeyboardMode()
  void writeLevel(null)

  return {
    publishResponse,
    publishHeartbeat,
    publishLevel(level) {
      if (response?.status !== 'recording') return
      // Rounding makes steady silence a single write.
      void writeLevel({ version: 1, level: Number(level.toFixed(2)) })
    },
  }
}
