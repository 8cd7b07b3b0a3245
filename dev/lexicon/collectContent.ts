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
import { listHomophones } from './listHomophones'
import { readOffensiveWords } from './offensiveWords'
import { readPronunciations } from './sources/pronunciations'
import { readWordList } from './sources/readWordList'
import { readStandardSpellings } from './sources/scowl'
import { readSphinxModel } from './sources/sphinxModel'
import { foldWord, readWordFrequencies } from './sources/wordFrequencies'
import { EMPTY_MODEL, type LexiconContent, type LexiconWord } from './types'

const WORD_LISTERS = {
  en: listEnglishWords,
  fr: listFrenchWords,
  de: listGermanWords,
  es: listSpanishWords,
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

  const words = [...wordsByKey]
    .filter(([key]) => isInAlphabet(key) && key.length <= MAXIMUM_WORD_LENGTH)
    .map(([, word]) => word)
    .sort((first, second) => second.probability - first.probability)
    .slice(0, maximumWordCount)
  const offensiveWords = readOffensiveWords(language)
  return {
    words: [...words, ...listMissingWords(offensiveWords.words, words)],
    isOffensive: offensiveWords.isOffensive,
    homophones:
      language === 'en'
        ? listHomophones(words, readPronunciations(), readStandardSpellings())
        : [],
    trigramModel,
  }
}

/** An offensive word must be in the lexicon to be left alone, however rare it is. */
function listMissingWords(
  requiredWords: string[],
  words: LexiconWord[]
): LexiconWord[] {
  const keys = new Set(words.map(({ spelling }) => normalizeWord(spelling)))
  const { probability } = words[words.length - 1]
  return requiredWords
    .filter((word) => !keys.has(word))
    .map((spelling) => ({
      spelling,
      probability,
      isAlsoLowerCase: true,
      isVerified: false,
    }))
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
