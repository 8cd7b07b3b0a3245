import type {
  ErrorResponse,
  FinalResponse,
  HandoffRequest,
  KeyboardTranslationRequest,
} from '@orbquill/contracts/handoff'
import type { EngineContext } from '../engine/types'
import { isQueryField } from '../typing/fieldRules'
import { openKeyboardMode, openModels, openTranslate } from './appLinks'
import { canShowInField } from './createDelivery'
import type { Delivery } from './createDelivery'
import { createHandoffClient } from './createHandoffClient'
import type { HandoffClient } from './createHandoffClient'
import type { Notices } from './createNotices'
import type { NoticeCode } from './labels/en'

/** Turns the user's taps into requests, and each response into text, a notice or a link. */
export interface VoiceRequests {
  client: HandoffClient
  /** `nonce` makes the following request ids and link tokens unguessable. */
  setNonce(nonce: string): void
  startDictation(): void
  translateSelection(): void
}

export function createVoiceRequests(
  context: EngineContext,
  delivery: Delivery,
  notices: Notices
): VoiceRequests {
  const { state, editor, preferences } = context
  const client = createHandoffClient(context, {
    canAccept: (response) =>
      state.isVisible && canShowInField(response, state.field),
    onResponse: handleResponse,
    onUnanswered: handleUnansweredRequest,
    onStalled: () => notices.show('appStopped'),
  })
  let nonce = ''
  let idCount = 0
  let lastTranslation: KeyboardTranslationRequest | null = null
  let lastPrivateRequestId: string | null = null

  function createId(): string {
    return `${nonce}-${++idCount}`
  }

  /** The notice is the fallback when the system refuses to open the app. */
  function requestKeyboardMode(): void {
    notices.show('keyboardModeOff')
    openKeyboardMode(context, createId())
  }

  function sendTranslation(selectedText: string): void {
    lastTranslation = {
      type: 'translation',
      requestId: createId(),
      startedAt: state.timeMs,
      language: preferences.getLayoutLanguage(),
      selectedText,
    }
    client.sendRequest(lastTranslation)
  }

  function handleUnansweredRequest(request: HandoffRequest): void {
    if (request.type === 'dictation') return requestKeyboardMode()
    // The app answers this request as it starts, so that Replace is offered on return.
    sendTranslation(request.selectedText)
    client.detachRequest()
    openTranslate(context, request.selectedText)
  }

  function openRecoveryScreen({ errorCode }: ErrorResponse): void {
    const needsTranslateTab =
      errorCode === 'notEntitled' || errorCode === 'missingPacks'
    if (errorCode === 'noModel') openModels(context)
    if (needsTranslateTab && lastTranslation)
      openTranslate(context, lastTranslation.selectedText)
  }

  /** The usual notices point to audio in the app, which keeps none from a private field. */
  function getNoticeCode({ requestId, errorCode }: ErrorResponse): NoticeCode {
    const offersRecovery =
      errorCode === 'interrupted' || errorCode === 'engineFailed'
    return offersRecovery && requestId === lastPrivateRequestId
      ? 'privateAudioDiscarded'
      : errorCode
  }

  function handleResponse(response: FinalResponse, wasAttached: boolean): void {
    notices.dismiss()
    if (response.status === 'error') {
      notices.show(getNoticeCode(response))
      if (wasAttached) openRecoveryScreen(response)
    } else if (response.status === 'transcribed') {
      delivery.deliverResult(response, wasAttached)
    } else if (lastTranslation?.requestId === response.requestId) {
      delivery.deliverResult(
        { ...response, sourceText: lastTranslation.selectedText },
        wasAttached
      )
    }
  }

  /** The app holds one response, so a second request would displace the first one's text. */
  function isBusy(): boolean {
    return (client.getAttachedRequest() ?? client.getProgress()) !== null
  }

  return {
    client,
    setNonce(value) {
      nonce = value
    },
    startDictation() {
      if (!state.environment.hasFullAccess) return notices.show('noFullAccess')
      if (isBusy()) return
      if (!client.isKeyboardModeOn()) return requestKeyboardMode()
      const requestId = createId()
      if (state.field.isPrivate) lastPrivateRequestId = requestId
      client.sendRequest({
        type: 'dictation',
        requestId,
        startedAt: state.timeMs,
        stoppedAt: null,
        language: preferences.getLayoutLanguage(),
        enabledLanguages: preferences.getEnabledLanguages(),
        sourceApp: state.field.sourceApp,
        isPrivate: state.field.isPrivate,
        isQuery: isQueryField(state.field.type),
      })
    },
    translateSelection() {
      const { selectedText } = editor.getSnapshot()
      if (!state.environment.hasFullAccess)
        return notices.show('translationNeedsFullAccess')
      if (selectedText === null) return notices.show('tooLong')
      if (selectedText !== '' && !isBusy()) sendTranslation(selectedText)
    },
  }
}
