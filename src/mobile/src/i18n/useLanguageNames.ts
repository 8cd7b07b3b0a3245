import { useTranslation } from 'react-i18next'

/** Returns a function from an ISO 639 code to its name in the interface language. */
export function useLanguageNames(): (code: string) => string {
  const { t } = useTranslation('languages')
  return (code) => t(code, { defaultValue: code })
}
