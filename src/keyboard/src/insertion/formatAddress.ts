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
      '-': 'tiret',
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

/** Writes spoken symbols, and removes the engine's commas and final mark. */
function replaceSymbolNames(text: string, language: string): string {
  let address = text.replace(/,/g, '').replace(/([^.!?。])[.!?。]+$/, '$1')
  for (const [symbol, names] of Object.entries(
    SYMBOL_NAMES.get(language) ?? {}
  )) {
    address = address.replace(
      new RegExp(`(^|\\s)(?:${names})(?=\\s|$)`, 'gi'),
      symbol
    )
  }
  return address
}

export function formatEmailAddress(text: string, language: string): string {
  return replaceSymbolNames(text, language).replace(/\s/g, '').toLowerCase()
}

/** Null when `text` is no address: a browser's address bar also takes search queries. */
export function formatUrl(
  text: string,
  { language, textBefore }: DictationContext
): string | null {
  const address = replaceSymbolNames(text, language)
  const url = address.replace(/\s/g, '')
  if (/^\S+[./]\S*$/.test(textBefore ?? '')) return url.toLowerCase()

  const [origin] =
    /^([a-z]+:\/\/)?([\wÀ-ÿ-]+\.)+([a-z]{2,6}|\d+)(?=$|[/:?#])/i.exec(url) ?? []
  // Words between the symbols, as in "what is node.js", are a query unless a common domain ends them.
  const hasSeparateWords = /[\wÀ-ÿ] [\wÀ-ÿ]|\. [A-Z]/.test(address)
  if (
    !origin ||
    (hasSeparateWords &&
      !/\.(com|org|net|edu|gov|io|app|dev|co|uk|ca|fr|de|es)$/i.test(origin))
  )
    return null
  return origin.toLowerCase() + url.slice(origin.length)
}
