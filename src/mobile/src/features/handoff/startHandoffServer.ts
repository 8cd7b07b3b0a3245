import {
  HEARTBEAT_TIMEOUT_MS,
  isProgressResponse,
  isRecent,
  requestDocumentSchema,
} from '@orbquill/contracts/handoff'
import type {
  HandoffRequest,
  HandoffResponse,
  RequestDocument,
} from '@orbquill/contracts/handoff'
import { createCoalescedTask } from '@/utils/createCoalescedTask'
import { answerTranslation } from './answerTranslation'
import {
  createSessionPublisher,
  HEARTBEAT_INTERVAL_MS,
} from './createSessionPublisher'
import { readDocument, USER_ACTION_TIMEOUT_MS } from './documents'
import { startKeyboardDictation } from './startKeyboardDictation'
import type { KeyboardDictation } from './startKeyboardDictation'
import type { HandoffDependencies } from './types'

/** Far more requests than fit in the time for which one is accepted. */
const MAX_KNOWN_ID_COUNT = 128

export interface HandoffServer {
  /** Cancels the current request and removes its text from the container. */
  eraseResponse(): void
}

/** Answers the keyboard's requests, one at a time, for the life of the process. */
export function startHandoffServer(
  dependencies: HandoffDependencies
): HandoffServer {
  const { sharedContainer, keyboardMode, lifecycle, errorReporter } =
    dependencies
  const session = createSessionPublisher(dependencies)
  const scheduleRead = createCoalescedTask(readRequest, errorReporter)
  let knownRequestIds: string[] = []
  let currentRequestId: string | null = null
  let dictation: KeyboardDictation | null = null
  let pollTimer: ReturnType<typeof setInterval> | undefined

  /** Polling covers lost notifications, a dead keyboard and a closed microphone. */
  function pollKeyboard(): void {
    scheduleRead()
    session.publishHeartbeat()
  }

  function setResponse(response: HandoffResponse | null): void {
    session.publishResponse(response)
    if (response && isProgressResponse(response)) {
      pollTimer ??= setInterval(pollKeyboard, HEARTBEAT_INTERVAL_MS)
    } else {
      clearInterval(pollTimer)
      pollTimer = undefined
      dictation = null
    }
  }

  function handleResponse(response: HandoffResponse): void {
    if (response.requestId === currentRequestId) setResponse(response)
  }

  function eraseResponse(): void {
    dictation?.cancel()
    currentRequestId = null
    setResponse(null)
  }

  function addKnownIds(requestIds: string[]): void {
    knownRequestIds = [...new Set([...knownRequestIds, ...requestIds])].slice(
      -MAX_KNOWN_ID_COUNT
    )
  }

  function canStart({ type, requestId, startedAt }: HandoffRequest): boolean {
    if (knownRequestIds.includes(requestId)) return false
    if (type === 'translation')
      return isRecent(startedAt, Date.now(), USER_ACTION_TIMEOUT_MS)
    // A request never opens the microphone: it must have been made during this Keyboard Mode.
    const modeStartedAt = keyboardMode.store.getState().startedAt ?? Infinity
    return (
      startedAt >= modeStartedAt &&
      isRecent(startedAt, Date.now(), HEARTBEAT_TIMEOUT_MS)
    )
  }

  function startRequest(request: HandoffRequest): void {
    // A keyboard that restarted has left this one behind. Its text goes to Home.
    dictation?.stopAtLastHeartbeat()
    dictation = null
    currentRequestId = request.requestId
    addKnownIds([request.requestId])
    if (request.type === 'translation') {
      void answerTranslation(dependencies, request, handleResponse)
    } else {
      dictation = startKeyboardDictation(dependencies, request, {
        onResponse: handleResponse,
        onLevel: session.publishLevel,
      })
    }
  }

  function applyRequestDocument({
    request,
    closedRequestIds,
    heartbeatAt,
  }: RequestDocument): void {
    addKnownIds(closedRequestIds)
    if (
      currentRequestId !== null &&
      closedRequestIds.includes(currentRequestId)
    ) {
      eraseResponse()
    }
    if (request && canStart(request)) startRequest(request)
    if (
      request?.type === 'dictation' &&
      request.requestId === dictation?.requestId
    ) {
      dictation.updateRequest(request, heartbeatAt)
    }
  }

  async function readRequest(): Promise<void> {
    try {
      const document = await readDocument(
        sharedContainer,
        'request',
        requestDocumentSchema
      )
      if (document) applyRequestDocument(document)
      // The keyboard may never run again to overwrite the selection.
      if (document?.request?.type === 'translation')
        await sharedContainer.deleteDocument('request')
    } finally {
      if (dictation && !dictation.isKeyboardAlive())
        dictation.stopAtLastHeartbeat()
    }
  }

  keyboardMode.store.subscribe(({ status, failure }) => {
    // After a failure the dictation ends by itself as interrupted, which keeps its audio.
    if (status === 'off' && failure === null) dictation?.stopAtLastHeartbeat()
  })
  sharedContainer.subscribe('request', scheduleRead)
  lifecycle.subscribeToForeground(scheduleRead)
  scheduleRead()

  return { eraseResponse }
}
