import { NO_NODE, findWord, type Trie } from '../lexicon/trie'

/**
 * The weight of the general model, in observations: a pair that was typed once gets a
 * probability of 1 in 9, and one that was typed the last eight times gets half.
 */
const PRIOR_COUNT = 8

/** The probabilities of the words in `trie` that the user has typed after the previous word. */
export class FollowerModel {
  private readonly probabilities = new Map<number, number>()

  constructor(
    private readonly trie: Trie,
    followers: string[]
  ) {
    for (const follower of followers) {
      const node = findWord(trie, follower)
      if (node === NO_NODE) continue
      this.probabilities.set(
        node,
        this.getProbability(node) + 1 / (followers.length + PRIOR_COUNT)
      )
    }
  }

  getProbability(node: number): number {
    return this.probabilities.get(node) ?? 0
  }

  findCompletions(prefixNode: number): number[] {
    const last = prefixNode + this.trie.descendantCounts[prefixNode]
    return [...this.probabilities.keys()].filter(
      (node) => node > prefixNode && node <= last
    )
  }
}
