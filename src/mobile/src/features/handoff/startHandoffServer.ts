import {
  isProgressResponse,
  requestDocumentSchema,
} from '@orbquill/contracts/handoff'
import type {
  HandoffRequest,
  HandoffResponse,
  RequestDocument,
} from '@orbquill/contracts/handoff'
import { createCoalescedTask } from '@/utils/createCoalescedTask'
import { createRequestFilter } from './createRequestFilter'
import {
  createSessionPublisher,
  HEARTBEAT_INTERVAL_MS,
} from './createSessionPublisher'
import { readDocument } from './documents'
import { handleTranslationRequest } from './handleTranslationRequest'
import { startKeyboardDictation } from './startKeyboardDictation'
import type { KeyboardDictation } from './startKeyboardDictation'
import type { HandoffDependencies } from './types'

export interface HandoffServer {
  /** Cancels the current request and removes its text from the container. */
  eraseResponse(): void
}

/** Serves the keyboard's requests, one at a time, for the life of the process. */
export function startHandoffServer(
  dependencies: HandoffDependencies
): HandoffServer {
  const { sharedContainer, keyboardMode, lifecycle, errorReporter } =
    dependencies
  const session = createSessionPublisher(dependencies)
  const scheduleRead = createCoalescedTask(readRequest, errorReporter)
  const { addHandledIds, canStartRequest } = createRequestFilter(keyboardMode)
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

  function startRequest(request: HandoffRequest): void {
    // A restarted keyboard orphans the running dictation, whose text then appears only on Home.
    dictation?.stopAtLastHeartbeat()
    dictation = null
    currentRequestId = request.requestId
    addHandledIds([request.requestId])
    if (request.type === 'translation') {
      void handleTranslationRequest(dependencies, request, handleResponse)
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
    addHandledIds(closedRequestIds)
    if (
      currentRequestId !== null &&
      closedRequestIds.includes(currentRequestId)
    ) {
      eraseResponse()
    }
    if (request && canStartRequest(request)) startRequest(request)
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
