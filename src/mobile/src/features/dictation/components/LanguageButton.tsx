import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { AUTO_LANGUAGE } from '../dictationSettings'
import { useDictationLanguage } from '../hooks/useDictationLanguage'
import { LanguageSheet } from './LanguageSheet'

export function LanguageButton(): ReactElement {
  const { t } = useTranslation('dictation')
  const { code, name } = useDictationLanguage()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <Button
        variant="secondary"
        icon="globe"
        label={
          code === AUTO_LANGUAGE ? t('language.autoShort') : code.toUpperCase()
        }
        accessibilityLabel={t('language.current', { language: name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
