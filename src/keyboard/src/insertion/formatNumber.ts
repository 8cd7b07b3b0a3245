import { replaceNumberWords } from './numberWords'

const DECIMAL_COMMA_LANGUAGES = ['fr', 'de', 'es']
const DECIMAL_WORD = /(^|\d )(?:point|dot|virgule|komma|coma|punto) (?=\d)/
const NEGATIVE_SIGN = /(^|\s)(-|minus|negative|moins|menos) ?$/
/** Digits alone would misstate a number that has one of these words. */
const UNSUPPORTED_QUANTITY = /[mb]illi?[oó]n|milliard|half|demi|halb|medio/

/** Null when `text` is not one number or one sequence of digits. */
export function formatNumber(text: string, language: string): string | null {
  const hasDecimalComma = DECIMAL_COMMA_LANGUAGES.includes(language)
  const numericText = replaceNumberWords(text, language).replace(
    DECIMAL_WORD,
    (_match, digit: string) =>
      (digit.trim() || '0') + (hasDecimalComma ? ',' : '.')
  )
  const [, prefix, digits] =
    /^(\D*?)(\.?\d(?:[\d\s.,:/-]*\d)?)\D*$/.exec(numericText) ?? []
  if (!digits || UNSUPPORTED_QUANTITY.test(numericText)) return null

  const number = digits.replace(/[.,]?\s|-/g, '')
  const sign = NEGATIVE_SIGN.test(prefix) ? '-' : ''
  if (hasDecimalComma)
    return sign + number.replace(/(?<!^0)\.(?=\d{3}(\D|$))/g, '')
  return sign + (language === 'en' ? number.replace(/,/g, '') : number)
}

/** Null when `text` has no digit. */
export function formatPhoneNumber(
  text: string,
  language: string
): string | null {
  const numericText = replaceNumberWords(text, language)
    .replace(/double (\d)/g, '$1$1')
    .replace(/triple (\d)/g, '$1$1$1')
  const digits = numericText.replace(/\D/g, '')
  if (digits === '') return null
  return /^\D*(\+|plus|más)/.test(numericText) ? `+${digits}` : digits
}
