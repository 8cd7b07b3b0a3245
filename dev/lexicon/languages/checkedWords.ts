import {
  capitalizeWord,
  removeAccents,
} from '@orbquill/keyboard/utils/letterCase'
import { filterCorrectSpellings } from '../sources/hunspell'
import type { LexiconWord } from '../types'
import { discountBareForms } from './discountBareForms'

/** An estimate for informal text, where "tambien" often stands for "también". */
const ACCENT_OMISSION_RATE = 0.1

/** The words of `frequencies` that the spelling list accepts, with the fewest capitals that it allows. */
export function listCheckedWords(
  language: 'fr' | 'es',
  frequencies: Map<string, number>
): LexiconWord[] {
  const correctSpellings = filterCorrectSpellings(
    language,
    [...frequencies.keys()].flatMap(listCases)
  )
  return [
    ...discountBareForms(frequencies, removeAccents, ACCENT_OMISSION_RATE),
  ].flatMap(([word, probability]) => {
    const spelling = listCases(word).find((candidate) =>
      correctSpellings.has(candidate)
    )
    if (spelling === undefined) return []
    const isAbbreviation = word.length <= 2 || spelling === word.toUpperCase()
    return {
      spelling,
      probability,
      isAlsoLowerCase: isAbbreviation,
      isVerified: true,
    }
  })
}

function listCases(word: string): string[] {
  return [word, capitalizeWord(word), word.toUpperCase()]
}
