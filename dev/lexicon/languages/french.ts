import { filterCorrectSpellings } from '../sources/hunspell'
import type { LexiconWord } from '../types'
import { listCheckedWords } from './checkedWords'
import { listUnlistedWords } from './unlistedWords'

/** wordfreq counts "l'eau" as "l" and "eau". */
const ELIDED_WORDS = ['l', 'd', 'c', 'qu', 'j', 'n', 's', 'm', 't']
/** The spelling list also accepts these as nouns ("l'est", "d'a"), which their frequency is not. */
const RARE_ELISION =
  /^(?:[ld]'(?:est|ai|as|à|au|aux|ou|où)|d'(?:a|été)|l'(?:un|une|on|en)|[mt]'(?:est|y)|n'en)$/
const RARE_ELISION_SHARE = 0.08

export function listFrenchWords(
  frequencies: Map<string, number>
): LexiconWord[] {
  const wordFrequencies = new Map(
    [...frequencies].filter(([word]) => !ELIDED_WORDS.includes(word))
  )
  const words = listCheckedWords('fr', wordFrequencies)
  const vowelWords = words.filter(({ spelling }) =>
    /^[aeiouyhàâéèêîôœ]/i.test(spelling)
  )
  const elisions = ELIDED_WORDS.flatMap((word) =>
    listElisions(word, frequencies.get(word) ?? 0, vowelWords)
  )
  const listedWords = [...words, ...elisions]
  return [...listedWords, ...listUnlistedWords(wordFrequencies, listedWords)]
}

/** Shares an elided word's probability among the words that may follow it. */
function listElisions(
  elidedWord: string,
  probability: number,
  vowelWords: LexiconWord[]
): LexiconWord[] {
  const candidates = vowelWords.map((word) => {
    const spelling = `${elidedWord}'${word.spelling}`
    return {
      ...word,
      spelling,
      probability:
        word.probability *
        (RARE_ELISION.test(spelling) ? RARE_ELISION_SHARE : 1),
    }
  })
  const correctSpellings = filterCorrectSpellings(
    'fr',
    candidates.map(({ spelling }) => spelling)
  )
  const elisions = candidates.filter(({ spelling }) =>
    correctSpellings.has(spelling)
  )
  const total = elisions.reduce((sum, word) => sum + word.probability, 0)
  return elisions.map((word) => ({
    ...word,
    probability: (probability * word.probability) / total,
  }))
}
