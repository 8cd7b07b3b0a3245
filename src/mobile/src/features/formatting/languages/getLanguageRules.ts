import { ENGLISH_RULES } from './english'
import { FRENCH_RULES } from './french'
import { GERMAN_RULES } from './german'
import { SPANISH_RULES } from './spanish'
import type { LanguageRules } from './types'

const RULES_BY_LANGUAGE = new Map([
  ['en', ENGLISH_RULES],
  ['fr', FRENCH_RULES],
  ['de', GERMAN_RULES],
  ['es', SPANISH_RULES],
])

/** "en" for the tags "en-GB" and "en_US". */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.toLowerCase().split(/[-_]/)[0]
}

/** Null for other languages and for `auto`: one language's filler is another's word. */
export function getLanguageRules(language: string): LanguageRules | null {
  return RULES_BY_LANGUAGE.get(getPrimaryLanguage(language)) ?? null
}
