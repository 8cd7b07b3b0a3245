import type { Lexicon } from './lexiconFile'
import { COST_STEP } from './trie'

/** Words of one class have similar neighbors: "my", "your" and "their", or "fish" and "cheese". */
export const CLASS_COUNT = 128
export const NO_CLASS = 0
/** Stored costs are shifted by this, since a likely pair of classes has a negative cost. */
export const CLASS_COST_OFFSET = 8

/**
 * How much less likely than its frequency the word at `node` is after the class of the word at
 * `lastNode`. It gives a pair that the n-grams lack the grammar of the pairs that they have.
 */
export function getClassCost(
  { wordClasses, classCosts }: Lexicon,
  lastNode: number,
  node: number
): number {
  const lastClass = wordClasses[lastNode] ?? NO_CLASS
  const wordClass = wordClasses[node] ?? NO_CLASS
  if (lastClass === NO_CLASS || wordClass === NO_CLASS) return 0
  return (
    classCosts[lastClass * CLASS_COUNT + wordClass] * COST_STEP -
    CLASS_COST_OFFSET
  )
}
