import type { EngineContext } from '../engine/types'
import type { NoticeCode } from './labels/en'
import { getVoiceLabels } from './labels/getVoiceLabels'

/** A message in the bar. It stays until it is dismissed, or the text, cursor or field changes. */
export interface Notices {
  show(code: NoticeCode): void
  dismiss(): void
  getMessage(): string | null
}

export function createNotices(context: EngineContext): Notices {
  const { editor } = context
  let notice: { message: string; revision: number } | null = null
  return {
    show(code) {
      const message = getVoiceLabels(context).notices[code]
      notice = { message, revision: editor.getRevision() }
      context.emitEffect({ type: 'announce', text: message })
    },
    dismiss() {
      notice = null
    },
    getMessage: () =>
      notice?.revision === editor.getRevision() ? notice.message : null,
  }
}
