import { requestDocumentSchema } from '@orbquill/contracts/handoff'
import { createTestKeyboard } from './createTestKeyboard'

/** A keyboard whose app has Keyboard Mode on, and answers only as the test tells it to. */
export function createVoiceKeyboard(
  options?: Parameters<typeof createTestKeyboard>[0]
) {
  const keyboard = createTestKeyboard(options)

  function getRequest() {
    return requestDocumentSchema.parse(JSON.parse(keyboard.documents.request))
      .request
  }

  function writeResponse(response: object | null) {
    const session = {
      version: 1,
      on: true,
      startedAt: 0,
      heartbeatAt: keyboard.getTimeMs(),
      response: response && { requestId: getRequest()?.requestId, ...response },
    }
    keyboard.writeDocument('session', JSON.stringify(session))
  }

  function writeResult(pendingText: string) {
    writeResponse({
      status: 'transcribed',
      pendingText,
      language: 'en',
      isPrivate: false,
    })
  }

  function startRecording(partialText = '') {
    keyboard.tapTarget('orb')
    writeResponse({ status: 'recording', partialText })
  }

  writeResponse(null)
  return {
    ...keyboard,
    getRequest,
    writeResult,
    startRecording,
    getElementText: (elementId: string) =>
      keyboard.findElement(elementId)?.text?.value,
    dictateText(text: string) {
      startRecording()
      keyboard.tapTarget('voice-done')
      writeResult(text)
    },
  }
}
