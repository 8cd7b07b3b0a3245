import { getSymbol } from './alphabet'
import {
  NO_NODE,
  NO_WORD,
  ROOT,
  findChild,
  quantizeCost,
  type Trie,
} from './trie'

export function createTrie(nodeCapacity = 1): Trie {
  return {
    symbols: new Uint8Array(nodeCapacity),
    descendantCounts: new Uint32Array(nodeCapacity),
    wordCosts: new Uint8Array(nodeCapacity).fill(NO_WORD),
    bestCosts: new Uint8Array(nodeCapacity).fill(NO_WORD),
  }
}

function growTrie(trie: Trie, nodeCapacity: number): void {
  const grownTrie = createTrie(nodeCapacity)
  for (const name of Object.keys(grownTrie) as (keyof Trie)[])
    grownTrie[name].set(trie[name])
  Object.assign(trie, grownTrie)
}

export function getNodeCount(trie: Trie): number {
  return trie.descendantCounts[ROOT] + 1
}

/**
 * Adds a word, which renumbers the nodes after it. A new branch becomes its parent's last child,
 * so its cost must be no lower than its siblings'.
 */
export function insertWord(
  trie: Trie,
  normalizedWord: string,
  cost: number
): void {
  const path = findExistingPath(trie, normalizedWord)
  const suffix = normalizedWord.slice(path.length - 1)
  const nodeCount = getNodeCount(trie)
  if (nodeCount + suffix.length > trie.symbols.length)
    growTrie(trie, 2 * (nodeCount + suffix.length))

  const { symbols, descendantCounts, wordCosts, bestCosts } = trie
  const parent = path[path.length - 1]
  const start = parent + descendantCounts[parent] + 1
  for (const array of [symbols, descendantCounts, wordCosts, bestCosts]) {
    array.copyWithin(start + suffix.length, start, nodeCount)
  }

  const quantizedCost = quantizeCost(cost)
  for (let index = 0; index < suffix.length; index++) {
    symbols[start + index] = getSymbol(suffix[index])
    descendantCounts[start + index] = suffix.length - index - 1
    wordCosts[start + index] = NO_WORD
    bestCosts[start + index] = quantizedCost
  }
  for (const node of path) {
    descendantCounts[node] += suffix.length
    bestCosts[node] = Math.min(bestCosts[node], quantizedCost)
  }
  wordCosts[suffix === '' ? parent : start + suffix.length - 1] = quantizedCost
}

/** The root, then the node of each prefix of `normalizedWord` that the trie holds. */
function findExistingPath(trie: Trie, normalizedWord: string): number[] {
  const path = [ROOT]
  for (const character of normalizedWord) {
    const child = findChild(trie, path[path.length - 1], getSymbol(character))
    if (child === NO_NODE) break
    path.push(child)
  }
  return path
}
