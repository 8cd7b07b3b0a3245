import type { KeyboardTranslationRequest } from '@orbquill/contracts/handoff'
import type { HandoffDependencies, ResponseListener } from './types'

export async function handleTranslationRequest(
  { translateSelection, lifecycle, errorReporter }: HandoffDependencies,
  { requestId, selectedText, language }: KeyboardTranslationRequest,
  onResponse: ResponseListener
): Promise<void> {
  onResponse({ requestId, status: 'translating', partialText: '' })
  try {
    const result = await lifecycle.runBackgroundTask(() =>
      translateSelection(selectedText, language)
    )
    onResponse(
      result.status === 'done'
        ? { requestId, status: 'translated', pendingText: result.text }
        : { requestId, ...result }
    )
  } catch (error) {
    errorReporter.reportError(error)
    onResponse({ requestId, status: 'error', errorCode: 'failed' })
  }
}
