import { findHomophones } from '@orbquill/keyboard/prediction/lexicon/homophones'
import { openLexicon } from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import {
  findNgramContext,
  getNgramCost,
} from '@orbquill/keyboard/prediction/lexicon/ngrams'
import { findWord } from '@orbquill/keyboard/prediction/lexicon/trie'
import {
  OFFENSIVE,
  getSpelling,
  hasAttribute,
} from '@orbquill/keyboard/prediction/lexicon/wordAttributes'
import { expect, it } from 'vitest'
import { encodeLexicon } from './encodeLexicon'
import type { LexiconContent } from './types'

const createDistribution = (entries = []) => ({
  probabilities: new Map(entries),
  backoffWeight: 1,
})

/** "you" follows "see" 6 times in 10, and "soon" follows "see you" 9 times in 10. */
const CONTENT: LexiconContent = {
  words: ['see', 'sea', 'you', 'soon', 'iPhone', 'darn'].map((spelling) => ({
    spelling,
    probability: 0.1,
    isAlsoLowerCase: false,
    isVerified: true,
  })),
  isOffensive: (word) => word === 'darn',
  homophones: [['sea', 'see']],
  trigramModel: {
    words: ['see', 'you', 'soon', '</s>'],
    unigramProbabilities: [0.1, 0.1, 0.1, 0.001],
    bigrams: [
      createDistribution([[1, 0.6]]),
      createDistribution([[0, 0.11]]),
      createDistribution(),
      createDistribution(),
    ],
    trigrams: [
      new Map(),
      new Map([[0, createDistribution([[2, 0.9]])]]),
      new Map(),
      new Map(),
    ],
  },
}

const file = encodeLexicon(CONTENT, 100_000)
const lexicon = openLexicon(file)

it('restores the case of a word', () => {
  expect(getSpelling(lexicon, findWord(lexicon, 'iphone'))).toBe('iPhone')
})

it('marks only the offensive words', () => {
  expect(
    ['darn', 'see'].filter((word) =>
      hasAttribute(lexicon, findWord(lexicon, word), OFFENSIVE)
    )
  ).toEqual(['darn'])
})

it.each([
  ['a trigram', 'see you soon', 0.9],
  ['a bigram', 'soon see you', 0.6],
  ['a word by backoff', 'soon see darn', (0.1 * 0.4) / 0.9],
  ['a word after an unknown one', 'see unknown you', 0.1],
])('gives %s its probability', (_, text, expected) => {
  const [first, second, third] = text
    .split(' ')
    .map((word) => findWord(lexicon, word))

  const cost = getNgramCost(
    lexicon,
    findNgramContext(lexicon, first, second),
    third
  )

  expect(cost).toBeCloseTo(-Math.log(expected), 1)
})

it.each([
  ['see', 'sea'],
  ['sea', 'see'],
])('finds the homophone of "%s"', (word, expected) => {
  expect(findHomophones(lexicon, findWord(lexicon, word))).toEqual([
    findWord(lexicon, expected),
  ])
})

it('refuses words that do not fit', () => {
  expect(() => encodeLexicon(CONTENT, 1000)).toThrow(
    'more than maximumBytes 1000'
  )
})
