import { replaceDigitSequences } from './numberWords'
import type { DictationContext } from './types'

/** Longer names come first, so that "tiret bas" is not read as "tiret". */
const SYMBOL_NAMES = new Map<string, Record<string, string>>([
  [
    'en',
    {
      '@': 'at sign|at',
      _: 'underscore',
      '.': 'dot|period',
      '-': 'dash|hyphen',
      '/': 'forward slash|slash',
      '+': 'plus',
      ':': 'colon',
    },
  ],
  [
    'fr',
    {
      '@': 'arr?obase?|at',
      _: 'tiret (?:du )?bas|underscore',
      '.': 'point',
      '-': "tiret|trait d['’]union",
      '/': 'barre oblique|slash',
    },
  ],
  [
    'de',
    {
      '@': 'at|ät|klammeraffe',
      _: 'unterstrich',
      '.': 'punkt',
      '-': 'bindestrich|minus',
      '/': 'schrägstrich|slash',
    },
  ],
  [
    'es',
    {
      '@': 'arroba',
      _: 'gui[oó]n bajo|barra baja',
      '.': 'punto',
      '-': 'gui[oó]n',
      '/': 'barra',
    },
  ],
])

const COMMON_DOMAIN =
  /\.(com|org|net|edu|gov|info|biz|xyz|io|app|dev|co|uk|ca|fr|de|es)$/i

/** How an engine writes a spelled word: "J-O-H-N". */
const SPELLED_LETTERS = /\b[A-Z](-[A-Z]){2,}\b/gi
const FINAL_MARKS = /([^.!?。])[.!?。]+$/
/** A field that already holds the start of an address: "example.com/". */
const PARTIAL_URL = /^\S+[./]\S*$/
/** An optional scheme, and a host name or IPv4 address. */
const URL_ORIGIN = /^([a-z]+:\/\/)?([\wÀ-ÿ-]+\.)+([a-z]{2,6}|\d+)(?=$|[/:?#])/i
/** Two words, or two sentences, with only a space between them. */
const SEPARATE_WORDS = /[\wÀ-ÿ] [\wÀ-ÿ]|\S\. [A-Z]/
/** A top-level domain that is no country code. */
const LONG_DOMAIN = /\.[a-z]{3,}$/i

/** Writes spoken symbols, and removes the engine's commas and final mark. */
function replaceSymbolNames(text: string, language: string): string {
  let address = text.replace(/,/g, '').replace(FINAL_MARKS, '$1')
  for (const [symbol, names] of Object.entries(
    SYMBOL_NAMES.get(language) ?? {}
  )) {
    address = address.replace(
      new RegExp(`(^|\\s)(?:${names})(?=\\s|$)`, 'gi'),
      `$1${symbol}`
    )
  }
  return address
}

export function formatEmailAddress(text: string, language: string): string {
  const address = replaceSymbolNames(text, language).replace(
    SPELLED_LETTERS,
    (letters) => letters.replace(/-/g, '')
  )
  return replaceDigitSequences(address.toLowerCase(), language).replace(
    /\s/g,
    ''
  )
}

/** Null when `text` is no address: a browser's address bar also takes search queries. */
export function formatUrl(
  text: string,
  { language, textBefore }: DictationContext
): string | null {
  const address = replaceSymbolNames(text, language)
  const url = address.replace(/\s/g, '')
  if (PARTIAL_URL.test(textBefore ?? '')) return url.toLowerCase()

  const [origin] = URL_ORIGIN.exec(url) ?? []
  if (!origin) return null
  // Without a common domain, "what is node.js" and "polka dot dress" are queries.
  const hasSeparateWords = SEPARATE_WORDS.test(address)
  const hasUnknownSpokenDomain =
    address.includes(' . ') && LONG_DOMAIN.test(origin)
  if (
    (hasSeparateWords || hasUnknownSpokenDomain) &&
    !COMMON_DOMAIN.test(origin)
  )
    return null
  return origin.toLowerCase() + url.slice(origin.length)
}
