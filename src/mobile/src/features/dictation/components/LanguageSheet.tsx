import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components/OptionSheet'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AUTO_LANGUAGE } from '../dictationSettings'
import { useDictationLanguage } from '../hooks/useDictationLanguage'

/** Lists the active model's languages, with the current one and the phone's own first. */
export function LanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, i18n } = useTranslation('dictation')
  const { dictationSettingsStore, modelLibrary, services } = useRuntime()
  const getLanguageName = useLanguageNames()
  const currentCode = useDictationLanguage().code

  const phoneCodes = services.device.languageTags.map(
    (tag) => tag.split('-')[0]
  )
  const preferredCodes = [currentCode, ...phoneCodes]
  const supportedCodes =
    modelLibrary.getActiveModel()?.languages ?? preferredCodes
  const collator = new Intl.Collator(i18n.language)
  const options = [...new Set(supportedCodes)]
    .filter((code) => code !== AUTO_LANGUAGE)
    .map((code) => ({ value: code, label: getLanguageName(code) }))
    .sort((left, right) => collator.compare(left.label, right.label))

  return (
    <OptionSheet
      title={t('language.title')}
      options={[
        {
          value: AUTO_LANGUAGE,
          label: t('language.auto'),
          description: t('language.autoHint'),
        },
        ...options.filter(({ value }) => preferredCodes.includes(value)),
        ...options.filter(({ value }) => !preferredCodes.includes(value)),
      ]}
      value={currentCode}
      onSelect={(language) => dictationSettingsStore.setState({ language })}
      onClose={onClose}
    />
  )
}
