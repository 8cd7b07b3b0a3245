import { MINIMUM_COMPOUND_PART_LENGTH } from '../languageRules'
import { hasCapital, isAllCapitals } from '../../utils/letterCase'
import { normalizeWord } from '../lexicon/alphabet'
import { getCharacterCost } from '../lexicon/characterModel'
import type { LexiconSource } from '../lexicon/LexiconSource'
import { NO_NODE, findWord } from '../lexicon/trie'
import type { Position } from '../position'
import { CASE_COSTS, KEEP_COSTS } from './parameters'

/** The cost of the user meaning exactly `typedText`. Infinite without a lexicon. */
export function getKeepCost(
  typedText: string,
  { context, lexiconSources }: Position
): number {
  const word = normalizeWord(typedText)
  const cost = Math.min(
    ...lexiconSources.map((source) => getWordCost(source, word))
  )
  if (isAllCapitals(typedText)) return cost - CASE_COSTS.allCapitalsDiscount
  return hasCapital(typedText) && !context.isSentenceStart
    ? cost - CASE_COSTS.capitalizedDiscount
    : cost
}

function getWordCost(source: LexiconSource, word: string): number {
  const { affix, shorthand, hasCompoundNouns } = source.language.rules
  const knownCost = getKnownWordCost(source, word)
  if (shorthand.includes(word))
    return Math.min(knownCost, source.languageCost + KEEP_COSTS.shorthand)
  if (knownCost < Infinity)
    return Math.min(knownCost, getUnknownWordCost(source, word))
  const partCost = Math.min(
    getKnownWordCost(source, word.replace(affix, '')),
    hasCompoundNouns ? getRarerPartCost(source, word) : Infinity
  )
  return Math.min(
    getUnknownWordCost(source, word),
    KEEP_COSTS.derived + KEEP_COSTS.derivedWeight * partCost
  )
}

function getKnownWordCost(source: LexiconSource, word: string): number {
  const node = findWord(source.trie, word)
  return node === NO_NODE
    ? Infinity
    : KEEP_COSTS.known + KEEP_COSTS.knownWeight * source.getCost(node)
}

function getUnknownWordCost(
  { trie, languageCost, context }: LexiconSource,
  word: string
): number {
  return (
    languageCost +
    KEEP_COSTS.unknown +
    KEEP_COSTS.perCharacter * word.length +
    KEEP_COSTS.characterWeight * getCharacterCost(trie, word) +
    KEEP_COSTS.backoffWeight *
      (context.bigrams.backoffCost + context.trigrams.backoffCost)
  )
}

/** For the best split of `word` into two known words, with or without a linking "s". */
function getRarerPartCost(source: LexiconSource, word: string): number {
  let cost = Infinity
  for (
    let index = MINIMUM_COMPOUND_PART_LENGTH;
    index <= word.length - MINIMUM_COMPOUND_PART_LENGTH;
    index++
  ) {
    const tailCost = getKnownWordCost(source, word.slice(index))
    if (tailCost === Infinity) continue
    const head = word.slice(0, index)
    const headCost = Math.min(
      getKnownWordCost(source, head),
      getKnownWordCost(source, head.replace(/s$/, ''))
    )
    cost = Math.min(cost, Math.max(headCost, tailCost))
  }
  return cost
}
