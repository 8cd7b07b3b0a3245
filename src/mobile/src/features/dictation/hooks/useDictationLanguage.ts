import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AUTO_LANGUAGE, resolveLanguage } from '../dictationSettings'

/** The language that the next dictation in the app uses. */
export function useDictationLanguage(): { code: string; name: string } {
  const { t } = useTranslation('dictation')
  const { dictationSettingsStore, modelLibrary } = useRuntime()
  const getLanguageName = useLanguageNames()
  const language = useStore(
    dictationSettingsStore,
    (settings) => settings.language
  )
  const model = useStore(modelLibrary.store, (state) => state.activeModel)
  const code = model ? resolveLanguage(language, model) : language
  return {
    code,
    name: code === AUTO_LANGUAGE ? t('language.auto') : getLanguageName(code),
  }
}
