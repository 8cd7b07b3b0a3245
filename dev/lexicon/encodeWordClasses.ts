import type { Lexicon } from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import {
  NO_NODE,
  quantizeCost,
  type Trie,
} from '@orbquill/keyboard/prediction/lexicon/trie'
import { CLASS_COST_OFFSET } from '@orbquill/keyboard/prediction/lexicon/wordClasses'
import { clusterWords } from './clusterWords'
import { findModelWord } from './encodeNgrams'
import type { TrigramModel } from './types'

/** Both sections are empty for a language without n-grams. */
export function encodeWordClasses(
  model: TrigramModel,
  trie: Trie
): Pick<Lexicon, 'wordClasses' | 'classCosts'> {
  if (model.words.length === 0)
    return { wordClasses: new Uint8Array(), classCosts: new Uint8Array() }
  const { classes, pairRatios } = clusterWords(model)
  const wordClasses = new Uint8Array(trie.symbols.length)
  classes.forEach((wordClass, word) => {
    const node = findModelWord(model, trie, word)
    if (node !== NO_NODE) wordClasses[node] = wordClass
  })
  return {
    wordClasses,
    classCosts: Uint8Array.from(pairRatios, (ratio) =>
      quantizeCost(CLASS_COST_OFFSET - Math.log(ratio))
    ),
  }
}
