import { UNKNOWN_TEXT } from '../editor/editorSnapshot'
import {
  applySettingsDocument,
  SETTINGS_DOCUMENT_NAME,
} from '../options/applySettingsDocument'
import type { ResourceReader } from '../prediction/types'
import type {
  Edit,
  Effect,
  Environment,
  KeyboardEvent,
  ViewUpdate,
} from '../protocol'
import { createTouchRouter } from '../touch/createTouchRouter'
import { createTypingController } from '../typing/createTypingController'
import { allowsLearning, isSameField } from '../typing/fieldRules'
import { persistLearnedWords } from '../typing/learnedWords'
import { createViewDiffer } from '../view/createViewDiffer'
import { createVoiceController } from '../voice/createVoiceController'
import { createComponentTree } from './createComponentTree'
import { createDocumentObserver } from './createDocumentObserver'
import { createEngineContext } from './createEngineContext'
import type { KeyboardEngine } from './createKeyboardEngine'
import type { ShowEvent, StartEvent } from './types'

/** Routes the events that follow `startEvent`, and collects the output of each. */
export function createSession(
  startEvent: StartEvent,
  readResource: ResourceReader
): KeyboardEngine {
  const edits: Edit[] = []
  const effects: Effect[] = []
  const context = createEngineContext(startEvent, readResource, {
    edits,
    effects,
  })
  const { state, editor, predictor } = context
  const typing = createTypingController(context)
  const voice = createVoiceController(context)
  const tree = createComponentTree(context, typing, voice)
  const touchRouter = createTouchRouter(context, tree.getComponents)
  const documentObserver = createDocumentObserver(context)
  const viewDiffer = createViewDiffer()

  function setEnvironment(environment: Environment): void {
    // The keys move when the width changes.
    if (environment.width !== state.environment.width)
      touchRouter.cancelGestures()
    state.environment = environment
  }

  function showField({ field, editor: report, environment }: ShowEvent): void {
    if (!isSameField(field, state.field)) {
      predictor.startField({ allowsLearning: allowsLearning(field) })
    }
    touchRouter.cancelGestures()
    state.isVisible = true
    state.field = field
    state.environment = environment
    editor.reset(report)
    tree.reset()
    // iOS creates a new view at every appearance.
    viewDiffer.reset()
  }

  function hideKeyboard(): void {
    touchRouter.cancelGestures()
    state.isVisible = false
    editor.reset(UNKNOWN_TEXT)
    persistLearnedWords(context)
  }

  function dispatchEvent(event: KeyboardEvent): void {
    switch (event.type) {
      case 'show':
        return showField(event)
      case 'hide':
        return hideKeyboard()
      case 'environment':
        return setEnvironment(event.environment)
      case 'editor':
        return editor.applyReport(event.editor)
      case 'touch':
        if (state.isVisible) touchRouter.handleTouch(event)
        return
      case 'activate':
        if (state.isVisible) tree.activate(event.elementId, event.isLongPress)
        return
      case 'timer':
        return context.timers.fire(event.timerId)
      case 'document':
        if (event.name === SETTINGS_DOCUMENT_NAME) {
          applySettingsDocument(context, event.content)
        }
    }
  }

  function renderView(): ViewUpdate | null {
    tree.configurePredictor()
    return viewDiffer.diff({
      height: context.getMetrics().frame.height,
      background: context.getTheme().background,
      layers: [
        ...tree.getComponents().flatMap((component) => component.render()),
        ...touchRouter.render(),
      ],
    })
  }

  return {
    handleEvent(event) {
      state.timeMs = event.timeMs
      dispatchEvent(event)
      voice.handleEvent(event)
      documentObserver.update(
        [SETTINGS_DOCUMENT_NAME, ...voice.getObservedDocuments()],
        event.type === 'show'
      )
      const view = state.isVisible ? renderView() : null
      return { edits: edits.splice(0), effects: effects.splice(0), view }
    },
    getCandidates: () => typing.getSuggestions().candidates,
  }
}
