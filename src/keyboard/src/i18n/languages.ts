import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { de } from './de'
import { en } from './en'
import type { Labels } from './en'
import { es } from './es'
import { fr } from './fr'

export const LABELS: Record<KeyboardLanguage, Labels> = { en, fr, de, es }

export const LANGUAGE_NAMES: Record<KeyboardLanguage, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
}

/** The supported languages among the BCP 47 `tags`, in order, or English when there is none. */
export function selectSupportedLanguages(tags: string[]): KeyboardLanguage[] {
  const languages = tags.flatMap((tag) =>
    KEYBOARD_LANGUAGES.filter(
      (language) => language === tag.split('-')[0].toLowerCase()
    )
  )
  return languages.length > 0 ? [...new Set(languages)] : ['en']
}
