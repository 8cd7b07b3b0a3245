import { findTermOccurrences } from './vocabulary/findTermOccurrences'

export interface VocabularyTerm {
  phrase: string
  /** Null writes `phrase` itself, which fixes its spelling and case. */
  replacement: string | null
}

/** Replaces each occurrence of a term in one pass, so a replacement is never matched again. */
export function applyVocabulary(
  text: string,
  terms: readonly VocabularyTerm[]
): string {
  const parts: string[] = []
  let offset = 0
  for (const occurrence of findTermOccurrences(text, terms)) {
    parts.push(text.slice(offset, occurrence.startOffset), occurrence.output)
    offset = occurrence.endOffset
  }
  return parts.join('') + text.slice(offset)
}
