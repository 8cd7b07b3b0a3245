import { settingsDocumentSchema } from '@orbquill/contracts/keyboardSettings'
import type {
  SettingsDocument,
  TypingOptions,
} from '@orbquill/contracts/keyboardSettings'
import type { EngineContext } from '../engine/types'
import { resetLearnedWords } from '../typing/learnedWords'
import { parseJson } from '../utils/parseJson'

export const SETTINGS_DOCUMENT_NAME = 'settings'

/** Timestamps decide only between two new changes, because the clock can be set back. */
function listKeyboardOverrides(
  { preferences, state }: EngineContext,
  settings: SettingsDocument
): (keyof TypingOptions)[] {
  const { typingOptionsUpdatedAt, appOptionsUpdatedAt } = preferences.get()
  const changes = Object.entries(typingOptionsUpdatedAt) as [
    keyof TypingOptions,
    number,
  ][]
  return changes
    .filter(([name, keyboardTimeMs]) => {
      const appTimeMs = settings.typingOptionsUpdatedAt[name]
      if (appTimeMs === undefined || appTimeMs === appOptionsUpdatedAt[name])
        return true
      return appTimeMs < keyboardTimeMs && keyboardTimeMs <= state.timeMs
    })
    .map(([name]) => name)
}

function pickFields<Source>(
  source: Source,
  names: (keyof Source)[]
): Partial<Source> {
  return Object.fromEntries(
    names.map((name) => [name, source[name]])
  ) as Partial<Source>
}

/** An absent or malformed document leaves the current settings in place. */
export function applySettingsDocument(
  context: EngineContext,
  content: string | null
): void {
  const settings = parseJson(settingsDocumentSchema, content)
  if (settings === null) return
  const { preferences, predictor } = context
  const { typingOptions, typingOptionsUpdatedAt, learnedWordsResetAt } =
    preferences.get()

  const overrides = listKeyboardOverrides(context, settings)
  preferences.update({
    appearance: settings.appearance,
    typingOptions: {
      ...settings.typingOptions,
      ...pickFields(typingOptions, overrides),
    },
    typingOptionsUpdatedAt: pickFields(typingOptionsUpdatedAt, overrides),
    appOptionsUpdatedAt: settings.typingOptionsUpdatedAt,
  })

  context.state.vocabularyPhrases = settings.vocabularyPhrases
  predictor.setVocabulary(settings.vocabularyPhrases)
  const requestedResetAt = settings.learnedWordsResetAt
  if (requestedResetAt !== null && requestedResetAt !== learnedWordsResetAt) {
    resetLearnedWords(context)
    preferences.update({ learnedWordsResetAt: requestedResetAt })
  }
}
