import { getCharacterCost } from '../lexicon/characterModel'
import type { LexiconSource } from '../lexicon/LexiconSource'
import { NO_NODE, findWord } from '../lexicon/trie'
import { UNVERIFIED, hasAttribute } from '../lexicon/wordAttributes'

export const TYPED_WORD_COSTS = {
  known: -0.5,
  knownWeight: 0.9,
  unverified: 0,
  unknown: 8,
  characterWeight: 0.6,
  perCharacter: 0,
  backoffWeight: 0.3,
  derived: 4,
}

/** Shorter parts of a compound match by chance. */
const MINIMUM_COMPOUND_PART_LENGTH = 4

/** The cost of the user meaning exactly `word`, which a correction has to beat. */
export function getTypedWordCost(source: LexiconSource, word: string): number {
  const { affix, hasCompoundNouns } = source.language.rules
  return Math.min(
    getKnownWordCost(source, word),
    getUnknownWordCost(source, word),
    getKnownWordCost(source, word.replace(affix, '')) +
      TYPED_WORD_COSTS.derived,
    hasCompoundNouns ? getCompoundCost(source, word) : Infinity
  )
}

function getKnownWordCost(source: LexiconSource, word: string): number {
  const node = findWord(source.trie, word)
  if (node === NO_NODE) return Infinity
  const { known, unverified, knownWeight } = TYPED_WORD_COSTS
  return (
    (hasAttribute(source.trie, node, UNVERIFIED) ? unverified : known) +
    knownWeight * source.getCost(node)
  )
}

function getUnknownWordCost(
  { trie, languageCost, context }: LexiconSource,
  word: string
): number {
  const { unknown, characterWeight, perCharacter, backoffWeight } =
    TYPED_WORD_COSTS
  return (
    languageCost +
    unknown +
    characterWeight * getCharacterCost(trie, word) +
    perCharacter * word.length +
    backoffWeight * (context.bigrams.backoffCost + context.trigrams.backoffCost)
  )
}

/** A compound costs as much as a word derived from its rarer part. */
function getCompoundCost(source: LexiconSource, word: string): number {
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
    cost = Math.min(
      cost,
      Math.max(headCost, tailCost) + TYPED_WORD_COSTS.derived
    )
  }
  return cost
}
