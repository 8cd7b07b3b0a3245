import { tokenizeText } from './tokenizeText'
import type { Token } from './tokenizeText'

export interface TextSpan {
  text: string
  isMatch: boolean
}

interface TextRange {
  startIndex: number
  endIndex: number
}

/** The first match stays within two lines on a narrow phone, in full-width characters too. */
const MAX_LEADING_LENGTH = 24

/** More than two lines hold on a tablet. */
export const MAX_EXCERPT_LENGTH = 200

/** Returns the ranges of the matching words in order, with touching ranges merged. */
function findMatches(tokens: Token[], phrases: string[]): TextRange[] {
  const phraseWords = phrases.map((phrase) => phrase.trim().split(' '))
  const ranges: TextRange[] = []
  tokens.forEach(({ startIndex }, tokenIndex) => {
    for (const words of phraseWords) {
      if (!hasPhraseAt(tokens, tokenIndex, words)) continue
      const { endIndex } = tokens[tokenIndex + words.length - 1]
      const previous = ranges.at(-1)
      if (previous && startIndex <= previous.endIndex) {
        previous.endIndex = Math.max(previous.endIndex, endIndex)
      } else {
        ranges.push({ startIndex, endIndex })
      }
    }
  })
  return ranges
}

function hasPhraseAt(
  tokens: Token[],
  tokenIndex: number,
  words: string[]
): boolean {
  return words.every((word, offset) => {
    const value = tokens.at(tokenIndex + offset)?.value
    return offset === words.length - 1
      ? value?.startsWith(word)
      : value === word
  })
}

function splitSpans(
  text: string,
  excerpt: TextRange,
  matches: TextRange[]
): TextSpan[] {
  const boundaries = [
    excerpt.startIndex,
    ...matches
      .filter(({ endIndex }) => endIndex <= excerpt.endIndex)
      .flatMap(({ startIndex, endIndex }) => [startIndex, endIndex]),
    excerpt.endIndex,
  ]
  return boundaries
    .slice(1)
    .map((endIndex, index) => ({
      text: text.slice(boundaries[index], endIndex),
      isMatch: index % 2 === 1,
    }))
    .filter((span) => span.text !== '')
}

/** Returns an excerpt of `text` that starts shortly before its first match. */
export function highlightMatches(text: string, phrases: string[]): TextSpan[] {
  const tokens = tokenizeText(text)
  const matches = findMatches(tokens, phrases)

  function findTokenStart(minIndex: number): number {
    return (
      tokens.find((token) => token.startIndex >= minIndex)?.startIndex ??
      text.length
    )
  }

  const minStartIndex = (matches.at(0)?.startIndex ?? 0) - MAX_LEADING_LENGTH
  const startIndex = minStartIndex > 0 ? findTokenStart(minStartIndex) : 0
  const endIndex = findTokenStart(startIndex + MAX_EXCERPT_LENGTH)
  const spans = splitSpans(text, { startIndex, endIndex }, matches)
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...spans] : spans
}

/** Returns the index of the first line with every phrase, or else with the longest one, or else -1. */
export function findBestLineIndex(
  normalizedLines: string[],
  phrases: string[]
): number {
  if (phrases.length === 0) return -1
  // A longer phrase tends to be rarer, so it rules a line out sooner.
  const sortedPhrases = [...phrases].sort(
    (left, right) => right.length - left.length
  )
  const lineIndex = normalizedLines.findIndex((line) =>
    sortedPhrases.every((phrase) => line.includes(phrase))
  )
  if (lineIndex !== -1) return lineIndex
  return normalizedLines.findIndex((line) => line.includes(sortedPhrases[0]))
}
