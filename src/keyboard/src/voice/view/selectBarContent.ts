import type { EngineContext } from '../../engine/types'
import { isSecretField } from '../../typing/fieldRules'
import type { Delivery } from '../createDelivery'
import type { HandoffClient } from '../createHandoffClient'
import type { Inserter } from '../createInserter'
import type { Notices } from '../createNotices'
import { getVoiceLabels } from '../labels/getVoiceLabels'
import type { BarContent } from './renderVoiceBar'
import { takeTextStart } from './shortenText'

/** Two lines beside the offer's button. */
const MAX_PREVIEW_LENGTH = 44

interface BarSources {
  client: HandoffClient
  delivery: Delivery
  inserter: Inserter
  notices: Notices
}

/** The most urgent content first. Null leaves the bar to the suggestions. */
export function selectBarContent(
  context: EngineContext,
  { client, delivery, inserter, notices }: BarSources
): BarContent | null {
  if (isSecretField(context.state.field)) return null
  const labels = getVoiceLabels(context)

  const isTranslating = client.getAttachedRequest()?.type === 'translation'
  const status = isTranslating ? 'translating' : client.getProgress()?.status
  if (status) {
    return {
      // A detached dictation is already stopped, even if the app has not seen that yet.
      message:
        labels.statuses[status === 'recording' ? 'transcribing' : status],
      button: { id: 'voice-cancel', label: context.labels.cancel, icon: 'x' },
    }
  }

  const message = notices.getMessage()
  if (message !== null) return { message, isDismissible: true }

  const offer = delivery.getOffer()
  if (offer) {
    const label = offer.status === 'translated' ? labels.replace : labels.insert
    return {
      message: takeTextStart(offer.pendingText, MAX_PREVIEW_LENGTH),
      button: { id: 'voice-accept', label, icon: 'check', isPrimary: true },
      isDismissible: true,
    }
  }

  if (inserter.canUndo()) {
    return { button: { id: 'voice-undo', label: labels.undo, icon: 'undo-2' } }
  }
  if (context.editor.getSnapshot().selectedText?.trim() === '') return null
  return {
    button: {
      id: 'voice-translate',
      label: labels.translate,
      icon: 'languages',
    },
  }
}
