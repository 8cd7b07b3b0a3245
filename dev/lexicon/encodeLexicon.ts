import { normalizeWord } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import {
  createTrie,
  getNodeCount,
  insertWord,
} from '@orbquill/keyboard/prediction/lexicon/editableTrie'
import {
  MAGIC_NUMBER,
  SECTIONS,
  computeSampledChecksum,
  type Lexicon,
} from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import { findWord, type Trie } from '@orbquill/keyboard/prediction/lexicon/trie'
import { sumValues } from '../benchmark/statistics'
import { buildCharacterModel } from './buildCharacterModel'
import { encodeAttributes } from './encodeAttributes'
import { encodeNgrams } from './encodeNgrams'
import { encodeWordClasses } from './encodeWordClasses'
import type { LexiconContent, LexiconWord } from './types'

/** For the header, and for the last n-gram, which may cross its budget. */
const RESERVED_BYTES = 256

/** The content of a lexicon file. N-grams fill what the words leave of `maximumBytes`. */
export function encodeLexicon(
  content: LexiconContent,
  maximumBytes: number
): Uint8Array {
  const trie = buildTrie(content.words)
  const wordSections = {
    ...trie,
    ...encodeAttributes(content, trie),
    ...encodeWordClasses(content.trigramModel, trie),
    homophones: Uint32Array.from(content.homophones.flat(), (word) =>
      findWord(trie, word)
    ),
    characterCosts: buildCharacterModel(
      content.words.map(({ spelling }) => normalizeWord(spelling))
    ),
  }
  const wordBytes =
    RESERVED_BYTES +
    sumValues(Object.values(wordSections).map(({ byteLength }) => byteLength))
  if (wordBytes > maximumBytes) {
    throw new Error(
      `${content.words.length} words need ${wordBytes} bytes, more than maximumBytes ${maximumBytes}`
    )
  }
  return serializeLexicon({
    ...wordSections,
    ...encodeNgrams(content.trigramModel, trie, maximumBytes - wordBytes),
  })
}

/** Depth-first order with the likeliest branch first, which `Trie` requires of its children. */
function sortDepthFirst(words: LexiconWord[]): [word: string, cost: number][] {
  const entries = words
    .map(({ spelling, probability }): [string, number] => [
      normalizeWord(spelling),
      -Math.log(probability),
    ])
    .sort(([, first], [, second]) => first - second)
  const prefixRanks = new Map<string, number>()
  entries.forEach(([word], rank) => {
    for (
      let length = word.length;
      length > 0 && !prefixRanks.has(word.slice(0, length));
      length--
    ) {
      prefixRanks.set(word.slice(0, length), rank)
    }
  })
  const getRank = (word: string, length: number): number =>
    prefixRanks.get(word.slice(0, length)) ?? 0
  return entries.sort(([first], [second]) => {
    let index = 0
    while (index < first.length && first[index] === second[index]) index++
    return (
      getRank(first, index + 1) - getRank(second, index + 1) ||
      first.length - second.length
    )
  })
}

function buildTrie(words: LexiconWord[]): Trie {
  const trie = createTrie()
  for (const [word, cost] of sortDepthFirst(words)) insertWord(trie, word, cost)
  const nodeCount = getNodeCount(trie)
  return {
    symbols: trie.symbols.slice(0, nodeCount),
    descendantCounts: trie.descendantCounts.slice(0, nodeCount),
    wordCosts: trie.wordCosts.slice(0, nodeCount),
    bestCosts: trie.bestCosts.slice(0, nodeCount),
  }
}

function serializeLexicon(lexicon: Lexicon): Uint8Array {
  const sections = SECTIONS.map((name) => new Uint8Array(lexicon[name].buffer))
  const body = Buffer.concat(sections)
  const header = Uint32Array.of(
    MAGIC_NUMBER,
    computeSampledChecksum(body),
    ...sections.map(({ length }) => length)
  )
  return Buffer.concat([new Uint8Array(header.buffer), body])
}
