import { isInAlphabet } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { readScowl } from '../sources/scowl'
import type { LexiconWord, TrigramModel } from '../types'
import { discountBareForms } from './discountBareForms'
import { MAXIMUM_VERIFIED_LEVEL, chooseEnglishCase } from './englishCase'
import { createTypoDetector } from './typos'

/** The trigram model's text is largely conversation, and wordfreq's is largely writing. */
const TRIGRAM_MODEL_SHARE = 0.35
/** Half the probability of wordfreq's rarest words. */
const UNSEEN_WORD_PROBABILITY = 5e-9
/** SCOWL's words up to this level are included even when no text has them. */
const MAXIMUM_UNSEEN_LEVEL = 50
/** Up to this level, SCOWL's words come from dictionaries. Above it, only its names are reliable. */
const MAXIMUM_DICTIONARY_LEVEL = 80
const LISTED_NAME = /^[A-Z][a-z]{3}/
/** The less reliable a word's list is, the more text must use it. Rare possessives follow a rule. */
const MINIMUM_PROBABILITIES = {
  verified: 1e-8,
  name: 2e-8,
  dictionary: 3e-8,
  unlisted: 5e-8,
  possessive: 1e-7,
}
/** Web text has "dont" once for every 30 "don't". This also covers sloppier contractions. */
const APOSTROPHE_OMISSION_RATE = 0.06
/** "a lot" is 80 times as frequent as "alot"; real compounds are closer to their two words. */
const MISSED_SPACE_RATIO = 8

export function listEnglishWords(
  writtenFrequencies: Map<string, number>,
  model: TrigramModel
): LexiconWord[] {
  const scowl = readScowl()
  const frequencies = discountBareForms(
    mixFrequencies(writtenFrequencies, model),
    (word) => word.replace("'", ''),
    APOSTROPHE_OMISSION_RATE
  )
  const isProbableTypo = createTypoDetector(frequencies)
  const identifiers = new Map(model.words.map((word, index) => [word, index]))

  const words: LexiconWord[] = []
  for (const word of new Set([...frequencies.keys(), ...scowl.keys()])) {
    const probability = frequencies.get(word) ?? UNSEEN_WORD_PROBABILITY
    const { spelling, level } = scowl.get(word)?.[0] ?? {
      spelling: word,
      level: Infinity,
    }
    if (probability < getMinimumProbability(spelling, level)) continue
    const isListed =
      level <= MAXIMUM_DICTIONARY_LEVEL || LISTED_NAME.test(spelling)
    if (!isListed && isProbableTypo(word)) continue
    const isVerified = level <= MAXIMUM_VERIFIED_LEVEL
    const isMissedSpace =
      !isVerified &&
      !LISTED_NAME.test(spelling) &&
      getSplitProbability(word, model, identifiers) >
        MISSED_SPACE_RATIO * probability
    if (isMissedSpace) continue
    words.push({
      ...chooseEnglishCase(word, probability, scowl),
      probability,
      isVerified,
    })
  }
  return words
}

function getMinimumProbability(spelling: string, level: number): number {
  if (spelling.endsWith("'s")) return MINIMUM_PROBABILITIES.possessive
  if (level <= MAXIMUM_UNSEEN_LEVEL) return 0
  if (level <= MAXIMUM_VERIFIED_LEVEL) return MINIMUM_PROBABILITIES.verified
  if (LISTED_NAME.test(spelling)) return MINIMUM_PROBABILITIES.name
  return level <= MAXIMUM_DICTIONARY_LEVEL
    ? MINIMUM_PROBABILITIES.dictionary
    : MINIMUM_PROBABILITIES.unlisted
}

function mixFrequencies(
  writtenFrequencies: Map<string, number>,
  model: TrigramModel
): Map<string, number> {
  const frequencies = new Map(writtenFrequencies)
  model.words.forEach((word, index) => {
    if (!isInAlphabet(word) || /^\W|\W$/.test(word)) return
    const probability = model.unigramProbabilities[index]
    // wordfreq splits words at hyphens, so only the model has those.
    const writtenProbability =
      writtenFrequencies.get(word) ?? (word.includes('-') ? probability : 0)
    frequencies.set(
      word,
      TRIGRAM_MODEL_SHARE * probability +
        (1 - TRIGRAM_MODEL_SHARE) * writtenProbability
    )
  })
  return frequencies
}

/** The probability of the likeliest two words that spell `word` when joined. */
function getSplitProbability(
  word: string,
  model: TrigramModel,
  identifiers: Map<string, number>
): number {
  let probability = 0
  for (let index = 1; index < word.length - 1; index++) {
    const first = identifiers.get(word.slice(0, index))
    const second = identifiers.get(word.slice(index))
    if (first === undefined || second === undefined) continue
    const conditional = model.bigrams[first].probabilities.get(second) ?? 0
    probability = Math.max(
      probability,
      model.unigramProbabilities[first] * conditional
    )
  }
  return probability
}
