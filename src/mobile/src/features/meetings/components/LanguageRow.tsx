import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/Row'
import { LanguagePicker } from '@/features/dictation/components/LanguagePicker'
import {
  AUTO_LANGUAGE,
  resolveLanguage,
} from '@/features/dictation/dictationSettings'
import { useLanguageNames } from '@/i18n/useLanguageNames'

interface LanguageRowProps {
  /** The languages of the model that will transcribe. */
  languages: string[]
  language: string
  onSelect(language: string): void
}

export function LanguageRow({
  languages,
  language,
  onSelect,
}: LanguageRowProps): ReactElement {
  const { t } = useTranslation(['meetings', 'dictation'])
  const getLanguageName = useLanguageNames()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const code = resolveLanguage(language, { languages })
  return (
    <>
      <Row
        icon="globe"
        title={t('language')}
        subtitle={
          code === AUTO_LANGUAGE
            ? t('dictation:language.auto')
            : getLanguageName(code)
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LanguagePicker
          title={t('language')}
          languages={languages}
          value={code}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
