import { capitalizeWord } from '@orbquill/keyboard/utils/letterCase'
import { filterCorrectSpellings } from '../sources/hunspell'
import type { LexiconWord } from '../types'

/** The words of `frequencies` that the spelling list accepts, with the fewest capitals that it allows. */
export function listCheckedWords(
  language: 'fr' | 'es',
  frequencies: Map<string, number>
): LexiconWord[] {
  const correctSpellings = filterCorrectSpellings(
    language,
    [...frequencies.keys()].flatMap(listCases)
  )
  return [...frequencies].flatMap(([word, probability]) => {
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
