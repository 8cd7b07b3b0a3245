import { NO_NODE, findWord, type Trie } from '../lexicon/trie'

/** The weight of the general model, in observations. */
const PRIOR_COUNT = 6
/** Most pairs that are typed once are never typed again, so a first use counts for less. */
const FIRST_USE_COUNT = 0.3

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
      const count = this.probabilities.has(node) ? 1 : FIRST_USE_COUNT
      this.probabilities.set(
        node,
        this.getProbability(node) + count / (followers.length + PRIOR_COUNT)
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
