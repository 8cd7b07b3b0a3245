import type { VocabularyTerm } from '../applyVocabulary'
import { joinTokens, listWordOffsets, type Token } from '../tokens'
import { findTermOccurrences } from './findTermOccurrences'

/** Sets `continuesTerm` on each word of a vocabulary phrase except its first. Mutates `tokens`. */
export function markTermWords(
  tokens: Token[],
  terms: readonly VocabularyTerm[]
): void {
  const occurrences = findTermOccurrences(joinTokens(tokens), terms)
  const wordOffsets = listWordOffsets(tokens)

  let index = 1
  for (const { startOffset, endOffset } of occurrences) {
    while (wordOffsets[index] < endOffset) {
      const separatorOffset =
        wordOffsets[index] - tokens[index].separator.length
      if (separatorOffset > startOffset) tokens[index].continuesTerm = true
      index++
    }
  }
}
