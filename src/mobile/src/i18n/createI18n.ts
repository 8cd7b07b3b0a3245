import { createInstance } from 'i18next'
import type { i18n as I18n } from 'i18next'
import { getLanguageCode } from '@/utils/getLanguageCode'
import { resources } from './resources'

/** Its `language` keeps the region (`en-GB`), which decides the date and number formats. */
export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: languageTags.find((tag) => getLanguageCode(tag) in resources) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  })
  return i18n
}
