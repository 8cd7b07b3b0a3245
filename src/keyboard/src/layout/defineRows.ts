import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { getAlternatives } from './alternatives'
import { defineKeypadRows, isKeypadField } from './defineKeypadRows'
import {
  defineFunctionKey,
  definePageKey,
  defineTextKey,
  ROW_WIDTH,
} from './keyDefinitions'
import type {
  FunctionKeyType,
  KeyDefinition,
  LayoutOptions,
  Page,
} from './types'

const LETTER_ROWS: Record<KeyboardLanguage, string[]> = {
  en: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  fr: ['azertyuiop', 'qsdfghjklm', "wxcvbn'"],
  de: ['qwertzuiopü', 'asdfghjklöä', 'yxcvbnm'],
  es: ['qwertyuiop', 'asdfghjklñ', 'zxcvbnm'],
}
const DIGITS = '1234567890'
const COUNTRY_DOMAINS: Record<KeyboardLanguage, string> = {
  en: '.co.uk',
  fr: '.fr',
  de: '.de',
  es: '.es',
}

function defineSymbolKeys(
  symbols: string,
  language: KeyboardLanguage
): KeyDefinition[] {
  return [...symbols].map((symbol) =>
    defineTextKey(symbol, 'fill', getAlternatives(symbol, language))
  )
}

/** The space bar of the letter page and the punctuation on both sides of it. */
function defineSpaceGroup(options: LayoutOptions): KeyDefinition[] {
  const { fieldType, language } = options
  const space = defineFunctionKey('space', 'fill')
  if (fieldType === 'email' || fieldType === 'url') {
    const domains = ['.com', COUNTRY_DOMAINS[language], '.org', '.net', '.edu']
    return [
      defineTextKey(fieldType === 'email' ? '@' : '/', 1, [...'-_:+']),
      space,
      defineTextKey('.', 1, domains),
      ...(fieldType === 'url' ? [defineTextKey('.com', 1.4, domains)] : []),
    ]
  }
  const period = defineTextKey('.', 1, [
    ...(language === 'es' ? ',?¿!¡:;' : ",?!'-:;"),
  ])
  if (options.isWide) return [defineTextKey(',', 1), space, period]
  // With both extra keys, a period would leave the space bar too short.
  return options.hasGlobeKey && options.hasLanguageKey
    ? [space]
    : [space, period]
}

function defineBottomRow(page: Page, options: LayoutOptions): KeyDefinition[] {
  const { fieldType, hasGlobeKey, hasLanguageKey } = options
  const switchKeyTypes: FunctionKeyType[] = []
  if (hasGlobeKey) switchKeyTypes.push('globe')
  if (fieldType === 'text' || fieldType === 'search')
    switchKeyTypes.push('emoji')
  if (hasLanguageKey) switchKeyTypes.push('language')
  const switchKeyWidth = switchKeyTypes.length > 1 || options.isWide ? 1 : 1.25
  return [
    definePageKey(page === 'letters' ? 'symbols' : 'letters', 1.25),
    ...switchKeyTypes.map((type) => defineFunctionKey(type, switchKeyWidth)),
    ...(page === 'letters'
      ? defineSpaceGroup(options)
      : [defineFunctionKey('space', 'fill')]),
    defineFunctionKey('return', 1.5),
  ]
}

function defineLetterRows({
  language,
  hasNumberRow,
}: LayoutOptions): KeyDefinition[][] {
  const letterWidth = ROW_WIDTH / LETTER_ROWS[language][0].length
  const [topRow, middleRow, lowerRow] = LETTER_ROWS[language].map((letters) =>
    [...letters].map((letter) =>
      defineTextKey(
        letter,
        letterWidth,
        getAlternatives(letter, language),
        true
      )
    )
  )
  return [
    ...(hasNumberRow ? [defineSymbolKeys(DIGITS, language)] : []),
    topRow,
    middleRow,
    [
      defineFunctionKey('shift', 'fill'),
      ...lowerRow,
      defineFunctionKey('backspace', 'fill'),
    ],
  ]
}

function defineSymbolRows(
  page: Page,
  { language }: LayoutOptions
): KeyDefinition[][] {
  const [localCurrency, otherCurrency] = language === 'en' ? '$€' : '€$'
  const rows =
    page === 'symbols'
      ? [DIGITS, `-/:;()${localCurrency}&@"`]
      : ['[]{}#%^*+=', `_\\|~<>${otherCurrency}£¥•`]
  return [
    ...rows.map((symbols) => defineSymbolKeys(symbols, language)),
    [
      definePageKey(page === 'symbols' ? 'more-symbols' : 'symbols', 1.5),
      ...defineSymbolKeys(language === 'es' ? ".,¿?¡!'" : ".,?!'", language),
      defineFunctionKey('backspace', 1.5),
    ],
  ]
}

export function defineRows(
  page: Page,
  options: LayoutOptions
): KeyDefinition[][] {
  if (isKeypadField(options.fieldType)) {
    return defineKeypadRows(options)
  }
  const rows =
    page === 'letters'
      ? defineLetterRows(options)
      : defineSymbolRows(page, options)
  return [...rows, defineBottomRow(page, options)]
}
