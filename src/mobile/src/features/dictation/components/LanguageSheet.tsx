import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useDictationLanguage } from '../hooks/useDictationLanguage'
import { LanguagePicker } from './LanguagePicker'

/** Changes the dictation language setting. */
export function LanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('dictation')
  const { dictationSettingsStore, modelLibrary } = useRuntime()
  const { code } = useDictationLanguage()
  return (
    <LanguagePicker
      title={t('language.title')}
      languages={modelLibrary.getActiveModel()?.languages}
      value={code}
      onSelect={(language) => dictationSettingsStore.setState({ language })}
      onClose={onClose}
    />
  )
}
