import {
  MAXIMUM_WORD_LENGTH,
  isInAlphabet,
  normalizeWord,
} from '../lexicon/alphabet'
import { findUnigramCompletions } from '../lexicon/completions'
import { createTrie, insertWord } from '../lexicon/editableTrie'
import { getNodeText } from '../lexicon/trie'
import type { WordSource } from '../wordSource'
import { FollowerModel } from './FollowerModel'

/** That of the 2,000th most frequent English word. */
const WORD_PROBABILITY = 4e-5
/** One batch takes about 2 ms in an interpreter. Indexing everything at once would delay the start. */
const BATCH_SIZE = 100
const SEARCH_SHARE = 0.2

type PendingEntry = [normalizedWord: string, spelling: string]

/** Makes learned words and vocabulary phrases searchable like a lexicon's words. */
export class PersonalIndex {
  private readonly trie = createTrie()
  /** By `getTrieKey`. */
  private readonly spellings = new Map<string, string>()

  constructor(private pendingEntries: PendingEntry[]) {}

  addSpelling(spelling: string): void {
    this.pendingEntries.push([normalizeWord(spelling), spelling])
  }

  /**
   * Indexes some of the pending words that start with `normalizedPrefix`, the last first.
   * Returns whether there were any, which invalidates the index's earlier sources.
   */
  indexNextBatch(normalizedPrefix: string): boolean {
    const batch = new Set(
      this.pendingEntries
        .filter((entry) => entry[0].startsWith(normalizedPrefix))
        .slice(-BATCH_SIZE)
    )
    if (batch.size === 0) return false
    this.pendingEntries = this.pendingEntries.filter(
      (entry) => !batch.has(entry)
    )
    for (const [word, spelling] of batch) {
      const key = getTrieKey(word)
      if (key === '') continue
      insertWord(this.trie, key, -Math.log(WORD_PROBABILITY))
      this.spellings.set(key, spelling)
    }
    return true
  }

  createSource(followers: string[]): WordSource {
    const { trie, spellings } = this
    const followerModel = new FollowerModel(trie, followers.map(getTrieKey))
    return {
      trie,
      searchShare: SEARCH_SHARE,
      respellings: [],
      getCost: (node) =>
        -Math.log(WORD_PROBABILITY + followerModel.getProbability(node)),
      getSpelling: (node) => spellings.get(getNodeText(trie, node)) ?? '',
      isOffensive: () => false,
      findCompletions: (node) => [
        ...followerModel.findCompletions(node),
        ...findUnigramCompletions(trie, node),
      ],
      getSourceAfter: () => null,
      hasCompoundNouns: false,
    }
  }
}

/** The letters that a trie can hold: "dvorak" for "dvořak", "newyork" for "new york". */
function getTrieKey(normalizedWord: string): string {
  const word = normalizedWord.slice(0, MAXIMUM_WORD_LENGTH)
  if (isInAlphabet(word)) return word
  return Array.from(word, (character) =>
    isInAlphabet(character) ? character : character.normalize('NFD')[0]
  )
    .filter(isInAlphabet)
    .join('')
}
