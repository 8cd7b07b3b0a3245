import { COST_STEP, type Trie } from './lexicon/trie'

/**
 * Turns `Trie.bestCosts` into a search's estimate of the cost of a prefix's word. It
 * underestimates, because the previous words usually make the intended word likelier.
 */
export const LOOKAHEAD_WEIGHT = 0.8 * COST_STEP

/** What a speller may type, and the letters that it stands for. */
export interface Respelling {
  typed: string
  intended: string
  cost: number
}

/** A set of words with their probabilities at one position in the text. */
export interface WordSource {
  trie: Trie
  /** The share of the search effort that the source receives, from 0 to 1. */
  searchShare: number
  respellings: readonly Respelling[]
  /** `contextWeight` scales the effect of the previous words on the cost. It defaults to 1. */
  getCost(node: number, contextWeight?: number): number
  getSpelling(node: number): string
  /** By how much a name's unigram cost exceeds a common name's. 0 for any other word. */
  getNameRarity(node: number): number
  isOffensive(node: number): boolean
  /** The likeliest words below `node`. */
  findCompletions(node: number): number[]
  /** The source for a second word typed without a space after the word at `node`, if any. */
  getSourceAfter(node: number): WordSource | null
  /** Whether two nouns typed without a space are one word. */
  hasCompoundNouns: boolean
}
