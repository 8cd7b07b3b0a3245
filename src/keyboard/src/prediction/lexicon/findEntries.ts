import type { Candidate } from '../candidates'
import { compareCosts } from '../costs'
import type { LexiconSource } from './LexiconSource'
import { COST_STEP, NO_NODE, findWord } from './trie'
import { ALSO_LOWER_CASE, UNVERIFIED, hasAttribute } from './wordAttributes'

export interface LexiconEntry extends Candidate {
  unigramCost: number
  isAlsoLowerCase: boolean
  isVerified: boolean
  isOffensive: boolean
}

/** The word's entry in each lexicon that has it, the likeliest first. */
export function findEntries(
  sources: LexiconSource[],
  normalizedWord: string
): LexiconEntry[] {
  const entries = []
  for (const source of sources) {
    const node = findWord(source.trie, normalizedWord)
    if (node === NO_NODE) continue
    entries.push({
      spelling: source.getSpelling(node),
      cost: source.getCost(node),
      unigramCost: source.trie.wordCosts[node] * COST_STEP,
      isAlsoLowerCase: hasAttribute(source.trie, node, ALSO_LOWER_CASE),
      isVerified: !hasAttribute(source.trie, node, UNVERIFIED),
      isOffensive: source.isOffensive(node),
    })
  }
  return entries.sort(compareCosts)
}
