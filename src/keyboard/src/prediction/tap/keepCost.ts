import { MINIMUM_COMPOUND_PART_LENGTH } from '../languageRules'
import { hasCapital, isAllCapitals } from '../../utils/letterCase'
import { normalizeWord } from '../lexicon/alphabet'
import { getCharacterCost } from '../lexicon/characterModel'
import type { LexiconSource } from '../lexicon/LexiconSource'
import { NO_NODE, findWord } from '../lexicon/trie'
import { UNVERIFIED, hasAttribute } from '../lexicon/wordAttributes'
import type { Position } from '../position'
import { CASE_COSTS, CONTEXT_WEIGHT, KEEP_COSTS } from './parameters'

/** The lexicons have nearly every shorter name. */
const MINIMUM_NAME_LENGTH = 3
/** From this length, an unknown word that is one edit from a known word is usually its typo. */
const LONG_NAME_LENGTH = 8
/** The stem has three letters or more, since nearly any two letters are a lexicon entry. */
const PLURAL = /^.{3,}s$/

/** The cost of the user meaning exactly `typedText`. Infinite without a lexicon. */
export function getKeepCost(
  typedText: string,
  { context, lexiconSources }: Position
): number {
  const word = normalizeWord(typedText)
  const isCapitalized = hasCapital(typedText)
  const hasAutomaticCapital = isCapitalized && context.isSentenceStart
  const cost = Math.min(
    ...lexiconSources.map((source) =>
      getWordCost(source, word, hasAutomaticCapital)
    )
  )
  if (isAllCapitals(typedText)) return cost - CASE_COSTS.allCapitalsDiscount
  return isCapitalized && !hasAutomaticCapital
    ? cost - CASE_COSTS.capitalizedDiscount
    : cost
}

function getWordCost(
  source: LexiconSource,
  word: string,
  hasAutomaticCapital: boolean
): number {
  const knownCost = getKnownWordCost(source, word)
  if (source.language.rules.shorthand.includes(word))
    return Math.min(knownCost, source.languageCost + KEEP_COSTS.shorthand)
  const unknownCost = getUnknownWordCost(source, word)
  if (knownCost < Infinity) return Math.min(knownCost, unknownCost)
  const discount = Math.max(
    hasAutomaticCapital ? getShortNameDiscount(word) : 0,
    isPluralOfKnownWord(source, word) ? KEEP_COSTS.pluralDiscount : 0
  )
  return Math.min(unknownCost - discount, getDerivedWordCost(source, word))
}

/** The shorter a name is, the likelier it is to be one edit from a word by chance. */
function getShortNameDiscount({ length }: string): number {
  return length < MINIMUM_NAME_LENGTH
    ? 0
    : CASE_COSTS.shortNameDiscount * Math.max(LONG_NAME_LENGTH - length, 0)
}

function isPluralOfKnownWord({ trie }: LexiconSource, word: string): boolean {
  const node = PLURAL.test(word) ? findWord(trie, word.slice(0, -1)) : NO_NODE
  return node !== NO_NODE && !hasAttribute(trie, node, UNVERIFIED)
}

function getDerivedWordCost(source: LexiconSource, word: string): number {
  const { affix, hasCompoundNouns } = source.language.rules
  const partCost = Math.min(
    getKnownWordCost(source, word.replace(affix, '')),
    hasCompoundNouns ? getRarerPartCost(source, word) : Infinity
  )
  return KEEP_COSTS.derived + KEEP_COSTS.derivedWeight * partCost
}

function getKnownWordCost(source: LexiconSource, word: string): number {
  const node = findWord(source.trie, word)
  return node === NO_NODE
    ? Infinity
    : KEEP_COSTS.known +
        KEEP_COSTS.knownWeight * source.getCost(node, CONTEXT_WEIGHT)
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
