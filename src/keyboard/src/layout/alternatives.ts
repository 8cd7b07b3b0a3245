import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'

/** At most nine per key, so that the popup fits one row of the narrowest keyboard. */
const ALTERNATIVES: Record<string, string | undefined> = {
  a: 'àáâäæãåā',
  c: 'çćč',
  e: 'éèêëēėę',
  i: 'íîïìī',
  l: 'ł',
  n: 'ñń',
  o: 'óôöòœøõō',
  s: 'ßśšş',
  u: 'úüùûū',
  y: 'ÿý',
  z: 'žźż',
  '0': '°',
  '1': '½¼¹',
  '2': '²',
  '3': '³¾',
  '-': '–—•',
  '/': '\\',
  $: '€£¥¢₹₩',
  '€': '$£¥¢₹₩',
  '&': '§',
  '"': '“”„«»',
  "'": '’‘`',
  '.': '…',
  '?': '¿',
  '!': '¡',
  '%': '‰',
  '*': '×',
  '+': '±',
  '=': '≠≈÷',
  '#': 'ºª',
}

/** Each language's own letters, most frequent first. */
const NATIVE_LETTERS: Record<KeyboardLanguage, string> = {
  en: '',
  fr: 'éàèêçôîùûâïëœüæÿ',
  de: 'üäöß',
  es: 'óíáéñúü',
}

export function getAlternatives(
  character: string,
  language: KeyboardLanguage
): string[] {
  const alternatives = ALTERNATIVES[character] ?? ''
  const nativeLetters = [...NATIVE_LETTERS[language]].filter((letter) =>
    alternatives.includes(letter)
  )
  return [...new Set([...nativeLetters, ...alternatives])]
}
