import { replaceNumberWords } from './numberWords'

const DECIMAL_COMMA_LANGUAGES = ['fr', 'de', 'es']
const DECIMAL_WORD = /(^|\d )(?:point|dot|virgule|komma|coma|punto) (?=\d)/
const NEGATIVE_SIGN = /(^|\s)(-|minus|negative|moins|menos) ?$/
/** Digits alone would misstate a number that has one of these words. */
const UNSUPPORTED_QUANTITY = /[mb]illi?[oó]n|milliard|half|demi|halb|medio/
/** Captures the text before the digits, and the digits with their separators. */
const SINGLE_NUMBER = /^(\D*?)(\.?\d(?:[\d\s.,:/-]*\d)?)\D*$/
/** What an engine writes between spoken digits: "1, 2, 3", "1-2-3". */
const DIGIT_GROUP_SEPARATOR = /[.,]?\s|-/g
/** The period of "1.234", but not of "0.234" or "1.5". */
const THOUSANDS_PERIOD = /(?<!^0)\.(?=\d{3}(\D|$))/g
const INTERNATIONAL_PREFIX = /^\D*(\+|plus|más)/

/** Null when `text` is not one number or one sequence of digits. */
export function formatNumber(text: string, language: string): string | null {
  const hasDecimalComma = DECIMAL_COMMA_LANGUAGES.includes(language)
  const numericText = replaceNumberWords(text, language).replace(
    DECIMAL_WORD,
    (_match, digit: string) =>
      (digit.trim() || '0') + (hasDecimalComma ? ',' : '.')
  )
  const [, prefix, digits] = SINGLE_NUMBER.exec(numericText) ?? []
  if (!digits || UNSUPPORTED_QUANTITY.test(numericText)) return null

  const number = digits.replace(DIGIT_GROUP_SEPARATOR, '')
  const sign = NEGATIVE_SIGN.test(prefix) ? '-' : ''
  if (hasDecimalComma) return sign + number.replace(THOUSANDS_PERIOD, '')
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
  return INTERNATIONAL_PREFIX.test(numericText) ? `+${digits}` : digits
}
