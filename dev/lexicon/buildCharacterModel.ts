import { BASE_SYMBOL_COUNT } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import {
  CHARACTER_TRIGRAM_COUNT,
  listCharacterTrigrams,
} from '@orbquill/keyboard/prediction/lexicon/characterModel'
import { quantizeCost } from '@orbquill/keyboard/prediction/lexicon/trie'

/** The weight of the shorter context, in observations. */
const SMOOTHING_COUNT = 8

/** Each word counts once, since unknown words resemble rare words more than frequent ones. */
export function buildCharacterModel(normalizedWords: string[]): Uint8Array {
  const trigrams = normalizedWords.flatMap(listCharacterTrigrams)
  let probabilities = [1 / BASE_SYMBOL_COUNT]
  for (
    let size = BASE_SYMBOL_COUNT;
    size <= CHARACTER_TRIGRAM_COUNT;
    size *= BASE_SYMBOL_COUNT
  ) {
    const lowerOrder = probabilities
    const counts = new Uint32Array(size)
    const contextCounts = new Uint32Array(size / BASE_SYMBOL_COUNT)
    for (const trigram of trigrams) {
      counts[trigram % size]++
      contextCounts[Math.floor((trigram % size) / BASE_SYMBOL_COUNT)]++
    }
    probabilities = Array.from(
      counts,
      (count, index) =>
        (count + SMOOTHING_COUNT * lowerOrder[index % lowerOrder.length]) /
        (contextCounts[Math.floor(index / BASE_SYMBOL_COUNT)] + SMOOTHING_COUNT)
    )
  }
  return Uint8Array.from(probabilities, (probability) =>
    quantizeCost(-Math.log(probability))
  )
}
