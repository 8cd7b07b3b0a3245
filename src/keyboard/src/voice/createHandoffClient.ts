import {
  HEARTBEAT_TIMEOUT_MS,
  isProgressResponse,
  isRecent,
  sessionDocumentSchema,
} from '@orbquill/contracts/handoff'
import type {
  FinalResponse,
  HandoffRequest,
  HandoffResponse,
  ProgressResponse,
  RequestDocument,
  SessionDocument,
} from '@orbquill/contracts/handoff'
import type { EngineContext } from '../engine/types'
import { parseJson } from '../utils/parseJson'
import { createClosedRequests } from './createClosedRequests'
import { writeDocument } from './writeDocument'

const HEARTBEAT_TIMER_ID = 'voice-heartbeat'
/** When the keyboard is killed, its dictation ends at the last heartbeat and loses at most this much. */
const HEARTBEAT_INTERVAL_MS = 500
/** A running app answers within milliseconds, and can recover only one second of audio. */
const FIRST_RESPONSE_TIMEOUT_MS = 1_500

export interface HandoffListener {
  /** False leaves the response in the container for a later field. */
  canAccept(response: FinalResponse): boolean
  /** Called at most once per request, across restarts. */
  onResponse(response: FinalResponse, wasAttached: boolean): void
  /** The app never answered `request`, which is now canceled. */
  onUnanswered(request: HandoffRequest): void
  /** The app's heartbeat timed out. The app retains the audio that it recorded. */
  onStalled(): void
}

/**
 * The keyboard's side of the handoff. A request is attached from the tap until the keyboard
 * leaves its field. The app completes a detached request, whose response is read at a later `show`.
 */
export interface HandoffClient {
  isKeyboardModeOn(): boolean
  getAttachedRequest(): HandoffRequest | null
  /** The progress of the attached request or, without one, of a detached request. */
  getProgress(): ProgressResponse | null
  sendRequest(request: HandoffRequest): void
  stopRecording(): void
  /** Cancels the request that `getProgress` refers to. */
  cancelRequest(): void
  /** Also stops the recording. */
  detachRequest(): void
  applySessionDocument(content: string | null): void
}

export function createHandoffClient(
  context: EngineContext,
  listener: HandoffListener
): HandoffClient {
  const { state, timers, emitEffect } = context
  const closedRequests = createClosedRequests(context)
  let session: SessionDocument | null = null
  let request: HandoffRequest | null = null
  /** The app's latest heartbeat that came with a response to `request`. */
  let answeredAt: number | null = null

  function writeRequestDocument(): void {
    const document: RequestDocument = {
      version: 1,
      heartbeatAt: state.timeMs,
      request,
      closedRequestIds: closedRequests.getIds(),
    }
    writeDocument(context, 'request', document)
  }

  function sendHeartbeat(): void {
    if (request?.type === 'dictation') writeRequestDocument()
    // Timeouts are checked when this read returns, so a missed notification never causes one.
    emitEffect({ type: 'readDocument', name: 'session' })
    timers.start(HEARTBEAT_TIMER_ID, HEARTBEAT_INTERVAL_MS, sendHeartbeat)
  }

  function clearRequest(): void {
    request = null
    timers.cancel(HEARTBEAT_TIMER_ID)
  }

  function closeRequest(requestId: string): void {
    if (request?.requestId === requestId) clearRequest()
    closedRequests.add(requestId)
    writeRequestDocument()
  }

  function stopRecording(): void {
    if (request?.type !== 'dictation' || request.stoppedAt !== null) return
    request = { ...request, stoppedAt: state.timeMs }
    writeRequestDocument()
  }

  function detachRequest(): void {
    stopRecording()
    clearRequest()
  }

  function getLiveSession(): SessionDocument | null {
    return session &&
      isRecent(session.heartbeatAt, state.timeMs, HEARTBEAT_TIMEOUT_MS)
      ? session
      : null
  }

  function getProgress(): ProgressResponse | null {
    const response = getLiveSession()?.response
    if (!response || !isProgressResponse(response)) return null
    const isCurrent = request
      ? request.requestId === response.requestId
      : !closedRequests.getIds().includes(response.requestId)
    return isCurrent ? response : null
  }

  function applyResponse(response: HandoffResponse, heartbeatAt: number): void {
    const isAttached = response.requestId === request?.requestId
    if (closedRequests.getIds().includes(response.requestId)) {
      // The app has not seen the closure, whose document may have been lost.
      writeRequestDocument()
    } else if (isProgressResponse(response)) {
      if (isAttached) answeredAt = Math.max(answeredAt ?? 0, heartbeatAt)
    } else if (listener.canAccept(response)) {
      closeRequest(response.requestId)
      listener.onResponse(response, isAttached)
    }
  }

  function checkTimeouts(attachedRequest: HandoffRequest): void {
    const { requestId, startedAt } = attachedRequest
    if (answeredAt === null) {
      if (isRecent(startedAt, state.timeMs, FIRST_RESPONSE_TIMEOUT_MS)) return
      closeRequest(requestId)
      listener.onUnanswered(attachedRequest)
    } else if (!isRecent(answeredAt, state.timeMs, HEARTBEAT_TIMEOUT_MS)) {
      detachRequest()
      listener.onStalled()
    }
  }

  return {
    isKeyboardModeOn: () => getLiveSession()?.on ?? false,
    getAttachedRequest: () => request,
    getProgress,
    stopRecording,
    detachRequest,
    sendRequest(newRequest) {
      request = newRequest
      answeredAt = null
      writeRequestDocument()
      timers.start(HEARTBEAT_TIMER_ID, HEARTBEAT_INTERVAL_MS, sendHeartbeat)
    },
    cancelRequest() {
      const requestId = (request ?? getProgress())?.requestId
      if (requestId !== undefined) closeRequest(requestId)
    },
    applySessionDocument(content) {
      session = parseJson(sessionDocumentSchema, content) ?? session
      if (session?.response)
        applyResponse(session.response, session.heartbeatAt)
      if (request) checkTimeouts(request)
    },
  }
}
