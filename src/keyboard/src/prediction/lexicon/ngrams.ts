import type { Lexicon } from './lexiconFile'
import { COST_STEP, ROOT } from './trie'
import { getClassCost } from './wordClasses'

/** Stands for the start of a sentence in an n-gram. No word ends at the root. */
export const SENTENCE_START = ROOT

/** A packed entry is a key in its high bits and a quantized cost in its low byte. */
export const KEY_SHIFT = 8
export const COST_BITS = 0xff

/** The words stored after a context, and the cost of falling back to a shorter context. */
export interface Successors {
  entries: Uint32Array
  /** The index of `entries[0]` in its section. */
  offset: number
  backoffCost: number
}

export interface NgramContext {
  lastNode: number
  bigrams: Successors
  trigrams: Successors
}

const NO_SUCCESSORS: Successors = {
  entries: new Uint32Array(0),
  offset: 0,
  backoffCost: 0,
}

/** The index of the first entry whose key is at least `key`. */
export function findLowerBound(entries: Uint32Array, key: number): number {
  const packedKey = key << KEY_SHIFT
  let low = 0
  let high = entries.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (entries[middle] < packedKey) low = middle + 1
    else high = middle
  }
  return low
}

function findEntry(entries: Uint32Array, key: number): number {
  const index = findLowerBound(entries, key)
  return index < entries.length && entries[index] >>> KEY_SHIFT === key
    ? index
    : -1
}

function findSuccessors(
  contexts: Uint32Array,
  offsets: Uint32Array,
  entries: Uint32Array,
  key: number
): Successors {
  const index = findEntry(contexts, key)
  if (index < 0) return NO_SUCCESSORS
  return {
    entries: entries.subarray(offsets[index], offsets[index + 1]),
    offset: offsets[index],
    backoffCost: (contexts[index] & COST_BITS) * COST_STEP,
  }
}

/** Each of the two nodes is a word, `SENTENCE_START` or `NO_NODE`. */
export function findNgramContext(
  lexicon: Lexicon,
  secondLastNode: number,
  lastNode: number
): NgramContext {
  const bigrams = findSuccessors(
    lexicon.bigramContexts,
    lexicon.bigramOffsets,
    lexicon.bigrams,
    lastNode
  )
  const pairs = findSuccessors(
    lexicon.bigramContexts,
    lexicon.bigramOffsets,
    lexicon.bigrams,
    secondLastNode
  )
  const pairIndex = findEntry(pairs.entries, lastNode)
  if (pairIndex < 0) return { lastNode, bigrams, trigrams: NO_SUCCESSORS }
  const trigrams = findSuccessors(
    lexicon.trigramContexts,
    lexicon.trigramOffsets,
    lexicon.trigrams,
    pairs.offset + pairIndex
  )
  return { lastNode, bigrams, trigrams }
}

/** The cost of the word at `node` after `context`, in a backoff trigram model. */
export function getNgramCost(
  lexicon: Lexicon,
  { lastNode, bigrams, trigrams }: NgramContext,
  node: number
): number {
  const trigramIndex = findEntry(trigrams.entries, node)
  if (trigramIndex >= 0) return getEntryCost(trigrams, trigramIndex)
  const bigramIndex = findEntry(bigrams.entries, node)
  if (bigramIndex >= 0)
    return trigrams.backoffCost + getEntryCost(bigrams, bigramIndex)
  return (
    trigrams.backoffCost +
    bigrams.backoffCost +
    getClassCost(lexicon, lastNode, node) +
    lexicon.wordCosts[node] * COST_STEP
  )
}

function getEntryCost({ entries }: Successors, index: number): number {
  return (entries[index] & COST_BITS) * COST_STEP
}
