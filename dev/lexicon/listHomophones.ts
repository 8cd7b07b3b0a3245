import type { Pronunciation } from './sources/pronunciations'
import type { LexiconContent, LexiconWord } from './types'

/** The n-grams have too few contexts of a rarer word to tell when it is the wrong one. */
const MINIMUM_PROBABILITY = 3e-6

/**
 * The pairs of frequent words that share a pronunciation. Both are in `standardSpellings`, since
 * a variant such as "colour" is deliberate.
 */
export function listHomophones(
  words: LexiconWord[],
  pronunciations: Pronunciation[],
  standardSpellings: Set<string>
): LexiconContent['homophones'] {
  const frequentWords = new Set(
    words
      .filter(
        ({ spelling, probability }) =>
          spelling.length > 1 && probability >= MINIMUM_PROBABILITY
      )
      .map(({ spelling }) => spelling)
  )
  const wordsByPhonemes = new Map<string, string[]>()
  const pairs: LexiconContent['homophones'] = []
  for (const { word, phonemes } of pronunciations) {
    if (!frequentWords.has(word) || !standardSpellings.has(word)) continue
    const group = wordsByPhonemes.get(phonemes) ?? []
    for (const homophone of group) pairs.push([homophone, word])
    wordsByPhonemes.set(phonemes, [...group, word])
  }
  return pairs
}
