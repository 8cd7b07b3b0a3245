import { endsWithAbbreviation, getSentencePosition } from './cursorContext'
import { hasSentenceCapital } from './fitCase'
import type { DictationContext } from './types'

const FOLLOWING_MARK = /^[)\]"”“’»\s]*[.,;:!?…。、，！？]/
/** A final "¿vienes?", whose closing mark belongs to its opening one. */
const CLOSED_INVERTED_CLAUSE = /[¿¡][^?!]*[?!]$/
const OPEN_INVERTED_CLAUSE = /[¿¡][^.?!\n]*$/
/** Captures the character before the marks. French has a space between them. */
const FINAL_QUESTION_OR_EXCLAMATION = /([^\s?!])\s?[?!？！]+$/
/** The period of ".5" or ".NET" is no mark. */
const LEADING_MARK = /^([,;:(]|\.(?!\S))/

/** Keeps an ellipsis and the period of an abbreviation. */
export function removeFinalPeriod(text: string): string {
  return endsWithAbbreviation(text) ? text : text.replace(/([^.])[.。]$/, '$1')
}

function removeSentenceEnd(text: string): string {
  if (CLOSED_INVERTED_CLAUSE.test(text)) return text
  return removeFinalPeriod(text).replace(FINAL_QUESTION_OR_EXCLAMATION, '$1')
}

function continuesSentence(
  lineAfter: string,
  context: DictationContext
): boolean {
  const isMidSentence =
    getSentencePosition(context.textBefore, context.language) === 'middle'
  if (/^\s*[)\]]/.test(lineAfter)) return isMidSentence

  const words = lineAfter.replace(/^[^\p{L}\p{N}]+/u, '')
  if (words === '') return false
  const startsInLowerCase = words[0] !== words[0].toUpperCase()
  return (
    startsInLowerCase || (isMidSentence && !hasSentenceCapital(words, context))
  )
}

/** Removes the final mark where the sentence goes on after the cursor, or has its own. */
export function fitFinalPunctuation(
  text: string,
  context: DictationContext
): string {
  const [lineAfter] = (context.textAfter ?? '').split(/[\r\n]/)
  if (lineAfter.startsWith('.') && endsWithAbbreviation(text))
    return text.slice(0, -1)
  if (FOLLOWING_MARK.test(lineAfter))
    return removeSentenceEnd(text).replace(/(.)[,;:]$/, '$1')
  return continuesSentence(lineAfter, context) ? removeSentenceEnd(text) : text
}

/** Removes a first mark that the user has already typed. */
export function removeDuplicateMark(text: string, textBefore: string): string {
  const isInsideInvertedMarks =
    /^[¿¡]/.test(text) && OPEN_INVERTED_CLAUSE.test(textBefore)
  const isRepeated =
    LEADING_MARK.test(text) && textBefore.trimEnd().endsWith(text[0])
  return isInsideInvertedMarks || isRepeated ? text.replace(/^. ?/, '') : text
}
