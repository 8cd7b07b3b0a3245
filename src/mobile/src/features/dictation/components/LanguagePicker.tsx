import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components/OptionSheet'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useServices } from '@/runtime/RuntimeContext'
import { getLanguageCode } from '@/utils/getLanguageCode'
import { AUTO_LANGUAGE } from '../dictationSettings'

interface LanguagePickerProps {
  title: string
  /** A model's languages; undefined when no model is installed. */
  languages: string[] | undefined
  value: string
  onSelect(language: string): void
  onClose(): void
}

/** Lists detection first, then the current language and the phone's own, then the others. */
export function LanguagePicker({
  languages,
  ...sheetProps
}: LanguagePickerProps): ReactElement {
  const { t, i18n } = useTranslation('dictation')
  const { device } = useServices()
  const getLanguageName = useLanguageNames()

  const phoneCodes = device.languageTags.map(getLanguageCode)
  const preferredCodes = [sheetProps.value, ...phoneCodes]
  const collator = new Intl.Collator(i18n.language)
  const options = [...new Set(languages ?? preferredCodes)]
    .filter((code) => code !== AUTO_LANGUAGE)
    .map((code) => ({ value: code, label: getLanguageName(code) }))
    .sort((left, right) => collator.compare(left.label, right.label))

  return (
    <OptionSheet
      {...sheetProps}
      options={[
        {
          value: AUTO_LANGUAGE,
          label: t('language.auto'),
          description: t('language.autoHint'),
        },
        ...options.filter(({ value }) => preferredCodes.includes(value)),
        ...options.filter(({ value }) => !preferredCodes.includes(value)),
      ]}
    />
  )
}
