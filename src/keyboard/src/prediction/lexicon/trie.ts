import { ALPHABET, getSymbol } from './alphabet'

/**
 * A trie in depth-first order, one array element per node, so a node's descendants directly
 * follow it and its next sibling follows them. A word is identified by the node at which it
 * ends. Every traversal moves forward, so it terminates on corrupt content too.
 */
export interface Trie {
  symbols: Uint8Array
  descendantCounts: Uint32Array
  /** The quantized unigram cost of the word that ends at the node, or `NO_WORD`. */
  wordCosts: Uint8Array
  /** The lowest `wordCosts` value of the node and its descendants. Ascending among siblings. */
  bestCosts: Uint8Array
}

export const ROOT = 0
export const NO_NODE = -1
export const NO_WORD = 255

/** A cost is a negative natural logarithm of a probability, stored in a byte in these steps. */
export const COST_STEP = 0.1

export function quantizeCost(cost: number): number {
  return Math.min(Math.max(Math.round(cost / COST_STEP), 0), NO_WORD - 1)
}

export function findChild(trie: Trie, node: number, symbol: number): number {
  const { symbols, descendantCounts } = trie
  const last = node + descendantCounts[node]
  for (
    let child = node + 1;
    child <= last;
    child += descendantCounts[child] + 1
  ) {
    if (symbols[child] === symbol) return child
  }
  return NO_NODE
}

export function findDescendant(trie: Trie, node: number, path: string): number {
  let descendant = node
  for (let index = 0; index < path.length && descendant !== NO_NODE; index++) {
    descendant = findChild(trie, descendant, getSymbol(path[index]))
  }
  return descendant
}

export function findWord(trie: Trie, normalizedWord: string): number {
  const node = findDescendant(trie, ROOT, normalizedWord)
  return node !== NO_NODE && trie.wordCosts[node] !== NO_WORD ? node : NO_NODE
}

/** The normalized text on the path from the root to `target`. */
export function getNodeText(trie: Trie, target: number): string {
  const { symbols, descendantCounts } = trie
  let text = ''
  for (let node = ROOT + 1; node <= target; node++) {
    const last = node + descendantCounts[node]
    if (target <= last) text += ALPHABET.charAt(symbols[node])
    else node = last
  }
  return text
}
