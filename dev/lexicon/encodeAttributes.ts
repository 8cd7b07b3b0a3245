import { normalizeWord } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import type { Lexicon } from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import { findWord, type Trie } from '@orbquill/keyboard/prediction/lexicon/trie'
import {
  ALSO_LOWER_CASE,
  CASE_INDEX_BITS,
  OFFENSIVE,
  UNVERIFIED,
} from '@orbquill/keyboard/prediction/lexicon/wordAttributes'
import type { LexiconContent, LexiconWord } from './types'

const NO_CAPITAL_MASK = 0
const FIRST_CAPITAL_MASK = 1

export function encodeAttributes(
  { words, isOffensive }: LexiconContent,
  trie: Trie
): Pick<Lexicon, 'attributes' | 'caseMasks'> {
  const caseMasks = selectCaseMasks(words)
  const attributes = new Uint8Array(trie.symbols.length)
  for (const { spelling, isAlsoLowerCase, isVerified } of words) {
    const word = normalizeWord(spelling)
    const caseMask = getCaseMask(spelling)
    attributes[findWord(trie, word)] =
      caseMasks.indexOf(
        caseMasks.includes(caseMask) ? caseMask : caseMask & FIRST_CAPITAL_MASK
      ) |
      (isAlsoLowerCase ? ALSO_LOWER_CASE : 0) |
      (isVerified ? 0 : UNVERIFIED) |
      (isOffensive(word) ? OFFENSIVE : 0)
  }
  return { attributes, caseMasks: Uint32Array.from(caseMasks) }
}

function getCaseMask(spelling: string): number {
  return [...spelling].reduce(
    (mask, character, index) =>
      character === character.toLowerCase() ? mask : mask | (1 << index),
    0
  )
}

/** The most used patterns of capitals. A word with another pattern keeps only its first capital. */
function selectCaseMasks(words: LexiconWord[]): number[] {
  // These initial weights rank the two fallback masks above any sum of probabilities.
  const weights = new Map([
    [NO_CAPITAL_MASK, 2],
    [FIRST_CAPITAL_MASK, 1],
  ])
  for (const { spelling, probability } of words) {
    const caseMask = getCaseMask(spelling)
    weights.set(caseMask, (weights.get(caseMask) ?? 0) + probability)
  }
  return [...weights]
    .sort(([, first], [, second]) => second - first)
    .slice(0, CASE_INDEX_BITS + 1)
    .map(([caseMask]) => caseMask)
}
