import { createEditorModel } from '../editor/createEditorModel'
import { LABELS, selectSupportedLanguages } from '../i18n/languages'
import { computeMetrics } from '../layout/computeMetrics'
import { createPreferenceStore } from '../options/createPreferenceStore'
import { createPredictor } from '../prediction/createPredictor'
import type { ResourceReader } from '../prediction/types'
import type { Edit, Effect } from '../protocol'
import { LEARNED_WORDS_STORAGE_KEY } from '../typing/learnedWords'
import { memoizeLast } from '../utils/memoizeLast'
import { THEMES } from '../view/themes'
import { createTimers } from './createTimers'
import type {
  EngineContext,
  EngineState,
  HapticKind,
  StartEvent,
} from './types'

/** Nothing is drawn or typed before `show` replaces the field and the environment. */
const INITIAL_STATE: EngineState = {
  timeMs: 0,
  isVisible: false,
  mode: 'keys',
  vocabularyPhrases: [],
  learnedWordsRevision: 0,
  field: {
    id: null,
    type: 'text',
    returnAction: 'newline',
    capitalization: 'none',
    allowsCorrection: false,
    isPrivate: true,
    sourceApp: null,
  },
  environment: {
    width: 0,
    isLandscape: false,
    isTablet: false,
    colorScheme: 'light',
    needsGlobeKey: false,
    hasFullAccess: false,
    isReducedMotionEnabled: false,
    isScreenReaderEnabled: false,
  },
}

export function createEngineContext(
  startEvent: StartEvent,
  readResource: ResourceReader,
  output: { edits: Edit[]; effects: Effect[] }
): EngineContext {
  const state = { ...INITIAL_STATE }
  const systemLanguages = selectSupportedLanguages(startEvent.systemLanguages)
  const timers = createTimers(emitEffect)
  const preferences = createPreferenceStore({
    storage: startEvent.storage,
    systemLanguages,
    emitEffect,
  })
  const getCachedMetrics = memoizeLast(computeMetrics)

  function emitEffect(effect: Effect): void {
    const needsFullAccess =
      effect.type === 'readDocument' || effect.type === 'writeDocument'
    if (needsFullAccess && !state.environment.hasFullAccess) return
    // Effects follow all of an output's edits, so one read covers them.
    const isRepeatedRead =
      effect.type === 'readEditor' &&
      output.effects.some(({ type }) => type === 'readEditor')
    if (!isRepeatedRead) output.effects.push(effect)
  }

  function playHaptic(kind: HapticKind): void {
    if (preferences.get().typingOptions.haptics) {
      emitEffect({ type: 'haptic', kind })
    }
  }

  return {
    state,
    startEvent,
    interfaceLanguage: systemLanguages[0],
    labels: LABELS[systemLanguages[0]],
    editor: createEditorModel({
      timers,
      emitEffect,
      emitEdit: (edit) => output.edits.push(edit),
      getTimeMs: () => state.timeMs,
    }),
    predictor: createPredictor({
      readResource,
      learnedWordsSnapshot:
        startEvent.storage[LEARNED_WORDS_STORAGE_KEY] ?? null,
    }),
    preferences,
    timers,
    readResource,
    emitEffect,
    playHaptic,
    playKeyFeedback(kind) {
      playHaptic('key')
      if (preferences.get().typingOptions.sound) {
        emitEffect({ type: 'sound', kind })
      }
    },
    getTheme() {
      const { theme } = preferences.get().appearance
      return THEMES[theme === 'system' ? state.environment.colorScheme : theme]
    },
    getMetrics() {
      const { typingOptions, oneHandedSide } = preferences.get()
      return getCachedMetrics(
        state.environment,
        state.mode,
        typingOptions.numberRow,
        oneHandedSide
      )
    },
  }
}
