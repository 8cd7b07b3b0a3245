import { COST_BITS, KEY_SHIFT, findLowerBound } from './ngrams'
import { NO_WORD, type Trie } from './trie'

/** From each n-gram order. Their union is rescored, so this need not exceed the bar's size by much. */
const COMPLETION_COUNT = 5

/** The `COMPLETION_COUNT` nodes of lowest cost among those added. */
class BestNodes {
  readonly nodes: number[] = []
  private readonly costs: number[] = []

  /** Returns the cost that a further node must be under. */
  addNode(node: number, cost: number): number {
    const { nodes, costs } = this
    let index = Math.min(costs.length, COMPLETION_COUNT - 1)
    for (; index > 0 && costs[index - 1] > cost; index--) {
      nodes[index] = nodes[index - 1]
      costs[index] = costs[index - 1]
    }
    nodes[index] = node
    costs[index] = cost
    return costs.length < COMPLETION_COUNT
      ? NO_WORD
      : costs[COMPLETION_COUNT - 1]
  }
}

/** The most frequent words below `prefixNode`. */
export function findUnigramCompletions(
  trie: Trie,
  prefixNode: number
): number[] {
  const { descendantCounts, wordCosts, bestCosts } = trie
  const best = new BestNodes()
  const last = Math.min(
    prefixNode + descendantCounts[prefixNode],
    wordCosts.length - 1
  )
  let costLimit = NO_WORD
  for (let node = prefixNode + 1; node <= last; node++) {
    if (bestCosts[node] >= costLimit) node += descendantCounts[node]
    else if (wordCosts[node] < costLimit)
      costLimit = best.addNode(node, wordCosts[node])
  }
  return best.nodes
}

/** The likeliest words below `prefixNode` among the packed `entries` of one context. */
export function findNgramCompletions(
  trie: Trie,
  entries: Uint32Array,
  prefixNode: number
): number[] {
  const best = new BestNodes()
  const end = findLowerBound(
    entries,
    prefixNode + trie.descendantCounts[prefixNode] + 1
  )
  let costLimit = NO_WORD
  for (
    let index = findLowerBound(entries, prefixNode + 1);
    index < end;
    index++
  ) {
    const cost = entries[index] & COST_BITS
    if (cost < costLimit)
      costLimit = best.addNode(entries[index] >>> KEY_SHIFT, cost)
  }
  return best.nodes
}
