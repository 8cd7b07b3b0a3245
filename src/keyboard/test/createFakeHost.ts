import type {
  Effect,
  Environment,
  Field,
  KeyboardEvent,
  KeyboardEventPayload,
  KeyboardOutput,
} from '../src/protocol'
import { createViewAssembler } from '../src/view/createViewAssembler'
import type { View } from '../src/view/createViewDiffer'
import { createFakeEditor } from './createFakeEditor'
import type { EditorContent } from './createFakeEditor'
import { createViewQueries } from './createViewQueries'
import { createEnvironment, createField } from './factories'

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 1)

export interface FakeHostOptions extends Partial<EditorContent> {
  field?: Partial<Field>
  environment?: Partial<Environment>
  platform?: 'ios' | 'android'
  /** The system languages. */
  languages?: string[]
  emojiVersion?: number
  startTimeMs?: number
  /** The keyboard's private storage. Pass another host's to simulate a restart. */
  storage?: Record<string, string>
  /** The shared container. */
  documents?: Record<string, string>
  /** Whether the editor reports its text after the engine's own edits, as on Android. */
  reportsEdits?: boolean
  /** Called after the host has performed the effect. */
  onEffect?(effect: Effect): void
}

export type FakeHost = ReturnType<typeof createFakeHost>

/** Does what a native host does, on a simulated clock. It starts with the keyboard shown. */
export function createFakeHost(
  handleEvent: (event: KeyboardEvent) => KeyboardOutput,
  options: FakeHostOptions = {}
) {
  const { storage = {}, documents = {} } = options
  const editor = createFakeEditor(options)
  const assembleView = createViewAssembler()
  const timerDeadlines = new Map<string, number>()
  let timeMs = options.startTimeMs ?? DEFAULT_START_TIME_MS
  let view: View = { height: 0, background: '', layers: [] }
  let observedNames: string[] = []
  let showCount = 0

  function reportEditor(): void {
    sendEvent({ type: 'editor', editor: editor.getReport() })
  }

  function reportDocument(name: string): void {
    sendEvent({ type: 'document', name, content: documents[name] ?? null })
  }

  function performEffect(effect: Effect): void {
    if (effect.type === 'setTimer')
      timerDeadlines.set(effect.timerId, timeMs + effect.delayMs)
    if (effect.type === 'cancelTimer') timerDeadlines.delete(effect.timerId)
    if (effect.type === 'persist') storage[effect.key] = effect.content
    if (effect.type === 'writeDocument') documents[effect.name] = effect.content
    if (effect.type === 'observeDocuments') observedNames = effect.names
    options.onEffect?.(effect)
  }

  function sendEvent(payload: KeyboardEventPayload): KeyboardOutput {
    const output = handleEvent({ ...payload, timeMs })
    const refusedEdits = output.edits.filter((edit) => !editor.applyEdit(edit))
    output.effects.forEach(performEffect)
    if (output.view) view = assembleView(output.view)

    const reportedEdits = options.reportsEdits ? output.edits : refusedEdits
    if (reportedEdits.length > 0) reportEditor()
    for (const effect of output.effects) {
      if (effect.type === 'readEditor') reportEditor()
      if (effect.type === 'readDocument') reportDocument(effect.name)
    }
    return output
  }

  /** Fires the timers that fall due, in order. */
  function advanceTime(durationMs: number): void {
    const endTimeMs = timeMs + durationMs
    while (timerDeadlines.size > 0) {
      const [[timerId, deadlineMs]] = [...timerDeadlines].sort(
        (first, second) => first[1] - second[1]
      )
      if (deadlineMs > endTimeMs) break
      timerDeadlines.delete(timerId)
      timeMs = deadlineMs
      sendEvent({ type: 'timer', timerId })
    }
    timeMs = endTimeMs
  }

  function showKeyboard(
    field = options.field,
    environment = options.environment
  ): void {
    sendEvent({
      type: 'show',
      field: createField(field),
      environment: createEnvironment(environment),
      editor: editor.getReport(),
      nonce: `nonce-${timeMs}-${++showCount}`,
    })
  }

  sendEvent({
    type: 'start',
    platform: options.platform ?? 'ios',
    systemLanguages: options.languages ?? ['en-US'],
    emojiVersion: options.emojiVersion ?? 15.1,
    storage: { ...storage },
  })
  showKeyboard()

  return {
    ...createViewQueries(() => view),
    editor,
    storage,
    documents,
    sendEvent,
    advanceTime,
    showKeyboard,
    getView: () => view,
    getTimeMs: () => timeMs,
    getText: editor.getText,
    hideKeyboard: () => sendEvent({ type: 'hide' }),
    /** Changes the field as its app or a tap in the text would. */
    setEditorContent(content: Partial<EditorContent>): void {
      Object.assign(
        editor,
        { textBefore: '', selectedText: '', textAfter: '' },
        content
      )
      reportEditor()
    },
    /** Writes a document as the app would. */
    writeDocument(name: string, content: string): void {
      documents[name] = content
      if (observedNames.includes(name)) reportDocument(name)
    },
  }
}
