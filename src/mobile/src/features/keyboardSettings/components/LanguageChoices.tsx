import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import {
  LANGUAGE_NAMES,
  selectSupportedLanguages,
} from '@orbquill/keyboard/i18n/languages'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ChoiceRow } from '@/components/ChoiceRow'
import { RowGroup } from '@/components/RowGroup'
import { useRuntime } from '@/runtime/RuntimeContext'

export function LanguageChoices(): ReactElement {
  const { t } = useTranslation('keyboardSettings')
  const { keyboardSettings, services, toasts } = useRuntime()
  const chosenLanguages = useStore(
    keyboardSettings.store,
    (state) => state.typingOptions.languages
  )
  const languages =
    chosenLanguages.length > 0
      ? chosenLanguages
      : selectSupportedLanguages(services.device.languageTags)

  function toggleLanguage(language: KeyboardLanguage): void {
    const newLanguages = languages.includes(language)
      ? languages.filter((other) => other !== language)
      : [...languages, language]
    if (newLanguages.length === 0)
      toasts.showToast({ message: t('languages.required') })
    else keyboardSettings.setTypingOption('languages', newLanguages)
  }

  return (
    <RowGroup>
      {KEYBOARD_LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          role="checkbox"
          label={LANGUAGE_NAMES[language]}
          isChecked={languages.includes(language)}
          onPress={() => toggleLanguage(language)}
        />
      ))}
    </RowGroup>
  )
}
