import { endsWithOpeningMark } from './cursorContext'
import type { DictationContext } from './types'

/** Han, kana, and CJK and full-width punctuation. */
const UNSPACED_CHARACTER = /[\u3001-\u30FF\u3400-\u9FFF\uFF01-\uFF9F]/
/** Thai and Lao put spaces around other scripts, but none between their own words. */
const THAI_OR_LAO_PAIR = /^[\u0E00-\u0EFF]{2}$/

/** A sigil, or a hyphen, dash or slash that touches its word. */
const JOINING_END = /(^|\s)[#$£€]$|@$|\S[-–—/]$/
const ELISION_END = /(^|[\s(])([cdjlmnst]|\w*qu)['’]$/i
/** Text that attaches to the word before it. */
const JOINING_STARTS = [
  /^[,;:!?…%)\]}”’»]/,
  // A period, except in ".5" and ".NET".
  /^\.(?!\d|[A-Z]{2})/,
  // A quotation mark that no word follows.
  /^["'“]($|[\s.,;:!?)])/,
  /^'s\b/,
  // A hyphen, dash or slash that touches a word.
  /^[-–—/][^\s\d]/,
]
/** French sets a space inside guillemets and before two-part marks. */
const FRENCH_SPACED_PAIR = /^«|[;:!?»]$/

/** Bounds the work of the patterns that are anchored at the end. */
const MAX_ENDING_LENGTH = 16

function needsSpace(
  leftText: string,
  rightText: string,
  language: string
): boolean {
  const ending = leftText.slice(-MAX_ENDING_LENGTH)
  const characterPair = ending.slice(-1) + rightText.slice(0, 1)
  if (!/^\S\S$/.test(characterPair)) return false
  if (
    UNSPACED_CHARACTER.test(characterPair) ||
    THAI_OR_LAO_PAIR.test(characterPair)
  )
    return false
  if (language === 'fr' && FRENCH_SPACED_PAIR.test(characterPair)) return true
  if (
    endsWithOpeningMark(ending) ||
    JOINING_END.test(ending) ||
    ELISION_END.test(ending)
  )
    return false
  return !JOINING_STARTS.some((pattern) => pattern.test(rightText))
}

export function fitSpacing(
  text: string,
  { textBefore, textAfter, language }: DictationContext
): string {
  const leadingSpace = needsSpace(textBefore ?? '', text, language) ? ' ' : ''
  const trailingSpace = needsSpace(text, textAfter ?? '', language) ? ' ' : ''
  return leadingSpace + text + trailingSpace
}
