import type {
  LevelDocument,
  RequestDocument,
  SessionDocument,
} from '@orbquill/contracts/handoff'
import { createKeyboardEngine, createViewAssembler } from '@orbquill/keyboard'
import type { Effect, KeyboardEventPayload, View } from '@orbquill/keyboard'
import { createStartupEvents } from './createStartupEvents'
import type { KeyboardPreviewOptions } from './createStartupEvents'

interface PreviewListener {
  onView(view: View): void
  /** With it, the keyboard shows its dictation panel at this level. */
  getLevel?(): number
}

/**
 * Runs the real keyboard engine without its lexicons, and plays the app's side of the
 * handoff in memory. The returned function stops it.
 */
export function startKeyboardPreview(
  options: KeyboardPreviewOptions,
  { onView, getLevel }: PreviewListener
): () => void {
  const engine = createKeyboardEngine({ readResource: () => null })
  const assembleView = createViewAssembler()
  const timers = new Map<string, ReturnType<typeof setTimeout>>()
  let request: RequestDocument['request'] = null

  function sendEvent(event: KeyboardEventPayload): void {
    const { effects, view } = engine.handleEvent({
      ...event,
      timeMs: Date.now(),
    })
    if (view) onView(assembleView(view))
    effects.forEach(performEffect)
  }

  function sendDocument(
    name: string,
    document: SessionDocument | LevelDocument
  ): void {
    sendEvent({ type: 'document', name, content: JSON.stringify(document) })
  }

  function sendSession(): void {
    sendDocument('session', {
      version: 1,
      on: true,
      startedAt: 0,
      heartbeatAt: Date.now(),
      response: request && {
        requestId: request.requestId,
        status: 'recording',
        partialText: '',
      },
    })
  }

  function startTimer(timerId: string, delayMs: number): void {
    clearTimeout(timers.get(timerId))
    const timer = setTimeout(() => {
      sendDocument('level', { version: 1, level: getLevel?.() ?? 0 })
      sendEvent({ type: 'timer', timerId })
    }, delayMs)
    timers.set(timerId, timer)
  }

  function performEffect(effect: Effect): void {
    if (effect.type === 'setTimer') startTimer(effect.timerId, effect.delayMs)
    if (effect.type === 'cancelTimer') clearTimeout(timers.get(effect.timerId))
    if (effect.type === 'readDocument' && effect.name === 'session')
      sendSession()
    if (effect.type === 'writeDocument' && effect.name === 'request')
      request = JSON.parse(effect.content).request
  }

  createStartupEvents(options).forEach(sendEvent)
  if (getLevel)
    sendEvent({ type: 'activate', elementId: 'orb', isLongPress: false })
  return () => timers.forEach((timer) => clearTimeout(timer))
}
