import { filterCorrectSpellings } from '../sources/hunspell'
import { readWordList } from '../sources/readWordList'
import type { LexiconWord } from '../types'
import { listCheckedWords } from './checkedWords'
import { listUnlistedWords } from './unlistedWords'

/**
 * wordfreq counts "l'eau" as "l" and "eau". These are estimates of how often a word follows
 * each elided word, where the spelling list allows it to.
 */
const ELISION_SHARES = new Map([
  ['l', 0.25],
  ['d', 0.12],
  ['s', 0.1],
  ['j', 0.08],
  ['n', 0.04],
  ['m', 0.03],
  ['t', 0.02],
])

/** The spelling list lets any word be a noun ("l'avec"), so above this a list names the elisions. */
const FUNCTION_WORD_PROBABILITY = 2.5e-4
/** That of "c'est". The list's other entries follow Zipf's law. */
const FIRST_ELISION_PROBABILITY = 6e-3

export function listFrenchWords(
  frequencies: Map<string, number>
): LexiconWord[] {
  const wordFrequencies = new Map(
    [...frequencies].filter(([word]) => !/^(?:[cdjlmnst]|qu)$/.test(word))
  )
  const words = listCheckedWords('fr', wordFrequencies)
  const listedWords = [
    ...words,
    ...deriveElisions(words),
    ...readFrequentElisions(),
  ]
  return [...listedWords, ...listUnlistedWords(wordFrequencies, listedWords)]
}

function deriveElisions(words: LexiconWord[]): LexiconWord[] {
  const candidates = words
    .filter(
      ({ spelling, probability }) =>
        probability < FUNCTION_WORD_PROBABILITY &&
        /^[aeiouyhàâéèêîôœ]./i.test(spelling)
    )
    .flatMap((word) =>
      Array.from(ELISION_SHARES, ([elidedWord, share]) => ({
        ...word,
        spelling: `${elidedWord}'${word.spelling}`,
        probability: word.probability * share,
      }))
    )
  const correctSpellings = filterCorrectSpellings(
    'fr',
    candidates.map(({ spelling }) => spelling)
  )
  return candidates.filter(({ spelling }) => correctSpellings.has(spelling))
}

function readFrequentElisions(): LexiconWord[] {
  return readWordList('fr.elisions').map((spelling, index) => ({
    spelling,
    probability: FIRST_ELISION_PROBABILITY / (index + 1),
    isAlsoLowerCase: false,
    isVerified: true,
  }))
}
