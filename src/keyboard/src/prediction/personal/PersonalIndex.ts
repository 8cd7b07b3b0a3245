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

/** Makes learned words and vocabulary phrases searchable like a lexicon's words. */
export class PersonalIndex {
  private readonly trie = createTrie()
  /** By `getTrieKey`. */
  private readonly spellings = new Map<string, string>()

  /** The last of `pendingSpellings` is indexed first. */
  constructor(private readonly pendingSpellings: string[]) {}

  addSpelling(spelling: string): void {
    this.pendingSpellings.push(spelling)
  }

  /** Returns whether the index changed, which invalidates its earlier sources. */
  indexNextBatch(): boolean {
    const batch = this.pendingSpellings.splice(-BATCH_SIZE)
    for (const spelling of batch) {
      const key = getTrieKey(spelling)
      if (key === '') continue
      insertWord(this.trie, key, -Math.log(WORD_PROBABILITY))
      this.spellings.set(key, spelling)
    }
    return batch.length > 0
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

/** The letters of `spelling` that a trie can hold: "dvorak" for "Dvořak", "newyork" for "New York". */
function getTrieKey(spelling: string): string {
  const word = normalizeWord(spelling).slice(0, MAXIMUM_WORD_LENGTH)
  if (isInAlphabet(word)) return word
  return Array.from(word, (character) =>
    isInAlphabet(character) ? character : character.normalize('NFD')[0]
  )
    .filter(isInAlphabet)
    .join('')
}
