import { HEARTBEAT_TIMEOUT_MS, isRecent } from '@orbquill/contracts/handoff'
import type {
  FinalResponse,
  KeyboardDictationRequest,
} from '@orbquill/contracts/handoff'
import type { DictationOutcome } from '@/features/dictation/types'
import type { HandoffDependencies, ResponseListener } from './types'

/** More than the panel shows on a tablet. It keeps the session document small. */
const MAX_PARTIAL_TEXT_LENGTH = 320

export interface KeyboardDictation {
  requestId: string
  /** Applies a later state of the same request. */
  updateRequest(request: KeyboardDictationRequest, heartbeatAt: number): void
  /** Keeps no audio from after the last moment at which the keyboard showed its panel. */
  stopAtLastHeartbeat(): void
  isKeyboardAlive(): boolean
  cancel(): void
}

/** The layout's language overrides `languageSetting` only when that setting is an enabled layout. */
function selectLanguage(
  request: KeyboardDictationRequest,
  languageSetting: string
): string {
  return request.enabledLanguages.includes(languageSetting)
    ? request.language
    : languageSetting
}

/** Cuts between code points, because Swift rejects JSON that holds half a surrogate pair. */
function truncatePartialText(text: string): string {
  return text.slice(-MAX_PARTIAL_TEXT_LENGTH).replace(/^[\udc00-\udfff]/, '')
}

function createResponse(
  { requestId, isPrivate }: KeyboardDictationRequest,
  outcome: Exclude<DictationOutcome, { status: 'canceled' }>,
  language: string
): FinalResponse {
  if (outcome.status === 'done') {
    return {
      requestId,
      status: 'transcribed',
      pendingText: outcome.text,
      language,
      isPrivate,
    }
  }
  const errorCode = outcome.status === 'error' ? outcome.errorCode : 'noSpeech'
  return { requestId, status: 'error', errorCode }
}

export function startKeyboardDictation(
  { dictationController, dictationSettingsStore }: HandoffDependencies,
  request: KeyboardDictationRequest,
  {
    onResponse,
    onLevel,
  }: { onResponse: ResponseListener; onLevel(level: number): void }
): KeyboardDictation {
  const { requestId, startedAt, sourceApp, isPrivate, isQuery } = request
  const language = selectLanguage(
    request,
    dictationSettingsStore.getState().language
  )
  let lastHeartbeatAt = startedAt

  // The ring buffer already holds the audio since the tap.
  onResponse({ requestId, status: 'recording', partialText: '' })
  const handle = dictationController.startDictation({
    origin: 'keyboard',
    startedAtMs: startedAt,
    language,
    sourceApp,
    isPrivate,
    isQuery,
    onLevel,
    onProgress: ({ status, partialText }) =>
      onResponse({
        requestId,
        status,
        partialText: truncatePartialText(partialText),
      }),
  })
  void handle.outcome.then((outcome) => {
    if (outcome.status !== 'canceled')
      onResponse(createResponse(request, outcome, language))
  })

  return {
    requestId,
    cancel: handle.cancel,
    isKeyboardAlive: () =>
      isRecent(lastHeartbeatAt, Date.now(), HEARTBEAT_TIMEOUT_MS),
    stopAtLastHeartbeat: () =>
      handle.stop(Math.min(lastHeartbeatAt, Date.now())),
    updateRequest({ stoppedAt }, heartbeatAt) {
      lastHeartbeatAt = Math.max(lastHeartbeatAt, heartbeatAt)
      if (stoppedAt !== null) handle.stop(Math.min(stoppedAt, Date.now()))
    },
  }
}
