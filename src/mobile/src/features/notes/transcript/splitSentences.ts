import { endsWithAbbreviation } from '@orbquill/keyboard/insertion/cursorContext'
import { isCueWord } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import type { NoteItem, TimedText } from '../types'

const SENTENCE_END = /[.!?؟।]["'”»)]?(?=\s|$)|[。！？][」』”]?|[!?](?=[ぁ-鿿])/g
const FINAL_MARK = /[.!?؟।。！？]["'”»)」』]?$/
/** Cuts unpunctuated text at a space if it has one, which bounds the work per sentence. */
const BOUNDED_TEXT = /\S.{0,599}(?=\s|$)|\S{600}/g
const GERMAN_ORDINAL = /\b(am|zum|vom|den|der|dem|im|bis|ab) \d\d?\.$/i
const TIME_OF_DAY = /[ap]\.m\.$/i
/** Covers the longest abbreviation or ordinal with the word before it. */
const CONTEXT_LENGTH = 12
/** A segment that overlaps the previous one, or follows a long pause, is another speaker's. */
const MIN_GAP_SEC = -0.2
const MAX_GAP_SEC = 3
const MAX_FRAGMENT_LENGTH = 250

export function hasFinalMark(text: string): boolean {
  return FINAL_MARK.test(text.slice(-2))
}

export function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1)
}

function isSentenceEnd(text: string, endIndex: number): boolean {
  if (text[endIndex - 1] !== '.') return true
  const before = text.slice(Math.max(0, endIndex - CONTEXT_LENGTH), endIndex)
  const after = text.slice(endIndex, endIndex + CONTEXT_LENGTH)
  if (before.endsWith('..')) return !/^ \p{Ll}/u.test(after)
  if (TIME_OF_DAY.test(before)) return /^ (?!\w+day)[A-Z]/.test(after)
  return !endsWithAbbreviation(before) && !GERMAN_ORDINAL.test(before)
}

function* splitText(text: string): Generator<string> {
  let startIndex = 0
  for (const match of text.matchAll(SENTENCE_END)) {
    const endIndex = match.index + match[0].length
    if (!isSentenceEnd(text, endIndex)) continue
    yield* text.slice(startIndex, endIndex).match(BOUNDED_TEXT) ?? []
    startIndex = endIndex
  }
  yield* text.slice(startIndex).match(BOUNDED_TEXT) ?? []
}

/** True for "the" and "to"; false for the "can" of "yes we can". */
function awaitsNextWord(word: string, language: Language): boolean {
  return (
    language.danglingWords.has(word) ||
    (language.auxiliaries.has(word) &&
      !isCueWord(word, 'polarQuestion', language.cueTrie))
  )
}

function continuesSentence(
  fragment: TimedText,
  next: TimedText,
  language: Language | null
): boolean {
  const { text } = fragment
  const gapSec = next.startSec - fragment.endSec
  if (gapSec < MIN_GAP_SEC || gapSec > MAX_GAP_SEC) return false
  if (text.length > MAX_FRAGMENT_LENGTH || hasFinalMark(text)) return false
  if (language && awaitsNextWord(getLastWord(text), language)) return true
  // Without a capital, a missing final mark does not show that the sentence continues.
  if (!/^[¿¡]?\p{Lu}/u.test(text)) return false
  return /^[\p{Ll}\d]/u.test(next.text) || text.endsWith(',')
}

/** Splits `segments` into sentences, and joins a sentence that runs across segments. */
export function* splitSentences(
  segments: readonly TimedText[],
  language: Language | null
): Generator<NoteItem> {
  let pending: TimedText | undefined
  for (const segment of segments) {
    for (const text of splitText(segment.text.replace(/\s+/g, ' ').trim())) {
      const next = { text, startSec: segment.startSec, endSec: segment.endSec }
      if (pending && continuesSentence(pending, next, language)) {
        pending.text += ` ${text}`
        pending.endSec = next.endSec
      } else {
        if (pending) yield pending
        pending = next
      }
    }
  }
  if (pending) yield pending
}
