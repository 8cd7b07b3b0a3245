import type { Lexicon } from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import {
  KEY_SHIFT,
  SENTENCE_START,
} from '@orbquill/keyboard/prediction/lexicon/ngrams'
import {
  COST_STEP,
  NO_NODE,
  findWord,
  quantizeCost,
  type Trie,
} from '@orbquill/keyboard/prediction/lexicon/trie'
import {
  SENTENCE_START_WORD,
  computeBackoffWeight,
  rankNgrams,
} from './rankNgrams'
import type { Distribution, TrigramModel } from './types'

type NgramSections = Pick<
  Lexicon,
  `${'bi' | 'tri'}gram${'s' | 'Contexts' | 'Offsets'}`
>
/** By the node of the context word, or by `getPairKey` of the two context words. */
type NgramTable = Map<number, Distribution>

const ENTRY_BYTES = 4
const CONTEXT_BYTES = 8
/** A word this much rarer in the lexicon than in the model is a typo there, such as "cant". */
const MINIMUM_PROBABILITY_RATIO = 0.05

/** Encodes as many of the model's most important n-grams as fit in `byteBudget`. */
export function encodeNgrams(
  model: TrigramModel,
  trie: Trie,
  byteBudget: number
): NgramSections {
  const { bigrams, trigrams } = selectNgrams(model, trie, byteBudget)
  for (const distribution of bigrams.values()) {
    distribution.backoffWeight = computeBackoffWeight(
      distribution.probabilities,
      (node) => getUnigramProbability(trie, node)
    )
  }

  const trigramsByBigramIndex: NgramTable = new Map()
  let bigramIndex = 0
  for (const [firstNode, { probabilities }] of sortByKey(bigrams)) {
    for (const [lastNode] of sortByKey(probabilities)) {
      const distribution = trigrams.get(getPairKey(firstNode, lastNode))
      const lowerOrder = bigrams.get(lastNode)
      if (distribution) {
        distribution.backoffWeight = computeBackoffWeight(
          distribution.probabilities,
          (node) =>
            lowerOrder?.probabilities.get(node) ??
            (lowerOrder?.backoffWeight ?? 1) * getUnigramProbability(trie, node)
        )
        trigramsByBigramIndex.set(bigramIndex, distribution)
      }
      bigramIndex++
    }
  }

  const bigramTable = packTable(bigrams)
  const trigramTable = packTable(trigramsByBigramIndex)
  return {
    bigramContexts: bigramTable.contexts,
    bigramOffsets: bigramTable.offsets,
    bigrams: bigramTable.entries,
    trigramContexts: trigramTable.contexts,
    trigramOffsets: trigramTable.offsets,
    trigrams: trigramTable.entries,
  }
}

function selectNgrams(
  model: TrigramModel,
  trie: Trie,
  byteBudget: number
): { bigrams: NgramTable; trigrams: NgramTable } {
  const nodes = model.words.map((_, word) => findModelWord(model, trie, word))
  const ngrams = rankNgrams(model, (word) => nodes[word] !== NO_NODE)
  const pairProbabilities = new Map<number, number>()
  for (const { words, probability } of ngrams) {
    if (words.length === 2)
      pairProbabilities.set(
        getPairKey(nodes[words[0]], nodes[words[1]]),
        probability
      )
  }

  let byteCount = 0
  function addEntry(
    table: NgramTable,
    key: number,
    node: number,
    probability: number
  ): void {
    const distribution = table.get(key) ?? {
      probabilities: new Map(),
      backoffWeight: 1,
    }
    if (!table.has(key)) byteCount += CONTEXT_BYTES
    if (!distribution.probabilities.has(node)) byteCount += ENTRY_BYTES
    distribution.probabilities.set(node, probability)
    table.set(key, distribution)
  }

  const bigrams: NgramTable = new Map()
  const trigrams: NgramTable = new Map()
  for (const { words, probability } of ngrams) {
    if (byteCount >= byteBudget) break
    const [first, second, third] = words.map((word) => nodes[word])
    const pairKey = getPairKey(first, second)
    const pairProbability = pairProbabilities.get(pairKey)
    if (pairProbability === undefined) continue
    // A trigram is found through the bigram of its first two words.
    addEntry(bigrams, first, second, pairProbability)
    if (words.length === 3) addEntry(trigrams, pairKey, third, probability)
  }
  return { bigrams, trigrams }
}

export function findModelWord(
  model: TrigramModel,
  trie: Trie,
  word: number
): number {
  if (model.words[word] === SENTENCE_START_WORD) return SENTENCE_START
  const node = findWord(trie, model.words[word])
  const minimumProbability =
    MINIMUM_PROBABILITY_RATIO * model.unigramProbabilities[word]
  return node !== NO_NODE &&
    getUnigramProbability(trie, node) >= minimumProbability
    ? node
    : NO_NODE
}

function getUnigramProbability(trie: Trie, node: number): number {
  return Math.exp(-trie.wordCosts[node] * COST_STEP)
}

function getPairKey(firstNode: number, secondNode: number): number {
  return firstNode * 2 ** (32 - KEY_SHIFT) + secondNode
}

function sortByKey<Value>(map: Map<number, Value>): [number, Value][] {
  return [...map].sort(([first], [second]) => first - second)
}

function packEntry(key: number, probability: number): number {
  return (key << KEY_SHIFT) | quantizeCost(-Math.log(probability))
}

function packTable(
  table: NgramTable
): Record<'contexts' | 'offsets' | 'entries', Uint32Array> {
  const contexts = []
  const offsets = [0]
  const entries = []
  for (const [key, { probabilities, backoffWeight }] of sortByKey(table)) {
    contexts.push(packEntry(key, backoffWeight))
    for (const [node, probability] of sortByKey(probabilities))
      entries.push(packEntry(node, probability))
    offsets.push(entries.length)
  }
  return {
    contexts: Uint32Array.from(contexts),
    offsets: Uint32Array.from(offsets),
    entries: Uint32Array.from(entries),
  }
}
