import type { EngineContext, ShowEvent, VoiceController } from '../engine/types'
import { isSameField } from '../typing/fieldRules'
import { createDelivery } from './createDelivery'
import { createInserter } from './createInserter'
import { createNotices } from './createNotices'
import { createOrbAnimation } from './createOrbAnimation'
import { createVoiceRequests } from './createVoiceRequests'
import type { VoiceButtonId } from './view/buttons'
import { createPanelRenderer } from './view/createPanelRenderer'
import type { PanelState } from './view/createPanelRenderer'
import { renderVoiceBar } from './view/renderVoiceBar'
import { selectBarContent } from './view/selectBarContent'

export function createVoiceController(context: EngineContext): VoiceController {
  const { state } = context
  const notices = createNotices(context)
  const inserter = createInserter(context)
  const delivery = createDelivery(context, inserter, notices)
  const { client, ...requests } = createVoiceRequests(
    context,
    delivery,
    notices
  )
  const animation = createOrbAnimation(context)
  const renderPanel = createPanelRenderer(context)
  let previousField = state.field

  const actions: Record<VoiceButtonId | 'orb', () => void> = {
    orb: requests.startDictation,
    'voice-translate': requests.translateSelection,
    'voice-done': client.stopRecording,
    'voice-cancel': client.cancelRequest,
    'voice-accept': delivery.acceptOffer,
    'voice-dismiss': delivery.dismissOffer,
    'voice-undo': inserter.undoInsertion,
  }

  function getPanelState(): PanelState | null {
    const request = client.getAttachedRequest()
    if (request?.type !== 'dictation') return null
    const progress = client.getProgress()
    return {
      status:
        request.stoppedAt === null
          ? (progress?.status ?? 'starting')
          : 'transcribing',
      elapsedMs: state.timeMs - request.startedAt,
      partialText: progress?.partialText ?? '',
      animationFrame: animation.getFrame(),
    }
  }

  /** Android also sends `show` when a field restarts its input, which must not end a dictation. */
  function handleShow({ field, nonce }: ShowEvent): void {
    if (!isSameField(field, previousField)) client.detachRequest()
    previousField = field
    requests.setNonce(nonce)
  }

  function handleDocument(name: string, content: string | null): void {
    if (name === 'session') client.applySessionDocument(content)
    if (name === 'level') animation.applyLevelDocument(content)
  }

  return {
    handleEvent(event) {
      if (event.type === 'show') handleShow(event)
      if (event.type === 'hide') client.detachRequest()
      if (event.type === 'document') handleDocument(event.name, event.content)
      delivery.handleEvent(event)
      const status = getPanelState()?.status
      animation.setRunning(status !== undefined)
      if (status === 'transcribing') animation.applyLevelDocument(null)
    },
    getObservedDocuments: () =>
      getPanelState()?.status === 'recording'
        ? ['session', 'level']
        : ['session'],
    activate(elementId) {
      if (!(elementId in actions)) return
      notices.dismiss()
      actions[elementId as keyof typeof actions]()
    },
    renderBar(frame) {
      const content = selectBarContent(context, {
        client,
        delivery,
        inserter,
        notices,
      })
      return content && renderVoiceBar(context, frame, content)
    },
    renderPanel(frame) {
      const panel = getPanelState()
      return panel && renderPanel(frame, panel)
    },
  }
}
