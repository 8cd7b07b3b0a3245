import { foldText, joinTokens } from '@/features/formatting/tokens'
import { parseTermDrafts } from '../termSchema'
import type { TermDraft, TermInput } from '../termSchema'
import { findSubstitutions } from './findSubstitutions'
import type { Substitution, Word } from './findSubstitutions'
import { isRespelling } from './isRespelling'

/** An engine splits an unknown name into a few short words at most. */
const MAX_WORD_COUNT = 4
/** Han characters hide their sound, so any short change counts. A single one is part of many words. */
const IDEOGRAPHIC_NAME = /^\p{Script=Han}{2,}$/u

function joinWords(words: Word[]): string {
  return joinTokens(words).slice(words[0].separator.length)
}

function isCorrection({ previousWords, editedWords }: Substitution): boolean {
  const isOnePhrase = [previousWords, editedWords].every(
    (words) =>
      words.length <= MAX_WORD_COUNT &&
      !words.slice(1).some((word) => word.isSentenceStart)
  )
  if (!isOnePhrase) return false
  const previous = joinWords(previousWords)
  const edited = joinWords(editedWords)
  if (IDEOGRAPHIC_NAME.test(previous) && IDEOGRAPHIC_NAME.test(edited))
    return true
  const isPunctuationChange =
    previous.replace(/\p{P}/gu, ' ') === edited.replace(/\p{P}/gu, ' ')
  return (
    !isPunctuationChange && edited.length > 1 && isRespelling(previous, edited)
  )
}

/** Separates a correction from a rewrite next to it: "kwan tomorrow" to "Quan today". */
function selectCorrections(substitution: Substitution): Substitution[] {
  const { previousWords, editedWords } = substitution
  if (previousWords.length === editedWords.length) {
    const wordCorrections = previousWords
      .map((word, index) => ({
        previousWords: [word],
        editedWords: [editedWords[index]],
      }))
      .filter(isCorrection)
    if (
      wordCorrections.length > 0 &&
      wordCorrections.length < previousWords.length
    )
      return wordCorrections
  }
  return [substitution].filter(isCorrection)
}

function convertToInput({
  previousWords,
  editedWords,
}: Substitution): TermInput {
  const previous = joinWords(previousWords)
  const replacement = joinWords(editedWords)
  return {
    phrase:
      foldText(previous) === foldText(replacement) ? replacement : previous,
    replacement,
  }
}

/** The terms that would have produced the respelled words of an edit, in reading order. */
export function findCorrections(
  previousText: string,
  editedText: string
): TermDraft[] {
  return parseTermDrafts(
    findSubstitutions(previousText, editedText)
      .flatMap(selectCorrections)
      .map(convertToInput)
  )
}
