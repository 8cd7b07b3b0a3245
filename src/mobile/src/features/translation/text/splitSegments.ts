import { endsWithAbbreviation } from '@orbquill/keyboard/insertion/cursorContext'

/** About 100 tokens. The models are trained on sentences, and omit parts of longer input. */
export const MAX_SEGMENT_LENGTH = 400
/** Covers the longest abbreviation and the space before it. */
const CONTEXT_LENGTH = 12

/** An emoji often stands for a period, and the models drop the words before one. */
const POSSIBLE_END =
  /[\r\n\t\u2028\u2029]+|[\p{Emoji_Presentation}\uFE0F] +|([.!?…]["'”’“)\]]{0,2}(?:\s?»)?) +/gu
const INITIAL = /(^|\s)\p{Lu}\.$/u
/** As in "Jan. 5" and "No. 10". */
const SHORT_CAPITALIZED_WORD = /(^|\s)\p{Lu}\p{Ll}{1,3}\.$/u
const GERMAN_ORDINAL = /(^|\s)\d\d?\.$/

function isSegmentEnd(
  text: string,
  match: RegExpExecArray,
  language: string
): boolean {
  const [ending, punctuation] = match
  if (!punctuation) return true
  const textBefore = text.slice(
    Math.max(0, match.index - CONTEXT_LENGTH),
    match.index + 1
  )
  const nextCharacter = text.charAt(match.index + ending.length)
  const isEllipsisOrQuote =
    /(\.\.|…)$/.test(textBefore) || punctuation.length > 1
  if (isEllipsisOrQuote) return !/\p{Ll}/u.test(nextCharacter)
  if (language === 'de' && GERMAN_ORDINAL.test(textBefore)) return false
  if (SHORT_CAPITALIZED_WORD.test(textBefore) && /\d/.test(nextCharacter))
    return false
  return !endsWithAbbreviation(textBefore) && !INITIAL.test(textBefore)
}

/** Cuts `text` after the match of `boundary` that is nearest its middle. */
function splitNearMiddle(text: string, boundary: RegExp): string[] | null {
  const getDistance = (index: number): number =>
    Math.abs(index - text.length / 2)
  let cutIndex = 0
  for (const match of text.matchAll(boundary)) {
    const index = match.index + match[0].length
    if (getDistance(index) < getDistance(cutIndex)) cutIndex = index
  }
  return cutIndex === 0 ? null : [text.slice(0, cutIndex), text.slice(cutIndex)]
}

export function splitBetweenClauses(text: string): string[] | null {
  return splitNearMiddle(text, /[,;:–—]\s+(?=\S)/g)
}

export function splitBetweenWords(text: string): string[] | null {
  return splitNearMiddle(text, /\S\s+(?=\S)/g)
}

function limitLength(segment: string): string[] {
  if (segment.length <= MAX_SEGMENT_LENGTH) return [segment]
  const halves = splitBetweenClauses(segment) ?? splitBetweenWords(segment)
  return halves?.flatMap(limitLength) ?? [segment]
}

/**
 * Splits `text` into lines and sentences that concatenate back to it. Only a single
 * word can exceed `MAX_SEGMENT_LENGTH`.
 */
export function splitSegments(text: string, language: string): string[] {
  const segments: string[] = []
  let startIndex = 0
  for (const match of text.matchAll(POSSIBLE_END)) {
    if (!isSegmentEnd(text, match, language)) continue
    const endIndex = match.index + match[0].length
    segments.push(text.slice(startIndex, endIndex))
    startIndex = endIndex
  }
  if (startIndex < text.length) segments.push(text.slice(startIndex))
  return segments.flatMap(limitLength)
}
