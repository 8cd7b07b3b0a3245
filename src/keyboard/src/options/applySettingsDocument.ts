import { settingsDocumentSchema } from '@orbquill/contracts/keyboardSettings'
import type { TypingOptions } from '@orbquill/contracts/keyboardSettings'
import type { EngineContext } from '../engine/types'
import { resetLearnedWords } from '../typing/learnedWords'
import { parseJson } from '../utils/parseJson'

export const SETTINGS_DOCUMENT_NAME = 'settings'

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

  const optionNames = Object.keys(typingOptions) as (keyof TypingOptions)[]
  const laterKeyboardChanges = optionNames
    .filter(
      (name) =>
        (typingOptionsUpdatedAt[name] ?? 0) >
        (settings.typingOptionsUpdatedAt[name] ?? 0)
    )
    .map((name) => [name, typingOptions[name]])
  preferences.update({
    appearance: settings.appearance,
    typingOptions: {
      ...settings.typingOptions,
      ...Object.fromEntries(laterKeyboardChanges),
    },
  })

  predictor.setVocabulary(settings.vocabularyPhrases)
  const requestedResetAt = settings.learnedWordsResetAt ?? 0
  if (requestedResetAt > learnedWordsResetAt)
    resetLearnedWords(context, requestedResetAt)
}
