import { removeAccents } from '../../utils/letterCase'
import {
  ALPHABET,
  MAXIMUM_WORD_LENGTH,
  getSymbol,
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
/** One batch takes 1 to 2 ms in an interpreter. Indexing everything at once would delay the start. */
const BATCH_SIZE = 48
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

  /** Returns whether anything was indexed, which invalidates the index's earlier sources. */
  indexNextBatch(typedPrefix: string): boolean {
    const batch = this.takeBatch(typedPrefix)
    for (const [word, spelling] of batch) {
      const key = getTrieKey(word)
      insertWord(this.trie, key, -Math.log(WORD_PROBABILITY))
      this.spellings.set(key, spelling)
    }
    return batch.length > 0
  }

  /** While more than a batch is pending, the words that start with `typedPrefix` come first. */
  private takeBatch(typedPrefix: string): PendingEntry[] {
    if (typedPrefix === '' || this.pendingEntries.length <= BATCH_SIZE)
      return this.pendingEntries.splice(-BATCH_SIZE)
    const { pendingEntries } = this
    const batch = []
    for (
      let index = pendingEntries.length - 1;
      index >= 0 && batch.length < BATCH_SIZE;
      index--
    ) {
      if (!pendingEntries[index][0].startsWith(typedPrefix)) continue
      batch.push(pendingEntries[index])
      pendingEntries[index] = pendingEntries[pendingEntries.length - 1]
      pendingEntries.pop()
    }
    return batch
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
      getNameRarity: () => 0,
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

const STROKED_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
}

/** The word in the trie's alphabet: "dvorak" for "dvořak". Anything but a letter becomes a space. */
function getTrieKey(normalizedWord: string): string {
  const word = normalizedWord.slice(0, MAXIMUM_WORD_LENGTH)
  if (isInAlphabet(word)) return word
  return Array.from(word, (character) => {
    const symbol =
      getSymbol(character) ||
      getSymbol(STROKED_LETTERS[character] ?? removeAccents(character))
    return ALPHABET[symbol]
  }).join('')
}
