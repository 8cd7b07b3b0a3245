import {
  BASE_SYMBOLS,
  BASE_SYMBOL_COUNT,
  BOUNDARY,
  getSymbol,
} from './alphabet'
import type { Lexicon } from './lexiconFile'
import { COST_STEP } from './trie'

export const CHARACTER_TRIGRAM_COUNT = BASE_SYMBOL_COUNT ** 3

/** The index in `Lexicon.characterCosts` of each character of the word, then of its end. */
export function listCharacterTrigrams(normalizedWord: string): number[] {
  const trigrams = []
  let trigram = 0
  for (let index = 0; index <= normalizedWord.length; index++) {
    const symbol =
      index < normalizedWord.length
        ? BASE_SYMBOLS[getSymbol(normalizedWord[index])]
        : BOUNDARY
    trigram = (trigram * BASE_SYMBOL_COUNT + symbol) % CHARACTER_TRIGRAM_COUNT
    trigrams.push(trigram)
  }
  return trigrams
}

/** How unlike a word of the language the letters are: low for "anika", high for "wrkd". */
export function getCharacterCost(
  lexicon: Lexicon,
  normalizedWord: string
): number {
  let quantizedCost = 0
  for (const trigram of listCharacterTrigrams(normalizedWord)) {
    quantizedCost += lexicon.characterCosts[trigram]
  }
  return quantizedCost * COST_STEP
}
