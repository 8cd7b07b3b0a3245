import { createKeyboardEngine, createViewAssembler } from '@orbquill/keyboard'
import type {
  Effect,
  Field,
  KeyboardEventPayload,
  ResourceReader,
  View,
} from '@orbquill/keyboard'
import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { openAppLink } from '../phone/phoneEvents'
import { phoneStore } from '../phone/phoneStore'
import { previewSharedContainer } from '../services/previewSharedContainer'
import { getEnvironment, observeEnvironment } from './previewEnvironment'
import { applyEdits, getEditorText } from './textAreaEditor'

const STORAGE_KEY = 'keyboard'
const EMOJI_VERSION = 15

export interface PreviewKeyboard {
  viewStore: StoreApi<{ view: View | null }>
  sendEvent(event: KeyboardEventPayload): void
  /** Directs input to `textArea`. The returned function hides the keyboard. */
  showKeyboard(textArea: HTMLTextAreaElement, field: Field): () => void
}

/** Stands in for the system keyboard's process: it runs the engine and performs its effects. */
export function createPreviewKeyboard(
  readResource: ResourceReader
): PreviewKeyboard {
  const engine = createKeyboardEngine({ readResource })
  const assembleView = createViewAssembler()
  const viewStore = createStore<{ view: View | null }>(() => ({ view: null }))
  const storage: Record<string, string> = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}'
  )
  const timeoutIds = new Map<string, number>()
  let documentSubscriptions: (() => void)[] = []
  let activeTextArea: HTMLTextAreaElement | null = null

  function reportEditor(): void {
    if (activeTextArea)
      sendEvent({ type: 'editor', editor: getEditorText(activeTextArea) })
  }

  async function reportDocument(name: string): Promise<void> {
    sendEvent({
      type: 'document',
      name,
      content: await previewSharedContainer.readDocument(name),
    })
  }

  function startTimer(timerId: string, delayMs: number): void {
    clearTimeout(timeoutIds.get(timerId))
    timeoutIds.set(
      timerId,
      window.setTimeout(() => sendEvent({ type: 'timer', timerId }), delayMs)
    )
  }

  function observeDocuments(names: string[]): void {
    documentSubscriptions.forEach((unsubscribe) => unsubscribe())
    documentSubscriptions = names.map((name) =>
      previewSharedContainer.subscribe(name, () => void reportDocument(name))
    )
  }

  // A browser has no haptics, key sounds or other keyboards, so those effects are dropped.
  function performEffect(effect: Effect): void {
    switch (effect.type) {
      case 'setTimer':
        return startTimer(effect.timerId, effect.delayMs)
      case 'cancelTimer':
        return clearTimeout(timeoutIds.get(effect.timerId))
      case 'readEditor':
        return queueMicrotask(reportEditor)
      case 'readDocument':
        return void reportDocument(effect.name)
      case 'writeDocument':
        return void previewSharedContainer.writeDocument(
          effect.name,
          effect.content
        )
      case 'observeDocuments':
        return observeDocuments(effect.names)
      case 'openApp':
        return openAppLink(effect.url)
      case 'persist':
        storage[effect.key] = effect.content
        return localStorage.setItem(STORAGE_KEY, JSON.stringify(storage))
    }
  }

  function sendEvent(event: KeyboardEventPayload): void {
    const { edits, effects, view } = engine.handleEvent({
      ...event,
      timeMs: Date.now(),
    })
    if (activeTextArea && edits.length > 0) {
      applyEdits(activeTextArea, edits)
      queueMicrotask(reportEditor)
    }
    effects.forEach(performEffect)
    if (view) viewStore.setState({ view: assembleView(view) })
  }

  const { platform, languageTag } = phoneStore.getState()
  sendEvent({
    type: 'start',
    platform,
    systemLanguages: [languageTag],
    emojiVersion: EMOJI_VERSION,
    storage,
  })

  return {
    viewStore,
    sendEvent,
    showKeyboard(textArea, field) {
      const controller = new AbortController()
      const { signal } = controller
      textArea.addEventListener('input', reportEditor, { signal })
      document.addEventListener('selectionchange', reportEditor, { signal })
      observeEnvironment(
        () => sendEvent({ type: 'environment', environment: getEnvironment() }),
        signal
      )
      activeTextArea = textArea
      sendEvent({
        type: 'show',
        field: { ...field, sourceApp: platform === 'android' ? 'Notes' : null },
        editor: getEditorText(textArea),
        environment: getEnvironment(),
        nonce: crypto.randomUUID(),
      })
      return () => {
        controller.abort()
        sendEvent({ type: 'hide' })
        activeTextArea = null
      }
    },
  }
}
