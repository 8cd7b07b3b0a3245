import type {
  DictationResult,
  FinalResponse,
  TranslationResult,
} from '@orbquill/contracts/handoff'
import type { EngineContext } from '../engine/types'
import type { Field, KeyboardEvent } from '../protocol'
import { isSecretField } from '../typing/fieldRules'
import type { Inserter } from './createInserter'
import type { Notices } from './createNotices'
import { getVoiceLabels } from './labels/getVoiceLabels'

export type DeliveredResult =
  DictationResult | (TranslationResult & { sourceText: string })

/** Holds a result from the moment that it is taken until it is inserted or dismissed. */
export interface Delivery {
  /** Inserts `result` if the keyboard stayed in its field, and offers it otherwise. */
  deliverResult(result: DeliveredResult, wasAttached: boolean): void
  getOffer(): DeliveredResult | null
  acceptOffer(): void
  dismissOffer(): void
  handleEvent(event: KeyboardEvent): void
}

/** Text from a private field is shown only in a private field, and nothing beside a password. */
export function canShowInField(response: FinalResponse, field: Field): boolean {
  const isPrivate = response.status === 'transcribed' && response.isPrivate
  return !isSecretField(field) && (field.isPrivate || !isPrivate)
}

export function createDelivery(
  context: EngineContext,
  inserter: Inserter,
  notices: Notices
): Delivery {
  const { state, editor, emitEffect } = context
  let result: DeliveredResult | null = null
  let isAwaitingEditor = false
  let lastRevision = 0

  function getApplicableResult(): DeliveredResult | null {
    if (result === null || !canShowInField(result, state.field)) return null
    const hasSelectionChanged =
      result.status === 'translated' &&
      result.sourceText !== editor.getSnapshot().selectedText
    return hasSelectionChanged ? null : result
  }

  function insertHeldResult(): void {
    const applicableResult = getApplicableResult()
    result = null
    isAwaitingEditor = false
    if (applicableResult === null) return notices.show('selectionChanged')
    inserter.insertResult(applicableResult)
    emitEffect({ type: 'announce', text: getVoiceLabels(context).inserted })
  }

  function dismissOffer(): void {
    if (!isAwaitingEditor) result = null
  }

  return {
    getOffer: () => (isAwaitingEditor ? null : getApplicableResult()),
    acceptOffer: insertHeldResult,
    dismissOffer,
    deliverResult(newResult, wasAttached) {
      result = newResult
      isAwaitingEditor = wasAttached
      // The host applies edits before effects. Inserting at the next event instead of this
      // one stores the request's closure first, so that a restart cannot insert again.
      emitEffect({ type: 'readEditor' })
    },
    handleEvent({ type }) {
      if (type === 'editor') {
        if (isAwaitingEditor) insertHeldResult()
      } else if (type === 'show' || type === 'hide') {
        if (type === 'hide') dismissOffer()
        isAwaitingEditor = false
      } else if (editor.getRevision() !== lastRevision) {
        // A key edited the field, so the bar returns to the suggestions.
        dismissOffer()
      }
      lastRevision = editor.getRevision()
    },
  }
}
