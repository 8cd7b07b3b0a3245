import type { PhraseSet } from './parsePhrases'
import { isAdjacentWord, type Token } from './tokens'

/**
 * The character count of the longest of `phrases` that starts at `index`, or 0. It tries two words,
 * one word, and an elided prefix such as the "d'" of "d'eau".
 */
export function getPhraseLength(
  tokens: Token[],
  index: number,
  phrases: PhraseSet | undefined
): number {
  if (!phrases) return 0
  const { key } = tokens[index]
  if (isAdjacentWord(tokens, index + 1)) {
    const wordPair = `${key} ${tokens[index + 1].key}`
    if (phrases.has(wordPair)) return wordPair.length
  }
  if (phrases.has(key)) return key.length
  const prefix = key.slice(0, key.indexOf("'") + 1)
  return phrases.has(prefix) ? prefix.length : 0
}

export function startsPhrase(
  tokens: Token[],
  index: number,
  phrases: PhraseSet
): boolean {
  return getPhraseLength(tokens, index, phrases) > 0
}

/** Whether one of `phrases` ends directly before `index`, with no punctuation between. */
export function followsPhrase(
  tokens: Token[],
  index: number,
  phrases: PhraseSet | undefined
): boolean {
  if (!phrases || !isAdjacentWord(tokens, index)) return false
  const { key } = tokens[index - 1]
  return (
    phrases.has(key) ||
    (isAdjacentWord(tokens, index - 1) &&
      phrases.has(`${tokens[index - 2].key} ${key}`))
  )
}
