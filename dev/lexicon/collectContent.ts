import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import {
  MAXIMUM_WORD_LENGTH,
  isInAlphabet,
  normalizeWord,
} from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { listEnglishWords } from './languages/english'
import { listFrenchWords } from './languages/french'
import { listGermanWords } from './languages/german'
import { listSpanishWords } from './languages/spanish'
import { findOffensiveWords } from './offensiveWords'
import { readWordList } from './sources/readWordList'
import { readSphinxModel } from './sources/sphinxModel'
import { foldWord, readWordFrequencies } from './sources/wordFrequencies'
import type { LexiconContent, LexiconWord, TrigramModel } from './types'

const WORD_LISTERS = {
  en: listEnglishWords,
  fr: listFrenchWords,
  de: listGermanWords,
  es: listSpanishWords,
}

export const EMPTY_MODEL: TrigramModel = {
  words: [],
  unigramProbabilities: [],
  bigrams: [],
  trigrams: [],
}

/** An addition is everyday language, however rare or new it is in the sources. */
const MINIMUM_ADDITION_PROBABILITY = 2e-6
/** wordfreq splits at hyphens, so "peut-être" gets this share of its rarest part. */
const HYPHENATED_SHARE = 0.1

export function collectContent(
  language: KeyboardLanguage,
  maximumWordCount: number
): LexiconContent {
  const frequencies = readWordFrequencies(language)
  const trigramModel = language === 'en' ? readSphinxModel() : EMPTY_MODEL
  const wordsByKey = new Map(
    WORD_LISTERS[language](frequencies, trigramModel).map((word) => [
      normalizeWord(word.spelling),
      word,
    ])
  )
  for (const spelling of readWordList(`${language}.additions`)) {
    const key = normalizeWord(spelling)
    const existing = wordsByKey.get(key)
    const probability = Math.max(
      existing?.probability ?? estimateProbability(spelling, frequencies),
      MINIMUM_ADDITION_PROBABILITY
    )
    wordsByKey.delete(foldWord(spelling))
    wordsByKey.set(key, {
      spelling,
      probability,
      isAlsoLowerCase: existing?.spelling === key && existing.isVerified,
      isVerified: true,
    })
  }

  const entries = [...wordsByKey]
    .filter(([key]) => isInAlphabet(key) && key.length <= MAXIMUM_WORD_LENGTH)
    .sort(([, first], [, second]) => second.probability - first.probability)
    .slice(0, maximumWordCount)
  return {
    words: entries.map(([, word]) => word),
    offensiveWords: findOffensiveWords(
      language,
      entries.map(([key]) => key)
    ),
    trigramModel,
  }
}

function estimateProbability(
  spelling: string,
  frequencies: Map<string, number>
): number {
  const parts = foldWord(spelling).split('-')
  const probability = Math.min(
    ...parts.map((part) => frequencies.get(part) ?? 0)
  )
  return parts.length > 1 ? probability * HYPHENATED_SHARE : probability
}
